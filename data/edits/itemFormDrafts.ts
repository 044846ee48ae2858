import { draftItemUpdate } from '@data/edits/drafts';
import type { EditDraft } from '@data/edits/types';
import type { Field, FieldValue, Item, RowsById } from '@data/model';
import type { ValidItemForm } from '@data/schemas/item';

function trimValue(value: FieldValue): FieldValue {
  return typeof value === 'string' ? value.trim() : value;
}

/**
 * Returns what the user changed since the editor opened on `openedItem`. The
 * form's schema trims text and omits deleted fields; neither is a change, and
 * sending it could overwrite another member's edit.
 */
export function draftItemFormUpdate(
  openedItem: Item,
  form: ValidItemForm,
  fields: RowsById<Field>,
): EditDraft[] {
  const values = Object.fromEntries(
    Object.entries(openedItem.values)
      .filter(([fieldId]) => fieldId in fields)
      .map(([fieldId, value]) => [fieldId, trimValue(value)]),
  );
  return draftItemUpdate(
    {
      ...openedItem,
      name: openedItem.name.trim(),
      description: openedItem.description.trim(),
      values,
    },
    form,
  );
}
