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
  await page.getByRole('button', { name: /^Freezer/ }).click();
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Members' }).click();
  await page.getByRole('button', { name: /^Revoke/ }).waitFor();
  await captureScene(page, 'members');

  await page.getByRole('button', { name: 'Invite by email' }).click();
  await captureScene(page, 'members-invite');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /^Ben Okafor/ }).click();
  await captureScene(page, 'members-menu');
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
