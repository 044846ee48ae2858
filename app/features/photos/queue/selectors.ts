import type { PhotoQueue, QueuedPhoto } from '@app/features/photos/slice';
import { countEdits } from '@app/features/sync/queue/chunks';
import { selectKnownCollectionIds } from '@app/features/sync/selectors';
import type { QueuedEdit } from '@app/features/sync/types';
import type { RootState } from '@app/redux/rootReducer';

/** An upload needs its item to exist, and may need the room that a removal makes. */
function isBlockingUpload(
  { draft, status }: QueuedEdit,
  itemId: string,
): boolean {
  return (
    status === 'pending' &&
    (draft.operation === 'create'
      ? draft.entityId === itemId
      : draft.operation === 'delete' && draft.itemId === itemId)
  );
}

/** Returns the oldest photo that can be uploaded now, other than `skippedIds`. */
export function selectNextUpload(
  { editQueue, photoQueue }: RootState,
  skippedIds: ReadonlySet<string>,
): QueuedPhoto | undefined {
  const pendingChunks = editQueue.chunks.filter(
    chunk => countEdits(chunk).pendingCount > 0,
  );
  return photoQueue.find(
    ({ itemId, publicId, upload }) =>
      upload.status === 'pending' &&
      !skippedIds.has(publicId) &&
      !pendingChunks.some(chunk =>
        chunk.edits.some(edit => isBlockingUpload(edit, itemId)),
      ),
  );
}

/**
 * Returns the queue without the uploads that a pull has confirmed. An upload
 * from before the server was restored from a backup is pending again.
 */
export function selectReconciledQueue(state: RootState): PhotoQueue {
  const collectionIds = selectKnownCollectionIds(state);
  return state.photoQueue.flatMap((photo): QueuedPhoto | [] => {
    const { collectionId, upload } = photo;
    if (upload.status !== 'uploaded') {
      return photo;
    }
    if (upload.epoch !== state.editQueue.epoch) {
      return { ...photo, upload: { status: 'pending' } };
    }
    const cursor = state.replicas[collectionId]?.cursor ?? 0;
    return cursor < upload.version && collectionIds.includes(collectionId)
      ? photo
      : [];
  });
}
