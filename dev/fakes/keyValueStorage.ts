import type { KeyValueStorage } from '@app/services/types';

import type { EntryStore } from './entryStore';
import { createMemoryStore } from './entryStore';
import { Failures } from './failures';

/** Android cannot read a row that exceeds its cursor window. */
export const MAX_VALUE_BYTES = 2 * 1024 * 1024;
/** SQLite's limit on bound parameters. */
const MAX_KEY_COUNT = 999;
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface FakeKeyValueStorage extends KeyValueStorage {
  failures: Failures<keyof KeyValueStorage>;
}

function checkKeyCount(keyCount: number): void {
  if (keyCount > MAX_KEY_COUNT) {
    throw new Error(`A batch of ${keyCount} keys exceeds ${MAX_KEY_COUNT}`);
  }
}

function checkValueSize(key: string, value: string): void {
  if (value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) {
    return;
  }
  if (new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
    throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
}

/** Enforces the limits of AsyncStorage on a phone. */
export function createFakeKeyValueStorage(
  store: EntryStore<string> = createMemoryStore(),
): FakeKeyValueStorage {
  const failures = new Failures<keyof KeyValueStorage>();
  return {
    failures,
    async getMany(keys) {
      failures.throwIfFailing('getMany');
      checkKeyCount(keys.length);
      const values = await store.getMany(keys);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    async setMany(valuesByKey) {
      failures.throwIfFailing('setMany');
      const entries = Object.entries(valuesByKey);
      checkKeyCount(entries.length);
      entries.forEach(([key, value]) => checkValueSize(key, value));
      await store.setMany(entries);
    },
    async removeMany(keys) {
      failures.throwIfFailing('removeMany');
      checkKeyCount(keys.length);
      await store.deleteMany(keys);
    },
    async getAllKeys() {
      failures.throwIfFailing('getAllKeys');
      return store.getKeys();
    },
  };
}
