import { v4 as generateUuid } from 'uuid';

import type { Files } from '@app/services/types';

export function createTemporaryUri(files: Files, fileName: string): string {
  return `${files.cacheUri}/${generateUuid()}/${encodeURIComponent(fileName)}`;
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
}
