/** The content that screens show: the replica with the queue applied on top. */
import { createBlankCollection } from '@data/defaults';
import { applyEditsInSteps } from '@data/edits/apply';
import type { EditDraft } from '@data/edits/types';
import type { CollectionContent, ItemShard, RowsById } from '@data/model';
import { createEmptyContent } from '@data/shards';
import type { Task } from '@data/tasks';

import type { EditQueue, QueueChunk, Replica } from '../types';
import { isCollectionCreation } from './chunks';

export interface Overlay {
  replica: Replica | undefined;
  cursor: number;
  chunks: readonly QueueChunk[];
  content: CollectionContent;
}

/** Returns the version up to which the replica contains the queue's applied edits. */
export function getComparableCursor(
  replica: Replica | undefined,
  queue: EditQueue,
): number {
  return replica?.epoch === queue.epoch ? (replica.cursor ?? -1) : -1;
}

function listDrafts(
  chunks: readonly QueueChunk[],
  cursor: number,
): EditDraft[] {
  const drafts: EditDraft[] = [];
  for (const chunk of chunks) {
    for (const edit of chunk.edits) {
      if (
        edit.status === 'pending' ||
        (edit.status === 'applied' && edit.version > cursor)
      ) {
        drafts.push(edit.draft);
      }
    }
  }
  return drafts;
}

/**
 * Returns the drafts that `chunks` add to `previous`, or `undefined` when they
 * also drop some. Drafts are only ever added at the end of the queue.
 */
function findAppendedDrafts(
  previous: Overlay,
  chunks: readonly QueueChunk[],
): EditDraft[] | undefined {
  const isChanged = (_: QueueChunk, index: number): boolean =>
    chunks[index] !== previous.chunks[index];
  const oldDrafts = listDrafts(
    previous.chunks.filter(isChanged),
    previous.cursor,
  );
  const newDrafts = listDrafts(chunks.filter(isChanged), previous.cursor);
  const isPrefix = oldDrafts.every(
    (draft, draftIndex) => draft === newDrafts[draftIndex],
  );
  return isPrefix ? newDrafts.slice(oldDrafts.length) : undefined;
}

/** Replaces each row of `rows` with its counterpart in `previousRows` when the two are equal. */
function reuseEqualRows<Row>(
  rows: RowsById<Row>,
  previousRows: RowsById<Row> = {},
): RowsById<Row> {
  if (rows === previousRows) {
    return rows;
  }
  const result: Record<string, Row> = {};
  const entries = Object.entries(rows);
  let isUnchanged = entries.length === Object.keys(previousRows).length;
  for (const [id, row] of entries) {
    const previousRow = previousRows[id];
    const isEqual =
      previousRow !== undefined &&
      (row === previousRow ||
        JSON.stringify(row) === JSON.stringify(previousRow));
    result[id] = isEqual ? previousRow : row;
    isUnchanged &&= isEqual;
  }
  return isUnchanged ? previousRows : result;
}

function* replayDrafts(
  base: CollectionContent,
  drafts: readonly EditDraft[],
  previous: CollectionContent | undefined,
): Task<CollectionContent> {
  const content = yield* applyEditsInSteps(base, drafts);
  if (!previous || content === base) {
    return content;
  }
  const itemShards: ItemShard[] = content.itemShards.slice();
  for (const [index, shard] of content.itemShards.entries()) {
    if (shard !== base.itemShards[index]) {
      itemShards[index] = reuseEqualRows(shard, previous.itemShards[index]);
      yield Object.keys(shard).length;
    }
  }
  return {
    collection: content.collection,
    containers: reuseEqualRows(content.containers, previous.containers),
    fields: reuseEqualRows(content.fields, previous.fields),
    itemShards,
  };
}

/**
 * Returns `undefined` when the device has neither pulled nor created the
 * collection. When the queue has only grown since `previous`, only the new
 * edits are applied. Rows that did not change keep their identity.
 */
export function* computeOverlay(
  collectionId: string,
  listedReplica: Replica | undefined,
  queue: EditQueue,
  previous: Overlay | undefined,
): Task<Overlay | undefined> {
  // Until its first pull a replica has no rows, but its `itemCount` includes the applied edits.
  const replica = listedReplica?.cursor === null ? undefined : listedReplica;
  const cursor = getComparableCursor(replica, queue);
  const chunks = queue.chunks.filter(
    chunk => chunk.collectionId === collectionId,
  );
  const firstEdit = chunks[0]?.edits[0];
  const isCreatedHere =
    firstEdit !== undefined &&
    firstEdit.status !== 'rejected' &&
    isCollectionCreation(firstEdit);
  if (!replica && !isCreatedHere) {
    return undefined;
  }

  if (previous && previous.replica === replica && previous.cursor === cursor) {
    const appendedDrafts = findAppendedDrafts(previous, chunks);
    if (appendedDrafts) {
      const content = yield* applyEditsInSteps(
        previous.content,
        appendedDrafts,
      );
      return { replica, cursor, chunks, content };
    }
  }
  const base =
    replica?.content ?? createEmptyContent(createBlankCollection(collectionId));
  const drafts = listDrafts(chunks, cursor);
  const content = yield* replayDrafts(base, drafts, previous?.content);
  return { replica, cursor, chunks, content };
}
