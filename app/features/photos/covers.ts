import { listCoverPhotos } from '@data/itemIndex';
import type { CollectionContent } from '@data/model';

export const MAX_COVER_PHOTO_COUNT = 4;

/** Returns the photos for the `CoverTile` of a container, or of the collection when `containerId` is `null`. */
export function getCoverPhotoIds(
  content: CollectionContent | undefined,
  containerId: string | null,
): string[] {
  return content
    ? listCoverPhotos(content, containerId, MAX_COVER_PHOTO_COUNT).map(
        photo => photo.publicId,
      )
    : [];
}
