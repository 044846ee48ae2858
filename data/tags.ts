import { memoizeByReference } from '@data/memoize';
import type { CollectionContent, Item, ItemShard } from '@data/model';
import { listItems, listShardItems } from '@data/shards';
import { compareKeys, createSortKey } from '@data/text';

export interface TagCount {
  tag: string;
  itemCount: number;
}

/** Returns `text` as it is stored: trimmed and in lower case. */
export function normalizeTag(text: string): string {
  return text.trim().toLowerCase();
}

/** Normalizes `texts`, and removes blanks and duplicates. */
export function normalizeTags(texts: readonly string[]): string[] {
  return Array.from(new Set(texts.map(normalizeTag).filter(Boolean)));
}

type CountsByTag = Map<string, number>;

function addCount(counts: CountsByTag, tag: string, count: number): void {
  counts.set(tag, (counts.get(tag) ?? 0) + count);
}

const getCountsByTag = memoizeByReference((items: readonly Item[]) => {
  const counts: CountsByTag = new Map();
  const countTag = (tag: string): void => addCount(counts, tag, 1);
  items.forEach(item => item.tags.forEach(countTag));
  return counts;
});

function sortByUse(counts: CountsByTag): readonly TagCount[] {
  return Array.from(counts, ([tag, itemCount]) => ({
    tag,
    itemCount,
    sortKey: createSortKey(tag),
  }))
    .sort(
      (left, right) =>
        right.itemCount - left.itemCount ||
        compareKeys(left.sortKey, right.sortKey) ||
        compareKeys(left.tag, right.tag),
    )
    .map(({ tag, itemCount }) => ({ tag, itemCount }));
}

/** Returns the tags of `items`, most used first. */
export const countTags = memoizeByReference((items: readonly Item[]) =>
  sortByUse(getCountsByTag(items)),
);

/** Adds up the counts of each shard, so that an edit recounts only its own. */
const countShardTags = memoizeByReference((shards: readonly ItemShard[]) => {
  const counts: CountsByTag = new Map();
  shards.forEach(shard =>
    getCountsByTag(listShardItems(shard)).forEach((count, tag) =>
      addCount(counts, tag, count),
    ),
  );
  return sortByUse(counts);
});

/** Returns the collection's tags, most used first. */
export function listTags(
  content: Pick<CollectionContent, 'itemShards'>,
): readonly TagCount[] {
  return countShardTags(content.itemShards);
}

export function listTaggedItems(
  content: Pick<CollectionContent, 'itemShards'>,
  tag: string,
): Item[] {
  return listItems(content).filter(item => item.tags.includes(tag));
}
