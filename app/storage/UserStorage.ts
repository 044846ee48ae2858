import type { EditQueue, Replica } from '@app/features/sync/types';
import { isPublicReplica } from '@app/features/sync/types';
import type { UserData } from '@app/redux/userData';

import type { JsonStore } from './JsonStore';
import {
  FORMAT_VERSION,
  getDocumentKey,
  getQueueManifestKey,
  getReplicaHeaderPrefix,
  getUserPrefix,
} from './keys';
import { QueueStorage } from './QueueStorage';
import { ReplicaStorage } from './ReplicaStorage';
import { SectionWriter } from './SectionWriter';
import { StorageError } from './StorageError';

/** The slices that are small enough to store under one key each. */
export type DocumentName = Exclude<keyof UserData, 'editQueue' | 'replicas'>;

interface StoredDocument {
  formatVersion: number;
  value: unknown;
}

/** Whether a slice holds work that exists nowhere else, and so must never be reset. */
const IS_IRREPLACEABLE: Record<DocumentName, boolean> = {
  photoQueue: true,
  viewPreferences: false,
};

const DOCUMENT_NAMES = Object.keys(IS_IRREPLACEABLE) as DocumentName[];

/**
 * One user's stored data. The queue, each replica and each document have a
 * writer of their own, so a large or failing replica write never fails a save.
 */
export class UserStorage {
  readonly userId: string;

  private readonly queueStorage: QueueStorage;
  private readonly store: JsonStore;
  private readonly onReadError: (error: unknown) => void;
  private queueWriter: SectionWriter<EditQueue> | undefined;
  private readonly documentWriters = new Map<
    DocumentName,
    SectionWriter<unknown>
  >();
  private readonly replicaWriters = new Map<
    string,
    SectionWriter<Replica | undefined>
  >();

  /** `onReadError` receives the failures that `read` recovers from. */
  constructor(
    store: JsonStore,
    userId: string,
    onReadError: (error: unknown) => void,
  ) {
    this.store = store;
    this.userId = userId;
    this.onReadError = onReadError;
    this.queueStorage = new QueueStorage(store, userId);
  }

  /** Omits missing documents and unreadable replicas. Rejects when a queue is unreadable. */
  async read(): Promise<Partial<UserData>> {
    const editQueue = await this.queueStorage.read();
    const documents: Record<string, unknown> = {};
    for (const name of DOCUMENT_NAMES) {
      documents[name] = await this.readDocument(name);
    }
    const replicas = await this.readReplicas();
    this.queueWriter = new SectionWriter(editQueue, queue =>
      this.queueStorage.write(queue),
    );
    return { ...documents, editQueue, replicas };
  }

  /** Schedules a write of each part of `data` that has changed. */
  update(data: UserData): void {
    this.queueWriter?.update(data.editQueue);
    this.documentWriters.forEach((writer, name) => writer.update(data[name]));
    for (const [id, replica] of Object.entries(data.replicas)) {
      if (!this.replicaWriters.has(id) && !isPublicReplica(replica)) {
        const storage = new ReplicaStorage(this.store, this.userId, id);
        this.addReplicaWriter(id, storage, undefined);
      }
    }
    this.replicaWriters.forEach((writer, id) => {
      const replica = data.replicas[id];
      writer.update(replica && !isPublicReplica(replica) ? replica : undefined);
    });
  }

  async flushQueue(onProgress?: (fraction: number) => void): Promise<void> {
    this.queueStorage.onProgress = onProgress;
    try {
      await this.queueWriter?.flush();
    } finally {
      this.queueStorage.onProgress = undefined;
    }
  }

  async flushDocument(name: DocumentName): Promise<void> {
    await this.documentWriters.get(name)?.flush();
  }

  async flushReplica(collectionId: string): Promise<void> {
    await this.replicaWriters.get(collectionId)?.flush();
  }

  async flushAllReplicas(): Promise<void> {
    await Promise.all(
      [...this.replicaWriters.values()].map(writer => writer.flush()),
    );
  }

  /** Resolves once no write is running, whether or not the writes succeed. */
  async settle(): Promise<void> {
    const writers = [
      this.queueWriter,
      ...this.documentWriters.values(),
      ...this.replicaWriters.values(),
    ];
    await Promise.allSettled(writers.map(writer => writer?.flush()));
  }

  private async readDocument(name: DocumentName): Promise<unknown> {
    const key = getDocumentKey(this.userId, name);
    let storedValue: unknown;
    try {
      const [stored] = (await this.store.read([key])) as [StoredDocument?];
      if (stored !== undefined && stored.formatVersion !== FORMAT_VERSION) {
        throw new StorageError(`Document ${name} has an unknown format`);
      }
      storedValue = stored?.value;
    } catch (error) {
      if (IS_IRREPLACEABLE[name]) {
        throw error;
      }
      this.onReadError(error);
    }
    const writer = new SectionWriter(storedValue, value =>
      this.store.write([[key, { formatVersion: FORMAT_VERSION, value }]]),
    );
    this.documentWriters.set(name, writer);
    return storedValue;
  }

  private async readReplicas(): Promise<Record<string, Replica>> {
    const prefix = getReplicaHeaderPrefix(this.userId);
    const replicas: Record<string, Replica> = {};
    for (const key of await this.store.listKeys(prefix)) {
      const id = key.slice(prefix.length);
      const storage = new ReplicaStorage(this.store, this.userId, id);
      try {
        replicas[id] = await storage.read();
      } catch (error) {
        this.onReadError(error);
      }
      this.addReplicaWriter(id, storage, replicas[id]);
      if (!replicas[id]) {
        // Unless a pull replaces the unreadable rows, `flushAllReplicas` removes them.
        this.replicaWriters.get(id)?.invalidate();
      }
    }
    return replicas;
  }

  private addReplicaWriter(
    collectionId: string,
    storage: ReplicaStorage,
    storedReplica: Replica | undefined,
  ): void {
    const writer = new SectionWriter(storedReplica, replica =>
      storage.write(replica),
    );
    this.replicaWriters.set(collectionId, writer);
  }
}

/** Removes the manifest first, so an interrupted erase leaves an empty queue and not an unreadable one. */
export async function eraseUserData(
  store: JsonStore,
  userId: string,
): Promise<void> {
  await store.remove([getQueueManifestKey(userId)]);
  await store.remove(await store.listKeys(getUserPrefix(userId)));
}
