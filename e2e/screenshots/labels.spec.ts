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

test('a label with long text', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const boxName =
    'Посуда, кастрюли, ёлочные игрушки и бабушкины поваренные книги';
  await seedCollection(ana, {
    name: 'Moving from the old flat on Harbour Street to the house',
    items: [{ name: 'Samovar', containerPath: [boxName] }],
  });
  const { page } = await openDevice(ana);
  await openCollectionTool(page, 'Moving from', 'Labels');
  await captureScene(page, 'labels-long-text');

  await page.getByText('Print at actual size').scrollIntoViewIfNeeded();
  await captureScene(page, 'labels-sheet');
});

test('nothing to label', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, { name: 'Stamps' });
  const { page } = await openDevice(ana);
  await openCollectionTool(page, 'Stamps', 'Labels');
  await captureScene(page, 'labels-empty');
});
