import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { applyQueuedPhotos } from '@app/features/photos/overlay';
import type { PhotoQueue } from '@app/features/photos/slice';
import { countQueuedPhotos } from '@app/features/photos/slice';
import type { RootState } from '@app/redux/rootReducer';
import { memoizeByReference } from '@data/memoize';
import type { Collection, CollectionContent } from '@data/model';
import { runAtOnce } from '@data/tasks';
import { compareKeys, createSortKey } from '@data/text';

import { countEdits } from './queue/chunks';
import { computeOverlay } from './queue/overlay';
import { cacheOverlay, getCachedOverlay } from './queue/overlayCache';
import type { LoadState } from './state/syncStatus';
import type { RejectedEdit } from './types';

export interface SyncStatus {
  state: 'synced' | 'downloading' | 'pending' | 'offline' | 'notSaved';
  /** The edits and photos that the server has not answered. */
  pendingCount: number;
  /** The edits and photos that the server has refused. */
  notSavedCount: number;
}

type SyncedState = Pick<RootState, 'editQueue' | 'replicas'>;

/** Returns the replica with the edit queue applied, or `undefined` until it is loaded. */
export function selectEditedContent(
  { editQueue, replicas }: SyncedState,
  collectionId: string,
): CollectionContent | undefined {
  const overlay = runAtOnce(
    computeOverlay(
      collectionId,
      replicas[collectionId],
      editQueue,
      getCachedOverlay(collectionId),
    ),
  );
  cacheOverlay(collectionId, overlay);
  return overlay?.content;
}

const getPhotoOverlay = memoizeByReference((queue: PhotoQueue) =>
  memoizeByReference((content: CollectionContent) =>
    applyQueuedPhotos(content, queue),
  ),
);

/** Returns what screens show, or `undefined` until the collection is loaded. */
export function selectCollectionContent(
  state: RootState,
  collectionId: string,
): CollectionContent | undefined {
  const content = selectEditedContent(state, collectionId);
  return content && getPhotoOverlay(state.photoQueue)(content);
}

/** Returns the IDs of the collections that have a replica, or edits without a final result. */
export function selectKnownCollectionIds({
  editQueue,
  replicas,
}: SyncedState): string[] {
  const queuedIds = editQueue.chunks
    .filter(chunk => countEdits(chunk).rejectedCount < chunk.edits.length)
    .map(chunk => chunk.collectionId);
  return [...new Set([...Object.keys(replicas), ...queuedIds])];
}

/** Returns the collections that the user belongs to, sorted by name. */
export const selectCollections = createSelector(
  [(state: RootState) => state.editQueue, (state: RootState) => state.replicas],
  (editQueue, replicas): Collection[] =>
    selectKnownCollectionIds({ editQueue, replicas })
      .map(
        id =>
          selectEditedContent({ editQueue, replicas }, id) ??
          replicas[id]?.content,
      )
      .flatMap(content => (content?.collection.role ? content.collection : []))
      .sort((left, right) =>
        compareKeys(createSortKey(left.name), createSortKey(right.name)),
      ),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

export function selectIsOnline({ syncStatus }: RootState): boolean {
  return syncStatus.hasNetwork && syncStatus.isServerReachable;
}

export function selectLoadState(
  state: RootState,
  collectionId: string,
): LoadState {
  if (selectEditedContent(state, collectionId)) {
    return { status: 'loaded' };
  }
  return (
    state.syncStatus.loadStates[collectionId] ?? {
      status: selectIsOnline(state) ? 'loading' : 'error',
    }
  );
}

/** Whether a pull from 0 is due, running or not yet stored. */
function selectIsDownloading(
  { replicas, syncStatus }: RootState,
  collectionId: string | undefined,
): boolean {
  const ids =
    collectionId === undefined ? Object.keys(replicas) : [collectionId];
  return ids.some(
    id =>
      replicas[id]?.cursor === null ||
      syncStatus.loadStates[id]?.status === 'loading',
  );
}

/** Without `collectionId`, covers all collections. */
export function selectSyncStatus(
  state: RootState,
  collectionId?: string,
): SyncStatus {
  const photoCounts = countQueuedPhotos(state.photoQueue, collectionId);
  let pendingCount = photoCounts.pendingCount;
  let notSavedCount = photoCounts.failedCount;
  for (const chunk of state.editQueue.chunks) {
    if (collectionId === undefined || chunk.collectionId === collectionId) {
      const counts = countEdits(chunk);
      pendingCount += counts.pendingCount;
      notSavedCount += counts.rejectedCount;
    }
  }

  const counts = { pendingCount, notSavedCount };
  if (pendingCount > 0) {
    return { state: 'pending', ...counts };
  }
  if (notSavedCount > 0) {
    return { state: 'notSaved', ...counts };
  }
  if (!selectIsOnline(state)) {
    return { state: 'offline', ...counts };
  }
  const isDownloading = selectIsDownloading(state, collectionId);
  return { state: isDownloading ? 'downloading' : 'synced', ...counts };
}

/** Returns the rejected edits, newest first. */
export const selectRejectedEdits = createSelector(
  [(state: RootState) => state.editQueue.chunks],
  (chunks): RejectedEdit[] =>
    chunks
      .filter(chunk => countEdits(chunk).rejectedCount > 0)
      .flatMap(chunk => chunk.edits.filter(edit => edit.status === 'rejected'))
      .sort((left, right) => right.timestamp - left.timestamp),
  { memoize: lruMemoize },
);

/** Returns the versions of the content in which to look up the names that an edit refers to. */
export function selectLabelSources(
  state: RootState,
  collectionId: string,
): CollectionContent[] {
  return [
    selectEditedContent(state, collectionId),
    state.replicas[collectionId]?.content,
  ].filter(content => content !== undefined);
}
