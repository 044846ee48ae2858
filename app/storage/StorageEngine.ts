import type { Storage } from 'redux-persist';

import type { User } from '@app/api/types';
import type { UserData } from '@app/redux/userData';
import type { KeyValueStorage } from '@app/services/types';
import type { RunTask } from '@data/tasks';

import { JsonStore } from './JsonStore';
import { SESSION_KEY } from './keys';
import { StorageError } from './StorageError';
import { eraseUserData, UserStorage } from './UserStorage';

type PersistedState = UserData & { session: { user: User | null } };

/**
 * The storage behind `persistReducer`. It writes only while a user's data is
 * open, so a failed read can never lead to the initial state being stored.
 */
export class StorageEngine implements Storage {
  private readonly store: JsonStore;
  private readonly onReadError: (error: unknown) => void;
  private userStorage: UserStorage | undefined;

  constructor(
    storage: KeyValueStorage,
    onReadError: (error: unknown) => void,
    runTask?: RunTask,
  ) {
    this.store = new JsonStore(storage, runTask);
    this.onReadError = onReadError;
  }

  /** Stored data belongs to a user, so it is loaded by `openUser` and not at rehydration. */
  async getItem(): Promise<undefined> {
    return undefined;
  }

  async setItem(_key: string, state: PersistedState): Promise<void> {
    if (this.userStorage?.userId === state.session.user?.id) {
      this.userStorage?.update(state);
    }
  }

  async removeItem(): Promise<void> {
    throw new Error('persistor.purge is not supported: call eraseUser');
  }

  async readSessionUser(): Promise<User | null> {
    const [session] = await this.store.read([SESSION_KEY]);
    return (session as { user: User | null } | undefined)?.user ?? null;
  }

  writeSessionUser(user: User | null): Promise<void> {
    return this.store.write([[SESSION_KEY, { user }]]);
  }

  /** Reads the data of `userId`, and stores that user's state from then on. */
  async openUser(userId: string): Promise<Partial<UserData>> {
    await this.closeUser();
    const userStorage = new UserStorage(this.store, userId, this.onReadError);
    const data = await userStorage.read();
    this.userStorage = userStorage;
    return data;
  }

  async closeUser(): Promise<void> {
    const userStorage = this.userStorage;
    this.userStorage = undefined;
    await userStorage?.settle();
  }

  async eraseUser(userId: string): Promise<void> {
    await this.closeUser();
    await eraseUserData(this.store, userId);
  }

  getUserStorage(): UserStorage {
    if (!this.userStorage) {
      throw new StorageError('No user data is open');
    }
    return this.userStorage;
  }
}
