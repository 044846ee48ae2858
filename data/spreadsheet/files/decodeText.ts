import './textDecoderPolyfill';

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { chardet } from 'jschardet';

/**
 * jschardet's encoding names and their WHATWG labels. With a second code page
 * among the candidates, it misreads short files.
 */
const ENCODING_LABELS: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  'windows-1252': 'windows-1252',
};

export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(ENCODING_LABELS),
    // A file's only accent can be in its last row.
    maxBytes: bytes.length,
  });
  return legacyHookDecode(
    bytes,
    ENCODING_LABELS[encoding?.toLowerCase() ?? ''],
  );
}
