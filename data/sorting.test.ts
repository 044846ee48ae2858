import fc from 'fast-check';

import { createItemSorter, DEFAULT_SORT, sortItems } from '@data/sorting';
import { buildField, buildItem, indexById } from '@dev/testing/rows';

function sortNames(names) {
  return sortItems(
    names.map(name => buildItem(name)),
    DEFAULT_SORT,
    {},
  ).map(item => item.name);
}

function sortValues(type, values, direction) {
  const items = values.map((value, index) =>
    buildItem(`item ${index}`, {
      values: value === undefined ? {} : { field: value },
    }),
  );
  const fields = indexById([buildField('field', { type })]);
  return sortItems(items, { key: 'field', direction }, fields).map(
    item => item.values.field,
  );
}

it('sorts names in natural order', () => {
  expect(sortNames(['Box 10', 'Fig', 'box 2', 'Éclair', 'Box 1'])).toEqual([
    'Box 1',
    'box 2',
    'Box 10',
    'Éclair',
    'Fig',
  ]);
});

it('ignores leading zeros in names', () => {
  expect(sortNames(['Lot 010', 'Lot 9', 'Lot 0'])).toEqual([
    'Lot 0',
    'Lot 9',
    'Lot 010',
  ]);
});

it('sorts numbers numerically, with zero as a value', () => {
  expect(sortValues('number', [10, undefined, 0, -1, 9], 'ascending')).toEqual([
    -1,
    0,
    9,
    10,
    undefined,
  ]);
});

it('sorts dates chronologically', () => {
  expect(
    sortValues('date', ['2001-05-02', undefined, '1999-01-01'], 'ascending'),
  ).toEqual(['1999-01-01', '2001-05-02', undefined]);
});

it('sorts empty values last when descending', () => {
  expect(sortValues('string', [undefined, 'a', 'B'], 'descending')).toEqual([
    'B',
    'a',
    undefined,
  ]);
});

it('breaks ties by name, also when descending', () => {
  const items = ['b', 'a'].map(name =>
    buildItem(name, { description: 'same' }),
  );
  const sorted = sortItems(
    items,
    { key: 'description', direction: 'descending' },
    {},
  );
  expect(sorted.map(item => item.name)).toEqual(['a', 'b']);
});

it('sorts by name when the sorted field was deleted', () => {
  const sorted = sortItems(
    [buildItem('b'), buildItem('a')],
    { key: 'deleted', direction: 'ascending' },
    {},
  );
  expect(sorted.map(item => item.name)).toEqual(['a', 'b']);
});

it('gives the same order when it reuses the last one', () => {
  const fields = indexById([buildField('field', { type: 'number' })]);
  const sort = { key: 'field', direction: 'descending' };
  const items = Array.from({ length: 40 }, (_, index) =>
    buildItem(`item ${index}`, {
      values: index % 5 ? { field: index % 3 } : {},
    }),
  );

  fc.assert(
    fc.property(fc.array(fc.shuffledSubarray(items)), lists => {
      const sortList = createItemSorter(sort, fields);
      expect(lists.map(sortList)).toEqual(
        lists.map(list => sortItems(list, sort, fields)),
      );
    }),
    { seed: 1 },
  );
});
