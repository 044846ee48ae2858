import { getQueueManifestKey } from '@app/storage/keys';

import {
  addMember,
  captureScene,
  expect,
  FREEZER_SEED,
  seedCollection,
  test,
} from '../support';
import { getButton } from '../support/browse';
import { getTextbox, openRow } from '../support/catalogue';

const FLAT_FREEZER = {
  ...FREEZER_SEED,
  items: FREEZER_SEED.items
    ?.slice(0, 5)
    .map(item => ({ ...item, containerPath: [] })),
};

test('pending and rejected edits', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const freezer = await seedCollection(ana, FLAT_FREEZER);
  await addMember(ana, freezer.id, ben, 'WRITE');
  const device = await openDevice(ben);
  const { page } = device;
  await openRow(page, 'Freezer');
  await openRow(page, 'Pumpkin soup');
  await device.setOnline(false);
  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Description').fill(
    'Made with the last of the squash from the allotment. Needs salt.',
  );
  await getTextbox(page, 'Portions').fill('3');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Decrease/)
    .first()
    .click();
  await getButton(page, 'Sync status: 2 pending').click();
  await captureScene(page, 'sync-pending');

  await ana.api.PATCH('/collections/{id}/members/{userId}', {
    params: { path: { id: freezer.id, userId: ben.id } },
    body: { role: 'READ' },
  });
  await device.setOnline(true);
  await expect(getButton(page, 'View')).toBeVisible({ timeout: 15_000 });
  await captureScene(page, 'sync-rejected');

  await getButton(page, 'Sync status: 2 not saved').click();
  await captureScene(page, 'not-saved');

  await getButton(page, 'Discard all').click();
  await getButton(page, 'Discard').click();
  await captureScene(page, 'not-saved-empty');
});

test('an unreachable server', async ({ backend, createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, FLAT_FREEZER);
  const { page } = await openDevice(ana);
  await expect(getButton(page, /^Freezer/)).toBeVisible();

  await backend.killServer();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScene(page, 'server-unreachable');
});

test('an unreadable queue', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const device = await openDevice(ana);
  await expect(device.page.getByText('No collections yet')).toBeVisible();
  await device.setOnline(false);
  await device.page.evaluate(
    key => window.stowbook.keyValueStorage.setMany({ [key]: '{' }),
    getQueueManifestKey(ana.id),
  );

  await device.launchApp();
  await expect(getButton(device.page, 'Retry')).toBeVisible();
  await captureScene(device.page, 'storage-error');
});
