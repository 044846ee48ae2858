import { useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { Button, Text } from '@app/components';
import { saveEdits } from '@app/features/sync/editCommands';
import { draftItemDelete } from '@data/edits/drafts';
import type { CollectionContent } from '@data/model';
import { countItems } from '@data/shards';
import { pressControl } from '@dev/testing/interactions';
import { renderComponent, type TestScreen } from '@dev/testing/render';
import { buildContent, buildItem } from '@dev/testing/rows';

import { CollectionGate } from './CollectionGate';

const coins = buildContent({ items: [buildItem('Ducat'), buildItem('Franc')] });
const collectionId = coins.collection.id;

function CoverButton() {
  const navigation = useNavigation();
  return (
    <Button
      title="Cover"
      onPress={() =>
        navigation.navigate('CollectionSettings', { collectionId })
      }
    />
  );
}

async function renderGate() {
  const renderContent = jest.fn((content: CollectionContent) => (
    <>
      <Text>{`Item count: ${countItems(content)}`}</Text>
      <CoverButton />
    </>
  ));
  const app = await renderComponent(
    <CollectionGate collectionId={collectionId}>
      {renderContent}
    </CollectionGate>,
    { collections: [coins] },
  );
  return { app, renderContent };
}

function deleteDucat({ runtime }: TestScreen): Promise<void> {
  return act(() => saveEdits(runtime, collectionId, draftItemDelete('Ducat')));
}

test('the top screen shows an edit', async () => {
  const { app } = await renderGate();

  await deleteDucat(app);

  expect(screen.getByText('Item count: 1')).toBeOnTheScreen();
});

test('an edit does not re-render a covered screen', async () => {
  const { app, renderContent } = await renderGate();
  await pressControl('Cover');
  renderContent.mockClear();

  await deleteDucat(app);

  expect(renderContent).not.toHaveBeenCalled();
});

test('a revealed screen shows the edits that were made while it was covered', async () => {
  const { app } = await renderGate();
  await pressControl('Cover');
  await deleteDucat(app);

  await pressControl('Back');

  expect(screen.getByText('Item count: 1')).toBeOnTheScreen();
});
