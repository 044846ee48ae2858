/** A plain reducer: Immer would draft and freeze up to 100,000 edits. */
import type { UnknownAction } from '@reduxjs/toolkit';
import { createAction } from '@reduxjs/toolkit';

import { countEdits, replaceEdits } from '../queue/chunks';
import { createEditLabels } from '../queue/labels';
import type { EditQueue, QueueChunk, QueuedEdit } from '../types';
import { EMPTY_QUEUE } from '../types';
import { collectionRemoved } from './actions';

/** Dispatch the actions of this file through `QueueWriter`, which orders and stores them. */
export const chunksReplaced = createAction<readonly QueueChunk[]>(
  'editQueue/chunksReplaced',
);

export const serverClockObserved = createAction<{
  epoch: string;
  serverTime: number;
  deviceTime: number;
}>('editQueue/serverClockObserved');

export const resultsReceived = createAction<{
  collectionId: string;
  /** The records that replace each pushed edit, by edit ID. */
  recordsById: ReadonlyMap<string, QueuedEdit[]>;
}>('editQueue/resultsReceived');

export const cursorStored = createAction<{
  collectionId: string;
  cursor: number;
}>('editQueue/cursorStored');

export const rejectedEditsDismissed = createAction<ReadonlySet<string>>(
  'editQueue/rejectedEditsDismissed',
);

function requeueAppliedEdits(
  chunks: readonly QueueChunk[],
): readonly QueueChunk[] {
  return replaceEdits(
    chunks,
    chunk => countEdits(chunk).appliedCount > 0,
    edit => {
      const { id, batchId, timestamp, draft } = edit;
      return edit.status === 'applied'
        ? { id, batchId, timestamp, draft, status: 'pending' }
        : edit;
    },
  );
}

function reduceChunks(
  chunks: readonly QueueChunk[],
  action: UnknownAction,
): readonly QueueChunk[] {
  if (chunksReplaced.match(action)) {
    return action.payload;
  }
  if (resultsReceived.match(action)) {
    const { collectionId, recordsById } = action.payload;
    return replaceEdits(
      chunks,
      // A push sends the oldest pending edits, so a chunk's first one decides.
      chunk =>
        chunk.collectionId === collectionId &&
        countEdits(chunk).pendingCount > 0 &&
        recordsById.has(
          chunk.edits.find(edit => edit.status === 'pending')?.id ?? '',
        ),
      edit => recordsById.get(edit.id) ?? edit,
    );
  }
  if (cursorStored.match(action)) {
    const { collectionId, cursor } = action.payload;
    return replaceEdits(
      chunks,
      chunk =>
        chunk.collectionId === collectionId &&
        countEdits(chunk).appliedCount > 0,
      edit => (edit.status === 'applied' && edit.version <= cursor ? [] : edit),
    );
  }
  if (rejectedEditsDismissed.match(action)) {
    return replaceEdits(
      chunks,
      chunk => countEdits(chunk).rejectedCount > 0,
      edit =>
        edit.status === 'rejected' && action.payload.has(edit.id) ? [] : edit,
    );
  }
  if (collectionRemoved.match(action)) {
    const { collectionId, contents } = action.payload;
    return replaceEdits(
      chunks,
      chunk => chunk.collectionId === collectionId,
      edit => {
        if (edit.status === 'applied') {
          return [];
        }
        return edit.labels
          ? edit
          : { ...edit, labels: createEditLabels(contents, edit.draft) };
      },
    );
  }
  return chunks;
}

export function editQueueReducer(
  queue: EditQueue = EMPTY_QUEUE,
  action: UnknownAction,
): EditQueue {
  if (serverClockObserved.match(action)) {
    const { epoch, serverTime, deviceTime } = action.payload;
    const isNewEpoch = queue.epoch !== null && queue.epoch !== epoch;
    return {
      chunks: isNewEpoch ? requeueAppliedEdits(queue.chunks) : queue.chunks,
      epoch,
      serverTime: Math.max(queue.serverTime, serverTime),
      clockOffset: serverTime - deviceTime,
    };
  }
  const chunks = reduceChunks(queue.chunks, action);
  return chunks === queue.chunks ? queue : { ...queue, chunks };
}
