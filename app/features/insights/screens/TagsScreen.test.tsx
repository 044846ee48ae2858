import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listTags } from '@data/tags';
import { renderScreen } from '@dev/testing/render';
import { buildContent, buildItem } from '@dev/testing/rows';

const params = { collectionId: 'collection' };
const content = buildContent({
  items: [
    buildItem('a', { tags: ['rare'] }),
    buildItem('b', { tags: ['scarce'] }),
  ],
});

it('merges a tag that is renamed to another', async () => {
  const { getContent } = await renderScreen('Tags', params, {
    collections: [content],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Options for scarce' }));
  fireEvent.press(await screen.findByText('Rename or merge'));
  fireEvent.changeText(await screen.findByDisplayValue('scarce'), 'Rare');
  fireEvent.press(screen.getByRole('button', { name: 'Rename' }));

  await waitFor(() =>
    expect(listTags(getContent())).toEqual([{ tag: 'rare', itemCount: 2 }]),
  );
});

it('shows a reader no options', async () => {
  const readOnlyContent = {
    ...content,
    collection: { ...content.collection, role: 'READ' },
  };
  await renderScreen('Tags', params, { collections: [readOnlyContent] });

  await screen.findByText('rare');
  expect(
    screen.queryByRole('button', { name: /^Options/ }),
  ).not.toBeOnTheScreen();
});

it('says when the collection cannot be loaded', async () => {
  await renderScreen('Tags', params);

  expect(await screen.findByText(/load this collection/)).toBeOnTheScreen();
});
