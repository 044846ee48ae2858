import { persistStore } from 'redux-persist';

import type { StorageEngine } from '@app/storage/StorageEngine';
import type { DocumentName, UserStorage } from '@app/storage/UserStorage';

import type { AppStore } from './store';

/**
 * Each `flush…` resolves once that part of the current state is stored, and
 * rejects when its write fails. redux-persist's own `flush` hides failures.
 */
export interface Persistence {
  /** Resolves once redux-persist passes state changes to the engine. */
  ready: Promise<void>;
  /** Hands the current state to the engine at once, without waiting for the writes. */
  stageState(): void;
  flushQueue(onProgress?: (fraction: number) => void): Promise<void>;
  flushDocument(name: DocumentName): Promise<void>;
  flushReplica(collectionId: string): Promise<void>;
  /** Includes the removal of replicas that are no longer in the state. */
  flushAllReplicas(): Promise<void>;
}

export function createPersistence(
  store: AppStore,
  engine: StorageEngine,
): Persistence {
  let onReady = (): void => undefined;
  const ready = new Promise<void>(resolve => {
    onReady = resolve;
  });
  const persistor = persistStore(store, null, onReady);

  function stageState(): void {
    void persistor.flush();
  }

  function getStagedStorage(): UserStorage {
    stageState();
    return engine.getUserStorage();
  }

  return {
    ready,
    stageState,
    flushQueue: async onProgress => getStagedStorage().flushQueue(onProgress),
    flushDocument: async name => getStagedStorage().flushDocument(name),
    flushReplica: async id => getStagedStorage().flushReplica(id),
    flushAllReplicas: async () => getStagedStorage().flushAllReplicas(),
  };
}
