import { screen, waitFor } from '@testing-library/react-native';

import { getItem, listItems } from '@data/shards';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import {
  buildContainer,
  buildContent,
  buildField,
  buildItem,
} from '@dev/testing/rows';

const twentyTags = Array.from({ length: 20 }, (_, index) => `tag-${index}`);

/** Every item is incomplete, which no bulk action may refuse. */
const coins = buildContent({
  containers: [buildContainer('Album')],
  fields: [
    buildField('Year', { type: 'number' }),
    buildField('Grade', { mandatory: true }),
  ],
  items: [
    buildItem('Ducat', { tags: ['gold'], values: { Year: 1500 } }),
    buildItem('Florin'),
    buildItem('Thaler', { tags: twentyTags }),
  ],
});

async function startSelection(): Promise<TestScreen> {
  const app = await renderScreen(
    'AllItems',
    { collectionId: coins.collection.id },
    { collections: [coins] },
  );
  await pressControl('More actions');
  await pressControl('Select items');
  return app;
}

async function selectAll(): Promise<TestScreen> {
  const app = await startSelection();
  await pressControl('Select all');
  return app;
}

function readItem(app: TestScreen, itemId: string) {
  return getItem(app.getContent()!, itemId);
}

async function waitForSelectionEnd(): Promise<void> {
  await screen.findByRole('button', { name: 'More actions' });
}

test('the actions are disabled until an item is selected', async () => {
  await startSelection();

  expect(screen.getByRole('button', { name: 'Move' })).toBeDisabled();
});

test('only the selected items move', async () => {
  const app = await startSelection();

  await pressControl(/Florin/, 'checkbox');
  await pressControl('Move');
  await pressControl('Album');
  await waitForSelectionEnd();

  expect(readItem(app, 'Florin')?.containerId).toBe('Album');
  expect(readItem(app, 'Ducat')?.containerId).toBeNull();
});

test('a bulk change is one batch', async () => {
  const app = await selectAll();

  await pressControl('Move');
  await pressControl('Album');

  await waitFor(() => expect(app.listPushedEdits()).toHaveLength(3));
  const batchIds = new Set(app.listPushedEdits().map(edit => edit.batchId));
  expect([...batchIds]).toEqual([expect.any(String)]);
});

test('a tag is added in lower case', async () => {
  const app = await selectAll();

  await pressControl('Tag');
  await enterText('Tag name', ' Rare ');
  await pressControl('Add tag');
  await waitForSelectionEnd();

  expect(readItem(app, 'Ducat')?.tags).toEqual(['gold', 'rare']);
});

test('an item with 20 tags is skipped, and the notice says so', async () => {
  const app = await selectAll();

  await pressControl('Tag');
  await enterText('Tag name', 'rare');
  await pressControl('Add tag');
  await waitForSelectionEnd();

  expect(app.runtime.store.getState().notices[0]?.text).toBe(
    'Tagged 2 items “rare”. Skipped 1 item with 20 tags already.',
  );
});

test('a tag is removed', async () => {
  const app = await selectAll();

  await pressControl('Tag');
  await pressControl('Remove gold');
  await waitForSelectionEnd();

  expect(readItem(app, 'Ducat')?.tags).toEqual([]);
});

test('a field is set', async () => {
  const app = await selectAll();

  await pressControl('Set field');
  await pressControl('Year');
  await enterText('Year', '1794');
  await pressControl('Set value');
  await waitForSelectionEnd();

  expect(listItems(app.getContent()!).map(item => item.values.Year)).toEqual([
    1794, 1794, 1794,
  ]);
});

test('an invalid value gets an inline error and stays in its input', async () => {
  await selectAll();

  await pressControl('Set field');
  await pressControl('Year');
  await enterText('Year', '1,2,3');
  await pressControl('Set value');

  expect(await screen.findByText(/^Year must be a number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Year')).toHaveDisplayValue('1,2,3');
});

test('a mandatory field cannot be cleared', async () => {
  await selectAll();

  await pressControl('Set field');
  await pressControl('Grade');

  expect(screen.getByRole('button', { name: 'Set value' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Clear value' })).toBeNull();
});

test('deleting several items asks first', async () => {
  const app = await selectAll();

  await pressControl('Delete');

  expect(screen.getByText('Delete 3 items?')).toBeOnTheScreen();
  expect(listItems(app.getContent()!)).toHaveLength(3);
});
