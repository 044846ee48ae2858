import { act, screen, waitFor } from '@testing-library/react-native';

import { buildLink } from '@data/links';
import { listHighlightedTexts, listRowNames } from '@dev/testing/browse';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen } from '@dev/testing/render';
import {
  buildContainer,
  buildContent,
  buildField,
  buildItem,
} from '@dev/testing/rows';

const coins = buildContent({
  containers: [buildContainer('Europe'), buildContainer('Box 17', 'Europe')],
  fields: [
    buildField('Obverse', { mandatory: true }),
    buildField('Value', { type: 'number', searchable: false, showTotal: true }),
  ],
  items: [
    buildItem('Копейка', {
      tags: ['rare'],
      values: { Obverse: 'Rider', Value: 5 },
    }),
    buildItem('Écu', {
      containerId: 'Box 17',
      tags: ['rare', 'silver'],
      values: { Obverse: 'Bust of Marianne', Value: 40 },
    }),
    buildItem('5 Øre', { tags: ['silver'], values: { Obverse: 'Crown' } }),
    buildItem('通宝 (100% c++)'),
  ],
});

async function searchFor(query: string) {
  const app = await renderScreen(
    'Search',
    { collectionId: coins.collection.id },
    { collections: [coins] },
  );
  await enterText('Search Coins', query);
  return app;
}

test('a blank query shows the prompt and no items', async () => {
  await searchFor('  ');

  expect(screen.getByText('Find anything')).toBeOnTheScreen();
  expect(listRowNames('item-row')).toEqual([]);
});

test.each([
  ['копейка', 'Копейка'],
  ['ecu', 'Écu'],
  ['øre', 'Øre'],
  ['宝', '宝'],
  ['c++', 'c++'],
  ['(', '('],
  ['100%', '100%'],
])('the query %s highlights %s', async (query, expectedText) => {
  await searchFor(query);

  expect(listHighlightedTexts()).toEqual([expectedText]);
});

test('a match in a field shows the field and the path', async () => {
  await searchFor('marianne');

  expect(screen.getByText('Obverse: Bust of Marianne')).toBeOnTheScreen();
  expect(screen.getByText('Europe › Box 17')).toBeOnTheScreen();
});

test('matching containers have a section of their own', async () => {
  await searchFor('Box 17');

  expect(screen.getByRole('heading', { name: 'Containers' })).toBeOnTheScreen();
  expect(listRowNames('container-row')).toEqual(['Box 17']);
});

test('a query without a match says what to try', async () => {
  await searchFor('doubloon');

  expect(
    screen.getByText('Check the spelling, or try fewer words.'),
  ).toBeOnTheScreen();
});

test('tag filters require every chosen tag', async () => {
  await searchFor('');

  await pressControl('rare', 'checkbox');
  await pressControl('silver', 'checkbox');

  expect(listRowNames('item-row')).toEqual(['Écu']);
});

test('the totals cover the results', async () => {
  await searchFor('');

  await pressControl('rare', 'checkbox');

  expect(screen.getByText('Value 45')).toBeOnTheScreen();
});

test('a range filter keeps the values inside it', async () => {
  await searchFor('');

  await pressControl('Filter');
  await pressControl('Value');
  await enterText('From', '10');
  await pressControl('Apply filter');

  await screen.findByText('Value: from 10');
  expect(listRowNames('item-row')).toEqual(['Écu']);
});

test('a value filter takes a suggested value', async () => {
  await searchFor('');

  await pressControl('Filter');
  await pressControl('Obverse');
  await pressControl('Crown');
  await pressControl('Apply filter');

  await screen.findByText('Obverse: Crown');
  expect(listRowNames('item-row')).toEqual(['5 Øre']);
});

test('the incomplete filter keeps the items that lack a mandatory value', async () => {
  await searchFor('');

  await pressControl('Filter');
  await pressControl(/Incomplete items/);

  expect(listRowNames('item-row')).toEqual(['通宝 (100% c++)']);
});

async function scanCode(code: string) {
  const app = await searchFor('');
  await pressControl('Scan a code');
  await screen.findByTestId('scanner');
  await act(async () => app.services.scanner.codes.emit(code));
  return app;
}

test('a scanned barcode becomes the query', async () => {
  await scanCode('9780140449136');

  expect(screen.getByLabelText('Search Coins')).toHaveDisplayValue(
    '9780140449136',
  );
});

test('a scanned label opens its item', async () => {
  const id = '00000000-0000-4000-8000-000000000001';

  const app = await scanCode(
    buildLink({ type: 'item', collectionId: id, itemId: id }),
  );

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'ItemDetail',
    params: { itemId: id },
  });
});

test('the export receives the IDs of the results', async () => {
  const app = await searchFor('marianne');

  await pressControl('More actions');
  await pressControl('Export results');

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Export',
    params: { itemIds: ['Écu'] },
  });
});

test('an initial query runs once a large collection is prepared', async () => {
  const items = Array.from({ length: 300 }, (_, index) =>
    buildItem(`Coin ${index + 1}`),
  );
  const content = buildContent({ items });

  await renderScreen(
    'Search',
    { collectionId: content.collection.id, query: 'coin 300' },
    { collections: [content] },
  );

  await waitFor(() => expect(listRowNames('item-row')).toEqual(['Coin 300']));
});
