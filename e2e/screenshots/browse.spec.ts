import type { Page } from '@playwright/test';

import {
  addMember,
  captureScene,
  COINS_SEED,
  FREEZER_SEED,
  longPress,
  MOVING_BOXES_SEED,
  publishCollection,
  seedCollection,
  test,
  uploadCoinPhotos,
} from '../support';
import {
  chooseInSheet,
  chooseMenuAction,
  getButton,
  getContainerRow,
  getItemRow,
  getItemRows,
  openCollection,
  sortBy,
} from '../support/browse';

async function captureSheet(page: Page, name: string): Promise<void> {
  await captureScene(page, name);
  await chooseInSheet(page, 'Close');
}

test('collection root', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await uploadCoinPhotos(ana, await seedCollection(ana, COINS_SEED), 7);
  const { page } = await openDevice(ana);

  await openCollection(page, 'Coins');
  await captureScene(page, 'container-root');
  await getButton(page, 'More actions').click();
  await captureSheet(page, 'container-root-menu');

  await longPress(getContainerRow(page, 'Europe'));
  await captureScene(page, 'container-long-press');
  await chooseInSheet(page, 'Move');
  await chooseInSheet(page, 'France');
  await captureSheet(page, 'container-move-refused');
  await longPress(getContainerRow(page, 'Europe'));
  await chooseInSheet(page, 'Delete');
  await captureSheet(page, 'container-delete');
});

test('container view', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await uploadCoinPhotos(ana, await seedCollection(ana, COINS_SEED), 7);
  const { page } = await openDevice(ana);

  await openCollection(page, 'Coins', 'Europe', 'France');
  await sortBy(page, 'Value', 'Highest first');
  await captureScene(page, 'container');
  await getButton(page, /^Sort:/).click();
  await captureSheet(page, 'container-sort');
  await getButton(page, 'More actions').click();
  await captureSheet(page, 'container-menu');

  await longPress(getItemRow(page, '20 Francs Marianne'));
  await captureScene(page, 'item-long-press');
  await chooseInSheet(page, 'Select');
  await getItemRow(page, '100 Francs Napoléon').click();
  await captureScene(page, 'selection');
  await getButton(page, 'Tag').click();
  await captureSheet(page, 'selection-tag');
  await getButton(page, 'Set field').click();
  await chooseInSheet(page, 'Grade');
  await captureSheet(page, 'selection-set-field');
  await getButton(page, 'Move').click();
  await captureScene(page, 'selection-move');
  await chooseInSheet(page, '1990s');
  await captureScene(page, 'container-undo');
});

test('search and all items', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const description =
    'Bought at the spring fair. The obverse has a bust of Marianne, facing left.';
  const items = COINS_SEED.items?.map(item =>
    item.name.includes('Cérès') ? { ...item, description } : item,
  );
  const containers = [{ path: ['Europe', 'France', 'Marianne types'] }];
  await uploadCoinPhotos(
    ana,
    await seedCollection(ana, { ...COINS_SEED, containers, items }),
    11,
  );
  const { page } = await openDevice(ana);

  await openCollection(page, 'Coins');
  await getButton(page, 'Search Coins').click();
  await captureScene(page, 'search-prompt');
  await page.getByRole('searchbox').fill('marianne');
  await captureScene(page, 'search');
  await page.getByRole('searchbox').fill('doubloon');
  await captureScene(page, 'search-no-results');
  await getButton(page, 'Clear search').click();

  await getButton(page, 'Browse all items').click();
  await captureScene(page, 'all-items');
  await chooseMenuAction(page, 'Show as grid');
  await captureScene(page, 'all-items-grid');
  await chooseMenuAction(page, 'Show as list');
  await getButton(page, 'Filter').click();
  await captureScene(page, 'filter-menu');
  await chooseInSheet(page, 'Value');
  await page.getByLabel('From', { exact: true }).fill('10');
  await page.getByLabel('To', { exact: true }).fill('5');
  await chooseInSheet(page, 'Apply filter');
  await captureScene(page, 'filter-range-error');
  await page.getByLabel('To', { exact: true }).fill('500');
  await chooseInSheet(page, 'Apply filter');
  await page.getByRole('checkbox', { name: 'silver' }).click();
  await captureScene(page, 'all-items-filtered');
});

test('freezer', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, FREEZER_SEED);
  const device = await openDevice(ana);
  const { page } = device;

  await openCollection(page, 'Freezer', 'Kitchen', 'Top drawer');
  await captureScene(page, 'container-freezer');
  await device.setOnline(false);
  await getButton(page, 'Decrease Portions of Sourdough loaf').click();
  await captureScene(page, 'container-count-zero');
  await chooseInSheet(page, 'Keep');
  await captureScene(page, 'container-offline');
});

