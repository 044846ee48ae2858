import type {
  Files,
  ImageFile,
  ImageResizer,
  PhotoPicker,
  PhotoPickResult,
} from '@app/services/types';
import type { FakePermissions, PermissionName } from '@dev/fakes/permissions';
import { scaleToFit } from '@dev/fakes/photos';

import { chooseFiles, readBlob, storeBlob } from './browserFiles';

/** The camera and the library are both the browser's file chooser. */
export function createBrowserPhotoPicker(
  files: Files,
  permissions: FakePermissions,
): PhotoPicker {
  async function storePhoto(file: File): Promise<ImageFile> {
    // As on a phone, an unreadable image is picked and then fails to resize.
    const { width, height } = await createImageBitmap(file).catch(() => ({
      width: 0,
      height: 0,
    }));
    return { uri: await storeBlob(files, file.name, file), width, height };
  }

  async function pickPhotos(
    permissionName: PermissionName,
    maxCount: number,
  ): Promise<PhotoPickResult> {
    if (permissions[permissionName] === 'denied') {
      return { status: 'denied' };
    }
    const chosenFiles = await chooseFiles('image/*', maxCount > 1);
    if (chosenFiles.length === 0) {
      return { status: 'cancelled' };
    }
    const photos = await Promise.all(
      chosenFiles.slice(0, maxCount).map(storePhoto),
    );
    return { status: 'picked', photos };
  }

  return {
    takePhoto: () => pickPhotos('camera', 1),
    choosePhotos: maxCount => pickPhotos('library', maxCount),
  };
}

export function createCanvasImageResizer(files: Files): ImageResizer {
  return {
    async resizeImage(uri, maxEdgePixels) {
      const bitmap = await createImageBitmap(await readBlob(files, uri));
      const { width, height } = scaleToFit(bitmap, maxEdgePixels);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
      return { uri: await storeBlob(files, 'photo.jpg', jpeg), width, height };
    },
  };
}
