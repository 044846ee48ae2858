import { splitCountField } from '@data/counts';
import { buildField, indexById } from '@dev/testing/rows';

const price = buildField('price', { type: 'number', showInList: true });
const portions = buildField('portions', { type: 'number', isCount: true });

test('a list-visible count is separated from the other fields', () => {
  const countField = { ...portions, showInList: true };

  expect(splitCountField(indexById([price, countField]))).toEqual({
    countField,
    otherFields: { price },
  });
});

test('a count that is hidden from lists gets no stepper', () => {
  const hiddenCount = { ...portions, showInList: false };

  expect(splitCountField(indexById([price, hiddenCount]))).toBeNull();
});
