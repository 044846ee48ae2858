import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';
import type { TestOptions } from '../support/fixtures';

export default defineConfig<TestOptions>({
  ...baseConfig,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'phone-light', use: { screenSize: 'phone' } },
    { name: 'phone-dark', use: { screenSize: 'phone', colorScheme: 'dark' } },
    { name: 'small-light', use: { screenSize: 'smallPhone' } },
    { name: 'large-text', use: { screenSize: 'phone', fontScale: 2 } },
    { name: 'tablet-light', use: { screenSize: 'tablet' } },
    { name: 'tablet-dark', use: { screenSize: 'tablet', colorScheme: 'dark' } },
  ],
});
