/** Undo: the edits that reverse an action. Field, photo and collection edits other than a field's creation have none. */
import { applyEdit, resolveIncrements } from '@data/edits/apply';
import { isSameValue, readItemKey, readProperty } from '@data/edits/changes';
import { ContentWriter } from '@data/edits/ContentWriter';
import type { Changes, ChangeValue, EditDraft } from '@data/edits/types';
import type { CollectionContent, Container, Item } from '@data/model';
import { addExactly } from '@data/numbers';

export interface InverseEdit {
  draft: EditDraft;
  /** For an `update`: the values that the action set. A key whose value differs by now is not undone. */
  expected?: Changes;
}

function mapChanges(
  changes: Changes,
  getValue: (key: string) => ChangeValue,
): Changes {
  return Object.fromEntries(
    Object.keys(changes).map(key => [key, getValue(key)]),
  );
}

/** Returns a reader of the current values of the draft's row, or `undefined` when it does not exist. */
function getRowReader(
  writer: ContentWriter,
  { entityType, entityId }: EditDraft,
): ((key: string) => ChangeValue) | undefined {
  if (entityType === 'item') {
    const item = writer.getItem(entityId);
    return item && (key => readItemKey(item, key));
  }
  const row =
    entityType === 'field'
      ? writer.fields[entityId]
      : writer.getContainers()[entityId];
  return row && (key => readProperty(row, key));
}

function createRestore(
  entityType: 'item' | 'container',
  row: Item | Container,
): InverseEdit {
  return {
    draft: {
      entityType,
      entityId: row.id,
      operation: 'restore',
      changes: {},
      snapshot: row,
    },
  };
}

function createMoveBack(
  entityType: 'item' | 'container',
  entityId: string,
  container: Container,
): InverseEdit {
  const key = entityType === 'item' ? 'containerId' : 'parentId';
  return {
    draft: {
      entityType,
      entityId,
      operation: 'update',
      changes: { [key]: container.id },
    },
    expected: { [key]: container.parentId },
  };
}

/** Each row gets a `restore` of its own, with its snapshot, so that Undo shows it while offline. */
function invertContainerDelete(
  writer: ContentWriter,
  container: Container,
  changes: Changes,
): InverseEdit[] {
  if (changes.deleteMode === 'recursive') {
    const subtree = writer.listSubtree(container);
    const items = subtree.flatMap(({ id }) => writer.listChildItems(id));
    return subtree
      .map(row => createRestore('container', row))
      .concat(items.map(row => createRestore('item', row)));
  }
  return [createRestore('container', container)].concat(
    writer
      .listChildContainers(container.id)
      .map(({ id }) => createMoveBack('container', id, container)),
    writer
      .listChildItems(container.id)
      .map(({ id }) => createMoveBack('item', id, container)),
  );
}

function invertEdit(writer: ContentWriter, draft: EditDraft): InverseEdit[] {
  const { entityType, entityId, operation, changes } = draft;
  if (entityType === 'collection' || entityType === 'photo') {
    return [];
  }
  const readKey = getRowReader(writer, draft);
  if (!readKey) {
    // `move_contents` keeps whatever was put into the container since.
    const deleteChanges: Changes =
      entityType === 'container' ? { deleteMode: 'move_contents' } : {};
    const addsRow = operation === 'create' || operation === 'restore';
    return addsRow
      ? [
          {
            draft: {
              entityType,
              entityId,
              operation: 'delete',
              changes: deleteChanges,
            },
          },
        ]
      : [];
  }
  if (operation === 'update') {
    return [
      {
        draft: { ...draft, changes: mapChanges(changes, readKey) },
        expected: changes,
      },
    ];
  }
  const item = writer.getItem(entityId);
  const container = writer.getContainers()[entityId];
  if (operation === 'increment' && item) {
    const counts = resolveIncrements(item, changes);
    const deltas = mapChanges(changes, key =>
      addExactly(Number(readKey(key)), -Number(counts[key])),
    );
    return [{ draft: { ...draft, changes: deltas } }];
  }
  if (operation === 'delete' && item) {
    return [createRestore('item', item)];
  }
  return operation === 'delete' && container
    ? invertContainerDelete(writer, container, changes)
    : [];
}

/** Returns the edits that reverse `drafts`, in the order to queue them. `content` is the state before `drafts`. */
export function invertEdits(
  content: CollectionContent,
  drafts: readonly EditDraft[],
): InverseEdit[] {
  const writer = new ContentWriter(content);
  const inverseGroups = drafts.map(draft => {
    const inverseEdits = invertEdit(writer, draft);
    applyEdit(writer, draft);
    return inverseEdits;
  });
  return inverseGroups.reverse().flat();
}

/** Returns the drafts that Undo queues on the current `content`, without the values that changed since the action. */
export function createUndoDrafts(
  content: CollectionContent,
  inverseEdits: readonly InverseEdit[],
): EditDraft[] {
  const writer = new ContentWriter(content);
  const drafts: EditDraft[] = [];
  const addDraft = (draft: EditDraft): void => {
    applyEdit(writer, draft);
    drafts.push(draft);
  };
  inverseEdits.forEach(({ draft, expected }) => {
    if (!expected) {
      addDraft(draft);
      return;
    }
    const readKey = getRowReader(writer, draft);
    const unchangedEntries = Object.entries(draft.changes).filter(
      ([key]) =>
        readKey !== undefined &&
        isSameValue(readKey(key), expected[key] ?? null),
    );
    if (unchangedEntries.length > 0) {
      addDraft({ ...draft, changes: Object.fromEntries(unchangedEntries) });
    }
  });
  return drafts;
}
