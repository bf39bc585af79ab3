import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test',
  globalSetup: './test/support/databases.ts',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'browser', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screens/screenshots.ts' },
  ],
});
