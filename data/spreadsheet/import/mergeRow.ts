import type { FieldValue, Item } from '@data/model';

import { normalizeCellText } from '../cells';
import type { RowValues } from './rowReader';

/** Keeps the stored value when the cell differs only in surrounding spaces or line endings. */
function preferStored<Value extends FieldValue>(
  stored: Value | undefined,
  imported: Value,
): Value {
  return typeof stored === 'string' && normalizeCellText(stored) === imported
    ? stored
    : imported;
}

function mergeDescription(item: Item, row: RowValues): string {
  const description = preferStored(
    item.description,
    row.description ?? item.description,
  );
  return row.fullName === undefined || description.startsWith(row.fullName)
    ? description
    : [row.fullName, description].filter(Boolean).join('\n\n');
}

/**
 * Returns `item` with the row's name, description, tags and values. An empty
 * cell clears its value; a property that has no column stays as it is.
 */
export function mergeRow(
  item: Item,
  row: RowValues,
  mappedFieldIds: ReadonlySet<string>,
): Item {
  const values = { ...row.values };
  Object.entries(item.values).forEach(([fieldId, stored]) => {
    const imported = row.values[fieldId];
    if (imported !== undefined) {
      values[fieldId] = preferStored(stored, imported);
    } else if (!mappedFieldIds.has(fieldId)) {
      values[fieldId] = stored;
    }
  });
  return {
    ...item,
    name: preferStored(item.name, row.name),
    description: mergeDescription(item, row),
    tags: row.tags ?? item.tags,
    values,
  };
}
