import { listContainerItems } from '@data/itemIndex';
import type {
  Collection,
  CollectionContent,
  Container,
  Field,
  Item,
  RowsById,
} from '@data/model';
import { getItem, updateShards } from '@data/shards';
import { listChildren } from '@data/tree';

/** The IDs of the rows that were put into each container, by container ID. */
type Arrivals = Map<string | null, Set<string>>;

function recordArrival(
  arrivals: Arrivals,
  containerId: string | null,
  rowId: string,
): void {
  arrivals.set(
    containerId,
    (arrivals.get(containerId) ?? new Set<string>()).add(rowId),
  );
}

function mergeIds(
  originalRows: readonly { id: string }[],
  arrivedIds: Set<string> | undefined,
): string[] {
  return Array.from(
    new Set(
      originalRows.map(row => row.id).concat(Array.from(arrivedIds ?? [])),
    ),
  );
}

/**
 * A mutable view of immutable content. A batch of edits copies each table and
 * shard once, however many of its rows it changes.
 */
export class ContentWriter {
  collection: Collection;
  fields: RowsById<Field>;
  private readonly original: CollectionContent;
  private containerCopy: Record<string, Container> | undefined;
  /** `undefined` marks a deleted item. */
  private readonly changedItems = new Map<string, Item | undefined>();
  private readonly arrivedContainers: Arrivals = new Map();
  private readonly arrivedItems: Arrivals = new Map();

  constructor(content: CollectionContent) {
    this.original = content;
    this.collection = content.collection;
    this.fields = content.fields;
  }

  /** Changes in place, so do not pass it to a function that caches by reference. */
  getContainers(): RowsById<Container> {
    return this.containerCopy ?? this.original.containers;
  }

  setContainer(container: Container): void {
    this.containerCopy ??= { ...this.original.containers };
    this.containerCopy[container.id] = container;
    recordArrival(this.arrivedContainers, container.parentId, container.id);
  }

  deleteContainer(containerId: string): void {
    this.containerCopy ??= { ...this.original.containers };
    delete this.containerCopy[containerId];
  }

  getItem(itemId: string): Item | undefined {
    return this.changedItems.has(itemId)
      ? this.changedItems.get(itemId)
      : getItem(this.original, itemId);
  }

  setItem(item: Item): void {
    this.changedItems.set(item.id, item);
    recordArrival(this.arrivedItems, item.containerId, item.id);
  }

  deleteItem(itemId: string): void {
    this.changedItems.set(itemId, undefined);
  }

  listChildContainers(parentId: string): Container[] {
    return mergeIds(
      listChildren(this.original.containers, parentId),
      this.arrivedContainers.get(parentId),
    )
      .map(id => this.getContainers()[id])
      .filter(
        (container): container is Container => container?.parentId === parentId,
      );
  }

  listChildItems(containerId: string): Item[] {
    return mergeIds(
      listContainerItems(this.original, containerId),
      this.arrivedItems.get(containerId),
    )
      .map(id => this.getItem(id))
      .filter((item): item is Item => item?.containerId === containerId);
  }

  /** Returns `container` and its descendants, each before its own children. */
  listSubtree(container: Container): Container[] {
    const subtree = new Set([container]);
    // `forEach` also visits the members that are added during it.
    subtree.forEach(parent =>
      this.listChildContainers(parent.id).forEach(child => subtree.add(child)),
    );
    return Array.from(subtree);
  }

  /** Returns the changed content. The writer must not be used afterwards. */
  finish(): CollectionContent {
    const items: Item[] = [];
    const deletedIds: string[] = [];
    let itemCount = this.collection.itemCount;
    this.changedItems.forEach((item, itemId) => {
      const existed = getItem(this.original, itemId) !== undefined;
      if (item) {
        items.push(item);
        itemCount += existed ? 0 : 1;
      } else if (existed) {
        deletedIds.push(itemId);
        itemCount -= 1;
      }
    });
    return {
      collection:
        itemCount === this.collection.itemCount
          ? this.collection
          : { ...this.collection, itemCount },
      containers: this.getContainers(),
      fields: this.fields,
      itemShards: updateShards(this.original.itemShards, items, deletedIds),
    };
  }
}
