import { memoizeByReference } from '@data/memoize';
import type { Field, FieldValue, Item, RowsById } from '@data/model';
import { compareKeys, createSortKey } from '@data/text';

export interface ItemSort {
  /** 'name', 'description' or a field ID. The ID of a deleted field sorts by name. */
  key: string;
  direction: 'ascending' | 'descending';
}

export const DEFAULT_SORT: ItemSort = { key: 'name', direction: 'ascending' };

/** Only the start of a long text decides its position. */
const SORTED_PREFIX_LENGTH = 200;

interface SortEntry {
  item: Item;
  key: FieldValue | undefined;
}

const getNameKey = memoizeByReference((item: Item): string =>
  createSortKey(item.name),
);

function createTextKey(value: FieldValue | undefined): string | undefined {
  return value
    ? createSortKey(String(value).slice(0, SORTED_PREFIX_LENGTH))
    : undefined;
}

function getKeyReader(
  sortKey: string,
  fields: RowsById<Field>,
): (item: Item) => FieldValue | undefined {
  const field = fields[sortKey];
  if (field?.type === 'string') {
    return item => createTextKey(item.values[field.id]);
  }
  if (field) {
    return item => item.values[field.id];
  }
  return sortKey === 'description'
    ? item => createTextKey(item.description)
    : getNameKey;
}

function compareNames(left: Item, right: Item): number {
  return (
    compareKeys(getNameKey(left), getNameKey(right)) ||
    compareKeys(left.id, right.id)
  );
}

/** Sorts by raw value. Empty values come last in both directions, and ties are broken by name. */
export function sortItems(
  items: readonly Item[],
  sort: ItemSort,
  fields: RowsById<Field>,
): Item[] {
  const readKey = getKeyReader(sort.key, fields);
  const sign = sort.direction === 'ascending' ? 1 : -1;
  const compareEntries = (left: SortEntry, right: SortEntry): number => {
    if (left.key === right.key) {
      return compareNames(left.item, right.item);
    }
    if (left.key === undefined || right.key === undefined) {
      return left.key === undefined ? 1 : -1;
    }
    return left.key < right.key ? -sign : sign;
  };
  return items
    .map((item): SortEntry => ({ item, key: readKey(item) }))
    .sort(compareEntries)
    .map(entry => entry.item);
}
