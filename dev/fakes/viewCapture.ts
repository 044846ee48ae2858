import type { ViewCapture } from '@app/services/types';

/** A white image of 8 × 8 pixels. */
const BLANK_JPEG_BASE64 =
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////2wBDAf//////////////////////////////////////////////////////////////////////////////////////wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKAA/9k=';

export const fakeViewCapture: ViewCapture = {
  captureJpeg: async () => BLANK_JPEG_BASE64,
};
