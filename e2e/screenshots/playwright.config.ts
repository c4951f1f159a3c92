import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.shots.ts',
  globalSetup: '../harness/global-setup.ts',
  outputDir: '../../test-results',
  timeout: 400_000,
});
