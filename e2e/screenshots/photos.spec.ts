import {
  captureScene,
  COINS_SEED,
  expect,
  seedCollection,
  test,
  uploadCoinPhotos,
  uploadPhotos,
} from '../support';
import { drawCoinFile, openItem, pickPhotos } from '../support/photos';

const ITEM_NAME = '20 Francs Marianne';
const SEED = { name: 'Coins', items: [{ name: ITEM_NAME, tags: ['gold'] }] };
const OBVERSE = drawCoinFile('20', 'obverse');
const REVERSE = drawCoinFile('1907', 'reverse');

test('covers', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await uploadCoinPhotos(ana, await seedCollection(ana, COINS_SEED), 10);
  const { page } = await openDevice(ana);

  await page.getByRole('button', { name: 'Coins' }).first().click();
  await page.getByRole('button', { name: 'Europe' }).last().click();
  await expect(page.getByText('Switzerland').last()).toBeVisible();
  await captureScene(page, 'photos-covers');
});

test('carousel and viewer', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, SEED);
  await uploadPhotos(ana, coins.getItemId(ITEM_NAME), [
    OBVERSE.buffer,
    REVERSE.buffer,
  ]);
  const { page } = await openDevice(ana);

  await openItem(page, 'Coins', ITEM_NAME);
  await captureScene(page, 'photos-carousel');

  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await captureScene(page, 'photos-viewer');

  await page.mouse.dblclick(160, 340);
  await captureScene(page, 'photos-viewer-zoomed');
});

test('carousel in landscape', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, SEED);
  await uploadPhotos(ana, coins.getItemId(ITEM_NAME), [OBVERSE.buffer]);
  const { page } = await openDevice(ana);
  await openItem(page, 'Coins', ITEM_NAME);

  await page.setViewportSize({ width: 740, height: 400 });

  await captureScene(page, 'photos-carousel-landscape');
});

test('not available offline', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, SEED);
  await uploadPhotos(ana, coins.getItemId(ITEM_NAME), [OBVERSE.buffer]);
  const device = await openDevice(ana);
  const { page } = device;
  await expect(page.locator('img')).toBeVisible();
  await device.setOnline(false);
  await page.evaluate(() => window.stowbook.images.clearCache());

  await openItem(page, 'Coins', ITEM_NAME);
  await expect(page.getByText(/will load when/)).toBeVisible();
  await captureScene(page, 'photos-offline');

  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
  await page.getByRole('button', { name: 'Share photo' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'photos-viewer-offline');
});

test('editor and uploads', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, SEED);
  const device = await openDevice(ana);
  const { page } = device;
  await openItem(page, 'Coins', ITEM_NAME);
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await device.setOnline(false);

  await device.denyPermission('camera');
  await page.getByRole('button', { name: 'Camera' }).click();
  await captureScene(page, 'photos-camera-denied');

  await pickPhotos(device, 'Library', [OBVERSE, REVERSE]);
  await captureScene(page, 'photos-strip');

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Waiting to upload').first()).toBeVisible();
  await captureScene(page, 'photos-waiting');

  await uploadPhotos(
    ana,
    coins.getItemId(ITEM_NAME),
    Array(9).fill(OBVERSE.buffer),
  );
  await device.setOnline(true);
  await expect(page.getByText(/already has 10 photos/)).toBeVisible();
  await captureScene(page, 'photos-failed');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await captureScene(page, 'photos-strip-full');

  await page.getByRole('button', { name: 'Photo 2', exact: true }).click();
  await captureScene(page, 'photos-strip-menu');

  await device.launchApp();
  await page.getByRole('button', { name: 'Coins' }).first().click();
  await page
    .getByRole('button', { name: /1 not saved/ })
    .last()
    .click();
  await captureScene(page, 'photos-not-saved');
});
