import type { Page } from '@playwright/test';

import {
  addMember,
  dragOnto,
  expect,
  FREEZER_SEED,
  seedCollection,
  test,
} from './support';
import {
  chooseMenuAction,
  getButton,
  listItemRowTexts,
  sortBy,
} from './support/browse';
import { getTextbox, openRow } from './support/catalogue';

/** From a collection's root container. */
async function startNewField(
  page: Page,
  label: string,
  type: string,
): Promise<void> {
  await chooseMenuAction(page, 'Settings');
  await openRow(page, 'Fields');
  await getButton(page, 'Add field').click();
  await getTextbox(page, 'Label').fill(label);
  await page
    .getByRole('combobox', { name: 'Type' })
    .selectOption({ label: type });
  await page.getByRole('switch', { name: 'Show in list' }).click();
}

async function saveFieldAndReturn(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await getButton(page, 'Back').click();
}

async function startNewItem(page: Page, name: string): Promise<void> {
  await getButton(page, 'Add item').first().click();
  await getTextbox(page, 'Name').fill(name);
}

test('acceptance 1: a new collection is listed with the OWNER badge and 0 items', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const { page } = await openDevice(ana);
  await expect(page.getByText('No collections yet')).toBeVisible();

  await getButton(page, 'New collection').last().click();
  await getTextbox(page, 'Name').fill('Coins');
  await getButton(page, 'Save').click();

  const secondDevice = await openDevice(ana);
  await expect(getButton(page, /^Coins 0 items OWNER/i)).toBeVisible();
  await expect(
    getButton(secondDevice.page, /^Coins 0 items OWNER/i),
  ).toBeVisible();
});

test('acceptance 3: a mandatory number field is demanded, and formatted in the list', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, { name: 'Coins' });
  const { page } = await openDevice(ana);
  await openRow(page, 'Coins');
  await startNewField(page, 'Value', 'Number');
  await page.getByRole('switch', { name: 'Mandatory' }).click();
  await getTextbox(page, 'Prefix').fill('€');
  await getButton(page, 'Increase Decimals').click();
  await getButton(page, 'Increase Decimals').click();
  await saveFieldAndReturn(page);

  await startNewItem(page, '20 Francs');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Value is required.');
  await getTextbox(page, 'Value').fill('1234.5');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^20 Francs/)).toContainText('€1,234.50');
});

test('acceptance 4: dates shown as years sort chronologically, with the blank last', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, { name: 'Coins' });
  const { page } = await openDevice(ana);
  await openRow(page, 'Coins');
  await startNewField(page, 'Struck', 'Date');
  await getTextbox(page, 'Date pattern').fill('yyyy');
  await saveFieldAndReturn(page);
  for (const [name, date] of Object.entries({
    'Coin A': '',
    'Coin B': '2001-05-02',
    'Coin C': '1999-01-01',
  })) {
    await startNewItem(page, name);
    await getTextbox(page, 'Struck').fill(date);
    await getButton(page, 'Save').click();
  }

  await sortBy(page, 'Struck', 'Earliest first');

  await expect
    .poll(() => listItemRowTexts(page))
    .toEqual([
      expect.stringMatching(/Coin C.*1999/),
      expect.stringMatching(/Coin B.*2001/),
      expect.stringMatching(/Coin A\D*$/),
    ]);
});

test('a date stays the same across time zones and repeated saves', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, {
    name: 'Coins',
    fields: [{ label: 'Bought', type: 'date' }],
  });
  const eastern = await openDevice(ana, { timezoneId: 'Pacific/Kiritimati' });
  await openRow(eastern.page, 'Coins');
  await startNewItem(eastern.page, 'Écu');
  await getButton(eastern.page, 'Bought, Choose a date').click();
  await eastern.page.getByLabel('Calendar').fill('2024-03-01');
  await getButton(eastern.page, 'Save').click();

  const { page } = await openDevice(ana, { timezoneId: 'Pacific/Honolulu' });
  await openRow(page, 'Coins');
  await openRow(page, 'Écu');
  for (const description of ['First', 'Second', 'Third']) {
    await getButton(page, 'Edit').click();
    await getTextbox(page, 'Description').fill(description);
    await getButton(page, 'Save').click();
    await expect(getButton(page, 'Save')).toBeHidden();
  }

  await expect(page.getByText('01 Mar 2024')).toBeVisible();
});

test("saving from a stale editor keeps another member's change", async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const coins = await seedCollection(ana, {
    name: 'Coins',
    items: [{ name: 'Écu' }],
  });
  await addMember(ana, coins.id, ben, 'WRITE');
  const anaDevice = await openDevice(ana);
  const benDevice = await openDevice(ben);
  for (const { page } of [anaDevice, benDevice]) {
    await openRow(page, 'Coins');
    await openRow(page, 'Écu');
    await getButton(page, 'Edit').click();
  }

  await anaDevice.setOnline(false);
  await getTextbox(benDevice.page, 'Name').fill('Silver écu');
  await getButton(benDevice.page, 'Save').click();
  await getTextbox(anaDevice.page, 'Description').fill('From the spring fair');
  await getButton(anaDevice.page, 'Save').click();
  await anaDevice.setOnline(true);

  for (const { page } of [anaDevice, benDevice]) {
    await expect(
      page.getByRole('heading', { name: 'Silver écu' }),
    ).toBeVisible();
    await expect(page.getByText('From the spring fair')).toBeVisible();
  }
});

test('an open editor returns with its text after the session expires', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, { name: 'Coins' });
  const { page } = await openDevice(ana);
  await openRow(page, 'Coins');
  await startNewItem(page, 'Écu');

  // A new password ends the user's other sessions.
  const newPassword = 'battery staple';
  await ana.api.PUT('/account/password', {
    body: { currentPassword: ana.password, newPassword },
  });
  await getTextbox(page, 'Password').fill(newPassword);
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Écu/)).toBeVisible();
});

test('deleting an item in its editor returns to the list', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, {
    name: 'Coins',
    items: [{ name: 'Écu' }, { name: 'Sou' }],
  });
  const { page } = await openDevice(ana);
  await openRow(page, 'Coins');
  await openRow(page, 'Écu');
  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Description').fill('Unsaved text');

  await getButton(page, 'Delete item').click();

  await expect(getButton(page, /^Sou/)).toBeVisible();
  await expect(getButton(page, /^Écu/)).toBeHidden();
});

test('dragging a field reorders it', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, FREEZER_SEED);
  const { page } = await openDevice(ana);
  await openRow(page, 'Freezer');
  await chooseMenuAction(page, 'Settings');
  await openRow(page, 'Fields');

  await dragOnto(
    getButton(page, 'Reorder Use by'),
    getButton(page, 'Reorder Portions'),
  );

  await expect(getButton(page, /^(Portions|Frozen on|Use by)/)).toContainText([
    'Use by',
    'Portions',
    'Frozen on',
  ]);
});

test('typing its name deletes a collection for every member', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const ben = await createUser('Ben Okafor');
  const freezer = await seedCollection(ana, FREEZER_SEED);
  await addMember(ana, freezer.id, ben, 'WRITE');
  const benDevice = await openDevice(ben);
  await openRow(benDevice.page, 'Freezer');
  const { page } = await openDevice(ana);
  await openRow(page, 'Freezer');
  await chooseMenuAction(page, 'Settings');

  await getButton(page, 'Delete collection').click();
  await getTextbox(page, 'Collection name').fill('Freezer');
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No collections yet')).toBeVisible();
  await expect(benDevice.page.getByText('No collections yet')).toBeVisible();
});
