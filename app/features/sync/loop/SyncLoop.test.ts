import { inspect } from 'node:util';

import { saveEdits } from '@app/features/sync/editCommands';
import { selectSyncStatus } from '@app/features/sync/selectors';
import { draftCollectionCreate } from '@data/edits/drafts';
import { getItem } from '@data/shards';
import {
  COLLECTION_ID,
  createErrorResponse,
  draftRename,
  PEAS_ID,
  TAKE_PORTION,
  TestDevice,
} from '@dev/testing/sync';
const SERVER_ERROR = createErrorResponse(500, 'internal_error');

async function advanceTime(
  device: TestDevice,
  durationMs: number,
): Promise<void> {
  device.clock.advanceTime(durationMs);
  await device.waitUntilIdle();
}

async function failFirstPush(): Promise<TestDevice> {
  const device = await TestDevice.start();
  device.services.transport.stubRoute('POST /sync', SERVER_ERROR);
  await device.save(draftRename(PEAS_ID, 'Secret peas'));
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('shows an offline edit as pending', async () => {
  const device = await TestDevice.start();
  await device.setOnline(false);

  await device.save(TAKE_PORTION);

  expect(selectSyncStatus(device.state, COLLECTION_ID)).toMatchObject({
    state: 'pending',
    pendingCount: 1,
  });
});

test('clears pending edits unprompted after a kill and a reconnect', async () => {
  const device = await TestDevice.start();
  await device.setOnline(false);
  await device.save(TAKE_PORTION);
  await device.kill();
  await device.setOnline(true);

  await device.launch();

  expect(selectSyncStatus(device.state).state).toBe('synced');
  expect(getItem(device.server.content, PEAS_ID)?.values).toEqual({ count: 4 });
});

test('doubles the delay between retries', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const device = await failFirstPush();
  const pushCounts = [];

  for (let second = 1; second <= 7; second += 1) {
    await advanceTime(device, 1000);
    pushCounts.push(device.listPushes().length);
  }

  expect(pushCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
});

test('shortens a delay by up to half at random', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const device = await failFirstPush();

  await advanceTime(device, 500);

  expect(device.listPushes()).toHaveLength(2);
});

test.each<[string, (device: TestDevice) => unknown]>([
  [
    'reconnect',
    async device => {
      await device.setOnline(false);
      await device.setOnline(true);
    },
  ],
  ['foreground', device => device.services.appState.setForeground(true)],
  ['refresh', device => device.sync()],
])('retries at once on %s', async (_, trigger) => {
  const device = await failFirstPush();
  device.server.resetRoutes();

  await trigger(device);
  await device.waitUntilIdle();

  expect(device.listQueuedEdits()).toEqual([]);
});

test('leaves new edits to the scheduled retry while the server is unreachable', async () => {
  const device = await TestDevice.start();
  await device.setOnline(false);
  await device.save(TAKE_PORTION);

  await device.save(TAKE_PORTION);

  expect(device.listPushes()).toHaveLength(1);
});

test('polls once a minute in the foreground', async () => {
  const device = await TestDevice.start();
  device.server.applyDrafts(draftRename(PEAS_ID, 'Green peas'));

  await advanceTime(device, 60_000);

  expect(device.getItem(PEAS_ID)?.name).toBe('Green peas');
});

test('does not poll in the background', async () => {
  const device = await TestDevice.start();
  device.services.appState.setForeground(false);

  await advanceTime(device, 600_000);

  expect(device.listPulledCursors()).toEqual([0]);
});

test('syncs the other collections when one fails', async () => {
  const device = await TestDevice.start();
  device.services.transport.stubRoute('POST /collections', SERVER_ERROR);
  device.server.applyDrafts(draftRename(PEAS_ID, 'Green peas'));

  await saveEdits(
    device.runtime,
    'other',
    draftCollectionCreate('other', { name: 'Books' }),
  );
  await device.sync();

  expect(device.getItem(PEAS_ID)?.name).toBe('Green peas');
});

test('reports a sync failure without item text, email or token', async () => {
  const device = await failFirstPush();

  const { reports } = device.services.crashReporter;
  expect(reports).toMatchObject([{ tags: { operation: 'sync' } }]);
  expect(inspect(reports, { depth: null })).not.toMatch(
    /Secret|ana@example|test-token/,
  );
});

test('does not report being offline', async () => {
  const device = await TestDevice.start();
  await device.setOnline(false);

  await device.save(TAKE_PORTION);

  expect(device.services.crashReporter.reports).toEqual([]);
});
