/** Turns pulled pages into content. */
import { shallowEqual } from 'react-redux';

import type { Schemas } from '@app/api/types';
import type {
  Collection,
  CollectionContent,
  Item,
  RowsById,
} from '@data/model';
import { removeFieldValues, ShardWriter } from '@data/shards';
import { forEachInSteps, type Task } from '@data/tasks';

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

/** Collects the pages of one pull on top of `base`, which it leaves unchanged. */
export class ChangeSet {
  /** The number of live items in the pages so far. */
  itemCount = 0;

  private readonly base: CollectionContent;
  private readonly containers: Page['containers'][] = [];
  private readonly fields: Page['fields'][] = [];
  private readonly shardWriter: ShardWriter;

  constructor(base: CollectionContent) {
    this.base = base;
    this.shardWriter = new ShardWriter(base.itemShards);
  }

  *addPage(page: Page): Task {
    this.containers.push(page.containers);
    this.fields.push(page.fields);
    yield* forEachInSteps(page.items, row => {
      if (isTombstone(row)) {
        this.shardWriter.deleteItem(row.id);
      } else {
        this.shardWriter.setItem(toItem(row));
        this.itemCount += 1;
      }
    });
  }

  /** Returns the base content itself when nothing has changed. */
  *finish(collection: Collection): Task<CollectionContent> {
    const { base } = this;
    const changedFields = this.fields.flat();
    const itemShards = yield* removeFieldValues(
      this.shardWriter.finish(),
      changedFields.filter(isTombstone).map(field => field.id),
    );
    const content = {
      collection: shallowEqual(collection, base.collection)
        ? base.collection
        : collection,
      containers: updateRows(base.containers, this.containers.flat()),
      fields: updateRows(base.fields, changedFields),
      itemShards,
    };
    return shallowEqual(content, base) ? base : content;
  }
}
