import {
  addMember,
  captureScene,
  COINS_SEED,
  expect,
  FREEZER_SEED,
  MOVING_BOXES_SEED,
  publishCollection,
  seedCollection,
  test,
  uploadCoinPhotos,
} from '../support';
import { chooseMenuAction, getButton } from '../support/browse';
import { getTextbox, openRow } from '../support/catalogue';

test('a first collection', async ({ createUser, openDevice }) => {
  const device = await openDevice(await createUser('Ana Silva'));
  const { page } = device;
  await expect(page.getByText('No collections yet')).toBeVisible();
  await device.setOnline(false);
  await captureScene(page, 'collections-empty-offline');

  await getButton(page, 'New collection').last().click();
  await getButton(page, 'Save').click();
  await captureScene(page, 'collection-editor-invalid');

  await openRow(page, 'Template');
  await captureScene(page, 'collection-editor-templates');

  await page.getByRole('radio', { name: 'Freezer' }).click();
  await captureScene(page, 'collection-editor');

  await getButton(page, 'Cancel').click();
  await captureScene(page, 'editor-discard-confirmation');
});

test('owned and shared collections', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  await seedCollection(ana, FREEZER_SEED);
  await seedCollection(ana, MOVING_BOXES_SEED);
  await uploadCoinPhotos(ana, await seedCollection(ana, COINS_SEED), 4);
  const library = await seedCollection(ben, {
    name: 'Family library, including the boxes that are still in the attic at the old house',
    icon: 'bookshelf',
    color: 'indigo',
  });
  const games = await seedCollection(ben, {
    name: 'Games club',
    icon: 'chess-knight',
    color: 'green',
  });
  await addMember(ben, library.id, ana, 'WRITE');
  await addMember(ben, games.id, ana, 'READ');
  await publishCollection(ben, games.id);
  const { page } = await openDevice(ana);
  await expect(page.getByText('due soon')).toBeVisible();
  await captureScene(page, 'collections');

  await openRow(page, 'Games club');
  await chooseMenuAction(page, 'Settings');
  await captureScene(page, 'collection-settings-reader');

  await getButton(page, 'Leave collection').click();
  await captureScene(page, 'collection-leave-confirmation');
});

test("an owner's settings", async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, COINS_SEED);
  const device = await openDevice(ana);
  const { page } = device;
  await openRow(page, 'Coins');
  await chooseMenuAction(page, 'Settings');
  await captureScene(page, 'collection-settings');

  await page.getByRole('switch', { name: 'Public' }).click();
  await captureScene(page, 'collection-public-confirmation');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete collection').click();
  await getTextbox(page, 'Collection name').fill('Coin');
  await getButton(page, 'Delete').click();
  await captureScene(page, 'collection-delete-prompt');

  await page.route('**/collections/*', route => route.abort());
  await getTextbox(page, 'Collection name').fill('Coins');
  await getButton(page, 'Delete').click();
  await page.getByText("Can't reach server").waitFor();
  await captureScene(page, 'collection-delete-error');

  await getButton(page, 'Cancel').click();
  await device.setOnline(false);
  await page.getByText('Deleting a collection needs').scrollIntoViewIfNeeded();
  await captureScene(page, 'collection-settings-offline');
});

test('collections that are loading, and that fail to load', async ({
  createUser,
  openDevice,
}) => {
  const device = await openDevice(await createUser('Ana Silva'));
  const { page } = device;
  await page.route('**/collections', () => undefined);
  await device.launchApp();
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await captureScene(page, 'collections-loading');

  await page.route('**/collections', route => route.abort());
  await device.launchApp();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScene(page, 'collections-error');
});
