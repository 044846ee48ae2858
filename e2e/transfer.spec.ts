import type { Page } from '@playwright/test';

import type { Account, Device } from './support';
import {
  COINS_SEED,
  expect,
  seedCollection,
  test,
  uploadCoinPhotos,
} from './support';
import { openCollectionTool } from './support/collectionMenu';
import {
  chooseFile,
  createCsvFile,
  type TransferFile,
} from './support/transfer';

const TOOLS_FILE = createCsvFile('Tools.csv', [
  'Tools in the garage;;;',
  'Item;Location;Price;Bought',
  'Drill;Garage / Shelf 2;€1.234,50;03/04/2021',
  'Saw;Garage / Shelf 2;€18,00;05/06/2020',
  'Ladder;;€95,00;01/02/2019',
]);

const PANTRY_SEED = {
  name: 'Pantry',
  fields: [{ label: 'Jars', type: 'number' as const, showInList: true }],
  items: [
    { name: '=1+1', containerPath: ['Top / left'], values: { Jars: 1 } },
    { name: 'Plum jam', values: { Jars: 4 } },
  ],
};

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function importTools(device: Device): Promise<void> {
  const { page } = device;
  await pressButton(page, 'Import a spreadsheet');
  await chooseFile(device, TOOLS_FILE);
  await page.getByRole('radio', { name: '3 April 2021' }).click();
  await pressButton(page, 'Import 3 items');
  await expect(page.getByText('Imported 3 items')).toBeVisible();
}

async function exportPantry(
  device: Device,
  format: 'Excel' | 'CSV',
): Promise<TransferFile> {
  const { page } = device;
  await openCollectionTool(page, 'Pantry', 'Export');
  await page.getByRole('radio', { name: format }).click();
  const file = await device.receiveSharedFile(() =>
    pressButton(page, 'Share or save'),
  );
  await device.launchApp();
  return file;
}

async function listItemCounts(account: Account): Promise<number[] | undefined> {
  const { data } = await account.api.GET('/collections');
  return data?.collections.map(collection => collection.itemCount);
}

/** Returns what a pull holds, with names in place of IDs. */
async function describeCollection(
  account: Account,
  id: string,
): Promise<unknown> {
  const { data } = await account.api.GET('/collections/{id}/changes', {
    params: { path: { id }, query: { since: 0 } },
  });
  const rows = JSON.parse(JSON.stringify(data)) as {
    items: { name: string; tags: string[]; values: object; photos: object[] }[];
  };
  return rows.items
    .map(({ name, tags, values, photos }) =>
      JSON.stringify([name, tags, Object.values(values).sort(), photos.length]),
    )
    .sort();
}

test('a spreadsheet becomes a collection that shows on a second device', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await importTools(await openDevice(ana));

  const { page } = await openDevice(ana);
  await page.getByRole('button', { name: /^Tools/ }).click();
  await page.getByRole('button', { name: /^Garage/ }).click();
  await page.getByRole('button', { name: /^Shelf 2/ }).click();

  await expect(page.getByRole('button', { name: /Drill/ })).toContainText(
    '€1,234.50',
  );
});

test('an import made offline survives a restart and then syncs', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const device = await openDevice(ana);
  await device.setOnline(false);
  await importTools(device);

  await device.launchApp();
  await device.setOnline(true);

  await expect.poll(() => listItemCounts(ana)).toEqual([3]);
});

test('Undo removes the imported items from the server', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const device = await openDevice(ana);
  await importTools(device);
  await expect.poll(() => listItemCounts(ana)).toEqual([3]);

  await pressButton(device.page, 'More actions');
  await pressButton(device.page, 'Import');
  await device.page.getByRole('button', { name: 'Undo last import' }).click();
  await pressButton(device.page, 'Undo import');

  await expect.poll(() => listItemCounts(ana)).toEqual([0]);
});

test('an edited CSV export updates its items and duplicates none', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, PANTRY_SEED);
  const device = await openDevice(ana);
  const { page } = device;
  const { name, bytes } = await exportPantry(device, 'CSV');

  await openCollectionTool(page, 'Pantry', 'Import');
  await chooseFile(
    device,
    createCsvFile(name, [bytes.toString().replace('Plum', 'Fig')]),
  );
  await pressButton(page, 'Import 1 item');

  await expect(page.getByRole('button', { name: /Fig jam/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Plum jam/ })).toBeHidden();
});

test('an unchanged Excel export has nothing to import', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, PANTRY_SEED);
  const device = await openDevice(ana);
  const file = await exportPantry(device, 'Excel');

  await openCollectionTool(device.page, 'Pantry', 'Import');
  await chooseFile(device, file);

  await expect(
    device.page.getByText('Everything in this file is already up to date.'),
  ).toBeVisible();
});

test('a backup restores as the same collection for another user', async ({
  createUser,
  openDevice,
}) => {
  const [ana, ben] = await Promise.all([
    createUser('Ana Silva'),
    createUser('Ben Okafor'),
  ]);
  const coins = await seedCollection(ana, COINS_SEED);
  await uploadCoinPhotos(ana, coins, 1);
  const anaDevice = await openDevice(ana);
  await openCollectionTool(anaDevice.page, COINS_SEED.name, 'Settings');
  await pressButton(anaDevice.page, 'Backup');
  const file = await anaDevice.receiveSharedFile(() =>
    pressButton(anaDevice.page, 'Download backup'),
  );

  const benDevice = await openDevice(ben);
  await pressButton(benDevice.page, 'Restore a backup');
  await chooseFile(benDevice, file, 'Choose a backup');
  await pressButton(benDevice.page, 'Restore as a new collection');
  await expect(
    benDevice.page.getByText(`Restored “${COINS_SEED.name}”`),
  ).toBeVisible();

  const { data } = await ben.api.GET('/collections');
  expect(await describeCollection(ben, data?.collections[0]?.id ?? '')).toEqual(
    await describeCollection(ana, coins.id),
  );
});
