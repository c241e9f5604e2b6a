import { expect } from '@playwright/test';
import { test } from '../support/browserTest';

test('shows a progress bar until its script has loaded', async ({ page, server }) => {
  await page.route('**/_expo/**', (route) => route.abort());

  await page.goto(`${server.url}/app`);

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});
