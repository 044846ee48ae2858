import type { Schemas } from '@app/api/types';
import {
  selectCollections,
  selectLoadState,
  selectSyncStatus,
} from '@app/features/sync/selectors';
import { yieldToEventLoop } from '@data/checkpoint';
import {
  draftFieldDelete,
  draftItemCreate,
  draftItemDelete,
  draftUpdate,
} from '@data/edits/drafts';
import { countItems, getItem } from '@data/shards';
import {
  COLLECTION_ID,
  COUNT_FIELD_ID,
  draftNewItems,
  FREEZER,
  PEAS_ID,
  SOUP_ID,
  TAKE_PORTION,
  TestDevice,
} from '@dev/testing/sync';

/** Serves the first pull as one page for each item, and calls `onLastPage` before the second. */
function stubTwoPages(
  device: TestDevice,
  onLastPage: () => Partial<Schemas['Changes']> | void,
): void {
  const page = device.server.getChanges(0);
  device.services.transport.stubRoute(
    device.server.changesRoute,
    ({ query }) => ({
      body:
        Number(query.since) === 0
          ? { ...page, items: page.items.slice(0, 1), hasMore: true }
          : {
              ...page,
              fields: [],
              items: page.items.slice(1),
              version: 2,
              ...onLastPage(),
            },
    }),
  );
}

describe('a pull', () => {
  test('continues from the stored cursor after a restart', async () => {
    const device = await TestDevice.start();

    await device.restart();

    expect(device.listPulledCursors()).toEqual([0, 1]);
  });

  test('removes deleted rows', async () => {
    const device = await TestDevice.start();
    device.server.applyDrafts(draftItemDelete(SOUP_ID));

    await device.sync();

    expect(device.getItem(SOUP_ID)).toBeUndefined();
  });

  test('drops the values of a deleted field', async () => {
    const device = await TestDevice.start();
    device.server.applyDrafts(draftFieldDelete(COUNT_FIELD_ID));

    await device.sync();

    expect(device.getItem(PEAS_ID)?.values).toEqual({});
  });

  test('keeps the content when nothing has changed', async () => {
    const device = await TestDevice.start();
    const { content } = device;

    await device.sync();

    expect(device.content).toBe(content);
  });

  test('shows progress, and no rows, until its last page', async () => {
    const device = new TestDevice();
    let loadState;
    stubTwoPages(device, () => {
      loadState = selectLoadState(device.state, COLLECTION_ID);
    });

    await device.signIn();

    expect(loadState).toEqual({
      status: 'loading',
      progress: { loadedCount: 1, totalCount: 2 },
    });
    expect(device.content && countItems(device.content)).toBe(2);
  });

  test('counts as downloading until its first rows are stored', async () => {
    const device = new TestDevice();
    const storage = device.services.keyValueStorage;
    const { setMany } = storage;
    let stateDuringWrite;
    jest.spyOn(storage, 'setMany').mockImplementation(entries => {
      if (Object.keys(entries).some(key => key.endsWith('/items/0'))) {
        stateDuringWrite = selectSyncStatus(device.state).state;
      }
      return setMany(entries);
    });

    await device.signIn();

    expect(stateDuringWrite).toBe('downloading');
    expect(selectSyncStatus(device.state).state).toBe('synced');
  });

  test('lets a timer run before it shows many rows', async () => {
    const device = await TestDevice.start();
    device.server.applyDrafts(draftNewItems(1000));
    const countInTimer = yieldToEventLoop().then(
      () => device.content?.collection.itemCount,
    );

    await device.sync();

    expect(await countInTimer).toBe(2);
  });

  test('has no effect when a later page fails', async () => {
    const device = new TestDevice();
    stubTwoPages(device, () => {
      throw new Error('Connection reset');
    });

    await device.signIn();

    expect(selectLoadState(device.state, COLLECTION_ID)).toEqual({
      status: 'error',
    });
  });

  test('removes a row of an earlier page that a later page deletes', async () => {
    const device = new TestDevice();
    stubTwoPages(device, () => ({ items: [{ id: PEAS_ID, deleted: true }] }));

    await device.signIn();

    expect(device.content && countItems(device.content)).toBe(0);
  });
});

