import { memoizeByReference } from '@data/memoize';
import type { CollectionContent, Item } from '@data/model';
import { listItems } from '@data/shards';
import { compareKeys } from '@data/text';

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

/** Returns the tags of `items`, most used first. */
export const countTags = memoizeByReference(
  (items: readonly Item[]): readonly TagCount[] => {
    const counts = new Map<string, number>();
    const countTag = (tag: string): void => {
      counts.set(tag, (counts.get(tag) ?? 0) + 1);
    };
    items.forEach(item => item.tags.forEach(countTag));
    return Array.from(counts, ([tag, itemCount]) => ({ tag, itemCount })).sort(
      (left, right) =>
        right.itemCount - left.itemCount || compareKeys(left.tag, right.tag),
    );
  },
);

/** Returns the collection's tags, most used first. */
export function listTags(
  content: Pick<CollectionContent, 'itemShards'>,
): readonly TagCount[] {
  return countTags(listItems(content));
}

export function listTaggedItems(
  content: Pick<CollectionContent, 'itemShards'>,
  tag: string,
): Item[] {
  return listItems(content).filter(item => item.tags.includes(tag));
}
