import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/serve.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 10_000 },
  use: {
    // Set by the global setup, before any worker reads this file.
    baseURL: process.env.BARWRIGHT_URL,
    launchOptions,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: 'only-on-failure',
  },
});
