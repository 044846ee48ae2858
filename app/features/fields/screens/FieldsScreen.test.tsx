import { screen, waitFor } from '@testing-library/react-native';

import { listFields } from '@data/fields';
import type { CollectionContent } from '@data/model';
import { withRole } from '@dev/testing/browse';
import { pressControl } from '@dev/testing/interactions';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContent, buildField } from '@dev/testing/rows';

const CONTENT = buildContent({
  fields: ['Value', 'Year', 'Grade'].map((label, order) =>
    buildField(label, { order }),
  ),
});

function renderFields(content: CollectionContent): Promise<TestScreen> {
  return renderScreen(
    'Fields',
    { collectionId: 'collection' },
    { collections: [content] },
  );
}

it('opens the editor from its empty state', async () => {
  const app = await renderFields(buildContent({}));

  await pressControl('Add a field');

  expect(app.getCurrentRoute()?.name).toBe('FieldEditor');
});

it('reorders a field without dragging', async () => {
  const app = await renderFields(CONTENT);

  await pressControl('Reorder Grade');
  await pressControl('Move to top');

  await waitFor(() =>
    expect(
      listFields(app.getContent()?.fields ?? {}).map(field => field.label),
    ).toEqual(['Grade', 'Value', 'Year']),
  );
});

it('shows a writer no field controls', async () => {
  await renderFields(withRole(CONTENT, 'WRITE'));

  expect(screen.getByText("You can't change this")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add field' })).toBeNull();
});
