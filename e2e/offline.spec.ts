import type { Page } from '@playwright/test';

import type { SeedCollection } from './support';
import { addMember, expect, seedCollection, test } from './support';
import { getButton } from './support/browse';
import { getTextbox, openRow } from './support/catalogue';

const COINS: SeedCollection = { name: 'Coins', items: [{ name: '5 Francs' }] };

async function openItem(page: Page): Promise<void> {
  await openRow(page, 'Coins');
  await openRow(page, '5 Francs');
}

/** From Item Detail, and back to it. */
async function editItem(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await getButton(page, 'Edit').click();
  await getTextbox(page, label).fill(text);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
}

test('acceptance 10: an offline edit is pending, and reaches a second device after reconnecting', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, COINS);
  const phone = await openDevice(ana);
  const tablet = await openDevice(ana);
  await openRow(tablet.page, 'Coins');
  await openItem(phone.page);

  await phone.setOnline(false);
  await editItem(phone.page, 'Name', '5 Francs Semeuse');
  await getButton(phone.page, 'Back').click();
  await expect(getButton(phone.page, /^Sync status/)).toContainText(
    '1 pending',
  );
  await phone.setOnline(true);

  await expect(getButton(phone.page, 'Sync status: Synced')).toBeVisible();
  await expect(getButton(tablet.page, /^5 Francs Semeuse/)).toBeVisible();
});

test('an offline edit survives a restart, and syncs unprompted', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, COINS);
  const phone = await openDevice(ana);
  await openItem(phone.page);
  await phone.setOnline(false);
  await editItem(phone.page, 'Description', 'Bought in Lyon');

  await phone.launchApp();
  await openItem(phone.page);
  await expect(phone.page.getByText('Bought in Lyon')).toBeVisible();
  await phone.setOnline(true);

  const tablet = await openDevice(ana);
  await openItem(tablet.page);
  await expect(tablet.page.getByText('Bought in Lyon')).toBeVisible();
});

test("an offline edit keeps another device's change to the same item", async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, COINS);
  const phone = await openDevice(ana);
  const tablet = await openDevice(ana);
  await openItem(phone.page);
  await openItem(tablet.page);

  await phone.setOnline(false);
  await editItem(phone.page, 'Description', 'Bought in Lyon');
  await editItem(tablet.page, 'Name', '5 Francs Semeuse');
  await phone.setOnline(true);

  for (const { page } of [phone, tablet]) {
    await expect(
      page.getByRole('heading', { name: '5 Francs Semeuse' }),
    ).toBeVisible();
    await expect(page.getByText('Bought in Lyon')).toBeVisible();
  }
});

test('an edit made while the server is down syncs when it is back', async ({
  backend,
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, COINS);
  const { page } = await openDevice(ana);
  await openItem(page);

  await backend.killServer();
  await editItem(page, 'Name', '5 Francs Semeuse');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Sync status: 1 pending')).toBeVisible();
  await backend.restartServer();
  await getButton(page, /^Sync status/).click();

  await expect(getButton(page, 'Sync status: Synced')).toBeVisible();
});

test('a member who was removed while offline can still read their edit', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const coins = await seedCollection(ana, COINS);
  await addMember(ana, coins.id, ben, 'WRITE');
  const phone = await openDevice(ben);
  await openItem(phone.page);
  await phone.setOnline(false);
  await editItem(phone.page, 'Description', 'Bought in Lyon');

  await ana.api.DELETE('/collections/{id}/members/{userId}', {
    params: { path: { id: coins.id, userId: ben.id } },
  });
  await phone.setOnline(true);
  await expect(phone.page.getByText('No collections yet')).toBeVisible();
  await getButton(phone.page, 'View').click();

  await expect(phone.page.getByText('Change item · Coins')).toBeVisible();
  await expect(phone.page.getByText('Bought in Lyon')).toBeVisible();
});
