import { listFields } from '@data/fields';
import { memoizeByReference } from '@data/memoize';
import type { Field, RowsById } from '@data/model';

export interface CountFieldSplit {
  countField: Field;
  otherFields: RowsById<Field>;
}

/** Separates the first list-visible count, which gets the row's stepper. Returns `null` when there is none. */
export const splitCountField = memoizeByReference(
  (fields: RowsById<Field>): CountFieldSplit | null => {
    const countField = listFields(fields).find(
      field => field.type === 'number' && field.isCount && field.showInList,
    );
    if (!countField) {
      return null;
    }
    const otherFields = Object.fromEntries(
      Object.entries(fields).filter(([id]) => id !== countField.id),
    );
    return { countField, otherFields };
  },
);
