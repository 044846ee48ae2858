import type { Page } from '@playwright/test';

import {
  type Account,
  addMember,
  expect,
  FREEZER_SEED,
  inviteByEmail,
  publishCollection,
  type SeedCollection,
  seedCollection,
  type SeededCollection,
  test,
} from './support';
import { openCollection } from './support/browse';
import { openCollectionTool } from './support/collectionMenu';

const COINS: SeedCollection = {
  name: 'Coins',
  fields: [
    { label: 'Grade', type: 'string' },
    { label: 'Price paid', type: 'number', membersOnly: true },
  ],
  items: [
    { name: '5 Francs', values: { Grade: 'Very fine', 'Price paid': 70 } },
  ],
};

async function sendInvite(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Invite by email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send invite' }).click();
}

async function openPublicCollection(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Explore' }).click();
  await page.getByLabel('Search public collections').fill(name.toLowerCase());
  await openCollection(page, name);
}

let ana: Account;
let ben: Account;
let coins: SeededCollection;

test.beforeEach(async ({ createUser }) => {
  ana = await createUser('Ana Silva');
  ben = await createUser('Ben Okafor');
  coins = await seedCollection(ana, COINS);
});

test('an invited user accepts, and reads without edit controls (check 8)', async ({
  openDevice,
}) => {
  const owner = (await openDevice(ana)).page;
  const invitee = (await openDevice(ben)).page;
  await openCollectionTool(owner, 'Coins', 'Members');

  await sendInvite(owner, ' Ben@Example.com');
  await expect(invitee.getByRole('tab', { name: 'Invites' })).toContainText(
    '1',
  );
  await invitee.getByRole('tab', { name: 'Invites' }).click();
  await invitee.getByRole('button', { name: 'Accept Coins' }).click();
  await invitee.getByRole('tab', { name: 'Collections' }).click();

  await expect(invitee.getByRole('button', { name: /^Coins/ })).toContainText(
    /read/i,
  );
  await openCollection(invitee, 'Coins');
  await expect(invitee.getByText('5 Francs')).toBeVisible();
  await expect(invitee.getByRole('button', { name: /^Add / })).toHaveCount(0);
});

test('a reader who becomes a writer adds an item that the owner sees (check 9)', async ({
  openDevice,
}) => {
  await addMember(ana, coins.id, ben, 'READ');
  const owner = (await openDevice(ana)).page;
  const member = (await openDevice(ben)).page;
  await openCollection(member, 'Coins');
  await openCollectionTool(owner, 'Coins', 'Members');

  await owner.getByRole('button', { name: /^Ben Okafor/ }).click();
  await owner.getByRole('radio', { name: /^Write/ }).click();
  await member.getByRole('button', { name: 'Add item' }).click();
  await member.getByRole('textbox', { name: 'Name' }).fill('2 Francs');
  await member.getByRole('button', { name: 'Save', exact: true }).click();

  await owner.getByRole('button', { name: /^Back/ }).click();
  await expect(owner.getByText('2 Francs')).toBeVisible();
});

