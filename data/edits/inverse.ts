/** Undo: the edits that reverse an action. Field, photo and collection edits other than a field's creation have none. */
import { applyRowEdit, resolveIncrements } from '@data/edits/apply';
import { isSameValue, readItemKey, readProperty } from '@data/edits/changes';
import { ContentWriter } from '@data/edits/ContentWriter';
import { forEachRowEdit } from '@data/edits/rowEdits';
import type { Changes, ChangeValue, EditDraft } from '@data/edits/types';
import type { CollectionContent } from '@data/model';
import { addExactly } from '@data/numbers';
import type { Task } from '@data/tasks';

interface InverseEdit {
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

/** Returns the edit that removes a row which `draft` adds. */
function invertAddition({
  entityType,
  entityId,
  operation,
}: EditDraft): InverseEdit | undefined {
  if (operation !== 'create' && operation !== 'restore') {
    return undefined;
  }
  // `move_contents` keeps whatever was put into the container since.
  const changes: Changes =
    entityType === 'container' ? { deleteMode: 'move_contents' } : {};
  return { draft: { entityType, entityId, operation: 'delete', changes } };
}

function invertRowEdit(
  writer: ContentWriter,
  draft: EditDraft,
): InverseEdit | undefined {
  const { entityType, entityId, operation, changes } = draft;
  if (entityType === 'collection' || entityType === 'photo') {
    return undefined;
  }
  const readKey = getRowReader(writer, draft);
  if (!readKey) {
    return invertAddition(draft);
  }
  if (operation === 'update') {
    return {
      draft: { ...draft, changes: mapChanges(changes, readKey) },
      expected: changes,
    };
  }
  const item = writer.getItem(entityId);
  if (operation === 'increment' && item) {
    const counts = resolveIncrements(item, changes);
    const deltas = mapChanges(changes, key =>
      addExactly(Number(readKey(key)), -Number(counts[key])),
    );
    return { draft: { ...draft, changes: deltas } };
  }
  // With its snapshot, Undo shows a restored row while offline.
  const snapshot = item ?? writer.getContainers()[entityId];
  return operation === 'delete' && snapshot
    ? {
        draft: {
          entityType,
          entityId,
          operation: 'restore',
          changes: {},
          snapshot,
        },
      }
    : undefined;
}

/** Returns the edits that reverse `drafts`, in the order to queue them. `content` is the state before `drafts`. */
function* invertEdits(
  content: CollectionContent,
  drafts: readonly EditDraft[],
): Task<InverseEdit[]> {
  const writer = new ContentWriter(content);
  const inverseEdits: InverseEdit[] = [];
  yield* forEachRowEdit(writer, drafts, rowEdit => {
    const inverseEdit = invertRowEdit(writer, rowEdit);
    if (inverseEdit) {
      inverseEdits.push(inverseEdit);
    }
    applyRowEdit(writer, rowEdit);
  });
  return inverseEdits.reverse();
}

/** Returns `undefined` when every value of the edit has changed since the action. */
function omitChangedValues(
  writer: ContentWriter,
  { draft, expected }: InverseEdit,
): EditDraft | undefined {
  if (!expected) {
    return draft;
  }
  const readKey = getRowReader(writer, draft);
  const unchangedEntries = Object.entries(draft.changes).filter(
    ([key]) =>
      readKey !== undefined && isSameValue(readKey(key), expected[key] ?? null),
  );
  return unchangedEntries.length > 0
    ? { ...draft, changes: Object.fromEntries(unchangedEntries) }
    : undefined;
}

/** Returns the drafts that reverse `action` in the current `content`, without the values that changed since. */
export function* createUndoDrafts(
  content: CollectionContent,
  action: { contentBefore: CollectionContent; drafts: readonly EditDraft[] },
): Task<EditDraft[]> {
  const inverseEdits = yield* invertEdits(action.contentBefore, action.drafts);
  if (inverseEdits.every(({ expected }) => !expected)) {
    return inverseEdits.map(({ draft }) => draft);
  }
  const writer = new ContentWriter(content);
  const applyToWriter = (edit: EditDraft): void => applyRowEdit(writer, edit);
  const drafts: EditDraft[] = [];
  for (const inverseEdit of inverseEdits) {
    const draft = omitChangedValues(writer, inverseEdit);
    if (draft) {
      drafts.push(draft);
      yield* forEachRowEdit(writer, [draft], applyToWriter);
    } else {
      yield 1;
    }
  }
  return drafts;
}
