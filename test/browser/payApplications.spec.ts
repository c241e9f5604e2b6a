import { expect } from '@playwright/test';
import { createContract, createIssuedApplication, saveSchedule } from '../support/billingFixtures';
import { test } from '../support/browserTest';

test('a first application goes from the schedule of values to its invoice', async ({ page, server, openDashboard }) => {
  const { owner } = await createContract(server, { retainagePct: 10 });
  await openDashboard(owner, '/pay-applications');
  await page.getByRole('button', { name: 'New application' }).click();
  await page.getByRole('radio', { name: 'Maple St. repaint' }).click();

  await page.getByRole('textbox', { name: 'Item 1', exact: true }).fill('Walls');
  await page.getByRole('textbox', { name: 'Value of item 1' }).fill('10,000');
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await page.getByLabel('This period: Walls').fill('2000');
  await page.getByRole('button', { name: 'Save and review' }).click();
  await page.getByRole('button', { name: 'Issue', exact: true }).click();
  await page.getByRole('button', { name: 'Issue and create invoice' }).click();
  await page.getByRole('button', { name: 'Invoice #1' }).click();

  await expect(page.getByLabel('Balance due: $1,800.00')).toBeVisible();
});

test('the grid works from the keyboard and updates the summary', async ({ page, server, openDashboard }) => {
  const contract = await createContract(server, { retainagePct: 10 });
  await saveSchedule(contract);
  await openDashboard(contract.owner, `/pay-applications/next/${contract.project.id}`);

  await page.getByLabel('This period: Phase 1').click();
  await page.keyboard.type('1,500');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.type('500');
  await page.keyboard.press('Tab');
  await page.keyboard.type('50');

  await expect(page.getByLabel('This period: Phase 2')).toHaveValue('$1,500.00');
  await expect(page.getByLabel('Payment due now: $3,150.00').last()).toBeVisible();
});

test('a voided application is redone from its amounts', async ({ page, server, openDashboard }) => {
  const contract = await createContract(server);
  await saveSchedule(contract);
  const { id } = await createIssuedApplication(contract, [123_400]);
  await openDashboard(contract.owner, `/pay-applications/${id}`);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name: 'Void application' }).click();
  await page.getByRole('button', { name: 'Void application' }).click();
  await page.getByRole('button', { name: 'Redo' }).click();
  await page.getByLabel('This period: Phase 2').fill('100');
  await page.getByRole('button', { name: 'Save and review' }).click();

  await expect(page.getByRole('heading', { name: 'Pay application #2', exact: true })).toBeVisible();
  await expect(page.getByLabel('Payment due now: $1,334.00').first()).toBeVisible();
});

test('a saved draft keeps its amounts when it is edited', async ({ page, server, openDashboard }) => {
  const contract = await createContract(server);
  await saveSchedule(contract);
  await openDashboard(contract.owner, `/pay-applications/next/${contract.project.id}`);
  await page.getByLabel('This period: Phase 1').fill('700');
  await page.getByRole('button', { name: 'Save and review' }).click();

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await expect(page.getByLabel('This period: Phase 1')).toHaveValue('$700.00');
  await page.getByLabel('This period: Phase 2').fill('50');
  await page.getByRole('button', { name: 'Save and review' }).click();

  await page.getByRole('button', { name: 'Issue', exact: true }).waitFor();
  await expect(page.getByLabel('Payment due now: $750.00').first()).toBeVisible();
});
