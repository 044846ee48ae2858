import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  addMember,
  type Device,
  dragOnto,
  expect,
  seedCollection,
  test,
  uploadPhotos,
} from './support';
import {
  drawCoinFile,
  listPhotoIds,
  openItem,
  pickPhotos,
} from './support/photos';

const SEED = { name: 'Coins', items: [{ name: '20 Francs' }] };
const OBVERSE = drawCoinFile('20', 'obverse');
const REVERSE = drawCoinFile('1907', 'reverse');
const SYNC_TIMEOUT_MS = 10_000;

async function openCoin({ page }: Device): Promise<void> {
  await openItem(page, 'Coins', '20 Francs');
}

async function openEditor(device: Device): Promise<void> {
  await openCoin(device);
  await device.page.getByRole('button', { name: 'Edit', exact: true }).click();
}

async function saveEditor({ page }: Device): Promise<void> {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Edit item')).toBeHidden();
}

/** Waits until the carousel's photo called `name` has been decoded at its full width. */
async function expectLoadedPhoto(page: Page, name: string): Promise<void> {
  await expect(
    page.getByRole('button', { name }).locator('img'),
  ).toHaveJSProperty('naturalWidth', 1000, { timeout: SYNC_TIMEOUT_MS });
}

test('a camera photo and a library photo reach a second device after going online', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, SEED);
  const phone = await openDevice(ana);
  const secondPhone = await openDevice(ana);
  await openCoin(secondPhone);
  await openEditor(phone);
  await phone.setOnline(false);
  await pickPhotos(phone, 'Camera', [OBVERSE]);
  await pickPhotos(phone, 'Library', [REVERSE]);
  await saveEditor(phone);
  await expect(phone.page.getByText('Waiting to upload')).toHaveCount(2);

  await phone.setOnline(true);

  await Promise.all([
    expectLoadedPhoto(secondPhone.page, 'Photo 1 of 2'),
    expectLoadedPhoto(secondPhone.page, 'Photo 2 of 2'),
  ]);
});

test('a denied camera is explained, and the library still works', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, SEED);
  const phone = await openDevice(ana);
  const { page } = phone;
  await openEditor(phone);
  await phone.denyPermission('camera');

  await page.getByRole('button', { name: 'Camera' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  expect(await phone.getSettingsOpenCount()).toBe(1);

  await pickPhotos(phone, 'Library', [OBVERSE]);
  await saveEditor(phone);
  await expectLoadedPhoto(page, 'Photo 1 of 1');
});

test('a photo taken offline outlives the cache directory and a restart', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, SEED);
  const phone = await openDevice(ana);
  await openEditor(phone);
  await phone.setOnline(false);
  await pickPhotos(phone, 'Camera', [OBVERSE]);
  await saveEditor(phone);

  await phone.clearCacheDirectory();
  await phone.launchApp();
  await phone.setOnline(true);

  await expect.poll(() => listPhotoIds(ana, coins.id)).toHaveLength(1);
});

test('a photo that was seen stays available offline', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, SEED);
  await uploadPhotos(ana, coins.getItemId('20 Francs'), [OBVERSE.buffer]);
  const phone = await openDevice(ana);
  await openCoin(phone);
  await expectLoadedPhoto(phone.page, 'Photo 1 of 1');

  await phone.setOnline(false);
  await phone.launchApp();
  await openCoin(phone);

  await expectLoadedPhoto(phone.page, 'Photo 1 of 1');
});

test('the viewer shares the stored photo', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, SEED);
  await uploadPhotos(ana, coins.getItemId('20 Francs'), [OBVERSE.buffer]);
  const phone = await openDevice(ana);
  await openCoin(phone);
  await phone.page.getByRole('button', { name: 'Photo 1 of 1' }).click();

  const { bytes } = await phone.receiveSharedFile(() =>
    phone.page.getByRole('button', { name: 'Share photo' }).click(),
  );

  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1000,
  });
});

test('dragging reorders the photos', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, SEED);
  await uploadPhotos(ana, coins.getItemId('20 Francs'), [
    OBVERSE.buffer,
    REVERSE.buffer,
  ]);
  const photoIds = await listPhotoIds(ana, coins.id);
  const phone = await openDevice(ana);
  const { page } = phone;
  await openEditor(phone);
  const firstImage = page
    .getByRole('button', { name: 'Photo 1', exact: true })
    .locator('img');
  const firstImageUri = await firstImage.getAttribute('src');

  await dragOnto(
    page.getByRole('button', { name: 'Photo 1', exact: true }),
    page.getByRole('button', { name: 'Remove photo 2' }),
  );
  await expect(firstImage).not.toHaveAttribute('src', firstImageUri ?? '');
  await saveEditor(phone);

  await expect
    .poll(() => listPhotoIds(ana, coins.id))
    .toEqual(photoIds.reverse());
});

test("a demoted writer's queued photo fails with a reason", async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const coins = await seedCollection(ana, SEED);
  await addMember(ana, coins.id, ben, 'WRITE');
  const phone = await openDevice(ben);
  await openEditor(phone);
  await phone.setOnline(false);
  await pickPhotos(phone, 'Camera', [OBVERSE]);
  await saveEditor(phone);

  await ana.api.PATCH('/collections/{id}/members/{userId}', {
    params: { path: { id: coins.id, userId: ben.id } },
    body: { role: 'READ' },
  });
  await phone.setOnline(true);

  await expect(phone.page.getByText(/no longer have permission/)).toBeVisible();
});

test('the eleventh photo fails, and uploads once there is room', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, SEED);
  const phone = await openDevice(ana);
  const { page } = phone;
  await openEditor(phone);
  await phone.setOnline(false);
  await pickPhotos(phone, 'Camera', [OBVERSE]);
  await saveEditor(phone);
  await uploadPhotos(
    ana,
    coins.getItemId('20 Francs'),
    Array(10).fill(REVERSE.buffer),
  );
  const otherPhotoIds = await listPhotoIds(ana, coins.id);

  await phone.setOnline(true);
  await expect(page.getByText(/already has 10 photos/)).toBeVisible();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: 'Remove photo 3' }).click();
  await saveEditor(phone);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect
    .poll(async () =>
      (await listPhotoIds(ana, coins.id)).filter(
        id => !otherPhotoIds.includes(id),
      ),
    )
    .toHaveLength(1);
});
