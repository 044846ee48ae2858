import type { Page } from '@playwright/test';

import {
  COINS_SEED,
  expect,
  type SeedCollection,
  seedCollection,
  test,
} from './support';
import {
  chooseInSheet,
  chooseMenuAction,
  getButton,
  listItemRowTexts,
  openCollection,
  sortBy,
  waitUntilSynced,
} from './support/browse';

const COIN_COUNT = 5000;

/** "Coin n" is worth n euros, and every tenth is gold. */
const LARGE_COINS_SEED: SeedCollection = {
  ...COINS_SEED,
  items: Array.from({ length: COIN_COUNT }, (_, index) => ({
    name: `Coin ${index + 1}`,
    containerPath: [`Album ${(index % 5) + 1}`],
    values: { Value: index + 1, Year: 1800 + (index % 200) },
    tags: [index % 10 === 0 ? 'gold' : 'silver'],
  })),
};

async function openAllItems(page: Page): Promise<void> {
  await openCollection(page, 'Coins');
  await chooseMenuAction(page, 'All items');
}

async function getFirstRowText(page: Page): Promise<string | undefined> {
  return (await listItemRowTexts(page))[0];
}

test('5,000 coins are sorted, filtered and totalled', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, LARGE_COINS_SEED);
  const { page } = await openDevice(ana);
  await openAllItems(page);
  await expect(
    page.getByRole('heading', { name: '5,000 items' }),
  ).toBeVisible();

  await sortBy(page, 'Value', 'Highest first');
  await getButton(page, 'Filter').click();
  await chooseInSheet(page, 'Value');
  await page.getByLabel('To', { exact: true }).fill('100');
  await chooseInSheet(page, 'Apply filter');
  await page.getByRole('checkbox', { name: 'gold' }).click();

  await expect(page.getByRole('heading', { name: '10 results' })).toBeVisible();
  await expect(page.getByText('Value €460.00')).toBeVisible();
  await expect.poll(() => getFirstRowText(page)).toContain('€91.00');
});

test('the sort and the grid are remembered after a restart', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, COINS_SEED);
  const device = await openDevice(ana);
  const { page } = device;
  await openAllItems(page);
  await sortBy(page, 'Year', 'Lowest first');
  await chooseMenuAction(page, 'Show as grid');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await device.launchApp();
  await openAllItems(page);

  await expect(getButton(page, 'Sort: Year, Lowest first')).toBeVisible();
  await expect(page.getByTestId('item-tile').first()).toContainText(
    '100 Francs Napoléon III',
  );
});

test('a change to all 5,000 coins is one Activity entry and one Undo', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const coins = await seedCollection(ana, LARGE_COINS_SEED);
  const countActivityEntries = async (): Promise<number> => {
    const { data } = await ana.api.GET('/collections/{id}/activity', {
      params: { path: { id: coins.id } },
    });
    return data?.entries.length ?? 0;
  };
  const initialEntryCount = await countActivityEntries();
  const device = await openDevice(ana);
  const { page } = device;
  await openAllItems(page);
  await device.setOnline(false);

  await chooseMenuAction(page, 'Select items');
  await getButton(page, 'Select all').click();
  await getButton(page, 'Set field').click();
  await chooseInSheet(page, 'Value');
  await page.getByLabel('Value', { exact: true }).fill('0.5');
  await chooseInSheet(page, 'Set value');
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Sync status: 10,000 pending')).toBeVisible();
  await device.setOnline(true);
  await waitUntilSynced(page);

  await expect(
    page.getByText('Value €12,502,500.00', { exact: true }),
  ).toBeVisible();
  expect(
    await countActivityEntries(),
    'one entry for the change and one for its Undo',
  ).toBe(initialEntryCount + 2);
});
