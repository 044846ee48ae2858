import type { EditDraft } from '@data/edits/types';
import { generateId } from '@data/ids';
import type { CollectionContent } from '@data/model';

import type { SyncContext } from './context';
import { createEditLabels } from './queue/labels';
import { getNextTimestamp } from './queue/timestamps';
import { chunksReplaced } from './state/editQueue';
import type { RejectedEdit, Rejection } from './types';

interface RejectedDrafts {
  collectionId: string;
  drafts: readonly EditDraft[];
  rejection: Rejection;
  /** The source of the names in the list. The store may no longer have it. */
  content: CollectionContent | undefined;
}

/** Adds `drafts` to the "Not saved" list without pushing them. A failed write keeps them in memory. */
export async function rejectDrafts(
  { persistence, queueWriter, services, store }: SyncContext,
  { collectionId, drafts, rejection, content }: RejectedDrafts,
): Promise<void> {
  if (drafts.length === 0) {
    return;
  }
  await queueWriter.runExclusive(() => {
    const { editQueue } = store.getState();
    const edits = drafts.map((draft): RejectedEdit => ({
      id: generateId(),
      timestamp: getNextTimestamp(editQueue, undefined, services.clock.now()),
      draft,
      labels: createEditLabels(content ? [content] : [], draft),
      status: 'rejected',
      rejection,
    }));
    const chunk = { id: generateId(), collectionId, edits };
    store.dispatch(chunksReplaced([...editQueue.chunks, chunk]));
    return persistence.flushQueue();
  });
}
