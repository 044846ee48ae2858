import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { getLaunchOptions } from '@dev/preview/chromium';

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
};