test('many items', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const items = Array.from({ length: 600 }, (_, index) => ({
    name: `${index + 1} Francs`,
    containerPath: ['Commemorative issues'],
    values: { Value: index + 1, Year: 1800 + (index % 200) },
    tags: [`series ${(index % 20) + 1}`],
  }));
  await seedCollection(ana, { ...COINS_SEED, containers: [], items });
  const device = await openDevice(ana);
  const { page } = device;

  await openCollection(page, 'Coins', 'Commemorative issues');
  await device.setOnline(false);
  await getItemRows(page).first().hover();
  await page.mouse.wheel(0, 900);
  await captureScene(page, 'container-scrolled');

  await chooseMenuAction(page, 'All items');
  await getButton(page, 'More tags').click();
  await captureScene(page, 'filter-tags');
  await page.getByRole('searchbox').fill('gold');
  await captureSheet(page, 'filter-tags-no-results');

  await chooseMenuAction(page, 'Select items');
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await captureScene(page, 'selection-delete');
  await page.evaluate(() => {
    // A write that never ends keeps the progress on screen.
    window.stowbook.keyValueStorage.setMany = () => new Promise(() => {});
  });
  await chooseInSheet(page, 'Delete');
  await captureScene(page, 'selection-progress');
});

test('changes that the device cannot store', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, MOVING_BOXES_SEED);
  const { page } = await openDevice(ana);
  await openCollection(page, 'Moving boxes');
  await page.evaluate(() =>
    window.stowbook.keyValueStorage.failures.failAlways('setMany'),
  );

  await chooseMenuAction(page, 'Reorder containers');
  await getButton(page, 'Reorder Box 2').click();
  await chooseInSheet(page, 'Move to top');
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'container-order-error');
  await getButton(page, 'Done').click();

  await longPress(getContainerRow(page, 'Box 1'));
  await chooseInSheet(page, 'Delete');
  await chooseInSheet(page, /^Delete everything inside/);
  await page.getByText("Couldn't save that change").waitFor();
  await captureScene(page, 'container-delete-error');
});

test('a collection that is loading, and that fails to load', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, COINS_SEED);
  await publishCollection(ana, coins.id);
  const device = await openDevice(await createUser('Ben Okafor'));
  const link = `stowbook://collections/${coins.id}`;
  const { page } = device;

  await page.route('**/changes*', () => undefined);
  await device.launchApp({ link });
  await captureScene(page, 'container-loading');

  await page.route('**/changes*', route => route.abort());
  await device.launchApp({ link });
  await getButton(page, 'Retry').waitFor();
  await captureScene(page, 'container-error');
});

test('moving boxes', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, MOVING_BOXES_SEED);
  const { page } = await openDevice(ana);

  await openCollection(page, 'Moving boxes');
  await captureScene(page, 'container-boxes');
  await chooseMenuAction(page, 'Reorder containers');
  await captureScene(page, 'container-order');
  await getButton(page, 'Done').click();

  await getButton(page, 'Add container').click();
  await captureScene(page, 'container-editor');
  await page.getByLabel('Name', { exact: true }).fill('Box');
  await page.getByRole('switch', { name: 'Numbered series' }).click();
  await page.getByLabel('From', { exact: true }).fill('9');
  await page.getByLabel('To', { exact: true }).fill('40');
  await captureScene(page, 'container-editor-series');
  await getButton(page, 'Save').click();
  await getContainerRow(page, 'Box 8').click();
  await captureScene(page, 'container-empty');
});

test('long text and deep nesting', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const name =
    'Commemorative and pattern issues of the Second Empire, struck in Paris and Lille';
  const containerPath = [
    ...Array.from({ length: 30 }, (_, index) => `Tray ${index + 1}`),
    name,
  ];
  const collection = await seedCollection(ana, {
    name: 'Cabinet',
    fields: [
      {
        label: 'Provenance',
        type: 'string',
        showInList: true,
        mandatory: true,
      },
      { label: 'Estimated insurance value', type: 'number', showInList: true },
    ],
    containers: [{ path: containerPath, note: `${name}. Keep them dry.` }],
    items: [
      {
        name,
        containerPath,
        values: { Provenance: name, 'Estimated insurance value': 12345678 },
      },
      { name: 'Копейка Ивана Грозного', containerPath },
    ],
  });
  const device = await openDevice(ana);
  const { page } = device;

  const link = `stowbook://collections/${collection.id}/containers`;
  await page.getByText('Cabinet').waitFor();
  await device.openLink(`${link}/${collection.getContainerId(name)}`);
  await page.getByRole('link', { name: /more levels/ }).waitFor();
  await captureScene(page, 'container-long-text');
  await page.getByRole('link', { name: /more levels/ }).click();
  await captureSheet(page, 'container-full-path');
  await device.openLink(`${link}/${collection.id}`);
  await captureScene(page, 'container-not-found');
});

test('read-only', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const freezer = await seedCollection(ana, FREEZER_SEED);
  const coins = await seedCollection(ana, COINS_SEED);
  await addMember(ana, freezer.id, ben, 'READ');
  await publishCollection(ana, coins.id);
  const device = await openDevice(ben);
  const { page } = device;

  await openCollection(page, 'Freezer', 'Garage chest');
  await getItemRows(page).first().waitFor();
  await captureScene(page, 'container-reader');
  await device.openLink(`stowbook://collections/${coins.id}`);
  await getContainerRow(page, 'Europe').waitFor();
  await captureScene(page, 'container-public');
});
