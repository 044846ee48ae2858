import type { Page } from '@playwright/test';

import type { TestBackend } from '@dev/backend';

import { expect, FREEZER_SEED, seedCollection, signIn, test } from './support';

async function signInWithCode(
  page: Page,
  backend: TestBackend,
  email: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code instead' }).click();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await backend.mail.waitForCode(email));
  await page.getByRole('button', { name: 'Sign in with code' }).click();
}

test('signing up leads to an empty Collections tab', async ({ openDevice }) => {
  const { page } = await openDevice();

  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Silva');
  await page.getByRole('textbox', { name: 'Email' }).fill('ana@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText('No collections yet')).toBeVisible();
});

test('signing in ignores the case and spaces of the email', async ({
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, FREEZER_SEED);
  const { page } = await openDevice();

  await page.getByRole('textbox', { name: 'Email' }).fill(' Ana@Example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill(ana.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByText('14 items')).toBeVisible();
});

test('a code creates an account, and the app asks for a name', async ({
  backend,
  openDevice,
}) => {
  const { page } = await openDevice();

  await signInWithCode(page, backend, 'ana@example.com');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Silva');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('No collections yet')).toBeVisible();
});

test('a forgotten password is replaced after a code sign-in', async ({
  backend,
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  const { page } = await openDevice();
  await signInWithCode(page, backend, ana.email);

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await page
    .getByRole('textbox', { name: 'New password' })
    .fill('battery staple');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Your password is saved.')).toBeVisible();
  expect(
    (await signIn(backend.url, { ...ana, password: 'battery staple' })).id,
  ).toBe(ana.id);
});

test('signing out lasts through a restart', async ({
  createUser,
  openDevice,
}) => {
  const device = await openDevice(await createUser('Ana Silva'));
  const { page } = device;
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('New here?').waitFor();

  await device.launchApp();

  await expect(page.getByText('New here?')).toBeVisible();
});

test('deleting the account lists its collections and then ends it', async ({
  backend,
  createUser,
  openDevice,
}) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, FREEZER_SEED);
  const { page } = await openDevice(ana);

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(
    page.getByRole('button', { name: 'Transfer Freezer' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(ana.email);
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('New here?')).toBeVisible();
  await expect(page.getByText('Please sign in again')).toBeHidden();
  await expect(signIn(backend.url, ana)).rejects.toThrow('invalid_credentials');
});
