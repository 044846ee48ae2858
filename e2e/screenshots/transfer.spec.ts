import type { Page } from '@playwright/test';

import {
  addMember,
  captureScene,
  COINS_SEED,
  expect,
  seedCollection,
  test,
} from '../support';
import { openCollectionTool } from '../support/collectionMenu';
import { chooseFile, createCsvFile } from '../support/transfer';

const RECORDS_FILE = createCsvFile('Record shelf.csv', [
  'Records, spring count',
  'Title,Artist,Location,Price,Year,Bought,Tags,Catalogue number of the first pressing in my country,Sleeve',
  'Harbour Lights,The Tidewater Five,Study / Shelf 2,€34.50,1962,03/04/2021,"jazz, mono",0140,',
  'Night Bus,Odile Marchand,Study / Shelf 2,€18.00,1979,11/02/2019,pop,0772,',
  `${'Live at the Old Corn Exchange with the County Youth Orchestra '.repeat(2)},Brass Meridian,Attic,€120.00,1984,05/06/2020,live,1051,`,
  ',Unknown,Attic,€2.00,1970,01/01/2018,,0009,',
  'Hills, Again,Mara Quinn,Attic,€9.00,1991,02/03/2022,folk,0310,worn',
]);

/** Makes a method of the device's file service never resolve, so that its task stays in progress. */
function stallFiles(
  page: Page,
  method: 'readBytes' | 'writeBytes',
): Promise<void> {
  return page.evaluate(name => {
    window.stowbook.files[name] = () => new Promise<never>(() => undefined);
  }, method);
}

test('import', async ({ createUser, openDevice }) => {
  const device = await openDevice(await createUser('Ana Silva'));
  const { page } = device;
  await page.getByRole('button', { name: 'Import a spreadsheet' }).click();
  await captureScene(page, 'import-start');

  await chooseFile(device, createCsvFile('Receipt.pdf', ['%PDF-1.7']));
  await expect(page.getByText("isn't a spreadsheet")).toBeVisible();
  await captureScene(page, 'import-refused');

  await chooseFile(device, RECORDS_FILE);
  const answer = page.getByRole('radio', { name: '3 April 2021' });
  await expect(answer).toBeVisible();
  await captureScene(page, 'import-question');

  await answer.click();
  const errorsRow = page.getByRole('button', { name: "can't be imported" });
  await page.getByRole('button', { name: 'to know' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'import-preview');

  await errorsRow.click();
  await captureScene(page, 'import-errors');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Sleeve' }).scrollIntoViewIfNeeded();
  await captureScene(page, 'import-columns');

  await page.getByRole('button', { name: 'Price, Number' }).click();
  await captureScene(page, 'import-column-choice');
});

test('import in progress', async ({ createUser, openDevice }) => {
  const device = await openDevice(await createUser('Ana Silva'));
  const { page } = device;
  await page.getByRole('button', { name: 'Import a spreadsheet' }).click();
  await stallFiles(page, 'readBytes');
  await chooseFile(device, RECORDS_FILE);
  await captureScene(page, 'import-reading');
});

test('import with long names, and its undo', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const name = "Grandfather's railway timetables and station postcards";
  await seedCollection(ana, { name });
  const device = await openDevice(ana);
  const { page } = device;
  await openCollectionTool(page, name, 'Import');
  await chooseFile(
    device,
    createCsvFile(
      'Timetables_from_the_attic_checked_by_Ben_final_version_2.csv',
      ['Name,Line', 'Summer 1938,Porto'],
    ),
  );
  const importButton = page.getByRole('button', { name: 'Import 1 item' });
  await expect(importButton).toBeEnabled();
  await captureScene(page, 'import-long-text');

  await importButton.click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('button', { name: 'Undo last import' }).click();
  await captureScene(page, 'import-undo');
});

test('import as a writer', async ({ createUser, openDevice }) => {
  const [ana, ben] = await Promise.all([
    createUser('Ana Silva'),
    createUser('Ben Okafor'),
  ]);
  const coins = await seedCollection(ana, COINS_SEED);
  await addMember(ana, coins.id, ben, 'WRITE');
  const device = await openDevice(ben);
  await openCollectionTool(device.page, COINS_SEED.name, 'Import');
  await chooseFile(
    device,
    createCsvFile('Fair.csv', [
      'Coin,Year,Value,Dealer',
      '2 Francs,1943,3.50,Moreau',
    ]),
  );
  await device.page
    .getByText('Only an admin can add fields')
    .scrollIntoViewIfNeeded();
  await captureScene(device.page, 'import-writer');
});

test('export and backup', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, COINS_SEED);
  const device = await openDevice(ana);
  const { page } = device;
  await openCollectionTool(page, COINS_SEED.name, 'Export');
  await captureScene(page, 'export');

  const shareButton = page.getByRole('button', { name: 'Share or save' });
  await page.evaluate(() =>
    window.stowbook.files.failures.failNext('writeBytes'),
  );
  await shareButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'export-failed');

  await stallFiles(page, 'writeBytes');
  await shareButton.click();
  await captureScene(page, 'export-progress');

  await device.launchApp();
  await openCollectionTool(page, COINS_SEED.name, 'Settings');
  await page.getByRole('button', { name: 'Backup', exact: true }).click();
  await captureScene(page, 'backup');

  await device.setOnline(false);
  await captureScene(page, 'backup-offline');

  await device.setOnline(true);
  await page.route('**/backup', () => undefined);
  await page.getByRole('button', { name: 'Download backup' }).click();
  await captureScene(page, 'backup-progress');
});

test('nothing to export', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, { name: 'Stamps' });
  const { page } = await openDevice(ana);
  await openCollectionTool(page, 'Stamps', 'Export');
  await captureScene(page, 'export-empty');
});

test('restore', async ({ createUser, openDevice }) => {
  const device = await openDevice(await createUser('Ana Silva'));
  const { page } = device;
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await captureScene(page, 'restore');

  await chooseFile(
    device,
    createCsvFile('Holiday photos.zip', ['not a backup']),
    'Choose a backup',
  );
  await page
    .getByRole('button', { name: 'Restore as a new collection' })
    .click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene(page, 'restore-refused');

  await page.route('**/backups', () => undefined);
  await page
    .getByRole('button', { name: 'Restore as a new collection' })
    .click();
  await captureScene(page, 'restore-progress');
});
