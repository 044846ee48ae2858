import { memoizeByReference } from '@data/memoize';
import type {
  Collection,
  CollectionContent,
  Item,
  ItemShard,
} from '@data/model';
import { forEachInSteps, type Task } from '@data/tasks';

const SHARD_COUNT = 256;

const EMPTY_SHARD: ItemShard = {};

type HasShards = Pick<CollectionContent, 'itemShards'>;

/** The last digits of a UUID are random, so they serve as its hash. Stored data depends on this function. */
export function getShardIndex(itemId: string, shardCount: number): number {
  return Math.abs(parseInt(itemId.slice(-6), 16) || 0) % shardCount;
}

/** A mutable view of immutable shards. It copies a shard once, at its first change. */
export class ShardWriter {
  private readonly original: readonly ItemShard[];
  private copies: ItemShard[] | undefined;

  constructor(shards: readonly ItemShard[]) {
    this.original = shards;
  }

  getItem(itemId: string): Item | undefined {
    return getItem({ itemShards: this.copies ?? this.original }, itemId);
  }

  setItem(item: Item): void {
    this.getWritableShard(item.id)[item.id] = item;
  }

  deleteItem(itemId: string): void {
    if (this.getItem(itemId)) {
      delete this.getWritableShard(itemId)[itemId];
    }
  }

  /** Unchanged shards, and an unchanged list, keep their identity. The writer must not be used afterwards. */
  finish(): readonly ItemShard[] {
    return this.copies ?? this.original;
  }

  private getWritableShard(itemId: string): Record<string, Item> {
    const index = getShardIndex(itemId, this.original.length);
    this.copies ??= this.original.slice();
    if (this.copies[index] === this.original[index]) {
      this.copies[index] = { ...this.original[index] };
    }
    return this.copies[index] as Record<string, Item>;
  }
}

export function createShards(
  items: readonly Item[] = [],
): readonly ItemShard[] {
  const emptyShards = new Array<ItemShard>(SHARD_COUNT).fill(EMPTY_SHARD);
  return updateShards(emptyShards, items, []);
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
  const writer = new ShardWriter(shards);
  items.forEach(item => writer.setItem(item));
  deletedIds.forEach(itemId => writer.deleteItem(itemId));
  return writer.finish();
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
export function* removeFieldValues(
  shards: readonly ItemShard[],
  fieldIds: readonly string[],
): Task<readonly ItemShard[]> {
  if (fieldIds.length === 0) {
    return shards;
  }
  const writer = new ShardWriter(shards);
  yield* forEachInSteps(concatenateShards(shards), item => {
    if (fieldIds.some(fieldId => fieldId in item.values)) {
      const values = { ...item.values };
      fieldIds.forEach(fieldId => delete values[fieldId]);
      writer.setItem({ ...item, values });
    }
  });
  return writer.finish();
}
