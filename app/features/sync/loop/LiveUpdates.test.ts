import { serverApi } from '@app/api/serverApi';
import type { Schemas } from '@app/api/types';
import type { FakeSocket } from '@dev/fakes/transport';
import { TEST_TOKEN } from '@dev/testing/runtime';
import {
  COLLECTION_ID,
  draftRename,
  PEAS_ID,
  TestDevice,
} from '@dev/testing/sync';

const testApi = serverApi.injectEndpoints({
  endpoints: build => ({
    testExplore: build.query<unknown, void>({
      query: () => ({ url: '/explore' }),
      providesTags: ['Explore'],
    }),
    testInvites: build.query<unknown, void>({
      query: () => ({ url: '/invites' }),
      providesTags: ['Invites'],
    }),
  }),
});

function getSocket(device: TestDevice): FakeSocket {
  return device.services.transport.sockets.slice(-1)[0] as FakeSocket;
}

async function sendNotification(
  device: TestDevice,
  message: Schemas['ServerMessage'],
): Promise<void> {
  getSocket(device).handlers.onMessage(JSON.stringify(message));
  await device.waitUntilIdle();
}

test('authenticates with its first message, and not with the URL', async () => {
  const socket = getSocket(await TestDevice.start());

  socket.handlers.onOpen();

  expect(socket.url).toBe('wss://stowbook.test/ws');
  expect(socket.sentMessages).toEqual([
    JSON.stringify({ type: 'authenticate', token: TEST_TOKEN }),
  ]);
});

test.each<Schemas['ServerMessage']>([
  { type: 'ready' },
  { type: 'collections_changed' },
  { type: 'collection_changed', collectionId: COLLECTION_ID, version: 2 },
])('pulls after $type', async message => {
  const device = await TestDevice.start();
  device.server.applyDrafts(draftRename(PEAS_ID, 'Green peas'));

  await sendNotification(device, message);

  expect(device.getItem(PEAS_ID)?.name).toBe('Green peas');
});

test('fetches the invites again when they change', async () => {
  const device = await TestDevice.start();
  const { dispatch } = device.runtime.store;
  device.services.transport.stubRoute('GET /invites', {
    body: { invites: [] },
  });
  await dispatch(testApi.endpoints.testInvites.initiate());

  await sendNotification(device, { type: 'invites_changed' });
  await Promise.all(dispatch(testApi.util.getRunningQueriesThunk()));

  expect(device.listRequests('GET /invites')).toHaveLength(2);
});

test('fetches Explore again after reconnecting', async () => {
  const device = await TestDevice.start();
  const { dispatch } = device.runtime.store;
  device.services.transport.stubRoute('GET /explore', { status: 503 });
  await dispatch(testApi.endpoints.testExplore.initiate());

  await sendNotification(device, { type: 'ready' });
  await Promise.all(dispatch(testApi.util.getRunningQueriesThunk()));

  expect(device.listRequests('GET /explore')).toHaveLength(2);
});

test('asks for the notifications of a watched collection', async () => {
  const device = await TestDevice.start();
  await sendNotification(device, { type: 'ready' });

  device.runtime.syncLoop.watchCollection(COLLECTION_ID);

  expect(getSocket(device).sentMessages).toContain(
    JSON.stringify({ type: 'watch', collectionIds: [COLLECTION_ID] }),
  );
});

test('ignores a message that is not JSON', async () => {
  const socket = getSocket(await TestDevice.start());

  expect(() => socket.handlers.onMessage('<html>')).not.toThrow();
});

test('reconnects after the socket closes', async () => {
  const device = await TestDevice.start();

  getSocket(device).handlers.onClose();
  device.clock.advanceTime(1000);

  expect(device.services.transport.sockets).toHaveLength(2);
});

test('keeps the socket closed in the background', async () => {
  const device = await TestDevice.start();

  device.services.appState.setForeground(false);
  device.clock.advanceTime(600_000);

  expect(device.services.transport.sockets).toMatchObject([{ isClosed: true }]);
});

test('closes the socket on sign-out', async () => {
  const device = await TestDevice.start();

  await device.runtime.session.signOut();

  expect(getSocket(device).isClosed).toBe(true);
});
