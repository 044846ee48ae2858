import type { SyncContext } from '../context';
import { selectEditedContent, selectLabelSources } from '../selectors';
import { collectionRemoved } from '../state/actions';
import { noticesDismissed, noticeShown } from '../state/notices';
import { loadStateChanged } from '../state/syncStatus';

async function removeCollection(
  { persistence, queueWriter, store }: SyncContext,
  collectionId: string,
): Promise<void> {
  const contents = selectLabelSources(store.getState(), collectionId);
  await queueWriter.commit(collectionRemoved({ collectionId, contents }));
  await persistence.flushReplica(collectionId);
}

/** Handles the server's answer that the user cannot read the collection. */
export async function handleLostAccess(
  context: SyncContext,
  collectionId: string,
): Promise<void> {
  const { store } = context;
  const state = store.getState();
  const hasLocalData =
    collectionId in state.replicas ||
    state.editQueue.chunks.some(chunk => chunk.collectionId === collectionId);
  if (!hasLocalData) {
    const loadState = { status: 'unavailable' } as const;
    store.dispatch(loadStateChanged({ collectionId, loadState }));
    return;
  }

  const content = selectEditedContent(state, collectionId);
  if (content) {
    const text = `“${content.collection.name}” is no longer available to you.`;
    store.dispatch(noticeShown({ text, lostCollectionId: collectionId }));
  }
  await removeCollection(context, collectionId);
}

/** Removes a collection that the user has left or deleted, without a notice. */
export async function forgetCollection(
  context: SyncContext,
  collectionId: string,
): Promise<void> {
  context.store.dispatch(noticesDismissed({ lostCollectionId: collectionId }));
  await removeCollection(context, collectionId);
}
