import type { Keychain } from '@app/services/types';

import type { EntryStore } from './entryStore';
import { createMemoryStore } from './entryStore';
import { Failures } from './failures';

const TOKEN_KEY = 'token';

export interface FakeKeychain extends Keychain {
  failures: Failures<keyof Keychain>;
}

export function createFakeKeychain(
  store: EntryStore<string> = createMemoryStore(),
): FakeKeychain {
  const failures = new Failures<keyof Keychain>();
  return {
    failures,
    async getToken() {
      failures.throwIfFailing('getToken');
      const [token] = await store.getMany([TOKEN_KEY]);
      return token ?? null;
    },
    async setToken(token) {
      failures.throwIfFailing('setToken');
      await store.setMany([[TOKEN_KEY, token]]);
    },
    async clearToken() {
      failures.throwIfFailing('clearToken');
      await store.deleteMany([TOKEN_KEY]);
    },
  };
}
