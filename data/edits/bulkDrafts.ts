/** Builders of the edits for many rows. A row that would not change gets no edit. */
import { createTagKey, createValueKey, readItemKey } from '@data/edits/changes';
import {
  draftContainerCreate,
  draftContainerUpdate,
  draftFieldUpdate,
  draftItemDelete,
  draftUpdate,
} from '@data/edits/drafts';
import type { ChangeValue, EditDraft } from '@data/edits/types';
import { generateId } from '@data/ids';
import { LIMITS } from '@data/limits';
import type { Container, Field, FieldValue, Item, RowsById } from '@data/model';
import { getNextSortIndex } from '@data/tree';

function draftKeyChange(
  items: readonly Item[],
  key: string,
  value: ChangeValue,
): EditDraft[] {
  const changes = { [key]: value };
  return items
    .filter(item => readItemKey(item, key) !== value)
    .flatMap(item => draftUpdate('item', item.id, changes));
}

export function draftItemsMove(
  items: readonly Item[],
  containerId: string | null,
): EditDraft[] {
  return draftKeyChange(items, 'containerId', containerId);
}

export function draftItemsDelete(items: readonly Item[]): EditDraft[] {
  return items.flatMap(item => draftItemDelete(item.id));
}

/** A `value` of `null` clears the field. */
export function draftValueChange(
  items: readonly Item[],
  fieldId: string,
  value: FieldValue | null,
): EditDraft[] {
  return draftKeyChange(items, createValueKey(fieldId), value);
}

/** Whether `item` has `tag` or room for it. */
export function canHaveTag(item: Item, tag: string): boolean {
  return item.tags.length < LIMITS.tagsPerItem || item.tags.includes(tag);
}

/** Skips the items that fail `canHaveTag`. */
export function draftTagAddition(
  items: readonly Item[],
  tag: string,
): EditDraft[] {
  return draftKeyChange(
    items.filter(item => canHaveTag(item, tag)),
    createTagKey(tag),
    true,
  );
}

export function draftTagRemoval(
  items: readonly Item[],
  tag: string,
): EditDraft[] {
  return draftKeyChange(items, createTagKey(tag), null);
}

/** Replaces `tag` with `newTag`. When `newTag` is already in use, this merges the two. */
export function draftTagRename(
  items: readonly Item[],
  tag: string,
  newTag: string,
): EditDraft[] {
  const changes = { [createTagKey(tag)]: null, [createTagKey(newTag)]: true };
  return items
    .filter(item => tag !== newTag && item.tags.includes(tag))
    .flatMap(item => draftUpdate('item', item.id, changes));
}

/** Creates one child of `parentId` for each of `names`. */
export function draftContainersCreate(
  containers: RowsById<Container>,
  parentId: string | null,
  names: readonly string[],
): EditDraft[] {
  const sortIndex = getNextSortIndex(containers, parentId);
  return names.flatMap(name =>
    draftContainerCreate(generateId(), { name, parentId, sortIndex }),
  );
}

/** Stores the order of `siblings`. Indexes start at 1, because 0 means the order by name. */
export function draftContainerOrder(
  siblings: readonly Container[],
): EditDraft[] {
  return siblings.flatMap((container, index) =>
    draftContainerUpdate(container, { sortIndex: index + 1 }),
  );
}

export function draftFieldOrder(fields: readonly Field[]): EditDraft[] {
  return fields.flatMap((field, order) => draftFieldUpdate(field, { order }));
}
