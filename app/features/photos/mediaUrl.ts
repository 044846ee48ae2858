import type { Schemas } from '@app/api/types';

export type PhotoSize = Schemas['MediaSize'];

/** The URL is also the image cache's key, so it must be built only here. */
export function createMediaUrl(
  serverUrl: string,
  publicId: string,
  size: PhotoSize,
): string {
  return `${serverUrl}/media/${publicId}?size=${size}`;
}
