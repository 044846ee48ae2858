/** Turns pulled pages into content. */
import { shallowEqual } from 'react-redux';

import type { Schemas } from '@app/api/types';
import type {
  Collection,
  CollectionContent,
  Item,
  RowsById,
} from '@data/model';
import { removeFieldValues, updateShards } from '@data/shards';

type Page = Schemas['Changes'];
type Tombstone = Schemas['Tombstone'];

export function toCollection({
  id,
  name,
  description,
  icon,
  color,
  isPublic,
  itemCount,
  ownerDisplayName,
  role,
}: Schemas['Collection']): Collection {
  return {
    id,
    name,
    description,
    icon,
    color,
    isPublic,
    itemCount,
    ownerDisplayName,
    role,
  };
}

function toItem({
  id,
  containerId,
  name,
  description,
  values,
  tags,
  photos,
}: Schemas['Item']): Item {
  return { id, containerId, name, description, values, tags, photos };
}

function isTombstone(row: object): row is Tombstone {
  return 'deleted' in row && row.deleted === true;
}

function updateRows<Row extends { id: string }>(
  rows: RowsById<Row>,
  changedRows: readonly (Row | Tombstone)[],
): RowsById<Row> {
  if (changedRows.length === 0) {
    return rows;
  }
  const result = { ...rows };
  for (const row of changedRows) {
    if (isTombstone(row)) {
      delete result[row.id];
    } else {
      result[row.id] = row;
    }
  }
  return result;
}

/** Collects the pages of one pull, so that each shard is copied once. */
export class ChangeSet {
  private readonly containers: Page['containers'][] = [];
  private readonly fields: Page['fields'][] = [];
  private readonly items = new Map<string, Item>();
  private readonly deletedItemIds = new Set<string>();

  get itemCount(): number {
    return this.items.size;
  }

  addPage(page: Page): void {
    this.containers.push(page.containers);
    this.fields.push(page.fields);
    for (const row of page.items) {
      if (isTombstone(row)) {
        this.items.delete(row.id);
        this.deletedItemIds.add(row.id);
      } else {
        this.items.set(row.id, toItem(row));
        this.deletedItemIds.delete(row.id);
      }
    }
  }

  /** Returns `content` itself when nothing has changed. */
  applyTo(
    content: CollectionContent,
    collection: Collection,
  ): CollectionContent {
    const changedFields = this.fields.flat();
    const itemShards = updateShards(
      content.itemShards,
      [...this.items.values()],
      [...this.deletedItemIds],
    );
    const result = {
      collection: shallowEqual(collection, content.collection)
        ? content.collection
        : collection,
      containers: updateRows(content.containers, this.containers.flat()),
      fields: updateRows(content.fields, changedFields),
      itemShards: removeFieldValues(
        itemShards,
        changedFields.filter(isTombstone).map(field => field.id),
      ),
    };
    return shallowEqual(result, content) ? content : result;
  }
}
