import { selectCollections } from '@app/features/sync/selectors';
import { StorageError } from '@app/storage/StorageError';
import { getItem } from '@data/shards';
import { TEST_TOKEN, TEST_USER } from '@dev/testing/runtime';
import {
  createErrorResponse,
  PEAS_ID,
  TAKE_PORTION,
  TestDevice,
} from '@dev/testing/sync';
const OTHER_USER = { ...TEST_USER, id: 'other-user', email: 'ben@example.com' };

async function expireWithPendingEdit(): Promise<TestDevice> {
  const device = await TestDevice.start();
  device.services.transport.stubRoute(
    'POST /sync',
    createErrorResponse(401, 'session_expired'),
  );
  await device.save(TAKE_PORTION);
  await device.runtime.session.restoreSession();
  device.server.resetRoutes();
  return device;
}

test('starts signed out on a new device', async () => {
  const device = new TestDevice();

  await device.launch();

  expect(device.state.session).toEqual({ status: 'signedOut', user: null });
});

test('keeps the token in the keychain only', async () => {
  const { services } = await TestDevice.start();

  const keys = await services.keyValueStorage.getAllKeys();
  const values = await services.keyValueStorage.getMany(keys);
  expect(await services.keychain.getToken()).toBe(TEST_TOKEN);
  expect(JSON.stringify(values)).not.toContain(TEST_TOKEN);
});

test('opens the stored collections without a network', async () => {
  const device = await TestDevice.start();
  await device.setOnline(false);

  await device.restart();

  expect(device.state.session.status).toBe('signedIn');
  expect(device.getItem(PEAS_ID)?.name).toBe('Peas');
});

test('remembers an updated user', async () => {
  const device = await TestDevice.start();

  await device.runtime.session.updateUser({
    ...TEST_USER,
    displayName: 'Ana S.',
  });
  await device.restart();

  expect(device.state.session.user?.displayName).toBe('Ana S.');
});

test('stays signed in after a 401 for a wrong password', async () => {
  const device = await TestDevice.start();
  device.services.transport.stubRoute(
    'PUT /account/password',
    createErrorResponse(401, 'invalid_credentials'),
  );

  await expect(
    device.runtime.client.put('/account/password'),
  ).rejects.toMatchObject({ code: 'invalid_credentials' });
  await device.restart();

  expect(device.state.session.status).toBe('signedIn');
});

describe('an expired session', () => {
  test('keeps its user and queue across a restart', async () => {
    const device = await expireWithPendingEdit();

    await device.restart();

    expect(device.state.session).toEqual({
      status: 'expired',
      user: TEST_USER,
    });
    expect(device.listQueuedEdits()).toMatchObject([{ status: 'pending' }]);
  });

  test('pushes its queue once the user signs in again', async () => {
    const device = await expireWithPendingEdit();

    await device.signIn();

    expect(getItem(device.server.content, PEAS_ID)?.values).toEqual({
      count: 4,
    });
  });

  test("neither shows nor pushes its edits in another user's session", async () => {
    const device = await expireWithPendingEdit();

    await device.signIn(OTHER_USER);

    expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 5 });
  });

  test("keeps its queue through another user's sign-in and sign-out", async () => {
    const device = await expireWithPendingEdit();
    await device.signIn(OTHER_USER);
    await device.runtime.session.signOut();

    await device.signIn();

    expect(getItem(device.server.content, PEAS_ID)?.values).toEqual({
      count: 4,
    });
  });

  test("never gets another user's token when that sign-in cannot be stored", async () => {
    const device = await expireWithPendingEdit();
    device.services.keyValueStorage.failures.failAlways('setMany');

    await expect(device.signIn(OTHER_USER)).rejects.toThrow(StorageError);

    expect(await device.services.keychain.getToken()).toBeNull();
  });
});

describe('signing out', () => {
  test("erases the user's data and token, also offline", async () => {
    const device = await TestDevice.start();
    await device.setOnline(false);
    await device.save(TAKE_PORTION);

    await device.runtime.session.signOut();
    await device.runtime.stop();

    expect(await device.services.keyValueStorage.getAllKeys()).toEqual([
      'session',
    ]);
    expect(await device.services.keychain.getToken()).toBeNull();
  });

  test('clears the store', async () => {
    const device = await TestDevice.start();

    await device.runtime.session.signOut();

    expect(device.state.session).toEqual({ status: 'signedOut', user: null });
    expect(selectCollections(device.state)).toEqual([]);
  });

  test('ends the session on the server', async () => {
    const device = await TestDevice.start();

    await device.runtime.session.signOut();

    expect(device.listRequests('POST /auth/signout')).toHaveLength(1);
  });
});
