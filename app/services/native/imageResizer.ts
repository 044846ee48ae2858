import NativeImageResizer from '@bam.tech/react-native-image-resizer';

import type { ImageResizer } from '../types';

const JPEG_QUALITY = 85;
/** In addition to the EXIF orientation, which the library always applies. */
const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(sourceUri, maxEdgePixels) {
    const { uri, width, height } = await NativeImageResizer.createResizedImage(
      sourceUri,
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width: Math.round(width), height: Math.round(height) };
  },
};
