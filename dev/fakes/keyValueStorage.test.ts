import { createFakeKeyValueStorage, MAX_VALUE_BYTES } from './keyValueStorage';

test('a missing key reads as null', async () => {
  expect(await createFakeKeyValueStorage().getMany(['a'])).toEqual({ a: null });
});

test('the size limit counts UTF-8 bytes', async () => {
  const value = 'я'.repeat(MAX_VALUE_BYTES / 2 + 1);

  await expect(
    createFakeKeyValueStorage().setMany({ large: value }),
  ).rejects.toThrow('exceeds');
});

test('a refused batch stores nothing', async () => {
  const storage = createFakeKeyValueStorage();
  const entries = { small: 'a', large: 'a'.repeat(MAX_VALUE_BYTES + 1) };

  await storage.setMany(entries).catch(() => {});

  expect(await storage.getAllKeys()).toEqual([]);
});

test('failNext fails one call', async () => {
  const storage = createFakeKeyValueStorage();
  storage.failures.failNext('setMany');

  await expect(storage.setMany({ a: '1' })).rejects.toThrow('Injected');
  await expect(storage.setMany({ a: '1' })).resolves.toBeUndefined();
});
