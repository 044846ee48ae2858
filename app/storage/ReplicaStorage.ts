import type { Replica } from '@app/features/sync/types';
import { createEmptyReplica } from '@app/features/sync/types';
import type { Collection, CollectionContent } from '@data/model';

import type { Entry, JsonStore } from './JsonStore';
import {
  FORMAT_VERSION,
  getReplicaHeaderPrefix,
  getReplicaRowsPrefix,
} from './keys';
import { StorageError } from './StorageError';

interface ReplicaHeader extends Omit<Replica, 'content'> {
  formatVersion: number;
  collection: Collection;
  shardCount: number;
}

function createHeader({ content, ...position }: Replica): ReplicaHeader {
  return {
    formatVersion: FORMAT_VERSION,
    collection: content.collection,
    shardCount: content.itemShards.length,
    ...position,
  };
}

/** The order matches `getRowKeys`. */
function listRowGroups(content: CollectionContent): unknown[] {
  return [content.containers, content.fields, ...content.itemShards];
}

/** Stores one collection's replica as a header, its containers, its fields and its item shards. */
export class ReplicaStorage {
  private readonly store: JsonStore;
  private readonly headerKey: string;
  private readonly rowsPrefix: string;
  /** Empty while the stored rows are unknown, so that the next write is complete. */
  private storedRowGroups: unknown[] = [];

  constructor(store: JsonStore, userId: string, collectionId: string) {
    this.store = store;
    this.headerKey = `${getReplicaHeaderPrefix(userId)}${collectionId}`;
    this.rowsPrefix = getReplicaRowsPrefix(userId, collectionId);
  }

  /** Rejects when any part is unreadable. */
  async read(): Promise<Replica> {
    const [header] = (await this.store.read([this.headerKey])) as [
      ReplicaHeader,
    ];
    const { collection, cursor, epoch, serverTime } = header;
    if (cursor === null) {
      return createEmptyReplica(collection);
    }

    const rowGroups = await this.store.read(this.getRowKeys(header.shardCount));
    if (rowGroups.some(rows => typeof rows !== 'object' || rows === null)) {
      throw new StorageError(`Rows of collection ${collection.id} are missing`);
    }
    this.storedRowGroups = rowGroups;
    const [containers, fields, ...itemShards] = rowGroups;
    return {
      content: {
        collection,
        containers,
        fields,
        itemShards,
      } as CollectionContent,
      cursor,
      epoch,
      serverTime,
      isOutdated: header.isOutdated || header.formatVersion !== FORMAT_VERSION,
    };
  }

  /** `undefined` removes the replica. */
  async write(replica: Replica | undefined): Promise<void> {
    const storedRowGroups = this.storedRowGroups;
    this.storedRowGroups = [];
    if (!replica) {
      await this.store.remove([this.headerKey]);
      await this.store.remove(await this.store.listKeys(this.rowsPrefix));
      return;
    }

    const header = createHeader(replica);
    const rowGroups =
      replica.cursor === null ? [] : listRowGroups(replica.content);
    const changedRows = this.getRowKeys(header.shardCount)
      .slice(0, rowGroups.length)
      .map((key, index): Entry => [key, rowGroups[index]])
      .filter(([, rows], index) => rows !== storedRowGroups[index]);
    await this.writeWithHeader(changedRows, header);
    this.storedRowGroups = rowGroups;
  }

  /** A stored cursor always describes the stored rows, wherever the app is killed. */
  private writeWithHeader(rows: Entry[], header: ReplicaHeader): Promise<void> {
    return this.store.write([...rows, [this.headerKey, header]], {
      onSplit: () =>
        this.store.write([[this.headerKey, { ...header, cursor: null }]]),
    });
  }

  private getRowKeys(shardCount: number): string[] {
    const shardNames = Array.from(
      { length: shardCount },
      (_, index) => `items/${index}`,
    );
    return ['containers', 'fields', ...shardNames].map(
      name => `${this.rowsPrefix}${name}`,
    );
  }
}
