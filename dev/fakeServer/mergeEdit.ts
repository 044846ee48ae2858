import type { Schemas } from '@app/api/types';
import { applyEdits } from '@data/edits/apply';
import type { Changes, EditDraft } from '@data/edits/types';
import type { CollectionContent, Container, Item } from '@data/model';
import { collectionSchema } from '@data/schemas/collection';
import { containerSchema } from '@data/schemas/container';
import { fieldLabelSchema } from '@data/schemas/field';
import { itemNameSchema } from '@data/schemas/item';
import { getItem, listItems } from '@data/shards';
import { isWithin } from '@data/tree';

import type { FakeCollection } from './FakeCollection';
import { RequestError } from './routing';

function findRow(
  content: CollectionContent,
  entityId: string,
): Item | Container | undefined {
  return getItem(content, entityId) ?? content.containers[entityId];
}

/** Returns the changes that are not older than the stored ones, and stores their timestamps in `timestamps`. */
function selectLatestChanges(
  timestamps: Map<string, number>,
  edit: Schemas['Edit'],
): Changes {
  const entries = Object.entries(edit.changes ?? {}).filter(([key, change]) => {
    const timestampKey = `${edit.entityId} ${key}`;
    const timestamp = Math.min(change.timestamp, Date.now());
    const isLatest = timestamp >= (timestamps.get(timestampKey) ?? 0);
    if (isLatest && edit.operation === 'update') {
      timestamps.set(timestampKey, timestamp);
    }
    return isLatest;
  });
  return Object.fromEntries(
    entries.map(([key, { value }]) => [key, value]),
  ) as Changes;
}

function validateEdit(
  content: CollectionContent,
  { entityType, entityId, changes = {} }: Schemas['Edit'],
): void {
  const nameSchema = {
    collection: collectionSchema.shape.name,
    container: containerSchema.shape.name,
    field: fieldLabelSchema,
    item: itemNameSchema,
    photo: undefined,
  }[entityType];
  const name = changes.name ?? changes.label;
  if (name && nameSchema?.safeParse(name.value).success === false) {
    throw new RequestError(400, 'validation_failed');
  }
  const parentId = changes.parentId?.value;
  if (
    typeof parentId === 'string' &&
    isWithin(content.containers, parentId, entityId)
  ) {
    throw new RequestError(409, 'container_cycle');
  }
}

/** Merges `edit` key by key, with the last write winning. Throws a `RequestError` to reject it. */
export function mergeEdit(
  collection: FakeCollection,
  edit: Schemas['Edit'],
): void {
  const { content, history, timestamps } = collection;
  const { entityType, entityId, operation } = edit;
  validateEdit(content, edit);
  const draft: EditDraft = {
    entityType,
    entityId,
    operation,
    changes: selectLatestChanges(timestamps, edit),
  };
  if (operation === 'restore') {
    draft.snapshot = history
      .map(version => findRow(version, entityId))
      .filter(Boolean)
      .pop();
  }
  if (entityType === 'photo') {
    draft.itemId = listItems(content).find(item =>
      item.photos.some(photo => photo.publicId === entityId),
    )?.id;
  }
  collection.commitContent(applyEdits(content, [draft]));
}
