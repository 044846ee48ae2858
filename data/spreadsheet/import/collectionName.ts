import { LIMITS } from '@data/limits';

import { shortenText } from './shortenText';

/** Proposes a collection name from a file name: `my_coins.csv` gives "My coins". */
export function proposeCollectionName(fileName: string): string {
  const words = fileName
    .replace(/\.[a-z]{3,4}$/i, '')
    .replace(/[_\s]+/g, ' ')
    .trim();
  const name = words.charAt(0).toUpperCase() + words.slice(1);
  return shortenText(name || 'Imported items', LIMITS.collectionNameLength);
}
