import type { Files, Transport } from '@app/services/types';

import type { EntryStore } from './entryStore';
import { createMemoryStore } from './entryStore';
import { Failures } from './failures';
import { createFileTransfers } from './fileTransfers';

type FallibleMethod = 'readBytes' | 'writeBytes' | 'deleteFile';

export interface FakeFiles extends Files {
  /** `copyFile` and the transfers fail through the reads and writes they make. */
  failures: Failures<FallibleMethod>;
}

export function createFakeFiles(
  transport: Transport,
  store: EntryStore<Uint8Array> = createMemoryStore(),
): FakeFiles {
  const failures = new Failures<FallibleMethod>();

  async function readBytes(uri: string): Promise<Uint8Array> {
    failures.throwIfFailing('readBytes');
    const [bytes] = await store.getMany([uri]);
    if (!bytes) {
      throw new Error(`ENOENT: no such file ${uri}`);
    }
    return bytes;
  }

  async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    failures.throwIfFailing('writeBytes');
    await store.setMany([[uri, bytes]]);
  }

  async function listTreeUris(rootUri: string): Promise<string[]> {
    const uris = await store.getKeys();
    return uris.filter(uri => `${uri}/`.startsWith(`${rootUri}/`));
  }

  return {
    ...createFileTransfers(transport, { readBytes, writeBytes }),
    failures,
    documentsUri: 'file:///documents',
    cacheUri: 'file:///cache',
    readBytes,
    writeBytes,
    async copyFile(sourceUri, destinationUri) {
      await writeBytes(destinationUri, await readBytes(sourceUri));
    },
    async deleteFile(uri) {
      failures.throwIfFailing('deleteFile');
      await store.deleteMany(await listTreeUris(uri));
    },
    async hasFile(uri) {
      return (await listTreeUris(uri)).length > 0;
    },
    async listFileNames(directoryUri) {
      const names = (await listTreeUris(directoryUri)).map(uri =>
        uri.slice(directoryUri.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
  };
}
