import { useEffect, useRef, useState } from 'react';

import {
  diffPhotos,
  type DraftPhoto,
  isSamePhotoList,
  movePhoto,
  type StoredPhotoDraft,
} from '@app/features/photos/draft';
import {
  createNewPhoto,
  deleteTemporaryFiles,
} from '@app/features/photos/temporaryPhotos';
import { useRuntime } from '@app/redux/RuntimeProvider';
import { useServices } from '@app/services';
import type { EditDraft } from '@data/edits/types';
import type { Photo } from '@data/model';

export interface PhotoDraft extends StoredPhotoDraft {
  /** Picked images that are still being resized. */
  preparingCount: number;
  isDirty: boolean;
  /** Resolves to the number of `uris` that could not be read. */
  addImages(uris: readonly string[]): Promise<number>;
  setCameraOpenedAt(time: number | undefined): void;
  move(fromIndex: number, toIndex: number): void;
  remove(publicId: string): void;
  /**
   * Stores `itemDrafts` with the changes to the photos, and empties the draft.
   * When it rejects, nothing was stored and the draft is unchanged.
   */
  save(
    collectionId: string,
    itemId: string,
    itemDrafts: readonly EditDraft[],
  ): Promise<void>;
}

/**
 * Holds an editor's photos. Nothing is queued before `save`. The files of unsaved
 * photos outlive an unmount, for a restored editor; deleting them is up to the caller.
 */
export function usePhotoDraft(
  itemPhotos: readonly Photo[],
  restoredDraft: StoredPhotoDraft = { photos: itemPhotos },
): PhotoDraft {
  const services = useServices();
  const { photoQueue } = useRuntime();
  const [initialPhotos, setInitialPhotos] = useState(itemPhotos);
  const [photos, setPhotos] = useState(restoredDraft.photos);
  const [cameraOpenedAt, setCameraOpenedAt] = useState(
    restoredDraft.cameraOpenedAt,
  );
  const [preparingCount, setPreparingCount] = useState(0);
  // `save` waits for resizing, so it needs values newer than its render's.
  const latestPhotos = useRef(photos);
  const preparation = useRef<Promise<unknown>>(Promise.resolve());
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** Also deletes the files of the new photos that `nextPhotos` lacks. */
  function replacePhotos(nextPhotos: readonly DraftPhoto[]): void {
    deleteTemporaryFiles(
      services,
      latestPhotos.current.filter(photo => !nextPhotos.includes(photo)),
    );
    latestPhotos.current = nextPhotos;
    setPhotos(nextPhotos);
  }

  /** One at a time: each decoded camera image takes tens of megabytes. */
  async function prepareImages(uris: readonly string[]): Promise<number> {
    let unreadableCount = 0;
    for (const uri of uris) {
      try {
        const photo = await createNewPhoto(services, uri);
        if (isMounted.current) {
          replacePhotos([...latestPhotos.current, photo]);
        } else {
          deleteTemporaryFiles(services, [photo]);
        }
      } catch {
        unreadableCount++;
      }
      setPreparingCount(count => count - 1);
    }
    return unreadableCount;
  }

  return {
    photos,
    cameraOpenedAt,
    preparingCount,
    isDirty: preparingCount > 0 || !isSamePhotoList(initialPhotos, photos),
    setCameraOpenedAt,
    async addImages(uris) {
      // Android destroyed the activity while the camera was open. The restored editor recovers the file.
      if (!isMounted.current) {
        return 0;
      }
      setPreparingCount(count => count + uris.length);
      const result = preparation.current.then(() => prepareImages(uris));
      preparation.current = result;
      return result;
    },
    move(fromIndex, toIndex) {
      replacePhotos(movePhoto(latestPhotos.current, fromIndex, toIndex));
    },
    remove(publicId) {
      replacePhotos(
        latestPhotos.current.filter(photo => photo.publicId !== publicId),
      );
    },
    async save(collectionId, itemId, itemDrafts) {
      await preparation.current;
      await photoQueue.saveItem({
        collectionId,
        itemId,
        itemDrafts,
        changes: diffPhotos(initialPhotos, latestPhotos.current),
      });
      setInitialPhotos([]);
      replacePhotos([]);
    },
  };
}
