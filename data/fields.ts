import { memoizeByReference } from '@data/memoize';
import type { Field, Item, RowsById } from '@data/model';
import { compareKeys } from '@data/text';

/** Returns the fields in display order. */
export const listFields = memoizeByReference(
  (fields: RowsById<Field>): readonly Field[] =>
    Object.values(fields).sort(
      (left, right) =>
        left.order - right.order || compareKeys(left.id, right.id),
    ),
);

/** Returns the `order` that puts a new field last. */
export function getNextFieldOrder(fields: RowsById<Field>): number {
  return Math.max(-1, ...Object.values(fields).map(field => field.order)) + 1;
}

/** Whether `item` lacks the value of a mandatory field. */
export function isIncomplete(
  item: Pick<Item, 'values'>,
  fields: RowsById<Field>,
): boolean {
  return listFields(fields).some(
    field => field.mandatory && item.values[field.id] === undefined,
  );
}
