import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT } from './dev/browser/chromium';
import { PREVIEW_URL } from './dev/browser/previewAddress';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 300_000,
  expect: { timeout: 45_000 },
  use: {
    ...PHONE_CONTEXT,
    baseURL: PREVIEW_URL,
    actionTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
