import type { Credentials } from '@app/api/client';
import { createApiClient, createAuthHeaders } from '@app/api/client';
import { PhotoQueueManager } from '@app/features/photos/queue/PhotoQueueManager';
import { SessionManager } from '@app/features/session/SessionManager';
import type { SyncContext } from '@app/features/sync/context';
import { LiveUpdates } from '@app/features/sync/loop/LiveUpdates';
import { SyncLoop } from '@app/features/sync/loop/SyncLoop';
import { QueueWriter } from '@app/features/sync/queue/QueueWriter';
import { reportFailure } from '@app/features/sync/reportFailure';
import type { Services } from '@app/services/types';
import { StorageEngine } from '@app/storage/StorageEngine';
import { runInSlices, type RunTask } from '@data/tasks';

import { createPersistence } from './persistence';
import { createStore } from './store';

/** Everything that the app runs outside React. */
export interface AppRuntime extends SyncContext {
  photoQueue: PhotoQueueManager;
  session: SessionManager;
  syncLoop: SyncLoop;
  /** Loads the stored session and, when a user is signed in, starts syncing. */
  start(): Promise<void>;
  /** Stops syncing and finishes the pending writes. */
  stop(): Promise<void>;
}

/** `runTask` decides when long work yields to the UI. */
export function createAppRuntime(
  services: Services,
  runTask: RunTask = runInSlices,
): AppRuntime {
  const credentials: Credentials = { token: null };
  const client = createApiClient(services.transport, credentials, () => {
    void session.expireSession();
  });
  const engine = new StorageEngine(
    services.keyValueStorage,
    error => reportFailure(services.crashReporter, 'storage', error),
    runTask,
  );
  const store = createStore(engine, { client });
  const persistence = createPersistence(store, engine);
  const queueWriter = new QueueWriter({
    clock: services.clock,
    persistence,
    runTask,
    store,
  });

  const context = {
    client,
    persistence,
    queueWriter,
    runTask,
    services,
    store,
  };
  const syncLoop = new SyncLoop(context);
  const photoQueue = new PhotoQueueManager({
    ...context,
    syncLoop,
    getAuthHeaders: () => createAuthHeaders(credentials.token),
  });
  const session = new SessionManager({
    ...context,
    credentials,
    engine,
    keychain: services.keychain,
    tasks: [
      syncLoop,
      new LiveUpdates(context, syncLoop, credentials),
      photoQueue,
    ],
  });

  return {
    ...context,
    photoQueue,
    session,
    syncLoop,
    start: session.restoreSession,
    stop: session.stop,
  };
}
