/** Never regenerate a fixture: it stands for the devices that hold that format. Add one for each new format. */
import { selectRejectedEdits } from '@app/features/sync/selectors';
import { TEST_TOKEN } from '@dev/testing/runtime';
import { COLLECTION_ID, PEAS_ID, TestDevice } from '@dev/testing/sync';

import format1 from './fixtures/format-1.json';

describe('device storage in format 1', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = new TestDevice();
    await device.services.keyValueStorage.setMany(format1);
    await device.services.keychain.setToken(TEST_TOKEN);
    await device.setOnline(false);
    await device.launch();
  });

  test('opens signed in', () => {
    expect(device.state.session).toMatchObject({
      status: 'signedIn',
      user: { email: 'ana@example.com' },
    });
  });

  test('shows the replica with its applied edit, pending edit and queued photo', () => {
    expect(device.getItem(PEAS_ID)).toMatchObject({
      name: 'Green peas',
      containerId: 'drawer',
      values: { count: 4 },
      tags: ['vegetables'],
      photos: [{ publicId: 'photo' }],
    });
  });

  test('lists the rejected edit', () => {
    expect(selectRejectedEdits(device.state)).toMatchObject([
      { draft: { changes: { description: 'Leek and potato' } } },
    ]);
  });

  test('pushes the pending edit', async () => {
    await device.setOnline(true);

    expect(device.listPushes().pop()).toMatchObject([
      { changes: { name: { value: 'Green peas' } } },
    ]);
  });

  test('keeps the view preferences', () => {
    expect(device.state.viewPreferences[COLLECTION_ID]?.layout).toBe('grid');
  });
});
