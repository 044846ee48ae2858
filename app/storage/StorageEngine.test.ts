import { viewPreferencesChanged } from '@app/features/sync/state/viewPreferences';
import { generateId } from '@data/ids';
import type { CollectionContent } from '@data/model';
import { countItems } from '@data/shards';
import { buildContent, buildItem } from '@dev/testing/rows';
import { TEST_USER } from '@dev/testing/runtime';
import {
  COLLECTION_ID,
  draftNewItems,
  draftRename,
  PEAS_ID,
  SOUP_ID,
  TAKE_PORTION,
  TestDevice,
} from '@dev/testing/sync';

import {
  getQueueChunkPrefix,
  getQueueManifestKey,
  getReplicaHeaderPrefix,
  getReplicaRowsPrefix,
} from './keys';

const MANIFEST_KEY = getQueueManifestKey(TEST_USER.id);
const HEADER_KEY = getReplicaHeaderPrefix(TEST_USER.id) + COLLECTION_ID;
const ROWS_PREFIX = getReplicaRowsPrefix(TEST_USER.id, COLLECTION_ID);

/** About 1 KB for each item. */
function buildLargeContent(itemCount: number): CollectionContent {
  const description = 'x'.repeat(900);
  const items = Array.from({ length: itemCount }, () =>
    buildItem(generateId(), { description }),
  );
  return buildContent({ items: [buildItem(PEAS_ID), ...items] });
}

async function readAll(
  device: TestDevice,
): Promise<Record<string, string | null>> {
  const storage = device.services.keyValueStorage;
  return storage.getMany(await storage.getAllKeys());
}

async function changeStoredValue(
  device: TestDevice,
  key: string,
  changes: object,
): Promise<void> {
  const value = JSON.parse((await readAll(device))[key] ?? '');
  await device.services.keyValueStorage.setMany({
    [key]: JSON.stringify({ ...value, ...changes }),
  });
}

async function killWithPendingEdit(): Promise<TestDevice> {
  const device = await TestDevice.start();
  await device.setOnline(false);
  await device.save(TAKE_PORTION);
  await device.kill();
  return device;
}

describe('writing', () => {
  test('restores 10,000 items and a queued edit offline, under the 2 MB value limit', async () => {
    const device = await TestDevice.start(buildLargeContent(9999));
    await device.setOnline(false);
    await device.save(draftRename(PEAS_ID, 'Green peas'));

    await device.restart();

    expect(device.content && countItems(device.content)).toBe(10_000);
    expect(device.getItem(PEAS_ID)?.name).toBe('Green peas');
  });

  test('writes under 80 KB to save and sync one edit among 10,000 items', async () => {
    const device = await TestDevice.start(buildLargeContent(9999));
    const setMany = jest.spyOn(device.services.keyValueStorage, 'setMany');

    await device.save(draftRename(PEAS_ID, 'Green peas'));

    const values = setMany.mock.calls.flatMap(([entries]) =>
      Object.values(entries),
    );
    expect(values.join('').length).toBeLessThan(80_000);
  });

  test('stores a changed shard and the cursor in one write', async () => {
    const device = await TestDevice.start();
    const setMany = jest.spyOn(device.services.keyValueStorage, 'setMany');
    device.server.applyDrafts(TAKE_PORTION);

    await device.sync();

    expect(
      setMany.mock.calls.map(([entries]) => Object.keys(entries)),
    ).toContainEqual([`${ROWS_PREFIX}items/1`, HEADER_KEY]);
  });

  test('pulls from 0 after a kill between the batches of a large pull', async () => {
    const device = await TestDevice.start();
    const storage = device.services.keyValueStorage;
    const { setMany } = storage;
    jest.spyOn(storage, 'setMany').mockImplementation(async entries => {
      await setMany(entries);
      if (`${ROWS_PREFIX}items/0` in entries) {
        storage.failures.failAlways('setMany');
      }
    });
    device.server.applyDrafts(draftNewItems(5000, 'x'.repeat(2000)));
    await device.sync();

    await device.restart();

    expect(device.listPulledCursors()).toEqual([0, 1, 0]);
    expect(device.content && countItems(device.content)).toBe(5002);
  });

  test('removes the chunks of a queue that has been synced', async () => {
    const device = await TestDevice.start();

    await device.save(draftNewItems(600));

    const keys = Object.keys(await readAll(device));
    expect(
      keys.filter(key => key.startsWith(getQueueChunkPrefix(TEST_USER.id))),
    ).toEqual([]);
  });

  test('removes a chunk that an interrupted write left behind', async () => {
    const device = await killWithPendingEdit();
    const orphanKey = `${getQueueChunkPrefix(TEST_USER.id)}orphan`;
    await device.services.keyValueStorage.setMany({ [orphanKey]: '{}' });
    await device.launch();

    await device.save(TAKE_PORTION);

    expect(Object.keys(await readAll(device))).not.toContain(orphanKey);
  });

  test('remembers view preferences', async () => {
    const device = await TestDevice.start();
    device.runtime.store.dispatch(
      viewPreferencesChanged({
        collectionId: COLLECTION_ID,
        changes: { layout: 'grid' },
      }),
    );

    await device.runtime.stop();
    await device.launch();

    expect(device.state.viewPreferences[COLLECTION_ID]?.layout).toBe('grid');
  });
});

