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

/** Beyond this many new items, sorting all of them is faster than inserting each. */
const MAXIMUM_INSERTION_COUNT = 20;

interface SortEntry {
  item: Item;
  key: FieldValue | undefined;
}

export const getNameKey = memoizeByReference((item: Item): string =>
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

function createComparator({
  direction,
}: ItemSort): (left: SortEntry, right: SortEntry) => number {
  const sign = direction === 'ascending' ? 1 : -1;
  return (left, right) => {
    if (left.key === right.key) {
      return compareNames(left.item, right.item);
    }
    if (left.key === undefined || right.key === undefined) {
      return left.key === undefined ? 1 : -1;
    }
    return left.key < right.key ? -sign : sign;
  };
}

/** Sorts by raw value. Empty values come last in both directions, and ties are broken by name. */
export function sortItems(
  items: readonly Item[],
  sort: ItemSort,
  fields: RowsById<Field>,
): Item[] {
  const readKey = getKeyReader(sort.key, fields);
  return items
    .map((item): SortEntry => ({ item, key: readKey(item) }))
    .sort(createComparator(sort))
    .map(entry => entry.item);
}

/**
 * Returns a function with the result of `sortItems`, for a list that is sorted
 * again and again. It reuses its last order after an edit, and for any subset of
 * the items that it last sorted, such as the results of a longer query.
 */
export function createItemSorter(
  sort: ItemSort,
  fields: RowsById<Field>,
): (items: readonly Item[]) => readonly Item[] {
  const readKey = getKeyReader(sort.key, fields);
  const compareEntries = createComparator(sort);
  let knownOrder: readonly Item[] = [];

  function insertItem(sortedItems: Item[], item: Item): void {
    const entry = { item, key: readKey(item) };
    let [start, end] = [0, sortedItems.length];
    while (start < end) {
      const middle = (start + end) >>> 1;
      const other = sortedItems[middle] ?? item;
      if (compareEntries({ item: other, key: readKey(other) }, entry) < 0) {
        start = middle + 1;
      } else {
        end = middle;
      }
    }
    sortedItems.splice(start, 0, item);
  }

  return items => {
    const newItems = new Set(items);
    const knownItems = knownOrder.filter(item => newItems.delete(item));
    if (newItems.size === 0) {
      return knownItems;
    }
    if (newItems.size > MAXIMUM_INSERTION_COUNT) {
      knownOrder = sortItems(items, sort, fields);
    } else {
      newItems.forEach(item => insertItem(knownItems, item));
      knownOrder = knownItems;
    }
    return knownOrder;
  };
}
