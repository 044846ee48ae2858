/** Items by container. An item whose container does not exist belongs to the root. */
import { memoizeByReference } from '@data/memoize';
import type { CollectionContent, Item, ItemShard, Photo } from '@data/model';
import { listItems, listShardItems } from '@data/shards';
import { listDescendants, resolveContainerId } from '@data/tree';

type Content = Pick<CollectionContent, 'containers' | 'itemShards'>;

interface ItemIndex {
  itemsByContainer: Map<string | null, Item[]>;
  /** Counts include descendants. */
  countsByContainer: Map<string | null, number>;
}

const NO_ITEMS: readonly Item[] = [];

function groupByContainer(content: Content): Map<string | null, Item[]> {
  const itemsByContainer = new Map<string | null, Item[]>([[null, []]]);
  Object.keys(content.containers).forEach(containerId =>
    itemsByContainer.set(containerId, []),
  );
  listItems(content).forEach(item => {
    (
      itemsByContainer.get(item.containerId) ?? itemsByContainer.get(null)
    )?.push(item);
  });
  return itemsByContainer;
}

function buildIndex(content: Content): ItemIndex {
  const itemsByContainer = groupByContainer(content);
  const countsByContainer = new Map<string | null, number>();
  itemsByContainer.forEach((items, containerId) =>
    countsByContainer.set(containerId, items.length),
  );
  // In reverse, each container's count is complete before it is added to its parent's.
  listDescendants(content.containers, null)
    .reverse()
    .forEach(container => {
      const parentId = resolveContainerId(
        content.containers,
        container.parentId,
      );
      countsByContainer.set(
        parentId,
        (countsByContainer.get(parentId) ?? 0) +
          (countsByContainer.get(container.id) ?? 0),
      );
    });
  return { itemsByContainer, countsByContainer };
}

const getIndexCache = memoizeByReference((containers: Content['containers']) =>
  memoizeByReference((itemShards: readonly ItemShard[]) =>
    buildIndex({ containers, itemShards }),
  ),
);

function getIndex({ containers, itemShards }: Content): ItemIndex {
  return getIndexCache(containers)(itemShards);
}

/** Returns the items directly in `containerId`, unsorted. */
export function listContainerItems(
  content: Content,
  containerId: string | null,
): readonly Item[] {
  return getIndex(content).itemsByContainer.get(containerId) ?? NO_ITEMS;
}

/** Returns the items in `containerId` and its descendants, unsorted. */
export function listItemsWithin(
  content: Content,
  containerId: string | null,
): readonly Item[] {
  if (containerId === null) {
    return listItems(content);
  }
  const descendantIds = listDescendants(content.containers, containerId).map(
    container => container.id,
  );
  return [containerId, ...descendantIds].flatMap(id =>
    listContainerItems(content, id),
  );
}

/** Returns the number of items in `containerId` and its descendants. */
export function countItemsWithin(
  content: Content,
  containerId: string | null,
): number {
  return getIndex(content).countsByContainer.get(containerId) ?? 0;
}

const hasPhotos = memoizeByReference((shard: ItemShard): boolean =>
  listShardItems(shard).some(item => item.photos.length > 0),
);

/** Returns the first photo of up to `limit` items in `containerId` and its descendants. */
export function listCoverPhotos(
  content: Content,
  containerId: string | null,
  limit: number,
): Photo[] {
  if (!content.itemShards.some(hasPhotos)) {
    return [];
  }
  const photos: Photo[] = [];
  listItemsWithin(content, containerId).some(item => {
    const photo = item.photos[0];
    return photo !== undefined && photos.push(photo) >= limit;
  });
  return photos;
}
