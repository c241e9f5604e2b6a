import { defineConfig } from '@playwright/test';
import { findChromium } from '../support/findChromium';

export default defineConfig({
  outputDir: '../../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    // A zone far from every test company's, so that code which uses the browser's zone fails.
    timezoneId: 'Pacific/Honolulu',
    launchOptions: { executablePath: findChromium() },
  },
});
