import { defineConfig } from '@playwright/test';
import { systemChromium } from './dev/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  // Some states are only there to be looked at.
  testMatch: process.env.SCREENSHOTS ? '*.{spec,pictures}.ts' : '*.spec.ts',
  globalSetup: './test/e2e/support/setup.ts',
  fullyParallel: true,
  workers: 3,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: systemChromium(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  },
});
