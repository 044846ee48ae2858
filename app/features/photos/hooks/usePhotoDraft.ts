import { useEffect, useRef, useState } from 'react';

import {
  diffPhotos,
  type DraftPhoto,
  isNewPhoto,
  isSamePhotoList,
  movePhoto,
} from '@app/features/photos/draft';
import {
  createNewPhoto,
  deleteTemporaryFiles,
} from '@app/features/photos/temporaryPhotos';
import { useRuntime } from '@app/redux/RuntimeProvider';
import { useServices } from '@app/services';
import type { ImageFile } from '@app/services/types';
import type { EditDraft } from '@data/edits/types';
import type { Photo } from '@data/model';

export interface PhotoDraft {
  photos: readonly DraftPhoto[];
  /** Picked images that are still being resized. */
  preparingCount: number;
  isDirty: boolean;
  /** Resolves to the number of `images` that could not be read. */
  addImages(images: readonly ImageFile[]): Promise<number>;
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
 * Holds an editor's photos. Nothing is queued before `save`, and unmounting discards the rest.
 * `restoredPhotos` is the draft's `photos` from before the system killed the app.
 */
export function usePhotoDraft(
  itemPhotos: readonly Photo[] = [],
  restoredPhotos: readonly DraftPhoto[] = itemPhotos,
): PhotoDraft {
  const services = useServices();
  const { photoQueue } = useRuntime();
  const [initialPhotos, setInitialPhotos] = useState(itemPhotos);
  const [photos, setPhotos] = useState(restoredPhotos);
  const [preparingCount, setPreparingCount] = useState(0);
  // `save` waits for resizing, so it needs values newer than its render's.
  const latestPhotos = useRef(photos);
  const preparation = useRef<Promise<unknown>>(Promise.resolve());
  const createdPhotos = useRef(restoredPhotos.filter(isNewPhoto));

  useEffect(() => {
    const temporaryPhotos = createdPhotos.current;
    let isForeground = true;
    const unsubscribe = services.appState.subscribe(nextIsForeground => {
      isForeground = nextIsForeground;
    });
    return () => {
      unsubscribe();
      // An unmount in the background means that Android destroyed the activity. The restored editor needs the files.
      if (isForeground) {
        void preparation.current.then(() =>
          deleteTemporaryFiles(services, temporaryPhotos.splice(0)),
        );
      }
    };
  }, [services]);

  function replacePhotos(nextPhotos: readonly DraftPhoto[]): void {
    latestPhotos.current = nextPhotos;
    setPhotos(nextPhotos);
  }

  /** One at a time: each decoded camera image takes tens of megabytes. */
  async function prepareImages(images: readonly ImageFile[]): Promise<number> {
    let unreadableCount = 0;
    for (const image of images) {
      try {
        const photo = await createNewPhoto(services, image);
        createdPhotos.current.push(photo);
        replacePhotos([...latestPhotos.current, photo]);
      } catch {
        unreadableCount++;
      }
      setPreparingCount(count => count - 1);
    }
    return unreadableCount;
  }

  return {
    photos,
    preparingCount,
    isDirty: preparingCount > 0 || !isSamePhotoList(initialPhotos, photos),
    addImages(images) {
      setPreparingCount(count => count + images.length);
      const result = preparation.current.then(() => prepareImages(images));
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
      deleteTemporaryFiles(services, createdPhotos.current.splice(0));
    },
  };
}
