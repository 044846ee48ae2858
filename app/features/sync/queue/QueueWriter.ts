import type { UnknownAction } from '@reduxjs/toolkit';

import type { Persistence } from '@app/redux/persistence';
import type { AppStore } from '@app/redux/store';
import type { Clock } from '@app/services/types';
import { createMutex } from '@app/storage/mutex';
import type { EditDraft } from '@data/edits/types';
import { generateId } from '@data/ids';
import type { CollectionContent } from '@data/model';
import { forEachInSteps, type RunTask, type Task } from '@data/tasks';

import { selectEditedContent } from '../selectors';
import { chunksReplaced, editQueueReducer } from '../state/editQueue';
import { replicasReducer } from '../state/replicas';
import type { PendingEdit } from '../types';
import { appendEdits } from './chunks';
import { computeOverlay } from './overlay';
import { cacheOverlay, getCachedOverlay } from './overlayCache';
import { getNextTimestamp } from './timestamps';

/** The shares of a save's progress. The write has the rest. */
const CREATION_SHARE = 0.25;
const OVERLAY_SHARE = 0.25;

export type ProgressListener = (fraction: number) => void;

interface Dependencies {
  clock: Clock;
  persistence: Persistence;
  runTask: RunTask;
  store: AppStore;
}

/**
 * Makes every change to the edit queue, one at a time, and stores it before the
 * next begins. So a task in `runExclusive` never sees an edit whose save may still fail.
 */
export class QueueWriter {
  readonly runExclusive = createMutex();

  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** Dispatches `actions` and resolves once the queue is stored. A failed write keeps them in memory. */
  commit(...actions: UnknownAction[]): Promise<void> {
    const { persistence, store } = this.dependencies;
    return this.runExclusive(() => {
      actions.forEach(action => store.dispatch(action));
      return persistence.flushQueue();
    });
  }

  /** Like `commit`, for `actions` that can change much of what the collection shows. */
  commitInSlices(
    collectionId: string,
    actions: readonly UnknownAction[],
  ): Promise<void> {
    return this.runExclusive(async () => {
      for (const action of actions) {
        await this.dispatchInSlices(collectionId, action);
      }
      await this.dependencies.persistence.flushQueue();
    });
  }

  /**
   * Queues and stores all of `drafts`, or rejects and queues none.
   * Resolves to the content as it was before them.
   */
  append(
    collectionId: string,
    drafts: readonly EditDraft[],
    onProgress?: ProgressListener,
  ): Promise<CollectionContent | undefined> {
    const { persistence, runTask, store } = this.dependencies;
    const getShare = (rowCount: number): number =>
      Math.min(rowCount / drafts.length, 1);

    return this.runExclusive(async () => {
      const state = store.getState();
      const contentBefore = selectEditedContent(state, collectionId);
      const edits = await runTask(
        this.createEdits(collectionId, drafts),
        rowCount => onProgress?.(getShare(rowCount) * CREATION_SHARE),
      );
      const { chunks } = state.editQueue;
      await this.dispatchInSlices(
        collectionId,
        chunksReplaced(appendEdits(chunks, collectionId, edits)),
        rowCount =>
          onProgress?.(CREATION_SHARE + getShare(rowCount) * OVERLAY_SHARE),
      );
      const preparedShare = CREATION_SHARE + OVERLAY_SHARE;
      try {
        await persistence.flushQueue(fraction =>
          onProgress?.(preparedShare + fraction * (1 - preparedShare)),
        );
      } catch (error) {
        await this.dispatchInSlices(collectionId, chunksReplaced(chunks));
        throw error;
      }
      return contentBefore;
    });
  }

  /**
   * Computes the overlay that results from `action` in time slices, so that
   * selectors find it cached after the dispatch. Call it inside `runExclusive`.
   */
  async dispatchInSlices(
    collectionId: string,
    action: UnknownAction,
    onProgress?: (rowCount: number) => void,
  ): Promise<void> {
    const { runTask, store } = this.dependencies;
    const { editQueue, replicas } = store.getState();
    const overlay = await runTask(
      computeOverlay(
        collectionId,
        replicasReducer(replicas, action)[collectionId],
        editQueueReducer(editQueue, action),
        getCachedOverlay(collectionId),
      ),
      onProgress,
    );
    cacheOverlay(collectionId, overlay);
    store.dispatch(action);
  }

  private *createEdits(
    collectionId: string,
    drafts: readonly EditDraft[],
  ): Task<PendingEdit[]> {
    const { clock, store } = this.dependencies;
    const { editQueue, replicas } = store.getState();
    const replica = replicas[collectionId];
    const timestamp = getNextTimestamp(editQueue, replica, clock.now());
    const batchId = drafts.length > 1 ? generateId() : undefined;
    const edits: PendingEdit[] = [];
    yield* forEachInSteps(drafts, draft =>
      edits.push({
        id: generateId(),
        batchId,
        timestamp,
        draft,
        status: 'pending',
      }),
    );
    return edits;
  }
}
