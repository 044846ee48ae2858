import { computeTotals, sumField } from '@data/totals';
import { buildField, buildItem, indexById } from '@dev/testing/rows';

it('sums many decimal values without drift', () => {
  const items = new Array(100_000).fill(
    buildItem('coin', { values: { value: 0.1 } }),
  );
  expect(sumField(items, 'value')).toBe(10_000);
});

it('totals only the chosen fields', () => {
  const value = buildField('value', { type: 'number', showTotal: true });
  const fields = indexById([value, buildField('year', { type: 'number' })]);
  const items = [
    buildItem('a', { values: { value: 2, year: 1992 } }),
    buildItem('b'),
  ];

  expect(computeTotals(items, fields)).toEqual([{ field: value, sum: 2 }]);
});