test('a non-member finds a public collection and cannot edit it (check 11)', async ({
  openDevice,
}) => {
  const owner = (await openDevice(ana)).page;
  await openCollection(owner, 'Coins');
  await owner.getByRole('button', { name: 'More' }).click();
  await owner.getByRole('button', { name: /settings/i }).click();
  await owner.getByRole('switch', { name: /Public/ }).click();
  await owner.getByRole('button', { name: 'Make public' }).click();
  await expect(owner.getByRole('switch', { name: /Public/ })).toBeChecked();
  const { page } = await openDevice(ben);

  await openPublicCollection(page, 'Coins');
  await page.getByText('5 Francs').click();

  await expect(page.getByText('Very fine')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit' })).toHaveCount(0);
  await expect(page.getByText('Price paid')).toHaveCount(0);
});

test('going private returns a viewer to Collections with a notice', async ({
  openDevice,
}) => {
  await publishCollection(ana, coins.id);
  const { page } = await openDevice(ben);
  await openPublicCollection(page, 'Coins');
  await page.getByText('5 Francs').waitFor();

  await ana.api.PATCH('/collections/{id}', {
    params: { path: { id: coins.id } },
    body: { isPublic: false },
  });

  await expect(page.getByText(/no longer/)).toBeVisible();
  await expect(page.getByText('No collections yet')).toBeVisible();
});

test('a removed member returns to Collections with a notice', async ({
  openDevice,
}) => {
  await addMember(ana, coins.id, ben, 'WRITE');
  const owner = (await openDevice(ana)).page;
  const member = (await openDevice(ben)).page;
  await openCollection(member, 'Coins');
  await member.getByText('5 Francs').click();
  await openCollectionTool(owner, 'Coins', 'Members');

  await owner.getByRole('button', { name: /^Ben Okafor/ }).click();
  await owner.getByRole('button', { name: 'Remove from collection' }).click();
  await owner.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(member.getByText(/no longer/)).toBeVisible();
  await expect(member.getByText('No collections yet')).toBeVisible();
});

test('one tap lets a new reader edit', async ({ openDevice }) => {
  const inviteId = await inviteByEmail(ana, coins.id, ben.email);
  const { page } = await openDevice(ana);
  await ben.api.POST('/invites/{id}/accept', {
    params: { path: { id: inviteId } },
  });

  await page.getByRole('button', { name: 'Let them edit' }).click();

  await expect
    .poll(
      async () => (await ben.api.GET('/collections')).data.collections[0].role,
    )
    .toBe('WRITE');
});

test('an invite waits for a new account to verify its email', async ({
  backend,
  createUser,
  openDevice,
}) => {
  const freezer = await seedCollection(ana, FREEZER_SEED);
  await inviteByEmail(ana, freezer.id, 'cleo@example.com');
  const cleo = await createUser('Cleo Martin', { isVerified: false });
  const { page } = await openDevice(cleo);

  await page.getByRole('tab', { name: 'Invites' }).click();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await backend.mail.waitForCode(cleo.email));
  await page.getByRole('button', { name: 'Verify' }).click();

  await expect(
    page.getByRole('button', { name: 'Accept Freezer' }),
  ).toBeVisible();
});

test('a declined invite leaves the list', async ({ openDevice }) => {
  await inviteByEmail(ana, coins.id, ben.email);
  const { page } = await openDevice(ben);
  await page.getByRole('tab', { name: 'Invites' }).click();

  await page.getByRole('button', { name: 'Decline Coins' }).click();

  await expect(page.getByText('No invites')).toBeVisible();
});

test('a revoked invite disappears for the invitee', async ({ openDevice }) => {
  await inviteByEmail(ana, coins.id, ben.email);
  const owner = (await openDevice(ana)).page;
  const invitee = (await openDevice(ben)).page;
  await invitee.getByRole('tab', { name: 'Invites' }).click();
  await invitee.getByRole('button', { name: 'Accept Coins' }).waitFor();
  await openCollectionTool(owner, 'Coins', 'Members');

  await owner.getByRole('button', { name: /^Revoke/ }).click();

  await expect(invitee.getByText('No invites')).toBeVisible();
});

test('inviting a member says "already a member"', async ({ openDevice }) => {
  await addMember(ana, coins.id, ben, 'WRITE');
  const { page } = await openDevice(ana);
  await openCollectionTool(page, 'Coins', 'Members');

  await sendInvite(page, ' Ben@Example.com');

  await expect(page.getByText(/already a member/)).toBeVisible();
});

test('a transfer of ownership leaves the previous owner an admin', async ({
  openDevice,
}) => {
  await addMember(ana, coins.id, ben, 'WRITE');
  const { page } = await openDevice(ana);
  await openCollectionTool(page, 'Coins', 'Members');

  await page.getByRole('button', { name: /^Ben Okafor/ }).click();
  await page.getByRole('button', { name: 'Transfer ownership' }).click();
  await page.getByRole('button', { name: 'Make owner' }).click();
  await page.getByRole('tab', { name: 'Collections' }).click();

  await expect(page.getByRole('button', { name: /^Coins/ })).toContainText(
    /admin/i,
  );
});
