import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/support/browser.ts';

export default defineConfig({
  testDir: 'test/e2e',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: { ...PHONE_CONTEXT_OPTIONS, launchOptions: getLaunchOptions() },
});
