import { defineConfig } from '@playwright/test';
import browserConfig from '../browser/playwright.config';

const PHONE_VIEWPORT = { width: 390, height: 844 };

// A capture whose title has @phone or @desktop runs only at that size.
export default defineConfig({
  ...browserConfig,
  testMatch: '*.capture.ts',
  projects: [
    { name: 'light', grepInvert: /@desktop/, use: { viewport: PHONE_VIEWPORT } },
    { name: 'dark', grepInvert: /@desktop/, use: { viewport: PHONE_VIEWPORT, colorScheme: 'dark' } },
    { name: 'spanish', grepInvert: /@desktop/, use: { viewport: { width: 320, height: 640 }, locale: 'es-US' } },
    { name: 'desktop', grepInvert: /@phone/, use: { viewport: { width: 1320, height: 880 } } },
  ],
});
