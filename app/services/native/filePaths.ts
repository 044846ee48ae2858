import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

/** react-native-fs strips the scheme from a URI, but does not decode it. */
export function toPath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function toUri(path: string): string {
  return FILE_SCHEME + encodeURI(path.replace(/\/$/, ''));
}

export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns a path that is free and whose directory exists: iOS refuses to copy over a file. */
export async function prepareDestination(uri: string): Promise<string> {
  const path = toPath(uri);
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  await deletePath(path);
  return path;
}
