import './textDecoderPolyfill';

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { chardet } from 'jschardet';

/**
 * jschardet's encoding names and their WHATWG labels. With a second code page
 * among the candidates, it misreads short files.
 */
const ENCODING_LABELS: Record<string, string> = {
  'utf-8': 'utf-8',
  'utf-8-sig': 'utf-8',
  'utf-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  'windows-1252': 'windows-1252',
};

const SAMPLE_BLOCK_BYTES = 32_768;

/** jschardet takes a second per megabyte on Hermes, so it gets the blocks where the non-ASCII text starts. */
function getSample(bytes: Uint8Array): Uint8Array {
  const index = Math.max(
    0,
    bytes.findIndex(byte => byte > 0x7f),
  );
  const start = index - (index % SAMPLE_BLOCK_BYTES);
  return bytes.subarray(start, start + 2 * SAMPLE_BLOCK_BYTES);
}

export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(getSample(bytes), {
    includeEncodings: Object.keys(ENCODING_LABELS),
  });
  return legacyHookDecode(
    bytes,
    ENCODING_LABELS[encoding?.toLowerCase() ?? ''],
  );
}
