import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './dev/stack/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/harness/global-setup.ts',
  // A test encodes and decodes video in several pages, which takes the cores of a small machine.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions,
    // Without this permission, ICE candidates have mDNS host names, and the media server would send
    // multicast queries to the network.
    permissions: ['microphone'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
