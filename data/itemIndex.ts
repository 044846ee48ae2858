/** Items by container. An item whose container does not exist belongs to the root. */
import { groupItems } from '@data/itemGroups';
import { memoizeByReference } from '@data/memoize';
import type { CollectionContent, Item, Photo } from '@data/model';
import { listItems, listShardItems } from '@data/shards';
import { listSubtreeIds, resolveContainerId } from '@data/tree';

type Content = Pick<CollectionContent, 'containers' | 'itemShards'>;

const NO_ITEMS: readonly Item[] = [];

/** Returns the items directly in `containerId`, unsorted. An edit elsewhere keeps the list's identity. */
export function listContainerItems(
  content: Content,
  containerId: string | null,
): readonly Item[] {
  return groupItems(content).get(containerId) ?? NO_ITEMS;
}

/** Returns one list for `containerId` and one for each of its descendants. */
function listGroupsWithin(
  content: Content,
  containerId: string,
): (readonly Item[])[] {
  const groups = groupItems(content);
  return listSubtreeIds(content.containers, containerId).map(
    id => groups.get(id) ?? NO_ITEMS,
  );
}

/** Returns the items in `containerId` and its descendants, unsorted. */
export function listItemsWithin(
  content: Content,
  containerId: string | null,
): readonly Item[] {
  return containerId === null
    ? listItems(content)
    : NO_ITEMS.concat(...listGroupsWithin(content, containerId));
}

const getCountCache = memoizeByReference((containers: Content['containers']) =>
  memoizeByReference((itemShards: Content['itemShards']) => {
    const groups = groupItems({ containers, itemShards });
    const counts = new Map<string | null, number>();
    // In reverse, each container's count is complete before it is added to its parent's.
    for (const id of listSubtreeIds(containers, null).reverse()) {
      const count = (counts.get(id) ?? 0) + (groups.get(id)?.length ?? 0);
      counts.set(id, count);
      if (id !== null && count > 0) {
        const parentId = resolveContainerId(
          containers,
          containers[id]?.parentId ?? null,
        );
        counts.set(parentId, (counts.get(parentId) ?? 0) + count);
      }
    }
    return counts;
  }),
);

/** Returns the number of items in `containerId` and its descendants. */
export function countItemsWithin(
  { containers, itemShards }: Content,
  containerId: string | null,
): number {
  return getCountCache(containers)(itemShards).get(containerId) ?? 0;
}

const listFirstPhotos = memoizeByReference((items: readonly Item[]): Photo[] =>
  items
    .filter(item => item.photos.length > 0)
    .map(item => item.photos[0] as Photo),
);

/** Returns the first photo of up to `limit` items in `containerId` and its descendants. */
export function listCoverPhotos(
  content: Content,
  containerId: string | null,
  limit: number,
): Photo[] {
  const itemLists =
    containerId === null
      ? content.itemShards.map(listShardItems)
      : listGroupsWithin(content, containerId);
  const photos: Photo[] = [];
  for (const items of itemLists) {
    photos.push(...listFirstPhotos(items).slice(0, limit - photos.length));
    if (photos.length === limit) {
      break;
    }
  }
  return photos;
}
