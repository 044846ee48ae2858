import { listFields } from '@data/fields';
import type { Field, Item, RowsById } from '@data/model';

export interface FieldTotal {
  field: Field;
  sum: number;
}

/** The decimal digits that a double always holds. Binary rounding errors lie beyond them. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Sums a number field with Kahan's compensation, so that 0.1 + 0.2 is 0.3 and errors do not accumulate. */
export function sumField(items: readonly Item[], fieldId: string): number {
  let sum = 0;
  let compensation = 0;
  items.forEach(item => {
    const value = item.values[fieldId];
    if (typeof value === 'number') {
      const addend = value - compensation;
      const nextSum = sum + addend;
      compensation = nextSum - sum - addend;
      sum = nextSum;
    }
  });
  return Number(sum.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

export function listTotalFields(fields: RowsById<Field>): Field[] {
  return listFields(fields).filter(
    field => field.type === 'number' && field.showTotal,
  );
}

/** Returns the sum over `items` of each field that shows a total. */
export function computeTotals(
  items: readonly Item[],
  fields: RowsById<Field>,
): FieldTotal[] {
  return listTotalFields(fields).map(field => ({
    field,
    sum: sumField(items, field.id),
  }));
}