describe('an applied edit', () => {
  test('keeps showing until a pull returns it', async () => {
    const device = await TestDevice.start();
    device.services.transport.stubRoute(device.server.changesRoute, {
      status: 502,
    });

    await device.save(TAKE_PORTION);

    expect(device.listQueuedEdits()).toMatchObject([{ status: 'applied' }]);
    expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 4 });
  });

  async function failReplicaWrite(): Promise<TestDevice> {
    const device = await TestDevice.start();
    device.services.transport.stubRoute(device.server.changesRoute, () => {
      device.services.keyValueStorage.failures.failNext('setMany');
      return { body: device.server.getChanges(1) };
    });
    await device.save(TAKE_PORTION);
    return device;
  }

  test('counts once while both the replica and the queue hold it', async () => {
    const device = await failReplicaWrite();

    expect(device.listQueuedEdits()).toHaveLength(1);
    expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 4 });
  });

  test('survives a restart when the replica that held it was not stored', async () => {
    const device = await failReplicaWrite();
    await device.setOnline(false);

    await device.restart();

    expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 4 });
  });
});

describe('after the server is restored from a backup', () => {
  test('the device pulls from 0', async () => {
    const device = await TestDevice.start();
    await device.save(draftItemCreate('new', { name: 'Ice' }));
    device.server.restoreBackup(1);

    await device.sync();
    await device.sync();

    expect(device.getItem('new')).toBeUndefined();
  });

  test('the device pushes its applied edits again', async () => {
    const device = await TestDevice.start();
    device.services.transport.stubRoute(device.server.changesRoute, {
      status: 502,
    });
    await device.save(TAKE_PORTION);
    device.server.restoreBackup(1);
    device.server.resetRoutes();

    await device.sync();
    await device.sync();

    expect(getItem(device.server.content, PEAS_ID)?.values).toEqual({
      count: 4,
    });
    expect(device.listQueuedEdits()).toEqual([]);
  });
});

describe('a public collection', () => {
  async function openPublicCollection(): Promise<{
    device: TestDevice;
    unwatch(): void;
  }> {
    const device = await TestDevice.start({
      ...FREEZER,
      collection: { ...FREEZER.collection, role: null },
    });
    const unwatch = device.runtime.syncLoop.watchCollection(COLLECTION_ID);
    await device.waitUntilIdle();
    return { device, unwatch };
  }

  test('loads while it is watched, without being listed', async () => {
    const { device } = await openPublicCollection();

    expect(device.getItem(PEAS_ID)?.name).toBe('Peas');
    expect(selectCollections(device.state)).toEqual([]);
  });

  test('is never stored', async () => {
    const { device } = await openPublicCollection();

    await device.runtime.stop();

    const keys = await device.services.keyValueStorage.getAllKeys();
    expect(keys.filter(key => key.includes(COLLECTION_ID))).toEqual([]);
  });

  test('leaves memory once it is not watched', async () => {
    const { device, unwatch } = await openPublicCollection();

    unwatch();
    await device.sync();

    expect(device.state.replicas).toEqual({});
  });

  test('is pulled from its cursor when an item changes', async () => {
    const { device } = await openPublicCollection();
    device.server.applyDrafts(TAKE_PORTION);

    await device.sync();

    expect(device.listPulledCursors()).toEqual([0, 1]);
  });

  test('is pulled from 0 when a field changes', async () => {
    const { device } = await openPublicCollection();
    device.server.applyDrafts(
      draftUpdate('field', COUNT_FIELD_ID, { label: 'Bags' }),
    );

    await device.sync();

    expect(device.listPulledCursors()).toEqual([0, 1, 0]);
  });

  test('is pulled from 0 and listed when the viewer joins it', async () => {
    const { device } = await openPublicCollection();
    device.server.setRole('READ');

    await device.sync();

    expect(device.listPulledCursors()).toEqual([0, 1, 0]);
    expect(selectCollections(device.state)).toMatchObject([{ role: 'READ' }]);
  });
});
