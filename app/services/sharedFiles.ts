import { toCalendarDate } from '@data/dates';

import type { Services } from './types';

/** What file systems refuse in a name, and what ends the path of a `file:` URL. */
// eslint-disable-next-line no-control-regex -- Control characters are among them.
const RESERVED_CHARACTERS = /[\u0000-\u001f"*/:<>?\\|#%]+/g;
/** At four bytes a character, the name stays under the usual limit of 255 bytes. */
const MAX_TITLE_LENGTH = 50;

/** Returns a name such as "Coins 2027-01-10.xlsx". */
export function buildFileName(
  title: string,
  extension: string,
  time: number,
): string {
  const safeTitle = Array.from(title.replace(RESERVED_CHARACTERS, ' '))
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+| $/g, '');
  return `${safeTitle || 'Stowbook'} ${toCalendarDate(time)}.${extension}`;
}

/**
 * Returns the URI for a file to share, and deletes the previous one. A file
 * cannot be deleted when the share sheet closes, because its recipient may still be reading it.
 */
export async function prepareSharedFileUri(
  { clock, files }: Pick<Services, 'clock' | 'files'>,
  title: string,
  extension: string,
): Promise<string> {
  const directoryUri = `${files.cacheUri}/shared`;
  await files.deleteFile(directoryUri);
  const fileName = buildFileName(title, extension, clock.now());
  return `${directoryUri}/${encodeURIComponent(fileName)}`;
}
