import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../types';

export const viewCapture: ViewCapture = {
  captureJpeg: view =>
    captureRef(view, {
      format: 'jpg',
      quality: 0.95,
      result: 'base64',
      // The default method on iOS draws only views that are on screen.
      useRenderInContext: true,
    }),
};
