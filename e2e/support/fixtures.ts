import type { BrowserContext, BrowserContextOptions } from '@playwright/test';
import { expect, test as baseTest } from '@playwright/test';

import type { TestBackend } from '@dev/backend';
import { startTestBackend } from '@dev/backend';
import { servePreview } from '@dev/preview/previewServer';
import type { Account } from '@dev/seed';
import { signIn, signUp, signUpVerified } from '@dev/seed';

import { Device } from './Device';
import { emulateFontScale } from './fontScale';
import type { ScreenSizeName } from './screenSizes';

export interface DeviceOptions extends Pick<
  BrowserContextOptions,
  'locale' | 'timezoneId'
> {
  screenSize?: ScreenSizeName;
}

export interface TestOptions {
  /** The size of a device that names none. */
  screenSize: ScreenSizeName;
  /** The text size setting of every device; 1 is the default size. */
  fontScale: number;
  /** Added to the server's environment. */
  serverSettings: Record<string, string>;
}

interface Fixtures {
  /** The real server, with a database of its own for each test. */
  backend: TestBackend;
  /** `createUser('Ana Silva')` signs up and verifies `ana@example.com`. */
  createUser(
    displayName: string,
    options?: { isVerified?: boolean },
  ): Promise<Account>;
  /** Starts the app on a new device, signed in as `account` if one is given. */
  openDevice(account?: Account, options?: DeviceOptions): Promise<Device>;
}

export const test = baseTest.extend<TestOptions & Fixtures>({
  screenSize: ['phone', { option: true }],
  fontScale: [1, { option: true }],
  serverSettings: [{}, { option: true }],

  async backend({ serverSettings }, provide, testInfo) {
    const backend = await startTestBackend(serverSettings);
    await provide(backend);
    await backend.stop();
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server.log', { body: backend.getLog() });
    }
  },

  async createUser({ backend }, provide) {
    await provide((displayName, { isVerified = true } = {}) => {
      const email = `${displayName.split(' ')[0]}@example.com`.toLowerCase();
      const login = { displayName, email, password: 'correct horse' };
      return isVerified
        ? signUpVerified(backend.url, backend.mail, login)
        : signUp(backend.url, login);
    });
  },

  async openDevice(
    { backend, browser, fontScale, screenSize: defaultSize },
    provide,
  ) {
    const preview = await servePreview(backend.url);
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: unknown[] = [];

    await provide(async (account, options = {}) => {
      const { screenSize = defaultSize, ...contextOptions } = options;
      const isTextScaled = fontScale !== 1;
      const context = await browser.newContext({
        ...contextOptions,
        isMobile: isTextScaled,
      });
      contexts.push(context);
      if (isTextScaled) {
        await emulateFontScale(context, fontScale);
      }
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error.stack));
      const device = new Device(page, preview.url, fontScale);
      await device.setScreenSize(screenSize);
      if (account) {
        const { session } = await signIn(backend.url, account);
        await device.launchApp({ session: JSON.stringify(session) });
      } else {
        await device.launchApp();
      }
      return device;
    });

    await Promise.all(contexts.map(context => context.close()));
    await preview.stop();
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
