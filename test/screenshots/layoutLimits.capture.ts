import { addMaterialCost, createSentInvoice } from '../support/billingFixtures';
import { addEntry, clockIn, createCompany } from '../support/fixtures';
import { test } from './screenshotTest';

const LONG_PROJECT_NAME = 'Riverside Community Library, second-floor reading room walls';
const IPHONE_INSETS = { top: 47, bottom: 34 };

test('a 60-character name and $1,234,567.89', async ({ server, openScreen, capture }) => {
  const company = await createCompany(server, {
    worker: { name: 'María Guadalupe Hernández Villanueva' },
    project: { name: LONG_PROJECT_NAME, contractBaseCents: 123_456_789 },
  });
  const { owner, worker, project } = company;
  await addEntry(company, '2027-01-07 07:00', '15:00');
  await clockIn(company, '2027-01-08 07:02');
  await addMaterialCost(company, 9_876_543);
  await createSentInvoice(company, { contractPct: 100 });

  for (const section of ['clock', 'time-log']) {
    await openScreen(worker, `/${section}`);
    await capture(`limits-${section}`);
  }
  for (const section of ['today', 'projects', 'receipts', 'invoices']) {
    await openScreen(owner, `/${section}`);
    await capture(`limits-${section}`);
  }
  await openScreen(owner, `/projects/${project.id}`);
  await capture('limits-project');
});

test('a notch and a home bar @phone', async ({ page, context, t, server, openScreen, capture }) => {
  const { owner, worker, project } = await createCompany(server);
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: IPHONE_INSETS });

  await openScreen(worker, '/clock');
  await capture('safe-area-tabs');
  await page.getByRole('button', { name: t('clock.clockIn') }).click();
  await page.getByRole('button', { name: t('clock.switchJob') }).click();
  await capture('safe-area-sheet');
  await openScreen(owner, `/projects/${project.id}/edit`);
  await capture('safe-area-form');
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('safe-area-snackbar');
  await openScreen(owner, `/projects/${project.id}`);
  await capture('safe-area-fab');
});
