import { expect } from '@playwright/test';
import { test } from '../support/browserTest';
import { chooseFile } from '../support/chooseFile';
import { drawReceipt } from '../support/drawReceipt';
import { createCompany } from '../support/fixtures';
import { addReceipt, getMaterialsCostCents, PAINT_RECEIPT_LINES, uploadReceipt } from '../support/receiptFixtures';

test('a file that the office chooses is read and added to the project', async ({ page, server, openDashboard }) => {
  const company = await createCompany(server);
  await openDashboard(company.owner, `/projects/${company.project.id}?tab=receipts`);
  await page.getByRole('button', { name: 'Add receipt' }).click();

  await chooseFile(page, 'Choose a photo of the receipt', await drawReceipt(PAINT_RECEIPT_LINES));
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('$84.37', { timeout: 60_000 });
  await page.getByRole('button', { name: 'Save receipt' }).click();

  await expect.poll(() => getMaterialsCostCents(company)).toBe(8437);
});

test('a photo is zoomed and dragged with a mouse', async ({ page, server, openDashboard }) => {
  const company = await createCompany(server);
  const { id } = await addReceipt(company, { amountCents: 8437 });
  await uploadReceipt(company.worker, await drawReceipt(PAINT_RECEIPT_LINES), id);
  await openDashboard(company.owner, `/receipts/${id}`);
  await page.getByRole('button', { name: 'Enlarge the photo' }).click();
  const image = page.getByRole('dialog').getByRole('img', { name: 'Receipt photo' });
  const getLeftEdge = async () => (await image.boundingBox()).x;

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect.poll(getLeftEdge).toBeLessThan(-100);

  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(900, 400, { steps: 8 });
  await expect.poll(getLeftEdge).toBeCloseTo(0, 0);
});

test('a reimbursement is settled from "Needs you"', async ({ page, server, openDashboard }) => {
  const company = await createCompany(server);
  await addReceipt(company, { amountCents: 9900 });
  await addReceipt(company, { amountCents: 1250, isReimbursable: true });
  await openDashboard(company.owner, '/today');

  await page.getByRole('button', { name: 'Pay back Luis Ortega' }).click();
  await page.getByRole('button', { name: 'Mark $12.50 as paid back' }).click();
  await page.getByRole('button', { name: 'Mark as paid back' }).click();

  await expect(page.getByRole('group', { name: 'Total: $0.00' })).toBeVisible();
});

test('deleting a receipt with unsaved edits returns to the feed', async ({ page, server, openDashboard }) => {
  const company = await createCompany(server);
  await addReceipt(company, { amountCents: 8437, vendor: 'Corner Hardware' });
  await openDashboard(company.owner, '/receipts');
  await page.getByRole('button', { name: 'Corner Hardware' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1');

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name: 'Delete receipt' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No receipts yet')).toBeVisible();
});
