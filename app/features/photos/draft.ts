import type { Photo } from '@data/model';

/** A resized photo that the editor holds until Save. */
export interface NewPhoto extends Omit<Photo, 'order'> {
  temporaryUri: string;
}

export type DraftPhoto = Photo | NewPhoto;

/** The part of an editor's photos that is stored while the app is in the background. */
export interface StoredPhotoDraft {
  photos: readonly DraftPhoto[];
  /** Present while the camera is open. */
  cameraOpenedAt?: number;
}

export interface PhotoChanges {
  added: (NewPhoto & Photo)[];
  /** Each has its new `order`. */
  moved: Photo[];
  removedIds: string[];
}

export function isNewPhoto(photo: DraftPhoto): photo is NewPhoto {
  return 'temporaryUri' in photo;
}

export function isSamePhotoList(
  left: readonly DraftPhoto[],
  right: readonly DraftPhoto[],
): boolean {
  return (
    left.length === right.length &&
    left.every((photo, index) => photo.publicId === right[index]?.publicId)
  );
}

/**
 * Returns what turns `initialPhotos` into `draftPhotos`. A photo keeps its
 * `order` where it can, so that another person's reordering survives.
 */
export function diffPhotos(
  initialPhotos: readonly Photo[],
  draftPhotos: readonly DraftPhoto[],
): PhotoChanges {
  const changes: PhotoChanges = { added: [], moved: [], removedIds: [] };
  if (isSamePhotoList(initialPhotos, draftPhotos)) {
    return changes;
  }

  let nextOrder = 0;
  for (const photo of draftPhotos) {
    if (isNewPhoto(photo)) {
      changes.added.push({ ...photo, order: nextOrder });
    } else if (photo.order < nextOrder) {
      changes.moved.push({ ...photo, order: nextOrder });
    } else {
      nextOrder = photo.order;
    }
    nextOrder++;
  }
  changes.removedIds = initialPhotos
    .map(photo => photo.publicId)
    .filter(publicId => draftPhotos.every(kept => kept.publicId !== publicId));
  return changes;
}

export function movePhoto(
  photos: readonly DraftPhoto[],
  fromIndex: number,
  toIndex: number,
): DraftPhoto[] {
  const movedPhotos = [...photos];
  movedPhotos.splice(toIndex, 0, ...movedPhotos.splice(fromIndex, 1));
  return movedPhotos;
}
