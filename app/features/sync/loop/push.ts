import { ApiError, hasErrorCode } from '@app/api/errors';
import type { Schemas } from '@app/api/types';

import type { PassContext } from '../context';
import { countEdits, isCollectionCreation } from '../queue/chunks';
import type { EditQueue, PendingEdit } from '../types';
import { postCollection, postEdits } from './requests';
import { createResultActions } from './results';
import { checkServerClock } from './serverClock';

const MAX_EDIT_COUNT = 1000;
/** At 3 bytes per UTF-16 code unit, a request stays under the server's 8 MB. */
const MAX_REQUEST_LENGTH = 2_000_000;
/** An upper bound on what the wire format adds to an edit, and to each of its changes. */
const EDIT_OVERHEAD_LENGTH = 300;
const CHANGE_OVERHEAD_LENGTH = 40;
const PAYLOAD_TOO_LARGE_STATUS = 413;

export function listCollectionsToPush({ chunks }: EditQueue): string[] {
  const ids = chunks
    .filter(chunk => countEdits(chunk).pendingCount > 0)
    .map(chunk => chunk.collectionId);
  return [...new Set(ids)];
}

function measureEdit({ draft: { changes } }: PendingEdit): number {
  return (
    EDIT_OVERHEAD_LENGTH +
    JSON.stringify(changes).length +
    Object.keys(changes).length * CHANGE_OVERHEAD_LENGTH
  );
}

/** Returns the collection's oldest pending edits that fit one request, and always at least one. */
function takePendingEdits(
  { chunks }: EditQueue,
  collectionId: string,
  maxCount: number,
): PendingEdit[] {
  const edits: PendingEdit[] = [];
  let length = 0;
  for (const chunk of chunks) {
    if (
      chunk.collectionId !== collectionId ||
      !countEdits(chunk).pendingCount
    ) {
      continue;
    }
    for (const edit of chunk.edits.filter(
      ({ status }) => status === 'pending',
    )) {
      length += measureEdit(edit as PendingEdit);
      const isFull = edits.length === maxCount || length > MAX_REQUEST_LENGTH;
      if (isFull && edits.length > 0) {
        return edits;
      }
      edits.push(edit as PendingEdit);
    }
  }
  return edits;
}

function toWireEdit(
  collectionId: string,
  { id, batchId, timestamp, draft }: PendingEdit,
): Schemas['Edit'] {
  const { entityType, entityId, operation } = draft;
  const changes: Record<string, Schemas['Change']> = {};
  for (const [key, value] of Object.entries(draft.changes)) {
    changes[key] = { value, timestamp };
  }
  return {
    id,
    collectionId,
    batchId,
    entityType,
    entityId,
    operation,
    changes,
  };
}

async function createCollection(
  context: PassContext,
  { id, draft }: PendingEdit,
): Promise<Schemas['EditResult']> {
  try {
    const request = { ...draft.changes, id: draft.entityId };
    const { version } = await postCollection(
      context,
      request as Schemas['CreateCollectionRequest'],
    );
    return { id, status: 'applied', version };
  } catch (error) {
    const refusals = [
      'forbidden',
      'limit_exceeded',
      'not_found',
      'validation_failed',
    ] as const;
    const code = refusals.find(refusal => hasErrorCode(error, refusal));
    if (!code) {
      throw error;
    }
    const { fieldErrors } = error as ApiError;
    return { id, status: 'rejected', code, fieldErrors };
  }
}

async function pushCreation(
  context: PassContext,
  collectionId: string,
  edit: PendingEdit,
): Promise<void> {
  const result = await createCollection(context, edit);
  const state = context.store.getState();
  await context.queueWriter.commit(
    ...createResultActions(state, collectionId, [edit], [result]),
  );
}

async function pushEdits(
  context: PassContext,
  collectionId: string,
  edits: PendingEdit[],
): Promise<void> {
  const response = await postEdits(
    context,
    edits.map(edit => toWireEdit(collectionId, edit)),
  );
  const clockAction = await checkServerClock(context, response);
  const state = context.store.getState();
  await context.queueWriter.commitInSlices(collectionId, [
    clockAction,
    ...createResultActions(state, collectionId, edits, response.results),
  ]);
}

/** Resolves once every edit of the collection has a stored result. */
export async function pushCollection(
  context: PassContext,
  collectionId: string,
): Promise<void> {
  const { queueWriter, store } = context;
  let maxCount = MAX_EDIT_COUNT;
  for (;;) {
    const edits = await queueWriter.runExclusive(() =>
      takePendingEdits(store.getState().editQueue, collectionId, maxCount),
    );
    const [firstEdit] = edits;
    if (!firstEdit) {
      return;
    }
    try {
      await (isCollectionCreation(firstEdit)
        ? pushCreation(context, collectionId, firstEdit)
        : pushEdits(context, collectionId, edits));
    } catch (error) {
      // A proxy in front of the server may have a lower limit.
      const isTooLarge =
        error instanceof ApiError && error.status === PAYLOAD_TOO_LARGE_STATUS;
      if (!isTooLarge || edits.length === 1) {
        throw error;
      }
      maxCount = Math.ceil(edits.length / 2);
    }
  }
}
