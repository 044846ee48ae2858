import type { ErrorCode, FieldErrors } from '@app/api/types';
import type { EditDraft } from '@data/edits/types';
import type { Collection, CollectionContent } from '@data/model';
import { createEmptyContent } from '@data/shards';

/** A collection as the server last returned it. Only pulls write it. */
export interface Replica {
  content: CollectionContent;
  /** The collection version that `content` reflects; `null` before the first pull. */
  cursor: number | null;
  epoch: string | null;
  serverTime: number;
  /** An earlier format stored it: it is shown until a pull from 0 replaces it. */
  isOutdated: boolean;
}

export function createEmptyReplica(collection: Collection): Replica {
  return {
    content: createEmptyContent(collection),
    cursor: null,
    epoch: null,
    serverTime: 0,
    isOutdated: false,
  };
}

/** The replica of a non-member, which is held in memory only. */
export function isPublicReplica(replica: Replica): boolean {
  return replica.content.collection.role === null;
}

/** The names behind an edit's IDs, kept so that it stays readable without its collection. */
export interface EditLabels {
  collectionName: string;
  entityName: string;
  /** Field labels and container names, by ID. */
  namesById: Record<string, string>;
}

export interface Rejection {
  /** `field_deleted`: the server applied the edit without the values in this record. */
  code: ErrorCode | 'field_deleted';
  fieldErrors?: FieldErrors;
}

interface QueuedEditBase {
  id: string;
  batchId?: string;
  timestamp: number;
  draft: EditDraft;
  labels?: EditLabels;
}

export interface PendingEdit extends QueuedEditBase {
  status: 'pending';
}

export interface AppliedEdit extends QueuedEditBase {
  status: 'applied';
  version: number;
}

export interface RejectedEdit extends QueuedEditBase {
  status: 'rejected';
  rejection: Rejection;
}

export type QueuedEdit = PendingEdit | AppliedEdit | RejectedEdit;

/** Consecutive edits of one collection. Storage and caches compare chunks by reference. */
export interface QueueChunk {
  id: string;
  collectionId: string;
  edits: readonly QueuedEdit[];
}

export interface EditQueue {
  chunks: readonly QueueChunk[];
  /** The server epoch in which the applied edits were applied. */
  epoch: string | null;
  /** The highest `serverTime` of any response. */
  serverTime: number;
  /** Server time minus device time, in milliseconds. */
  clockOffset: number;
}

export const EMPTY_QUEUE: EditQueue = {
  chunks: [],
  epoch: null,
  serverTime: 0,
  clockOffset: 0,
};

export interface PullProgress {
  loadedCount: number;
  totalCount: number;
}