describe('an unreadable replica', () => {
  test.each<[string, (device: TestDevice) => Promise<void>]>([
    [
      'a damaged header',
      device => device.services.keyValueStorage.setMany({ [HEADER_KEY]: '{' }),
    ],
    [
      'a damaged shard',
      device =>
        device.services.keyValueStorage.setMany({
          [`${ROWS_PREFIX}items/1`]: '{',
        }),
    ],
    [
      'a missing shard',
      device =>
        device.services.keyValueStorage.removeMany([`${ROWS_PREFIX}items/1`]),
    ],
  ])('is pulled again after %s, and the queue is kept', async (_, damage) => {
    const device = await killWithPendingEdit();
    await damage(device);
    await device.setOnline(true);

    await device.launch();

    expect(device.listPulledCursors()).toEqual([0, 0]);
    expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 4 });
  });

  test('is removed when the user no longer belongs to its collection', async () => {
    const device = await TestDevice.start();
    await device.kill();
    await device.services.keyValueStorage.setMany({ [HEADER_KEY]: '{' });
    device.server.setRole(null);

    await device.launch();

    expect(Object.keys(await readAll(device))).not.toContain(
      `${ROWS_PREFIX}items/1`,
    );
  });
});

describe('an unreadable queue', () => {
  test.each<[string, (device: TestDevice) => unknown]>([
    [
      'a failed read',
      device => device.services.keyValueStorage.failures.failNext('getMany'),
    ],
    [
      'a damaged manifest',
      device =>
        device.services.keyValueStorage.setMany({ [MANIFEST_KEY]: '{' }),
    ],
    [
      'a missing chunk',
      device =>
        changeStoredValue(device, MANIFEST_KEY, { chunkIds: ['missing'] }),
    ],
    [
      'a newer format',
      device => changeStoredValue(device, MANIFEST_KEY, { formatVersion: 999 }),
    ],
    [
      'a locked keychain',
      device => device.services.keychain.failures.failNext('getToken'),
    ],
  ])('is an error that overwrites nothing, after %s', async (_, damage) => {
    const device = await killWithPendingEdit();
    await damage(device);
    const setMany = jest.spyOn(device.services.keyValueStorage, 'setMany');
    const removeMany = jest.spyOn(
      device.services.keyValueStorage,
      'removeMany',
    );

    await device.launch();
    await device.runtime.stop();

    expect(device.state.session.status).toBe('storageError');
    expect([...setMany.mock.calls, ...removeMany.mock.calls]).toEqual([]);
  });

  test('opens when a retry can read it', async () => {
    const device = await killWithPendingEdit();
    device.services.keyValueStorage.failures.failNext('getMany');
    await device.launch();

    await device.runtime.session.restoreSession();

    expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 4 });
  });
});

describe('a replica in an earlier format', () => {
  async function launchWithOldReplica(): Promise<TestDevice> {
    const device = await killWithPendingEdit();
    await changeStoredValue(device, HEADER_KEY, { formatVersion: 0 });
    await device.launch();
    return device;
  }

  test('shows while the device is offline', async () => {
    const device = await launchWithOldReplica();

    expect(device.getItem(SOUP_ID)?.name).toBe('Soup');
  });

  test('is pulled from 0 once', async () => {
    const device = await launchWithOldReplica();

    await device.setOnline(true);
    await device.restart();

    expect(device.listPulledCursors()).toEqual([0, 0, 2]);
  });
});
