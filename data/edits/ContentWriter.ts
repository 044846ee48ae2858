import { listContainerItems } from '@data/itemIndex';
import type {
  Collection,
  CollectionContent,
  Container,
  Field,
  Item,
  RowsById,
} from '@data/model';
import { ShardWriter } from '@data/shards';
import { forEachInSteps, type Task } from '@data/tasks';
import { listChildren } from '@data/tree';

/** The IDs of the rows that were put into each container, by container ID. */
type Arrivals = Map<string | null, string[]>;

function recordArrival(
  arrivals: Arrivals,
  containerId: string | null,
  rowId: string,
): void {
  const rowIds = arrivals.get(containerId);
  if (rowIds) {
    rowIds.push(rowId);
  } else {
    arrivals.set(containerId, [rowId]);
  }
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
  private readonly shardWriter: ShardWriter;
  private itemCountChange = 0;
  private readonly arrivedContainers: Arrivals = new Map();
  private readonly arrivedItems: Arrivals = new Map();

  constructor(content: CollectionContent) {
    this.original = content;
    this.collection = content.collection;
    this.fields = content.fields;
    this.shardWriter = new ShardWriter(content.itemShards);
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
    return this.shardWriter.getItem(itemId);
  }

  setItem(item: Item): void {
    const oldItem = this.getItem(item.id);
    this.shardWriter.setItem(item);
    this.itemCountChange += oldItem ? 0 : 1;
    if (item.containerId !== oldItem?.containerId) {
      recordArrival(this.arrivedItems, item.containerId, item.id);
    }
  }

  deleteItem(item: Item): void {
    this.shardWriter.deleteItem(item.id);
    this.itemCountChange -= 1;
  }

  listChildContainers(parentId: string): Container[] {
    const ids = listChildren(this.original.containers, parentId)
      .map(container => container.id)
      .concat(this.arrivedContainers.get(parentId) ?? []);
    return Array.from(new Set(ids))
      .map(id => this.getContainers()[id])
      .filter(
        (container): container is Container => container?.parentId === parentId,
      );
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

  /** Calls `removeItem` for each item in the container. It must move or delete the item. */
  *emptyContainer(containerId: string, removeItem: (item: Item) => void): Task {
    const candidateIds = listContainerItems(this.original, containerId)
      .map(item => item.id)
      .concat(this.arrivedItems.get(containerId) ?? []);
    yield* forEachInSteps(candidateIds, itemId => {
      const item = this.getItem(itemId);
      if (item?.containerId === containerId) {
        removeItem(item);
      }
    });
  }

  /** Returns the changed content. The writer must not be used afterwards. */
  finish(): CollectionContent {
    const itemCount = this.collection.itemCount + this.itemCountChange;
    return {
      collection:
        this.itemCountChange === 0
          ? this.collection
          : { ...this.collection, itemCount },
      containers: this.getContainers(),
      fields: this.fields,
      itemShards: this.shardWriter.finish(),
    };
  }
}
