/** Bytes cross to native code as base64. Converting a whole large file would block the UI for about a second. */
import { appendFile, read, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

import { prepareDestination, toPath } from './filePaths';

export const SLICE_BYTES = 256 * 1024;

export async function readBytes(uri: string): Promise<Uint8Array> {
  const path = toPath(uri);
  const { size } = await stat(path);
  const bytes = new Uint8Array(size);
  for (let offset = 0; offset < size; offset += SLICE_BYTES) {
    const base64 = await read(path, SLICE_BYTES, offset, 'base64');
    bytes.set(toByteArray(base64), offset);
  }
  return bytes;
}

export async function writeBytes(
  uri: string,
  bytes: Uint8Array,
): Promise<void> {
  const encodeSlice = (offset: number): string =>
    fromByteArray(bytes.subarray(offset, offset + SLICE_BYTES));

  const path = await prepareDestination(uri);
  await writeFile(path, encodeSlice(0), 'base64');
  for (let offset = SLICE_BYTES; offset < bytes.length; offset += SLICE_BYTES) {
    await appendFile(path, encodeSlice(offset), 'base64');
  }
}
