import type { QueuedPhoto } from '@app/features/photos/slice';
import { useAppSelector } from '@app/redux/hooks';

/** Returns the queue's record of a photo, or `undefined` once the replica has the photo. */
export function useQueuedPhoto(
  publicId: string | undefined,
): QueuedPhoto | undefined {
  return useAppSelector(state =>
    state.photoQueue.find(photo => photo.publicId === publicId),
  );
}
