import type { Route } from '@playwright/test';

import { createValueKey } from '@data/edits/changes';
import {
  draftContainerDelete,
  draftCountStep,
  draftItemDelete,
} from '@data/edits/drafts';
import type { Changes, EditDraft } from '@data/edits/types';

import type { Account } from '../support';
import {
  addMember,
  captureScene,
  expect,
  FREEZER_SEED,
  pushDrafts,
  seedCollection,
  test,
} from '../support';
import { openCollectionTool } from '../support/collectionMenu';

const LONG_NAME =
  "Grandmother's slow-cooked lamb shoulder with rosemary, garlic and white beans, for Easter";

async function seedHistory(ana: Account, ben: Account): Promise<void> {
  const freezer = await seedCollection(ana, FREEZER_SEED);
  await addMember(ana, freezer.id, ben, 'WRITE');
  const { getItemId, getContainerId, getFieldId } = freezer;
  const draftUpdate = (name: string, changes: Changes): EditDraft => ({
    entityType: 'item',
    entityId: getItemId(name),
    operation: 'update',
    changes,
  });
  const move = { containerId: getContainerId('Garage chest') };
  const actions: [Account, EditDraft[]][] = [
    [ana, [draftUpdate('Lamb shoulder', { name: LONG_NAME })]],
    [ana, draftItemDelete(getItemId('Lamb shoulder'))],
    [ben, draftItemDelete(getItemId('Apple crumble'))],
    [ben, ['Blueberries', 'Raspberries'].map(name => draftUpdate(name, move))],
    [ana, draftContainerDelete(getContainerId('Bottom drawer'), 'recursive')],
    [
      ana,
      [
        draftUpdate('Pumpkin soup', {
          [createValueKey(getFieldId('Portions'))]: 5,
          'tags.spicy': true,
        }),
      ],
    ],
    [
      ben,
      draftCountStep(getItemId('Pumpkin soup'), getFieldId('Portions'), -1),
    ],
  ];
  for (const [author, drafts] of actions) {
    await pushDrafts(author, freezer.id, drafts);
  }
}

test('trash', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedHistory(ana, await createUser('Ben Okafor'));
  const device = await openDevice(ana);
  const { page } = device;

  await openCollectionTool(page, 'Freezer', 'Trash');
  await expect(page.getByText('Apple crumble')).toBeVisible();
  await captureScene(page, 'trash');

  await device.setOnline(false);
  await page.getByRole('button', { name: 'Restore Apple crumble' }).click();
  await expect(page.getByText(/will be restored/)).toBeVisible();
  await captureScene(page, 'trash-connection-lost');
});

test('empty trash', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, FREEZER_SEED);
  const { page } = await openDevice(ana);

  await openCollectionTool(page, 'Freezer', 'Trash');
  await expect(page.getByText('Trash is empty')).toBeVisible();
  await captureScene(page, 'trash-empty');
});

test('activity', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedHistory(ana, await createUser('Ben Okafor'));
  const { page } = await openDevice(ana);

  await openCollectionTool(page, 'Freezer', 'Activity');
  const latestEntry = page.getByRole('button', { name: /took 1 from/ });
  await expect(latestEntry).toBeVisible();
  await captureScene(page, 'activity');

  await latestEntry.click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByText('Activity', { exact: true }).last().click();
  await expect(page.getByText('You added “Pumpkin soup”')).toBeVisible();
  await captureScene(page, 'activity-of-item');
});

test('activity while offline', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, FREEZER_SEED);
  const device = await openDevice(ana);
  await expect(device.page.getByText(/3 due|overdue/)).toBeVisible();

  await device.setOnline(false);
  await openCollectionTool(device.page, 'Freezer', 'Activity');
  await expect(
    device.page.getByText('Activity needs a connection.'),
  ).toBeVisible();
  await captureScene(device.page, 'activity-offline');
});

test('activity that is loading, and that fails to load', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, FREEZER_SEED);
  const { page } = await openDevice(ana);
  const pendingRoute = new Promise<Route>(
    resolve => void page.route('**/activity*', resolve, { times: 1 }),
  );

  await openCollectionTool(page, 'Freezer', 'Activity');
  await captureScene(page, 'activity-loading');

  await (await pendingRoute).fulfill({ status: 503 });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScene(page, 'activity-error');
});
