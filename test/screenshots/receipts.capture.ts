import { setPreviewControl } from '../support/browserTest';
import { chooseFile } from '../support/chooseFile';
import { drawReceipt } from '../support/drawReceipt';
import { clockIn, createCompany } from '../support/fixtures';
import { PAINT_RECEIPT_LINES } from '../support/receiptFixtures';
import { test } from './screenshotTest';

async function createWorkingCompany(server) {
  const company = await createCompany(server);
  await clockIn(company, '2027-01-08 07:02');
  return company;
}

test('feed', async ({ page, t, seed, openScreen, capture }) => {
  const { maria, luis, pat } = seed.users;
  await openScreen(maria, '/receipts');
  await capture('receipts-feed');
  await page.getByRole('button', { name: t('receipts.anyStatus') }).click();
  await capture('receipts-feed-status');
  await openScreen(maria, `/receipts?userId=${pat.id}`);
  await capture('receipts-feed-no-matches');
  await openScreen(maria, `/receipts?view=owed&userId=${luis.id}`);
  await capture('receipts-feed-owed');
  await page.getByRole('button', { name: t('receipts.repayAll', { amount: '$45.70' }) }).click();
  await capture('receipts-feed-repay');
  await openScreen(maria, `/projects/${seed.projectIds.maple}?tab=receipts`);
  await capture('receipts-project-tab');
});

test('detail', async ({ page, t, seed, openScreen, capture }) => {
  for (const view of ['blank', 'duplicate', 'owed', 'unconfirmed']) {
    const { items } = await seed.users.maria.get('/receipts', { view });
    await openScreen(seed.users.maria, `/receipts/${items[0].id}`);
    await capture(`receipts-detail-${view}`);
  }
  await page.getByRole('button', { name: t('receiptPhoto.enlarge') }).click();
  await page.getByRole('button', { name: t('receiptPhoto.zoomIn') }).click();
  await capture('receipts-detail-zoom');
});

test('worker’s list @phone', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.luis, '/receipts');
  await capture('receipts-mine');
  await page.getByText(t('receiptFlags.repaid'), { exact: true }).click();
  await capture('receipts-detail-locked');
});

test('camera @phone', async ({ page, t, server, openScreen, capture }) => {
  const { worker } = await createWorkingCompany(server);
  await openScreen(worker, '/receipts/new');
  await capture('receipts-capture-camera');
  await page.getByRole('button', { name: t('camera.takePhoto') }).click();
  await page.getByText(t('receiptForm.readFromPhoto')).waitFor({ timeout: 60_000 });
  await capture('receipts-capture-review');
  await setPreviewControl(page, 'denyCamera', true);
  await page.getByRole('button', { name: t('camera.replacePhoto') }).click();
  await capture('receipts-capture-denied');
});

test('offline @phone', async ({ page, t, server, openScreen, capture }) => {
  const { worker } = await createWorkingCompany(server);
  await openScreen(worker, '/receipts');
  await capture('receipts-mine-empty');
  await setPreviewControl(page, 'offline', true);
  for (const exitLabel of [t('receiptForm.save'), t('common.back')]) {
    await page.getByRole('button', { name: t('receipts.add') }).click();
    await page.getByRole('button', { name: t('camera.takePhoto') }).click();
    await capture('receipts-capture-offline');
    await page.getByRole('button', { name: exitLabel }).click();
  }
  await capture('receipts-mine-offline');
});

test('file', async ({ page, t, server, openDashboard, capture, language }) => {
  const { owner } = await createCompany(server);
  await owner.patch('/me', { language });
  await openDashboard(owner, '/receipts/new');
  await page.getByRole('button', { name: t('receiptForm.save') }).click();
  await capture('receipts-capture-errors');

  await openDashboard(owner, '/receipts/new');
  await chooseFile(page, t('fileChooser.addPhoto'), Buffer.from('%PDF-1.7'));
  await capture('receipts-capture-rejected');
  await page.route('**/receipts/upload', () => undefined);
  await chooseFile(page, t('fileChooser.addPhoto'), await drawReceipt(PAINT_RECEIPT_LINES));
  await capture('receipts-capture-uploading', { isLoading: true });
});
