import { test } from './screenshotTest';

test('settings', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/settings');
  await capture('settings');
  await page.getByRole('button', { name: t('settings.editDetails') }).click();
  await capture('settings-company');
  await openScreen(seed.users.maria, '/settings/pay-rules');
  await capture('settings-pay-rules');
  await page.getByRole('button', { name: t('settings.overtimeRule') }).click();
  await capture('settings-overtime-rule');
});
