import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // The worker would answer for the server in tests of a lost connection; its own test allows it.
    serviceWorkers: 'block',
  },
});
