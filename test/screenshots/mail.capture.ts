import { renderNotificationMail } from '@finish-tally/backend/services/notifications/renderNotificationMail';
import { createContract, createInvoice } from '../support/billingFixtures';
import { createCompany, createOwner, generateEmail } from '../support/fixtures';
import { addWorkDays, issueStatement } from '../support/payrollFixtures';
import { createContractor, createSignedProposal } from '../support/proposalFixtures';
import { createWebsiteClient, requestResetPath } from '../support/websiteFixtures';
import { test } from './screenshotTest';

test('invoice', async ({ server, language, captureMail }) => {
  const contract = await createContract(server);
  const { id } = await createInvoice(contract, { amountCents: 300_000, language });
  const email = generateEmail();
  await contract.owner.post(`/invoices/${id}/send`, { email });
  await captureMail('mail-invoice', email);
});

test('pay statement of a deactivated worker', async ({ server, language, captureMail }) => {
  const company = await createCompany(server);
  await company.worker.patch('/me', { language });
  await addWorkDays(company, '2027-01-04', [8, 8]);
  await company.owner.delete(`/users/${company.worker.id}`);
  await issueStatement(company);
  await captureMail('mail-pay-statement', company.worker.email, /statement|talón/i);
});

// The server sends this only after five real minutes, so it is rendered directly.
test('undelivered notification', async ({ page, server, language, capture }) => {
  const company = await createContractor(server, { language });
  await createSignedProposal(company);
  const { items } = await company.owner.get('/notifications');
  await page.setContent(renderNotificationMail(items[0], company.owner, server.url).html);
  await capture('mail-notification', { fullPage: true });
});

test('password reset', async ({ server, language, captureMail }) => {
  const owner = await createOwner(server, { language });
  await requestResetPath(server, owner);
  await captureMail('mail-password-reset', owner.email);
});

test('plan', async ({ server, language, captureMail }) => {
  const owner = await createOwner(server, { language });
  await createWebsiteClient(server, owner).submitForm('/account/plan');
  await captureMail('mail-plan', owner.email);
});
