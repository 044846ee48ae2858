import {
  type DraftPhoto,
  isNewPhoto,
  type NewPhoto,
} from '@app/features/photos/draft';
import type { Services } from '@app/services/types';
import { generateId } from '@data/ids';

const MAX_EDGE_PIXELS = 2048;

type PhotoServices = Pick<Services, 'crashReporter' | 'files' | 'imageResizer'>;

function deleteCachedFile(
  { crashReporter, files }: PhotoServices,
  uri: string,
): void {
  // A URI outside the cache directory could be the user's own file.
  if (uri.startsWith(`${files.cacheUri}/`)) {
    files.deleteFile(uri).catch(error => crashReporter.captureError(error));
  }
}

/** Resizes a picked image, and deletes the picker's copy of it. */
export async function createNewPhoto(
  services: PhotoServices,
  pickedUri: string,
): Promise<NewPhoto> {
  try {
    const { uri, width, height } = await services.imageResizer.resizeImage(
      pickedUri,
      MAX_EDGE_PIXELS,
    );
    return { publicId: generateId(), width, height, temporaryUri: uri };
  } finally {
    deleteCachedFile(services, pickedUri);
  }
}

export function deleteTemporaryFiles(
  services: PhotoServices,
  photos: readonly DraftPhoto[],
): void {
  photos
    .filter(isNewPhoto)
    .forEach(photo => deleteCachedFile(services, photo.temporaryUri));
}
