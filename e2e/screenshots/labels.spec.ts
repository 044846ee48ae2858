import {
  captureScene,
  MOVING_BOXES_SEED,
  seedCollection,
  test,
} from '../support';
import { openCollectionTool } from '../support/collectionMenu';

test('labels and the scanner', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, MOVING_BOXES_SEED);
  const device = await openDevice(ana);
  const { page } = device;
  await page.getByRole('button', { name: /^Scan/ }).click();
  await captureScene(page, 'scanner');

  await page.getByRole('button', { name: 'Close' }).click();
  await device.denyPermission('camera');
  await page.getByRole('button', { name: /^Scan/ }).click();
  await captureScene(page, 'scanner-denied');

  await page.getByRole('button', { name: 'Close' }).click();
  await openCollectionTool(page, 'Moving boxes', 'Labels');
  await captureScene(page, 'labels');
});
