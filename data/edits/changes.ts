/** Reads and writes a row's values by the keys of an edit's `changes`. */
import type { Changes, ChangeValue } from '@data/edits/types';
import type { FieldValue, Item } from '@data/model';

const VALUE_PREFIX = 'values.';
const TAG_PREFIX = 'tags.';

export function createValueKey(fieldId: string): string {
  return VALUE_PREFIX + fieldId;
}

export function createTagKey(tag: string): string {
  return TAG_PREFIX + tag;
}

/** Returns the field ID of a `values.<fieldId>` key, and otherwise `undefined`. */
export function parseValueKey(key: string): string | undefined {
  return key.startsWith(VALUE_PREFIX)
    ? key.slice(VALUE_PREFIX.length)
    : undefined;
}

/** Returns the tag of a `tags.<tag>` key, and otherwise `undefined`. */
export function parseTagKey(key: string): string | undefined {
  return key.startsWith(TAG_PREFIX) ? key.slice(TAG_PREFIX.length) : undefined;
}

export function readProperty(row: object, key: string): ChangeValue {
  return (row as Changes)[key] ?? null;
}

export function readItemKey(item: Item, key: string): ChangeValue {
  const fieldId = parseValueKey(key);
  if (fieldId !== undefined) {
    return item.values[fieldId] ?? null;
  }
  const tag = parseTagKey(key);
  if (tag !== undefined) {
    return item.tags.includes(tag) || null;
  }
  return readProperty(item, key);
}

export function isSameValue(left: ChangeValue, right: ChangeValue): boolean {
  if (
    typeof left !== 'object' ||
    typeof right !== 'object' ||
    left === null ||
    right === null
  ) {
    return left === right;
  }
  return Object.keys(left).every(
    key => readProperty(left, key) === readProperty(right, key),
  );
}

/** Returns `row` with `changes` applied. `null` resets a property to its value in `blankRow`. */
export function changeProperties<Row extends object>(
  row: Row,
  changes: Changes,
  blankRow: Row,
): Row {
  const entries = Object.entries(changes)
    .filter(([key]) => key in blankRow)
    .map(([key, value]) => [key, value ?? readProperty(blankRow, key)]);
  return { ...row, ...Object.fromEntries(entries) };
}

export function changeItem(item: Item, changes: Changes): Item {
  const changedItem = { ...item };
  let values: Record<string, FieldValue> | undefined;
  Object.keys(changes).forEach(key => {
    const value = changes[key] ?? null;
    const fieldId = parseValueKey(key);
    const tag = parseTagKey(key);
    if (fieldId !== undefined) {
      values ??= { ...item.values };
      if (value === null || value === '') {
        delete values[fieldId];
      } else {
        values[fieldId] = value as FieldValue;
      }
      changedItem.values = values;
    } else if (tag !== undefined) {
      const otherTags = changedItem.tags.filter(otherTag => otherTag !== tag);
      changedItem.tags = value ? otherTags.concat(tag).sort() : otherTags;
    } else if (key === 'containerId') {
      changedItem.containerId = value as string | null;
    } else if (key === 'name' || key === 'description') {
      changedItem[key] = (value as string | null) ?? '';
    }
  });
  return changedItem;
}
