import { CachesDirectoryPath, readDir } from '@dr.pogodin/react-native-fs';

import type { CameraRecovery } from '../types';
import { toUri } from './filePaths';

/** On Android, image-picker creates an empty file with this prefix, and the camera app writes into it. */
export const CAPTURE_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** Some file systems round a modification time down to the second. */
const MODIFICATION_TIME_PRECISION_MS = 1000;

export const cameraRecovery: CameraRecovery = {
  async findPhotoUri(cameraOpenedAt) {
    const earliestTime = cameraOpenedAt - MODIFICATION_TIME_PRECISION_MS;
    const photo = (await readDir(CachesDirectoryPath)).find(
      ({ name, size, mtime }) =>
        name.startsWith(CAPTURE_FILE_PREFIX) &&
        size > 0 &&
        Number(mtime) >= earliestTime,
    );
    return photo ? toUri(photo.path) : null;
  },
};
