import { saveEdits } from '@app/features/sync/editCommands';
import {
  selectCollections,
  selectIsOnline,
  selectLoadState,
  selectRejectedEdits,
} from '@app/features/sync/selectors';
import {
  COLLECTION_ID,
  createErrorResponse,
  TAKE_PORTION,
  TestDevice,
} from '@dev/testing/sync';

import { forgetCollection } from './removeCollection';

const NOT_FOUND = createErrorResponse(404, 'not_found');

function refusePulls(device: TestDevice, response = NOT_FOUND): void {
  device.services.transport.stubRoute('GET /collections', {
    body: { collections: [] },
  });
  device.services.transport.stubRoute(device.server.changesRoute, response);
}

test.each([createErrorResponse(403, 'forbidden'), NOT_FOUND])(
  "removes a collection, with a notice, after the API's $status",
  async response => {
    const device = await TestDevice.start();
    refusePulls(device, response);

    await device.sync();

    expect(selectCollections(device.state)).toEqual([]);
    expect(device.state.notices).toMatchObject([
      { text: '“Coins” is no longer available to you.' },
    ]);
  },
);

test('removes a public collection whose member was removed', async () => {
  const device = await TestDevice.start();
  device.server.setRole(null);

  await device.sync();

  expect(selectLoadState(device.state, COLLECTION_ID)).toEqual({
    status: 'unavailable',
  });
});

test('erases the stored rows of a lost collection', async () => {
  const device = await TestDevice.start();
  refusePulls(device);

  await device.sync();

  const keys = await device.services.keyValueStorage.getAllKeys();
  expect(keys.filter(key => key.includes(COLLECTION_ID))).toEqual([]);
});

test('repeats a failed removal of the stored rows', async () => {
  const device = await TestDevice.start();
  refusePulls(device);
  device.services.keyValueStorage.failures.failNext('removeMany');
  await device.sync();

  await device.sync();

  const keys = await device.services.keyValueStorage.getAllKeys();
  expect(keys.filter(key => key.includes(COLLECTION_ID))).toEqual([]);
});

test.each([
  { status: 404, body: '<html>Not Found</html>' },
  { status: 403, body: { message: 'Forbidden' } },
  { status: 200, body: '<html>Sign in to Wi-Fi</html>' },
  { status: 200, body: { ok: true } },
])(
  "treats a proxy's $status with body $body as unreachable",
  async response => {
    const device = await TestDevice.start();
    refusePulls(device, response);

    await device.sync();

    expect(selectCollections(device.state)).toHaveLength(1);
    expect(selectIsOnline(device.state)).toBe(false);
  },
);

test('drops the applied edits of a lost collection', async () => {
  const device = await TestDevice.start();
  refusePulls(device);

  await device.save(TAKE_PORTION);

  expect(device.listQueuedEdits()).toEqual([]);
});

test('pushes an edit that was pending when the collection was lost, and keeps its names', async () => {
  const device = await TestDevice.start();
  device.server.overrideResult = () => ({
    status: 'rejected',
    code: 'not_found',
  });
  device.services.transport.stubRoute(device.server.changesRoute, async () => {
    refusePulls(device);
    await saveEdits(device.runtime, COLLECTION_ID, TAKE_PORTION);
    return NOT_FOUND;
  });

  await device.sync();

  expect(selectRejectedEdits(device.state)).toMatchObject([
    {
      labels: {
        collectionName: 'Coins',
        entityName: 'Peas',
        namesById: { count: 'Portions' },
      },
    },
  ]);
});

test('marks an unknown collection as unavailable without a notice', async () => {
  const device = await TestDevice.start();
  device.services.transport.stubRoute(
    'GET /collections/unknown/changes',
    NOT_FOUND,
  );

  device.runtime.syncLoop.watchCollection('unknown');
  await device.waitUntilIdle();

  expect(selectLoadState(device.state, 'unknown')).toEqual({
    status: 'unavailable',
  });
  expect(device.state.notices).toEqual([]);
});

test('shows no notice for a collection that the user left', async () => {
  const device = await TestDevice.start();
  refusePulls(device);
  await device.sync();

  await forgetCollection(device.runtime, COLLECTION_ID);

  expect(device.state.notices).toEqual([]);
});

test('does not bring back a collection that the user left during a pull', async () => {
  const device = await TestDevice.start();
  device.server.applyDrafts(TAKE_PORTION);
  device.services.transport.stubRoute(device.server.changesRoute, async () => {
    await forgetCollection(device.runtime, COLLECTION_ID);
    return { body: device.server.getChanges(1) };
  });

  await device.sync();

  expect(selectCollections(device.state)).toEqual([]);
});
