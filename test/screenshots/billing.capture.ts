import { addMaterialCost, createContract, createInvoice, createSentInvoice } from '../support/billingFixtures';
import { addEntry, clockIn, createCompany, createOwner } from '../support/fixtures';
import { createApprovedChangeOrder } from '../support/proposalFixtures';
import { test } from './screenshotTest';

test('invoice lists', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/invoices');
  await capture('invoices');
  await page.getByRole('button', { name: t('invoices.newInvoice') }).click();
  await capture('invoices-choose-project');
  for (const projectName of ['maple', 'unit12', 'oakview']) {
    await openScreen(seed.users.maria, `/projects/${seed.projectIds[projectName]}?tab=invoices`);
    const latestInvoice = page.getByText(/^#10\d\d /).first();
    await latestInvoice.scrollIntoViewIfNeeded();
    await capture(`invoices-tab-${projectName}`);
    await latestInvoice.click({ position: { x: 4, y: 4 } });
    await capture(`invoice-${projectName}`);
  }
});

test('no invoices', async ({ server, openScreen, capture }) => {
  await openScreen(await createOwner(server), '/invoices');
  await capture('invoices-empty');
});

test('invoice editor', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, `/invoices/new/${seed.projectIds.maple}`);
  await page.getByRole('textbox', { name: t('invoiceForm.drawAmount') }).fill('800');
  await capture('invoice-new-draw');
  await page.getByRole('textbox', { name: t('invoiceForm.drawAmount') }).fill('4,000');
  await page.getByRole('button', { name: t('billing.saveAndReview') }).click();
  await capture('invoice-new-draw-over-cap');
  await openScreen(seed.users.maria, `/invoices/new/${seed.projectIds.unit12}`);
  await page
    .getByRole('button', { name: t('invoiceForm.chooseItems') })
    .first()
    .click();
  await capture('invoice-new-work');
  await page.getByText('English').scrollIntoViewIfNeeded();
  await capture('invoice-new-terms');
});

test('work that needs attention', async ({ server, openScreen, capture }) => {
  const company = await createCompany(server);
  const receipt = await addMaterialCost(company, 8437);
  const { id } = await createSentInvoice(company, { type: 'tm' });
  await company.owner.patch(`/receipts/${receipt.id}`, { amountCents: 4837 });
  await addEntry(company, '2027-01-05 07:00', '15:00');
  await clockIn(company, '2027-01-08 07:00');
  await addMaterialCost(company, null);
  await openScreen(company.owner, `/invoices/new/${company.project.id}`);
  await capture('invoice-new-work-warnings');
  await openScreen(company.owner, `/invoices/${id}`);
  await capture('invoice-review');
});

test('draft, payment and retainage', async ({ page, t, server, openScreen, capture }) => {
  const contract = await createContract(server, { contractBaseCents: 123_456_789, retainagePct: 10 });
  const { id } = await createInvoice(contract, { contractPct: 100 });
  await openScreen(contract.owner, `/invoices/${id}`);
  await capture('invoice-draft');
  await page.getByRole('button', { name: t('invoices.sendEmail') }).click();
  await capture('invoice-email');
  await contract.owner.post(`/invoices/${id}/send`);
  await openScreen(contract.owner, `/invoices/${id}/payment`);
  await capture('invoice-payment');
  await createApprovedChangeOrder(contract, { amountCents: -30_000 });
  await openScreen(contract.owner, `/invoices/new/${contract.project.id}`);
  await capture('invoice-new-retainage');
  await page.getByRole('radio', { name: t('invoices.type.draw') }).click();
  await capture('invoice-new-overbilled');
});

test('pay applications @desktop', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/pay-applications');
  await capture('pay-applications');
  await page.getByText('Oakview Dental #2').click();
  await capture('pay-application');
  await openScreen(seed.users.maria, `/pay-applications/next/${seed.projectIds.oakview}`);
  const workCells = page.getByRole('textbox', { name: t('payApplications.columns.currentWorkCents') });
  await workCells.nth(2).fill('2,240');
  await capture('pay-application-new');
  await workCells.nth(3).fill('12,50');
  await workCells.nth(4).fill('9000');
  await capture('pay-application-new-errors');
});

test('first pay application @desktop', async ({ page, t, server, openScreen, capture }) => {
  const contract = await createContract(server, { retainagePct: 10 });
  await createSentInvoice(contract, { amountCents: 300_000 });
  await openScreen(contract.owner, '/pay-applications');
  await capture('pay-applications-empty');
  await openScreen(contract.owner, `/pay-applications/next/${contract.project.id}`);
  await page.getByRole('textbox').nth(0).fill('Walls, two coats');
  await page.getByRole('textbox').nth(1).fill('6600');
  await capture('pay-application-schedule');
  await page.getByRole('textbox').nth(1).fill('10000');
  await page.getByRole('button', { name: t('scheduleOfValues.saveAndContinue') }).click();
  await page.getByRole('textbox', { name: t('payApplications.columns.currentWorkCents') }).fill('2000');
  await capture('pay-application-first');
  await page.getByRole('button', { name: t('billing.saveAndReview') }).click();
  await capture('pay-application-draft');
  await page.getByRole('button', { name: t('payApplications.issue') }).click();
  await capture('pay-application-issue');
});
