import type { Page } from '@playwright/test';

import { COINS_SEED, expect, longPress, seedCollection, test } from './support';
import {
  chooseInSheet,
  chooseMenuAction,
  getButton,
  getContainerRow,
  getItemRow,
  getItemRows,
  openCollection,
  waitUntilSynced,
} from './support/browse';

async function addAndOpenContainer(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add container').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, 'Save').click();
  await getContainerRow(page, name).click();
}

async function addTaggedItem(
  page: Page,
  name: string,
  tag: string,
): Promise<void> {
  await getButton(page, 'Add item').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Add a tag').fill(tag);
  await page.getByLabel('Add a tag').press('Enter');
  await getButton(page, 'Save').click();
  await getItemRow(page, name).waitFor();
}

test('check 2: containers nest, and a move into a descendant is refused', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, { name: 'Coins' });
  const { page } = await openDevice(ana);
  await openCollection(page, 'Coins');

  for (const name of ['Europe', 'France', '1990s']) {
    await addAndOpenContainer(page, name);
  }
  const breadcrumb = page.getByRole('navigation', { name: 'Path' });
  await expect(breadcrumb).toHaveText(/Coins.*Europe.*France.*1990s/);

  await breadcrumb.getByRole('link', { name: 'Coins' }).click();
  await longPress(getContainerRow(page, 'Europe'));
  await chooseInSheet(page, 'Move');
  await chooseInSheet(page, '1990s');

  await expect(page.getByRole('alert')).toHaveText(
    "You can't move “Europe” into itself or a container inside it.",
  );
  await chooseInSheet(page, 'Close');
  await expect(getContainerRow(page, 'Europe')).toBeVisible();
});

test('check 5: the tag filter "rare" returns exactly the two rare items', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, { name: 'Coins' });
  const { page } = await openDevice(ana);
  await openCollection(page, 'Coins');
  await addTaggedItem(page, 'Ducat', 'rare');
  await addTaggedItem(page, 'Florin', 'rare');
  await addTaggedItem(page, 'Penny', 'common');

  await getButton(page, 'Search Coins').click();
  await page.getByRole('checkbox', { name: 'rare' }).click();

  await expect(page.getByRole('heading', { name: '2 results' })).toBeVisible();
  await expect(getItemRows(page)).toHaveCount(2);
  await expect(getItemRow(page, 'Ducat')).toBeVisible();
  await expect(getItemRow(page, 'Florin')).toBeVisible();
});

test('check 6: a search from the root finds a field value three containers deep', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const containerPath = ['Europe', 'France', '1990s'];
  await seedCollection(ana, {
    name: 'Coins',
    fields: [{ label: 'Obverse', type: 'string', searchable: true }],
    items: [
      { name: '10 Centimes', containerPath, values: { Obverse: 'Marianne' } },
      { name: '5 Francs', containerPath, values: { Obverse: 'The Sower' } },
    ],
  });
  const { page } = await openDevice(ana);
  await openCollection(page, 'Coins');

  await getButton(page, 'Search Coins').click();
  await page.getByRole('searchbox').fill('marianne');

  await expect(getItemRows(page)).toHaveText([
    /10 Centimes.*Obverse: Marianne.*Europe › France › 1990s/,
  ]);
  await expect(page.getByTestId('search-match')).toHaveText('Marianne');
});

test('keystrokes that arrive while results render still give the final results', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const items = Array.from({ length: 100 }, (_, index) => ({
    name: `Coin ${index + 1}`,
  }));
  await seedCollection(ana, { name: 'Coins', items });
  const { page } = await openDevice(ana);
  await openCollection(page, 'Coins');
  await getButton(page, 'Search Coins').click();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  // Each delay puts the second keystroke at another stage of the first one's render.
  for (const delay of [0, 20, 40, 80]) {
    await page.getByRole('searchbox').pressSequentially('co 42', { delay });

    await expect(getItemRows(page)).toHaveText([/Coin 42/]);
    await getButton(page, 'Clear search').click();
    await page.getByText('Find anything').waitFor();
  }
});

test('Undo restores a deleted container with its contents, also on the server', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, COINS_SEED);
  const { page } = await openDevice(ana);
  await openCollection(page, 'Coins', 'Europe');

  await chooseMenuAction(page, 'Delete');
  await chooseInSheet(page, /Delete everything inside/);
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Europe, 10 items')).toBeVisible();
  await waitUntilSynced(page);

  const secondDevice = await openDevice(ana);
  await openCollection(secondDevice.page, 'Coins');
  await expect(getButton(secondDevice.page, 'Europe, 10 items')).toBeVisible();
});

test('"Add item" stays in reach at the end of a long list', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const items = Array.from({ length: 80 }, (_, index) => ({
    name: `Coin ${index}`,
  }));
  await seedCollection(ana, { name: 'Coins', items });
  const { page } = await openDevice(ana);
  await openCollection(page, 'Coins');

  await getItemRow(page, 'Coin 2').first().hover();
  await page.mouse.wheel(0, 3000);

  await expect(getButton(page, 'Add an item')).toBeInViewport();
  await expect(getButton(page, /^Sync status/)).toBeInViewport();
});

test('a tablet keeps its container and selected items on rotation', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, COINS_SEED);
  const device = await openDevice(ana, { screenSize: 'tablet' });
  const { page } = device;
  await openCollection(page, 'Coins');
  const tree = page.getByTestId('container-tree');
  await getButton(tree, 'Expand Europe').click();
  await getButton(tree, 'Germany').click();
  await getButton(page, 'Select').click();
  await getItemRow(page, '5 Mark').click();

  // The last size is below the split view's width, like a small tablet in portrait.
  for (const screenSize of ['tabletPortrait', 'tablet', 'phone'] as const) {
    await device.setScreenSize(screenSize);

    await expect(tree).toBeVisible({ visible: screenSize !== 'phone' });
    await expect(page.getByRole('heading', { name: 'Germany' })).toBeVisible();
    await expect(getItemRow(page, '5 Mark')).toBeChecked();
  }
});

test('a link opens its container on an offline start', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, COINS_SEED);
  const device = await openDevice(ana);
  await openCollection(device.page, 'Coins', 'Europe');
  await waitUntilSynced(device.page);
  await device.setOnline(false);

  await device.launchApp({
    link: `stowbook://collections/${coins.id}/containers/${coins.getContainerId('Japan')}`,
  });

  await expect(getItemRow(device.page, '100 Yen Phoenix')).toBeVisible();
});
