import { memoizeByReference } from '@data/memoize';

import type { PendingEdit, QueueChunk, QueuedEdit } from '../types';

/** A save rewrites the chunk that it joins, so this bounds the bytes written per save. */
const MAX_APPENDED_CHUNK_LENGTH = 32;
const MAX_CHUNK_LENGTH = 250;

export const countEdits = memoizeByReference((chunk: QueueChunk) => {
  const counts = { pendingCount: 0, appliedCount: 0, rejectedCount: 0 };
  for (const { status } of chunk.edits) {
    counts[`${status}Count`] += 1;
  }
  return counts;
});

/**
 * Adds `edits` to the collection's last chunk if all of them fit, and otherwise
 * to new chunks. Either way, one atomic write makes them part of the stored queue.
 */
export function appendEdits(
  chunks: readonly QueueChunk[],
  collectionId: string,
  edits: readonly PendingEdit[],
): QueueChunk[] {
  const lastChunk = chunks
    .filter(chunk => chunk.collectionId === collectionId)
    .pop();
  if (
    lastChunk &&
    lastChunk.edits.length + edits.length <= MAX_APPENDED_CHUNK_LENGTH
  ) {
    return chunks.map(chunk =>
      chunk === lastChunk
        ? { ...chunk, edits: [...chunk.edits, ...edits] }
        : chunk,
    );
  }

  const result = [...chunks];
  edits.forEach(({ id }, index) => {
    if (index % MAX_CHUNK_LENGTH === 0) {
      const chunkEdits = edits.slice(index, index + MAX_CHUNK_LENGTH);
      result.push({ id, collectionId, edits: chunkEdits });
    }
  });
  return result;
}

/**
 * Replaces each edit of the chunks that `shouldVisit` accepts; an empty array
 * removes the edit. Unchanged chunks, and an unchanged list, keep their identity.
 */
export function replaceEdits(
  chunks: readonly QueueChunk[],
  shouldVisit: (chunk: QueueChunk) => boolean,
  replaceEdit: (edit: QueuedEdit) => QueuedEdit | QueuedEdit[],
): readonly QueueChunk[] {
  const result = chunks.flatMap(chunk => {
    if (!shouldVisit(chunk)) {
      return chunk;
    }
    const edits = chunk.edits.flatMap(replaceEdit);
    if (edits.length === 0) {
      return [];
    }
    return haveSameElements(edits, chunk.edits) ? chunk : { ...chunk, edits };
  });
  return haveSameElements(result, chunks) ? chunks : result;
}

function haveSameElements<Element>(
  first: readonly Element[],
  second: readonly Element[],
): boolean {
  return (
    first.length === second.length &&
    first.every((element, index) => element === second[index])
  );
}

export function isCollectionCreation({ draft }: QueuedEdit): boolean {
  return draft.entityType === 'collection' && draft.operation === 'create';
}
