/** Predicts the server's result for edits that it has not yet confirmed. */
import {
  createBlankCollection,
  createBlankContainer,
  createBlankField,
  createBlankItem,
} from '@data/defaults';
import {
  changeItem,
  changeProperties,
  parseValueKey,
} from '@data/edits/changes';
import { ContentWriter } from '@data/edits/ContentWriter';
import { forEachRowEdit } from '@data/edits/rowEdits';
import type { Changes, EditDraft } from '@data/edits/types';
import type { CollectionContent, Container, Item, Photo } from '@data/model';
import { stepCount } from '@data/numbers';
import { runAtOnce, type Task } from '@data/tasks';
import { compareKeys } from '@data/text';
import { isWithin, resolveContainerId } from '@data/tree';

export function comparePhotos(left: Photo, right: Photo): number {
  return left.order - right.order || compareKeys(left.publicId, right.publicId);
}

/** Returns the values that result from adding the deltas in `changes` to the item's counts. */
export function resolveIncrements(item: Item, changes: Changes): Changes {
  const entries = Object.entries(changes).map(([key, delta]) => {
    const count = item.values[parseValueKey(key) ?? ''];
    return [
      key,
      stepCount(typeof count === 'number' ? count : undefined, Number(delta)),
    ];
  });
  return Object.fromEntries(entries);
}

function applyItemEdit(
  writer: ContentWriter,
  { entityId, operation, changes, snapshot }: EditDraft,
): void {
  const item = writer.getItem(entityId);
  if (!item) {
    if (operation === 'create') {
      writer.setItem(changeItem(createBlankItem(entityId), changes));
    } else if (operation === 'restore' && snapshot) {
      writer.setItem(snapshot as Item);
    }
  } else if (operation === 'update') {
    writer.setItem(changeItem(item, changes));
  } else if (operation === 'increment') {
    writer.setItem(changeItem(item, resolveIncrements(item, changes)));
  } else if (operation === 'delete') {
    writer.deleteItem(item);
  }
}

/** Puts a new container at the root when its parent does not exist, so that no later edit can close a cycle through it. */
function insertContainer(writer: ContentWriter, container: Container): void {
  writer.setContainer({
    ...container,
    parentId: resolveContainerId(writer.getContainers(), container.parentId),
  });
}

function updateContainer(
  writer: ContentWriter,
  container: Container,
  changes: Changes,
): void {
  const changed = changeProperties(
    container,
    changes,
    createBlankContainer(container.id),
  );
  const formsCycle =
    'parentId' in changes &&
    isWithin(writer.getContainers(), changed.parentId, container.id);
  if (!formsCycle) {
    insertContainer(writer, changed);
  }
}

function applyContainerEdit(
  writer: ContentWriter,
  { entityId, operation, changes, snapshot }: EditDraft,
): void {
  const container = writer.getContainers()[entityId];
  if (!container) {
    if (operation === 'create') {
      const blankContainer = createBlankContainer(entityId);
      insertContainer(
        writer,
        changeProperties(blankContainer, changes, blankContainer),
      );
    } else if (operation === 'restore' && snapshot) {
      insertContainer(writer, snapshot as Container);
    }
  } else if (operation === 'update') {
    updateContainer(writer, container, changes);
  } else if (operation === 'delete') {
    writer.deleteContainer(entityId);
  }
}

/** A deleted field's values stay in the items until a pull removes them. Nothing reads a value without its field. */
function applyFieldEdit(
  writer: ContentWriter,
  { entityId, operation, changes }: EditDraft,
): void {
  const { [entityId]: field, ...otherFields } = writer.fields;
  if (field && operation === 'delete') {
    writer.fields = otherFields;
  } else if (operation === (field ? 'update' : 'create')) {
    const blankField = createBlankField(entityId);
    writer.fields = {
      ...otherFields,
      [entityId]: changeProperties(field ?? blankField, changes, blankField),
    };
  }
}

function applyPhotoEdit(
  writer: ContentWriter,
  { entityId, operation, changes, itemId }: EditDraft,
): void {
  const item = writer.getItem(itemId ?? '');
  const photo = item?.photos.find(({ publicId }) => publicId === entityId);
  if (item && photo) {
    const photos = item.photos.filter(otherPhoto => otherPhoto !== photo);
    if (operation !== 'delete') {
      photos.push({ ...photo, order: Number(changes.order ?? photo.order) });
    }
    writer.setItem({ ...item, photos: photos.sort(comparePhotos) });
  }
}

/** Applies an edit from `forEachRowEdit`. */
export function applyRowEdit(writer: ContentWriter, draft: EditDraft): void {
  switch (draft.entityType) {
    case 'item':
      return applyItemEdit(writer, draft);
    case 'container':
      return applyContainerEdit(writer, draft);
    case 'field':
      return applyFieldEdit(writer, draft);
    case 'photo':
      return applyPhotoEdit(writer, draft);
    case 'collection':
      writer.collection = changeProperties(
        writer.collection,
        draft.changes,
        createBlankCollection(draft.entityId),
      );
  }
}

/** Applies `drafts` in order, and skips one whose row is missing or whose move forms a cycle. Unchanged rows keep their identity. */
export function* applyEditsInSteps(
  content: CollectionContent,
  drafts: readonly EditDraft[],
): Task<CollectionContent> {
  if (drafts.length === 0) {
    return content;
  }
  const writer = new ContentWriter(content);
  yield* forEachRowEdit(writer, drafts, edit => applyRowEdit(writer, edit));
  return writer.finish();
}

export function applyEdits(
  content: CollectionContent,
  drafts: readonly EditDraft[],
): CollectionContent {
  return runAtOnce(applyEditsInSteps(content, drafts));
}
