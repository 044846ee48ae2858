import './textDecoderPolyfill';

import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-lite.js';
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

/** Returns `undefined` unless `bytes` are valid UTF-8 without a NUL, which UTF-16 text has. */
function decodeUtf8(bytes: Uint8Array): string | undefined {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return text.includes('\0') ? undefined : text;
  } catch {
    return undefined;
  }
}

function decodeDetectedEncoding(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(getSample(bytes), {
    includeEncodings: Object.keys(ENCODING_LABELS),
  });
  return legacyHookDecode(
    bytes,
    ENCODING_LABELS[encoding?.toLowerCase() ?? ''],
  );
}

/** UTF-8 skips the detection, whose first call blocks the UI while it unpacks its models. */
export function decodeText(bytes: Uint8Array): string {
  return decodeUtf8(bytes) ?? decodeDetectedEncoding(bytes);
}
