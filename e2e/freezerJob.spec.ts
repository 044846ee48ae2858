import type { Locator, Page } from '@playwright/test';

import {
  addMember,
  expect,
  FREEZER_SEED,
  seedCollection,
  test,
} from './support';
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

function getMinusButton(page: Page, itemName: string): Locator {
  return getButton(page, `Decrease Portions of ${itemName}`);
}

/** The stepper's text between its two buttons. */
function getPortionCount(page: Page, itemName: string): Locator {
  return getMinusButton(page, itemName).locator('..').getByText(/^\d+$/);
}

test('two people take a portion offline with one tap each, and both count', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const freezer = await seedCollection(ana, FREEZER_SEED);
  await addMember(ana, freezer.id, ben, 'WRITE');
  const devices = [await openDevice(ana), await openDevice(ben)];

  for (const device of devices) {
    await openCollection(device.page, 'Freezer', 'Kitchen', 'Top drawer');
    await device.setOnline(false);
    await getMinusButton(device.page, 'Bolognese sauce').click();
    await expect(getPortionCount(device.page, 'Bolognese sauce')).toHaveText(
      '3',
    );
  }
  for (const device of devices) {
    await device.setOnline(true);
  }

  for (const { page } of devices) {
    await expect(getPortionCount(page, 'Bolognese sauce')).toHaveText('2');
  }
});

test('the last portion removes the item for both people', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const freezer = await seedCollection(ana, FREEZER_SEED);
  await addMember(ana, freezer.id, ben, 'WRITE');
  const { page: anaPage } = await openDevice(ana);
  const { page: benPage } = await openDevice(ben);
  await openCollection(anaPage, 'Freezer', 'Kitchen', 'Top drawer');
  await openCollection(benPage, 'Freezer', 'Kitchen', 'Top drawer');

  await getItemRow(anaPage, 'Sourdough loaf').waitFor();

  await getMinusButton(benPage, 'Sourdough loaf').click();
  await chooseInSheet(benPage, 'Remove');
  await expect(getItemRow(anaPage, 'Sourdough loaf')).toBeHidden();
});

test('a batch of meals goes into one drawer, and the one that is due is listed', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, FREEZER_SEED);
  const { page } = await openDevice(ana);
  await openCollection(page, 'Freezer', 'Garage chest');

  await getButton(page, 'Add item').click();
  await page.getByLabel('Name', { exact: true }).fill('Chilli');
  await page.getByLabel('Portions', { exact: true }).fill('5');
  await getButton(page, 'Save and add another').click();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('');
  await page.getByLabel('Name', { exact: true }).fill('Fish pie');
  await getButton(page, 'Save').click();

  await expect(getPortionCount(page, 'Chilli')).toHaveText('5');
  await expect(getItemRow(page, 'Fish pie')).toBeVisible();
  await expect(getItemRow(page, 'Salmon fillets')).toContainText(/Due/);
  await chooseMenuAction(page, 'Due');
  await expect(page.getByText('Pumpkin soup')).toBeVisible();
});

test("a drawer's 30 items move in five taps", async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, {
    name: 'Freezer',
    containers: [{ path: ['Garage', 'Chest'] }],
    items: Array.from({ length: 30 }, (_, index) => ({
      name: `Meal ${index + 1}`,
      containerPath: ['Drawer'],
    })),
  });
  const { page } = await openDevice(ana);
  await openCollection(page, 'Freezer', 'Drawer');

  await getButton(page, 'More actions').click();
  await chooseInSheet(page, 'Select items');
  await getButton(page, 'Select all').click();
  await getButton(page, 'Move').click();
  await chooseInSheet(page, 'Chest');

  await expect(getItemRows(page)).toHaveCount(0);
  await waitUntilSynced(page);
  await getButton(page, 'Back').click();
  await expect(getContainerRow(page, 'Garage')).toHaveAccessibleName(
    'Garage, 30 items',
  );
});
