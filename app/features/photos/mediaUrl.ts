export type PhotoSize = 'full' | 'thumbnail';

/** The URL is also the image cache's key, so it must be built only here. */
export function createMediaUrl(
  serverUrl: string,
  publicId: string,
  size: PhotoSize,
): string {
  return `${serverUrl}/media/${publicId}?size=${size}`;
}
