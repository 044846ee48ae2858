import type { Page } from '@playwright/test';

import {
  addMember,
  captureScene,
  COINS_SEED,
  FREEZER_SEED,
  inviteByEmail,
  MOVING_BOXES_SEED,
  publishCollection,
  seedCollection,
  test,
  uploadCoinPhotos,
} from '../support';
import { chooseInSheet, getButton } from '../support/browse';
import { openCollectionTool } from '../support/collectionMenu';

const LONG_USER_NAME = 'Maximiliana-Alexandrina von Hohenzollern-Sigmaringen';
const LONG_SEED = {
  name: 'Porcelain, glass and silver from the house on Alder Street, 1890 to 1975',
  description:
    'Everything that the family found in the attic, the cellar and the garden shed, with notes on who would like to have it.',
};

/** Captures `<sceneName>-loading` and `<sceneName>-error`, by holding and then failing the request that `openScreen` causes. */
async function captureRequestStates(
  page: Page,
  sceneName: string,
  url: RegExp,
  openScreen: () => Promise<void>,
): Promise<void> {
  let failRequests = (): void => {};
  const failure = new Promise<void>(resolve => {
    failRequests = resolve;
  });
  await page.route(url, route => failure.then(() => route.abort()));
  await page.reload();
  await openScreen();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScene(page, `${sceneName}-loading`);

  failRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScene(page, `${sceneName}-error`);
}

test('members', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const freezer = await seedCollection(ana, FREEZER_SEED);
  await addMember(ana, freezer.id, await createUser('Ben Okafor'), 'WRITE');
  await addMember(ana, freezer.id, await createUser('Cleo Martin'), 'READ');
  await inviteByEmail(
    ana,
    freezer.id,
    'grandma.with.a.long.address@example.com',
  );
  const device = await openDevice(ana);
  const { page } = device;
  await openCollectionTool(page, 'Freezer', 'Members');
  await page.getByRole('button', { name: /^Revoke/ }).waitFor();
  await captureScene(page, 'members');

  await page.getByRole('button', { name: 'Invite by email' }).click();
  await captureScene(page, 'members-invite');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /^Ben Okafor/ }).click();
  await captureScene(page, 'members-menu');

  await chooseInSheet(page, 'Transfer ownership');
  await captureScene(page, 'members-transfer-confirmation');

  await getButton(page, 'Cancel').click();
  await getButton(page, /^Revoke/).scrollIntoViewIfNeeded();
  await captureScene(page, 'members-invited');

  await device.setOnline(false);
  await captureScene(page, 'members-offline');
});

test("long names, and a reader's view of the members", async ({
  createUser,
  openDevice,
}) => {
  const owner = await createUser(LONG_USER_NAME);
  const ben = await createUser('Ben Okafor');
  const porcelain = await seedCollection(owner, LONG_SEED);
  await publishCollection(owner, porcelain.id);
  await inviteByEmail(owner, porcelain.id, ben.email);
  const { page } = await openDevice(ben);
  await page.getByRole('tab', { name: 'Explore' }).click();
  await getButton(page, /^Porcelain/).waitFor();
  await captureScene(page, 'explore-long-text');

  await page.getByRole('tab', { name: 'Invites' }).click();
  await captureScene(page, 'invites-long-text');

  await getButton(page, /^Accept/).click();
  await page.getByText('is now in Collections').waitFor();
  await captureScene(page, 'invites-accepted');

  await page.getByRole('tab', { name: 'Collections' }).click();
  await openCollectionTool(page, 'Porcelain', 'Members');
  await page.getByText('2 members').waitFor();
  await captureScene(page, 'members-reader-long-text');
});

test('screens that are loading, and that fail to load', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, FREEZER_SEED);
  const { page } = await openDevice(ana);
  await captureRequestStates(page, 'members', /\/members$/, () =>
    openCollectionTool(page, 'Freezer', 'Members'),
  );
  await captureRequestStates(page, 'invites', /\/invites$/, () =>
    page.getByRole('tab', { name: 'Invites' }).click(),
  );
  await captureRequestStates(page, 'explore', /\/explore/, () =>
    page.getByRole('tab', { name: 'Explore' }).click(),
  );
});

test('no public collections', async ({ createUser, openDevice }) => {
  const { page } = await openDevice(await createUser('Ana Silva'));
  await page.getByRole('tab', { name: 'Explore' }).click();
  await page.getByText('Nothing public yet').waitFor();
  await captureScene(page, 'explore-empty');
});

test('invites', async ({ backend, createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor', { isVerified: false });
  const device = await openDevice(ben);
  const { page } = device;
  await page.getByRole('tab', { name: 'Invites' }).click();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await backend.mail.waitForCode(ben.email));
  await captureScene(page, 'invites-unverified');

  await page.getByRole('button', { name: 'Verify' }).click();
  await page.getByText('No invites').waitFor();
  await captureScene(page, 'invites-empty');

  for (const seed of [FREEZER_SEED, MOVING_BOXES_SEED]) {
    await inviteByEmail(ana, (await seedCollection(ana, seed)).id, ben.email);
  }
  await page.getByRole('button', { name: 'Accept Moving boxes' }).waitFor();
  await captureScene(page, 'invites');
});

test('explore', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, COINS_SEED);
  await uploadCoinPhotos(ana, coins);
  await publishCollection(ana, coins.id);
  await publishCollection(
    ana,
    (await seedCollection(ana, MOVING_BOXES_SEED)).id,
  );
  const device = await openDevice(await createUser('Ben Okafor'));
  const { page } = device;
  await page.getByRole('tab', { name: 'Explore' }).click();
  await page.getByRole('button', { name: /^Coins/ }).waitFor();
  await captureScene(page, 'explore');

  await page.getByLabel('Search public collections').fill('stamps');
  await page.getByText('No matches').waitFor();
  await captureScene(page, 'explore-no-matches');

  await device.setOnline(false);
  await page.getByLabel('Search public collections').fill('coins');
  await page.getByText('Public collections need a connection.').waitFor();
  await captureScene(page, 'explore-offline');
});
