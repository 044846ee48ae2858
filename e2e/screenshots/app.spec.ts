import { captureScene, expect, test } from '../support';

test('starting', async ({ createUser, openDevice }) => {
  const device = await openDevice(await createUser('Ana Silva'));
  const { page } = device;
  // The preview assigns `window.stowbook` before it renders. A keychain that never answers holds the start.
  await page.addInitScript(() => {
    let services: Window['stowbook'];
    Object.defineProperty(window, 'stowbook', {
      get: () => services,
      set(value: Window['stowbook']) {
        services = value;
        services.keychain.getToken = () => new Promise(() => {});
      },
    });
  });

  await device.launchApp();

  await expect(page.getByLabel('Opening Stowbook')).toBeVisible();
  await captureScene(page, 'app-starting');
});

test('a screen that fails to render', async ({ createUser, openDevice }) => {
  const { page } = await openDevice(await createUser('Ana Silva'));
  await expect(page.getByText('No collections yet')).toBeVisible();
  // The Account screen reads the version while it renders.
  await page.evaluate(() => {
    Object.defineProperty(window.stowbook, 'appVersion', {
      get() {
        throw new Error('Injected rendering failure');
      },
    });
  });

  await page.getByLabel('Account').click();

  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScene(page, 'app-crashed');
});
