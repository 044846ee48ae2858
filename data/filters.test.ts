import { filterItems } from '@data/filters';
import { buildField, buildItem, indexById } from '@dev/testing/rows';

const fields = indexById([
  buildField('value', { type: 'number', mandatory: true }),
  buildField('grade'),
]);
const items = [
  buildItem('free', { values: { value: 0, grade: 'Very fine' } }),
  buildItem('dear', { values: { value: 100, grade: 'Fine' } }),
  buildItem('unpriced'),
];
const filterIds = (...filters) =>
  filterItems(items, filters, fields).map(item => item.id);

it('keeps the values inside an inclusive range', () => {
  expect(filterIds({ type: 'range', fieldId: 'value', maximum: 0 })).toEqual([
    'free',
  ]);
});

it('matches a whole text value, ignoring case', () => {
  expect(filterIds({ type: 'value', fieldId: 'grade', text: 'FINE' })).toEqual([
    'dear',
  ]);
});

it('keeps the items that lack a mandatory value', () => {
  expect(filterIds({ type: 'incomplete' })).toEqual(['unpriced']);
});

it('ignores a filter on a deleted field', () => {
  expect(
    filterIds({ type: 'range', fieldId: 'deleted', minimum: 1 }),
  ).toHaveLength(3);
});
