import type { UnknownAction } from '@reduxjs/toolkit';

import type { Schemas } from '@app/api/types';
import type { RootState } from '@app/redux/rootReducer';

import { createEditLabels } from '../queue/labels';
import { selectLabelSources } from '../selectors';
import { resultsReceived } from '../state/editQueue';
import { noticeShown } from '../state/notices';
import type { EditLabels, PendingEdit, QueuedEdit } from '../types';

type EditResult = Schemas['EditResult'];

/** Dropped values become a rejected record of their own, so that their author can still read them. */
function createRecords(
  edit: PendingEdit,
  result: EditResult,
  getLabels: (edit: PendingEdit) => EditLabels,
): QueuedEdit[] {
  if (result.status === 'rejected') {
    const { code = 'internal_error', fieldErrors } = result;
    const rejection = { code, fieldErrors };
    return [
      { ...edit, status: 'rejected', rejection, labels: getLabels(edit) },
    ];
  }

  const { version = 0, droppedKeys = [] } = result;
  const records: QueuedEdit[] = [{ ...edit, status: 'applied', version }];
  const droppedEntries = Object.entries(edit.draft.changes).filter(
    ([key, value]) => droppedKeys.includes(key) && value !== null,
  );
  if (droppedEntries.length > 0) {
    const changes = Object.fromEntries(droppedEntries);
    records.push({
      ...edit,
      id: `${edit.id}:dropped`,
      draft: { ...edit.draft, operation: 'update', changes },
      status: 'rejected',
      rejection: { code: 'field_deleted' },
      labels: getLabels(edit),
    });
  }
  return records;
}

function describeDeletedTarget({ entityName }: EditLabels): string {
  const subject = entityName ? `“${entityName}”` : 'Something you changed';
  return `${subject} has been deleted. Your change is with it in the Trash.`;
}

/** Returns the actions that record `results`, which are in the order of `edits`, and tell the user. */
export function createResultActions(
  state: RootState,
  collectionId: string,
  edits: readonly PendingEdit[],
  results: readonly EditResult[],
): UnknownAction[] {
  const contents = selectLabelSources(state, collectionId);
  const getLabels = (edit: PendingEdit): EditLabels =>
    edit.labels ?? createEditLabels(contents, edit.draft);

  const recordsById = new Map<string, QueuedEdit[]>();
  let editOfDeletedTarget: PendingEdit | undefined;
  edits.forEach((edit, index) => {
    const result = results[index];
    if (result?.id !== edit.id) {
      throw new Error(`The push response has no result for edit ${edit.id}`);
    }
    recordsById.set(edit.id, createRecords(edit, result, getLabels));
    if (result.targetDeleted) {
      editOfDeletedTarget ??= edit;
    }
  });

  const actions: UnknownAction[] = [
    resultsReceived({ collectionId, recordsById }),
  ];
  const records = [...recordsById.values()].flat();
  if (records.some(record => record.status === 'rejected')) {
    const text = "Some of your changes couldn't be saved.";
    actions.push(noticeShown({ text, action: 'showNotSaved' }));
  }
  if (editOfDeletedTarget) {
    const text = describeDeletedTarget(getLabels(editOfDeletedTarget));
    actions.push(noticeShown({ text }));
  }
  return actions;
}
