import { memoizeByReference } from '@data/memoize';
import type {
  Collection,
  CollectionContent,
  Item,
  ItemShard,
} from '@data/model';

export const INITIAL_SHARD_COUNT = 256;

export const EMPTY_SHARD: ItemShard = Object.freeze({});

type HasShards = Pick<CollectionContent, 'itemShards'>;

/** The last digits of a UUID are random, so they serve as its hash. Stored data depends on this function. */
export function getShardIndex(itemId: string, shardCount: number): number {
  return Math.abs(parseInt(itemId.slice(-6), 16) || 0) % shardCount;
}

export function createShards(
  items: readonly Item[] = [],
  shardCount: number = INITIAL_SHARD_COUNT,
): readonly ItemShard[] {
  return updateShards(
    new Array<ItemShard>(shardCount).fill(EMPTY_SHARD),
    items,
    [],
  );
}

export function createEmptyContent(collection: Collection): CollectionContent {
  return { collection, containers: {}, fields: {}, itemShards: createShards() };
}

/** Returns `shards` with `items` stored and `deletedIds` removed. Other shards keep their identity. */
export function updateShards(
  shards: readonly ItemShard[],
  items: readonly Item[],
  deletedIds: readonly string[],
): readonly ItemShard[] {
  if (items.length === 0 && deletedIds.length === 0) {
    return shards;
  }
  const copies = new Map<number, Record<string, Item>>();
  const getCopy = (itemId: string): Record<string, Item> => {
    const index = getShardIndex(itemId, shards.length);
    let copy = copies.get(index);
    if (!copy) {
      copy = { ...shards[index] };
      copies.set(index, copy);
    }
    return copy;
  };
  items.forEach(item => {
    getCopy(item.id)[item.id] = item;
  });
  deletedIds.forEach(itemId => {
    delete getCopy(itemId)[itemId];
  });
  const updatedShards = shards.slice();
  copies.forEach((copy, index) => {
    // Immer does not descend into a frozen object.
    updatedShards[index] = Object.freeze(copy);
  });
  return updatedShards;
}

export function getItem(
  { itemShards }: HasShards,
  itemId: string,
): Item | undefined {
  return itemShards[getShardIndex(itemId, itemShards.length)]?.[itemId];
}

/** Returns the items of `itemIds` that exist, in that order. */
export function getItems(
  content: HasShards,
  itemIds: readonly string[],
): Item[] {
  return itemIds
    .map(itemId => getItem(content, itemId))
    .filter(item => item !== undefined);
}

export const listShardItems = memoizeByReference(
  (shard: ItemShard): readonly Item[] => Object.values(shard),
);

const concatenateShards = memoizeByReference(
  (shards: readonly ItemShard[]): readonly Item[] =>
    ([] as Item[]).concat(...shards.map(listShardItems)),
);

/** Returns all items, in no meaningful order. */
export function listItems({ itemShards }: HasShards): readonly Item[] {
  return concatenateShards(itemShards);
}

export function countItems({ itemShards }: HasShards): number {
  return itemShards.reduce(
    (count, shard) => count + listShardItems(shard).length,
    0,
  );
}

/** Returns `shards` without the values of deleted fields. */
export function removeFieldValues(
  shards: readonly ItemShard[],
  fieldIds: readonly string[],
): readonly ItemShard[] {
  if (fieldIds.length === 0) {
    return shards;
  }
  const updatedItems = concatenateShards(shards)
    .filter(item => fieldIds.some(fieldId => fieldId in item.values))
    .map(item => {
      const values = { ...item.values };
      fieldIds.forEach(fieldId => delete values[fieldId]);
      return { ...item, values };
    });
  return updateShards(shards, updatedItems, []);
}
