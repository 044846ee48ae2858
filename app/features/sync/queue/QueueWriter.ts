import type { UnknownAction } from '@reduxjs/toolkit';

import type { Persistence } from '@app/redux/persistence';
import type { AppStore } from '@app/redux/store';
import type { Clock } from '@app/services/types';
import { createMutex } from '@app/storage/mutex';
import type { EditDraft } from '@data/edits/types';
import { generateId } from '@data/ids';
import type { CollectionContent } from '@data/model';

import { selectEditedContent } from '../selectors';
import { chunksReplaced } from '../state/editQueue';
import type { PendingEdit, QueueChunk } from '../types';
import { appendEdits } from './chunks';
import { computeOverlay } from './overlay';
import { cacheOverlay, getCachedOverlay } from './overlayCache';
import { getNextTimestamp } from './timestamps';

/** The drafts that are prepared between two yields to the UI. */
const SLICE_LENGTH = 1000;
/** The share of a save's progress that precedes the write. */
const PREPARATION_SHARE = 0.5;

export type ProgressListener = (fraction: number) => void;

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Makes every change to the edit queue, one at a time, and stores it before the
 * next begins. So a task in `runExclusive` never sees an edit whose save may still fail.
 */
export class QueueWriter {
  readonly runExclusive = createMutex();

  private readonly store: AppStore;
  private readonly persistence: Persistence;
  private readonly clock: Clock;

  constructor(store: AppStore, persistence: Persistence, clock: Clock) {
    this.store = store;
    this.persistence = persistence;
    this.clock = clock;
  }

  /** Dispatches `actions` and resolves once the queue is stored. A failed write keeps them in memory. */
  commit(...actions: UnknownAction[]): Promise<void> {
    return this.runExclusive(() => {
      actions.forEach(action => this.store.dispatch(action));
      return this.persistence.flushQueue();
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
    return this.runExclusive(async () => {
      const state = this.store.getState();
      const contentBefore = selectEditedContent(state, collectionId);
      const chunks = await this.prepareChunks(collectionId, drafts, onProgress);
      this.store.dispatch(chunksReplaced(chunks));
      try {
        await this.persistence.flushQueue(fraction =>
          onProgress?.(PREPARATION_SHARE + fraction * (1 - PREPARATION_SHARE)),
        );
      } catch (error) {
        this.store.dispatch(chunksReplaced(state.editQueue.chunks));
        throw error;
      }
      return contentBefore;
    });
  }

  /** Also computes the resulting overlay slice by slice, so that the dispatch has no work left. */
  private async prepareChunks(
    collectionId: string,
    drafts: readonly EditDraft[],
    onProgress?: ProgressListener,
  ): Promise<readonly QueueChunk[]> {
    const { editQueue, replicas } = this.store.getState();
    const replica = replicas[collectionId];
    const timestamp = getNextTimestamp(editQueue, replica, this.clock.now());
    const batchId = drafts.length > 1 ? generateId() : undefined;
    let { chunks } = editQueue;
    let overlay = getCachedOverlay(collectionId);

    for (let start = 0; start < drafts.length; start += SLICE_LENGTH) {
      if (start > 0) {
        onProgress?.((start / drafts.length) * PREPARATION_SHARE);
        await yieldToEventLoop();
      }
      const edits = drafts
        .slice(start, start + SLICE_LENGTH)
        .map((draft): PendingEdit => ({
          id: generateId(),
          batchId,
          timestamp,
          draft,
          status: 'pending',
        }));
      chunks = appendEdits(chunks, collectionId, edits);
      const queue = { ...editQueue, chunks };
      overlay = computeOverlay(collectionId, replica, queue, overlay);
    }
    cacheOverlay(collectionId, overlay);
    return chunks;
  }
}
