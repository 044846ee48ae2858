import { z } from 'zod';

import type { EditQueue, QueueChunk } from '@app/features/sync/types';
import { EMPTY_QUEUE } from '@app/features/sync/types';

import type { Entry, JsonStore } from './JsonStore';
import { getValueKey } from './JsonStore';
import {
  FORMAT_VERSION,
  getQueueChunkPrefix,
  getQueueManifestKey,
} from './keys';
import { StorageError } from './StorageError';

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  chunkIds: z.array(z.string()),
  epoch: z.string().nullable(),
  serverTime: z.number(),
  clockOffset: z.number(),
});

const chunkSchema = z.object({
  id: z.string(),
  collectionId: z.string(),
  edits: z.custom<QueueChunk['edits']>(Array.isArray),
});

function parseStored<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new StorageError('The stored edit queue has an unknown format');
  }
  return result.data;
}

function createManifest({ chunks, ...clock }: EditQueue): unknown {
  const chunkIds = chunks.map(chunk => chunk.id);
  return { formatVersion: FORMAT_VERSION, chunkIds, ...clock };
}

/**
 * Stores one user's edit queue as chunks and a manifest that lists them. The
 * manifest is written last, so new chunks join the queue together or not at all.
 */
export class QueueStorage {
  /** Receives the stored fraction, from 0 to 1, after each batch of a write. */
  onProgress: ((fraction: number) => void) | undefined;

  private readonly store: JsonStore;
  private readonly manifestKey: string;
  private readonly chunkPrefix: string;
  /** `undefined` marks a chunk whose last write did not complete. */
  private storedChunks = new Map<string, QueueChunk | undefined>();
  private storedManifestText: string | undefined;

  constructor(store: JsonStore, userId: string) {
    this.store = store;
    this.manifestKey = getQueueManifestKey(userId);
    this.chunkPrefix = getQueueChunkPrefix(userId);
  }

  /** Rejects when any part is unreadable. */
  async read(): Promise<EditQueue> {
    const [storedManifest] = await this.store.read([this.manifestKey]);
    const queue =
      storedManifest === undefined
        ? EMPTY_QUEUE
        : await this.readChunks(parseStored(manifestSchema, storedManifest));

    // A chunk that an interrupted write left behind is removed by the next write.
    const listedKeys = new Set(queue.chunks.map(({ id }) => this.getKey(id)));
    for (const key of await this.store.listKeys(this.chunkPrefix)) {
      if (!listedKeys.has(getValueKey(key))) {
        this.storedChunks.set(key.slice(this.chunkPrefix.length), undefined);
      }
    }
    queue.chunks.forEach(chunk => this.storedChunks.set(chunk.id, chunk));
    return queue;
  }

  async write(queue: EditQueue): Promise<void> {
    const changedChunks = queue.chunks.filter(
      chunk => this.storedChunks.get(chunk.id) !== chunk,
    );
    const entries = changedChunks.map((chunk): Entry => [
      this.getKey(chunk.id),
      chunk,
    ]);
    const manifest = createManifest(queue);
    const manifestText = JSON.stringify(manifest);
    if (manifestText !== this.storedManifestText) {
      entries.push([this.manifestKey, manifest]);
      this.storedManifestText = undefined;
    }

    changedChunks.forEach(chunk => this.storedChunks.set(chunk.id, undefined));
    await this.store.write(entries, {
      onProgress: fraction => this.onProgress?.(fraction),
    });
    changedChunks.forEach(chunk => this.storedChunks.set(chunk.id, chunk));
    this.storedManifestText = manifestText;

    if (this.storedChunks.size > queue.chunks.length) {
      await this.removeUnlistedChunks(queue);
    }
  }

  private getKey(chunkId: string): string {
    return `${this.chunkPrefix}${chunkId}`;
  }

  private async readChunks({
    chunkIds,
    epoch,
    serverTime,
    clockOffset,
  }: z.infer<typeof manifestSchema>): Promise<EditQueue> {
    const values = await this.store.read(chunkIds.map(id => this.getKey(id)));
    const chunks = values.map(value => parseStored(chunkSchema, value));
    return { chunks, epoch, serverTime, clockOffset };
  }

  private async removeUnlistedChunks({ chunks }: EditQueue): Promise<void> {
    const listedIds = new Set(chunks.map(chunk => chunk.id));
    const unlistedIds = [...this.storedChunks.keys()].filter(
      id => !listedIds.has(id),
    );
    try {
      await this.store.remove(unlistedIds.map(id => this.getKey(id)));
      unlistedIds.forEach(id => this.storedChunks.delete(id));
    } catch {
      // The queue itself is stored, and the next write repeats the removal.
    }
  }
}
