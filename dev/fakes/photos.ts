import type {
  CameraRecovery,
  Files,
  ImageFile,
  ImageResizer,
  PhotoPicker,
  PhotoPickResult,
} from '@app/services/types';

import { createTemporaryUri } from './fileUris';
import type { FakePermissions, PermissionName } from './permissions';

export interface FakePhoto {
  bytes: Uint8Array;
  width: number;
  height: number;
}

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets what the next pick returns. Without it, the user cancels. */
  queuePhotos(photos: Partial<FakePhoto>[]): void;
}

export interface FakeCameraRecovery extends CameraRecovery {
  /** Stores a photo as the camera does after the system has destroyed the app. */
  storeUnclaimedPhoto(): Promise<ImageFile>;
}

interface FakePhotoServices {
  cameraRecovery: FakeCameraRecovery;
  imageResizer: ImageResizer;
  photoPicker: FakePhotoPicker;
}

const DEFAULT_PHOTO: FakePhoto = {
  bytes: new Uint8Array([0xff, 0xd8, 0xff, 0xd9]),
  width: 4032,
  height: 3024,
};

export function scaleToFit(
  { width, height }: Pick<ImageFile, 'width' | 'height'>,
  maxEdgePixels: number,
): Pick<ImageFile, 'width' | 'height'> {
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** A picker, and a resizer that scales the sizes of the photos it picked. */
export function createFakePhotoServices(
  files: Files,
  permissions: FakePermissions,
): FakePhotoServices {
  const queuedPicks: Partial<FakePhoto>[][] = [];
  const photosByUri = new Map<string, FakePhoto>();
  let unclaimedPhoto: ImageFile | undefined;

  async function storePhoto(photo: FakePhoto): Promise<ImageFile> {
    const uri = createTemporaryUri(files, 'photo.jpg');
    await files.writeBytes(uri, photo.bytes);
    photosByUri.set(uri, photo);
    return { uri, width: photo.width, height: photo.height };
  }

  async function pickPhotos(
    permissionName: PermissionName,
    maxCount: number,
  ): Promise<PhotoPickResult> {
    if (permissions[permissionName] === 'denied') {
      return { status: 'denied' };
    }
    const pick = queuedPicks.shift();
    if (!pick) {
      return { status: 'cancelled' };
    }
    const photos = await Promise.all(
      pick
        .slice(0, maxCount)
        .map(photo => storePhoto({ ...DEFAULT_PHOTO, ...photo })),
    );
    return { status: 'picked', photos };
  }

  return {
    cameraRecovery: {
      async findPhotoUri() {
        const uri = unclaimedPhoto?.uri;
        return uri && (await files.hasFile(uri)) ? uri : null;
      },
      async storeUnclaimedPhoto() {
        unclaimedPhoto = await storePhoto(DEFAULT_PHOTO);
        return unclaimedPhoto;
      },
    },
    photoPicker: {
      takePhoto: () => pickPhotos('camera', 1),
      choosePhotos: maxCount => pickPhotos('library', maxCount),
      queuePhotos(photos) {
        queuedPicks.push(photos);
      },
    },
    imageResizer: {
      async resizeImage(uri, maxEdgePixels) {
        const photo = photosByUri.get(uri);
        if (!photo) {
          throw new Error(`${uri} is not an image`);
        }
        return storePhoto({ ...photo, ...scaleToFit(photo, maxEdgePixels) });
      },
    },
  };
}
