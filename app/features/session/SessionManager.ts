import type { Credentials } from '@app/api/client';
import { createAuthHeaders } from '@app/api/client';
import { serverApi } from '@app/api/serverApi';
import type { User } from '@app/api/types';
import type { SyncContext } from '@app/features/sync/context';
import { clearOverlayCache } from '@app/features/sync/queue/overlayCache';
import { reportFailure } from '@app/features/sync/reportFailure';
import type { UserData } from '@app/redux/userData';
import type { Keychain } from '@app/services/types';
import { createMutex } from '@app/storage/mutex';
import type { StorageEngine } from '@app/storage/StorageEngine';

import type { SessionState } from './slice';
import { sessionChanged, sessionLoaded } from './slice';

/** Background work that runs only while a user is signed in. */
export interface SessionTask {
  start(): void;
  /** Safe to call when the task is not running. */
  stop(): void | Promise<void>;
  /** Erases what the task keeps for a user who signs out. */
  erase?(userId: string): Promise<void>;
}

interface Dependencies extends SyncContext {
  credentials: Credentials;
  engine: StorageEngine;
  keychain: Keychain;
  tasks: readonly SessionTask[];
}

/**
 * Owns the token and the open user's data. A stored user without a token is an
 * expired session. The methods run one at a time, in call order.
 */
export class SessionManager {
  private readonly dependencies: Dependencies;
  private readonly runExclusive = createMutex();
  private isLoaded = false;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** Loads the stored session, unless it is loaded. After the status `storageError`, call it again to retry. */
  readonly restoreSession = (): Promise<void> =>
    this.runExclusive(async () => {
      if (!this.isLoaded) {
        await this.loadStoredSession();
        this.refreshUser();
      }
    });

  /** Signs in with the response of an `/auth` route. Another user's queue stays on the device. */
  readonly startSession = (session: {
    token: string;
    user: User;
  }): Promise<void> =>
    this.runExclusive(async () => {
      const { credentials, engine, keychain, store } = this.dependencies;
      const { token, user } = session;
      const isSameUser =
        this.isLoaded && store.getState().session.user?.id === user.id;
      if (!isSameUser) {
        // The keychain must never pair one user's token with another's queue.
        await keychain.clearToken();
      }
      await engine.writeSessionUser(user);
      await keychain.setToken(token);

      if (!isSameUser) {
        await this.loadStoredSession();
        return;
      }
      await this.stopTasks();
      credentials.token = token;
      store.dispatch(sessionChanged({ status: 'signedIn', user }));
      this.startTasks();
    });

  /** Records the server's latest description of the signed-in user. */
  readonly updateUser = (user: User): Promise<void> =>
    this.runExclusive(async () => {
      const { engine, store } = this.dependencies;
      if (store.getState().session.user?.id === user.id) {
        store.dispatch(sessionChanged({ user }));
        await engine.writeSessionUser(user).catch(this.reportStorageFailure);
      }
    });

  /** Erases the user's local data, pending edits included. Works offline. */
  readonly signOut = (): Promise<void> =>
    this.runExclusive(async () => {
      const { client, credentials, engine, keychain, store, tasks } =
        this.dependencies;
      const userId = store.getState().session.user?.id;
      await keychain.clearToken();
      const { token } = credentials;
      await this.closeSession();
      if (token !== null) {
        const headers = createAuthHeaders(token);
        client.post('/auth/signout', undefined, { headers }).catch(() => {
          // The token is gone from the device, and the server expires its session.
        });
      }

      try {
        if (userId !== undefined) {
          await engine.eraseUser(userId);
          await Promise.all(tasks.map(task => task.erase?.(userId)));
        }
        await engine.writeSessionUser(null);
      } catch (error) {
        this.reportStorageFailure(error);
      }
      this.resetStore({ status: 'signedOut', user: null });
    });

  /** Keeps the user's data, and stops syncing until they sign in again. */
  readonly expireSession = (): Promise<void> => {
    const { credentials, keychain, store } = this.dependencies;
    const expiredToken = credentials.token;
    return this.runExclusive(async () => {
      if (credentials.token === null || credentials.token !== expiredToken) {
        return;
      }
      credentials.token = null;
      store.dispatch(sessionChanged({ status: 'expired' }));
      await this.stopTasks();
      await keychain.clearToken().catch(this.reportStorageFailure);
    });
  };

  /** Stops all background work and finishes the pending writes. The session stays stored. */
  readonly stop = (): Promise<void> =>
    this.runExclusive(async () => {
      await this.closeSession();
      // Also cancels the timers that expire cached responses.
      this.dependencies.store.dispatch(serverApi.util.resetApiState());
    });

  /** Returns the headers for a request that does not go through the API client. */
  readonly getAuthHeaders = (): Record<string, string> =>
    createAuthHeaders(this.dependencies.credentials.token);

  private readonly reportStorageFailure = (error: unknown): void =>
    reportFailure(this.dependencies.services.crashReporter, 'storage', error);

  private async loadStoredSession(): Promise<void> {
    const { credentials, engine, keychain, persistence } = this.dependencies;
    await persistence.ready;
    await this.closeSession();
    let user: User | null = null;
    try {
      user = await engine.readSessionUser();
      if (!user) {
        this.resetStore({ status: 'signedOut', user: null });
        return;
      }
      const token = await keychain.getToken();
      const userData = await engine.openUser(user.id);
      credentials.token = token;
      const status = token === null ? 'expired' : 'signedIn';
      this.resetStore({ status, user }, userData);
    } catch (error) {
      this.reportStorageFailure(error);
      this.resetStore({ status: 'storageError', user });
    }
    if (credentials.token !== null) {
      this.startTasks();
    }
  }

  private refreshUser(): void {
    const { client, credentials } = this.dependencies;
    if (credentials.token !== null) {
      client.get<User>('/account').then(
        ({ data }) => this.updateUser(data),
        () => {
          // The stored user stays in use until the next start.
        },
      );
    }
  }

  private async closeSession(): Promise<void> {
    const { credentials, engine, persistence, queueWriter } = this.dependencies;
    this.isLoaded = false;
    await this.stopTasks();
    credentials.token = null;
    await queueWriter.runExclusive(() => {
      persistence.stageState();
      return engine.closeUser();
    });
  }

  private resetStore(
    session: SessionState,
    userData?: Partial<UserData>,
  ): void {
    const { store } = this.dependencies;
    this.isLoaded = session.status !== 'storageError';
    clearOverlayCache();
    store.dispatch(sessionLoaded({ session, userData }));
    store.dispatch(serverApi.util.resetApiState());
  }

  private startTasks(): void {
    this.dependencies.tasks.forEach(task => task.start());
  }

  private async stopTasks(): Promise<void> {
    await Promise.all(this.dependencies.tasks.map(task => task.stop()));
  }
}
