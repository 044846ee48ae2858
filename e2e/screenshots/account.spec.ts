import {
  captureScene,
  COINS_SEED,
  FREEZER_SEED,
  seedCollection,
  test,
} from '../support';
import { getButton } from '../support/browse';
import { getTextbox } from '../support/catalogue';

test('signing in', async ({ backend, createUser, openDevice }) => {
  await createUser('Ana Silva');
  const device = await openDevice();
  const { page } = device;
  const signInButton = page.getByRole('button', { name: /^Sign in/ });
  await captureScene(page, 'sign-in');

  await page.getByRole('textbox', { name: 'Email' }).fill('ana@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('wrong horse');
  await signInButton.click();
  await page.getByText('Wrong email or password.').waitFor();
  await captureScene(page, 'sign-in-refused');

  await device.setOnline(false);
  await signInButton.click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScene(page, 'sign-in-unreachable');

  await device.setOnline(true);
  await page.getByRole('textbox', { name: 'Email' }).fill('ben@example.com');
  await page.getByRole('button', { name: 'Email me a code instead' }).click();
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await backend.mail.waitForCode('ben@example.com'));
  await captureScene(page, 'sign-in-code');

  await signInButton.click();
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await captureScene(page, 'choose-name');
});

test('signing up', async ({ openDevice }) => {
  const { page } = await openDevice();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
  await captureScene(page, 'sign-up-errors');
});

test('the account', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  await seedCollection(ana, FREEZER_SEED);
  await seedCollection(ana, COINS_SEED);
  const { page } = await openDevice(ana);
  await page.getByRole('tab', { name: 'Account' }).click();
  await captureScene(page, 'account');

  await getButton(page, /^Name/).click();
  await captureScene(page, 'account-name');

  await getButton(page, 'Cancel').click();
  await page.getByRole('button', { name: 'Change password' }).click();
  await captureScene(page, 'account-password');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScene(page, 'account-delete');

  await getButton(page, 'Delete my account').click();
  await getTextbox(page, 'Email').fill('ben@example.com');
  await getButton(page, 'Delete').click();
  await captureScene(page, 'account-delete-prompt');
});

test('an account with a long name, offline', async ({
  createUser,
  openDevice,
}) => {
  const user = await createUser(
    'Maximiliana-Alexandrina von Hohenzollern-Sigmaringen',
  );
  const device = await openDevice(user);
  const { page } = device;
  await page.getByRole('tab', { name: 'Account' }).click();
  await device.setOnline(false);
  await captureScene(page, 'account-offline-long-text');

  await getButton(page, 'Change password').click();
  await getTextbox(page, 'Current password').fill(user.password);
  await getTextbox(page, 'New password').fill('battery staple');
  await getButton(page, 'Save').click();
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'account-password-offline');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Delete account').click();
  await captureScene(page, 'account-delete-offline');
});

test('an expired session', async ({ createUser, openDevice }) => {
  const ana = await createUser('Ana Silva');
  const { page } = await openDevice(ana);
  await page.getByText('No collections yet').waitFor();
  await page.route('**/collections', route =>
    route.fulfill({
      status: 401,
      json: { code: 'session_expired', message: '' },
    }),
  );
  await page.reload();
  await page.getByText('Please sign in again').waitFor();
  await captureScene(page, 'sign-in-expired');
});
