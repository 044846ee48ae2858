import { v4 as generateUuid } from 'uuid';

import type { Files } from '@app/services/types';

export function createTemporaryUri(files: Files, fileName: string): string {
  return `${files.cacheUri}/${generateUuid()}/${encodeURIComponent(fileName)}`;
}
