import { undoLatestAction } from '@app/features/sync/editCommands';
import { StorageError } from '@app/storage/StorageError';
import { yieldToEventLoop } from '@data/checkpoint';
import { draftItemDelete } from '@data/edits/drafts';
import { getItem } from '@data/shards';
import {
  draftNewItems,
  draftRename,
  PEAS_ID,
  SOUP_ID,
  TAKE_PORTION,
  TestDevice,
} from '@dev/testing/sync';

describe('a save whose write fails', () => {
  async function failSave(): Promise<{ device: TestDevice; error: unknown }> {
    const device = await TestDevice.start();
    device.services.keyValueStorage.failures.failNext('setMany');
    const error = await device.save(TAKE_PORTION).catch(cause => cause);
    return { device, error };
  }

  test('rejects', async () => {
    const { error } = await failSave();

    expect(error).toBeInstanceOf(StorageError);
  });

  test('is neither shown nor sent', async () => {
    const { device } = await failSave();

    await device.sync();

    expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 5 });
    expect(device.listPushes()).toEqual([]);
  });

  test('counts once when the user saves again', async () => {
    const { device } = await failSave();

    await device.save(TAKE_PORTION);

    expect(getItem(device.server.content, PEAS_ID)?.values).toEqual({
      count: 4,
    });
  });

  test('does not take a concurrent save with it', async () => {
    const device = await TestDevice.start();
    device.services.keyValueStorage.failures.failNext('setMany');

    await Promise.allSettled([
      device.save(TAKE_PORTION),
      device.save(draftRename(PEAS_ID, 'Green peas')),
    ]);

    expect(device.getItem(PEAS_ID)).toMatchObject({
      name: 'Green peas',
      values: { count: 5 },
    });
  });
});

describe('a large batch', () => {
  const drafts = draftNewItems(5000, 'x'.repeat(2000));
  let device: TestDevice;

  beforeEach(async () => {
    device = await TestDevice.start();
    await device.setOnline(false);
  });

  test('survives a restart', async () => {
    await device.save(drafts);

    await device.restart();

    expect(device.content?.collection.itemCount).toBe(5002);
  });

  test('leaves nothing when the app is killed between its writes', async () => {
    const { failures } = device.services.keyValueStorage;
    const onProgress = (fraction: number): void => {
      if (fraction > 0.5) {
        failures.failAlways('setMany');
      }
    };
    await expect(device.save(drafts, { onProgress })).rejects.toThrow(
      StorageError,
    );

    await device.restart();

    expect(device.listQueuedEdits()).toEqual([]);
  });

  test('reports increasing progress up to 1', async () => {
    const fractions: number[] = [];

    await device.save(drafts, {
      onProgress: fraction => fractions.push(fraction),
    });

    expect(fractions[0]).toBeLessThan(0.1);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.pop()).toBe(1);
  });

  test('lets a timer run before it is queued', async () => {
    const countInTimer = yieldToEventLoop().then(
      () => device.listQueuedEdits().length,
    );

    await device.save(drafts);

    expect(await countInTimer).toBe(0);
  });
});

describe('undo', () => {
  const renames = [
    ...draftRename(PEAS_ID, 'Food'),
    ...draftRename(SOUP_ID, 'Food'),
  ];

  test('is offered with the message of the action', async () => {
    const device = await TestDevice.start();

    await device.save(draftItemDelete(PEAS_ID), {
      undoMessage: 'Deleted Peas',
    });

    expect(device.state.notices).toMatchObject([
      { text: 'Deleted Peas', action: 'undo' },
    ]);
  });

  test('brings back a deleted item while offline', async () => {
    const device = await TestDevice.start();
    await device.save(draftItemDelete(PEAS_ID), { undoMessage: 'Deleted' });
    await device.setOnline(false);

    await undoLatestAction(device.runtime);

    expect(device.getItem(PEAS_ID)).toMatchObject({
      name: 'Peas',
      values: { count: 5 },
    });
  });

  test('skips a value that changed since the action', async () => {
    const device = await TestDevice.start();
    await device.save(renames, { undoMessage: 'Renamed' });
    device.server.applyDrafts(draftRename(SOUP_ID, 'Broth'));
    await device.sync();

    await undoLatestAction(device.runtime);

    expect(device.getItem(PEAS_ID)?.name).toBe('Peas');
    expect(device.getItem(SOUP_ID)?.name).toBe('Broth');
  });

  test('runs once on a double tap', async () => {
    const device = await TestDevice.start();
    await device.save(TAKE_PORTION, { undoMessage: 'Took one' });

    await Promise.all([
      undoLatestAction(device.runtime),
      undoLatestAction(device.runtime),
    ]);

    expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 5 });
  });

  describe('of a large action', () => {
    async function saveLargeAction(): Promise<TestDevice> {
      const device = await TestDevice.start();
      await device.setOnline(false);
      await device.save(draftNewItems(1000), { undoMessage: 'Imported' });
      return device;
    }

    test('shows a notice while it yields', async () => {
      const device = await saveLargeAction();
      const noticesInTimer = yieldToEventLoop().then(
        () => device.state.notices,
      );

      await undoLatestAction(device.runtime);

      expect(await noticesInTimer).toMatchObject([{ text: 'Undoing…' }]);
    });

    test('removes that notice at its end', async () => {
      const device = await saveLargeAction();

      await undoLatestAction(device.runtime);

      expect(device.state.notices).toEqual([]);
    });
  });

  test('stays available when its write fails', async () => {
    const device = await TestDevice.start();
    await device.save(renames, { undoMessage: 'Renamed' });
    device.services.keyValueStorage.failures.failNext('setMany');

    await expect(undoLatestAction(device.runtime)).rejects.toThrow(
      StorageError,
    );

    expect(device.state.undo?.message).toBe('Renamed');
  });
});
