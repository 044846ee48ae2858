import type { ImagePickerResponse } from 'react-native-image-picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPicker, PhotoPickResult } from '../types';
import { requestCameraPermission } from './cameraPermission';

function toPickResult(
  { assets = [], errorCode, errorMessage }: ImagePickerResponse,
  maxCount: number,
): PhotoPickResult {
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  if (errorCode) {
    throw new Error(`The photo picker failed: ${errorMessage}`);
  }
  // Android's fallback for the system photo picker ignores `selectionLimit`.
  const photos = assets
    .flatMap(({ uri, width = 0, height = 0 }) =>
      uri ? { uri, width, height } : [],
    )
    .slice(0, maxCount);
  return photos.length > 0
    ? { status: 'picked', photos }
    : { status: 'cancelled' };
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    // Without the permission, `launchCamera` shows a black view on iOS and
    // fails with a generic error on Android.
    const permission = await requestCameraPermission();
    if (permission !== 'granted') {
      return { status: permission };
    }
    const response = await launchCamera({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
      saveToPhotos: false,
    });
    return toPickResult(response, 1);
  },

  // The system photo picker runs in its own process and needs no permission.
  async choosePhotos(maxCount) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      assetRepresentationMode: 'compatible',
    });
    return toPickResult(response, maxCount);
  },
};
