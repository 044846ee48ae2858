/** The storage keys and format version. docs/device-storage.md describes the values. */

/** Increment when a stored shape, or the meaning of a pulled row, changes. */
export const FORMAT_VERSION = 1;

export const SESSION_KEY = 'session';

export function getUserPrefix(userId: string): string {
  return `user/${userId}/`;
}

export function getDocumentKey(userId: string, name: string): string {
  return `${getUserPrefix(userId)}${name}`;
}

export function getQueueManifestKey(userId: string): string {
  return `${getUserPrefix(userId)}queue`;
}

export function getQueueChunkPrefix(userId: string): string {
  return `${getUserPrefix(userId)}queue/`;
}

/** A collection ID follows this prefix. */
export function getReplicaHeaderPrefix(userId: string): string {
  return `${getUserPrefix(userId)}replica/`;
}

export function getReplicaRowsPrefix(
  userId: string,
  collectionId: string,
): string {
  return `${getUserPrefix(userId)}rows/${collectionId}/`;
}
