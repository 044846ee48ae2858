/** What a user can do to the edit queue. */
import type { AppRuntime } from '@app/redux/runtime';
import { createUndoDrafts } from '@data/edits/inverse';
import type { EditDraft } from '@data/edits/types';

import type { ProgressListener } from './queue/QueueWriter';
import { selectEditedContent } from './selectors';
import { noticesDismissed, noticeShown } from './state/notices';
import { undoableActionChanged } from './state/undo';

type Runtime = Pick<
  AppRuntime,
  'queueWriter' | 'runTask' | 'store' | 'syncLoop'
>;

const UNDO_PROGRESS_NOTICE = { text: 'Undoing…' };

export interface SaveOptions {
  /** Shows this text with an Undo button. */
  undoMessage?: string;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: ProgressListener;
}

/** Resolves once all of `drafts` are stored. When it rejects, none of them is queued. */
export async function saveEdits(
  { queueWriter, store, syncLoop }: Runtime,
  collectionId: string,
  drafts: readonly EditDraft[],
  { undoMessage, onProgress }: SaveOptions = {},
): Promise<void> {
  if (drafts.length === 0) {
    return;
  }
  const contentBefore = await queueWriter.append(
    collectionId,
    drafts,
    onProgress,
  );
  if (undoMessage !== undefined && contentBefore) {
    const message = undoMessage;
    store.dispatch(
      undoableActionChanged({ collectionId, message, drafts, contentBefore }),
    );
    store.dispatch(noticeShown({ text: message, action: 'undo' }));
  }
  syncLoop.requestPush();
}

/** Queues the inverse of the latest undoable action, without the values that changed since. */
export async function undoLatestAction(runtime: Runtime): Promise<void> {
  const { store } = runtime;
  const action = store.getState().undo;
  const content =
    action && selectEditedContent(store.getState(), action.collectionId);
  if (!action || !content) {
    return;
  }
  store.dispatch(undoableActionChanged(null));
  store.dispatch(noticesDismissed({ action: 'undo' }));
  // Only an Undo that runs in time slices reports progress.
  let isProgressShown = false;
  function showProgress(): void {
    if (!isProgressShown) {
      isProgressShown = true;
      store.dispatch(noticeShown(UNDO_PROGRESS_NOTICE));
    }
  }
  try {
    const drafts = await runtime.runTask(
      createUndoDrafts(content, action),
      showProgress,
    );
    await saveEdits(runtime, action.collectionId, drafts);
  } catch (error) {
    store.dispatch(undoableActionChanged(action));
    throw error;
  } finally {
    store.dispatch(noticesDismissed(UNDO_PROGRESS_NOTICE));
  }
}
