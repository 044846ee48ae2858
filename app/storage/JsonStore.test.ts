import { isStorableText } from '@data/text';
import { createFakeKeyValueStorage } from '@dev/fakes/keyValueStorage';

import type { Entry } from './JsonStore';
import { JsonStore } from './JsonStore';
import { StorageError } from './StorageError';

/** 6 MB of UTF-8, whose first segment would end inside a surrogate pair. */
const LONG_TEXT = '🪙'.repeat(1_500_000);

test('stores a value above the 2 MB limit', async () => {
  const storage = createFakeKeyValueStorage();
  await new JsonStore(storage).write([['key', LONG_TEXT]]);

  const [value] = await new JsonStore(storage).read(['key']);

  expect(value === LONG_TEXT).toBe(true);
});

test('never splits a surrogate pair between segments', async () => {
  const storage = createFakeKeyValueStorage();

  await new JsonStore(storage).write([['key', LONG_TEXT]]);

  const segments = Object.values(
    await storage.getMany(await storage.getAllKeys()),
  );
  expect(segments.every(segment => isStorableText(segment ?? ''))).toBe(true);
});

test('removes the segments of a value', async () => {
  const storage = createFakeKeyValueStorage();
  const store = new JsonStore(storage);
  await store.write([['key', LONG_TEXT]]);

  await store.remove(['key']);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('rejects a value whose segment is missing', async () => {
  const storage = createFakeKeyValueStorage();
  const store = new JsonStore(storage);
  await store.write([['key', LONG_TEXT]]);
  await storage.removeMany(['key#1']);

  await expect(store.read(['key'])).rejects.toThrow(StorageError);
});

test('writes and reads more than 999 keys', async () => {
  const store = new JsonStore(createFakeKeyValueStorage());
  const numbers = Array.from({ length: 2000 }, (_, index) => index);

  await store.write(numbers.map((number): Entry => [`key${number}`, number]));

  expect(await store.read(numbers.map(number => `key${number}`))).toEqual(
    numbers,
  );
});

test('runs one write at a time', async () => {
  const events: string[] = [];
  const store = new JsonStore({
    ...createFakeKeyValueStorage(),
    async setMany() {
      events.push('start');
      await new Promise(resolve => setImmediate(resolve));
      events.push('end');
    },
  });

  await Promise.all([store.write([['a', 1]]), store.write([['b', 2]])]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
