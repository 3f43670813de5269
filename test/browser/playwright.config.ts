import { defineConfig } from '@playwright/test';
import { launchOptions, phoneScreen } from './harness/chromium.ts';

export default defineConfig({
  // The tour is by far the longest test, so it starts first.
  projects: [
    { name: 'tour', testMatch: 'everyScreen.spec.ts' },
    { name: 'flows', testMatch: '*.spec.ts', testIgnore: 'everyScreen.spec.ts' },
  ],
  outputDir: '../../test-results',
  globalSetup: './harness/globalSetup.ts',
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...phoneScreen,
    launchOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
