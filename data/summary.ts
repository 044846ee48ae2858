/** The figures of the summary screen. A measure is a number field's ID, or `null` for the item count. */
import { listContainerItems, listItemsWithin } from '@data/itemIndex';
import type { CollectionContent, Container, Item } from '@data/model';
import { sumField } from '@data/totals';
import { listChildren } from '@data/tree';

export interface SummaryGroup<Key> {
  key: Key;
  amount: number;
}

function measureGroups<Key>(
  itemsByKey: [Key, readonly Item[]][],
  fieldId: string | null,
): SummaryGroup<Key>[] {
  return itemsByKey
    .filter(([, items]) => items.length > 0)
    .map(([key, items]) => ({
      key,
      amount: fieldId === null ? items.length : sumField(items, fieldId),
    }))
    .sort((left, right) => right.amount - left.amount);
}

/** Returns one group for each child with its descendants, largest first. The key `null` holds the items directly in `containerId`. */
export function summarizeByContainer(
  content: CollectionContent,
  containerId: string | null,
  fieldId: string | null,
): SummaryGroup<Container | null>[] {
  const itemsByChild = listChildren(content.containers, containerId).map(
    (child): [Container | null, readonly Item[]] => [
      child,
      listItemsWithin(content, child.id),
    ],
  );
  itemsByChild.push([null, listContainerItems(content, containerId)]);
  return measureGroups(itemsByChild, fieldId);
}

/** Returns one group for each tag, largest first. An item counts once for each of its tags. */
export function summarizeByTag(
  items: readonly Item[],
  fieldId: string | null,
): SummaryGroup<string>[] {
  const itemsByTag = new Map<string, Item[]>();
  items.forEach(item =>
    item.tags.forEach(tag => {
      const taggedItems = itemsByTag.get(tag) ?? [];
      taggedItems.push(item);
      itemsByTag.set(tag, taggedItems);
    }),
  );
  return measureGroups(Array.from(itemsByTag), fieldId);
}
