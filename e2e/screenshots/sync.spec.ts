import type { Page } from '@playwright/test';

import type { Schemas } from '@app/api/types';
import { getQueueManifestKey } from '@app/storage/keys';
import { buildLink } from '@data/links';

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

const CHANGES_URL = '**/changes?*';

/** Makes the first page of a pull one of several, and never answers the next. */
async function stallFirstPull(page: Page): Promise<void> {
  await page.route(CHANGES_URL, async route => {
    if (route.request().url().endsWith('since=0')) {
      const changes: Schemas['Changes'] = await (await route.fetch()).json();
      const items = changes.items.slice(0, 2);
      await route.fulfill({ json: { ...changes, items, hasMore: true } });
    }
  });
}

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

test('a first pull that is slow, and then fails', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const device = await openDevice(ana);
  const { page } = device;
  await expect(page.getByText('No collections yet')).toBeVisible();
  await device.setOnline(false);
  await seedCollection(ana, FLAT_FREEZER);
  await stallFirstPull(page);

  await device.setOnline(true);
  await expect(getButton(page, /^Freezer/)).toBeVisible();
  await captureScene(page, 'first-pull-collections');
  await openRow(page, 'Freezer');
  await expect(
    page.getByRole('progressbar', { name: 'Downloading' }),
  ).toBeVisible();
  await captureScene(page, 'first-pull');

  await page.route(CHANGES_URL, route => route.abort());
  await device.launchApp();
  await openRow(page, 'Freezer');
  await expect(page.getByText("Couldn't load this collection")).toBeVisible();
  await captureScene(page, 'first-pull-failed');
});

test('a collection that is no longer shared', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const freezer = await seedCollection(ana, FLAT_FREEZER);
  await addMember(ana, freezer.id, ben, 'READ');
  const device = await openDevice(ben);
  const { page } = device;
  await openRow(page, 'Freezer');
  await expect(getButton(page, /^Pumpkin soup/)).toBeVisible();

  await ana.api.DELETE('/collections/{id}/members/{userId}', {
    params: { path: { id: freezer.id, userId: ben.id } },
  });
  await expect(page.getByText(/no longer available to you/)).toBeVisible();
  await captureScene(page, 'collection-lost');

  await device.launchApp({
    link: buildLink({ type: 'collection', collectionId: freezer.id }),
  });
  await expect(page.getByText('Collection not available')).toBeVisible();
  await captureScene(page, 'collection-unavailable');
});
