import { consumeRateLimit } from '@finish-tally/backend/middleware/rateLimits';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createContract, createInvoice } from '../../support/billingFixtures';
import { clockIn, createCompany, generateEmail } from '../../support/fixtures';
import { openTestSocket } from '../../support/openTestSocket';
import { createChangeOrder, createProposal } from '../../support/proposalFixtures';
import { uploadReceipt } from '../../support/receiptFixtures';
import { toInstant } from '../../support/testTime';
import { uploadLogo } from '../../support/uploadLogo';
import { IMAGE } from '../access/support/createRecords';
import { setUpRouteServer } from '../access/support/setUpRouteTests';

const server = await setUpRouteServer();
const contract = await createContract(server);
const { owner } = contract;

for (const [name, key, count] of [
  ['documentMailByCompany', owner.companyId, 100],
  ['imageUploadByUser', owner.id, 300],
  ['reportByUser', owner.id, 300],
]) {
  await Promise.all(range(count).map(() => consumeRateLimit(server.dependencies.database, name, key)));
}

function sendByEmail(resource: string, { id }) {
  return owner.post(`/${resource}/${id}/send`, { email: generateEmail() });
}

it.each([
  ["a proposal's email", async () => sendByEmail('proposals', await createProposal(contract))],
  ["a change order's email", async () => sendByEmail('change-orders', await createChangeOrder(contract))],
  ["an invoice's email", async () => sendByEmail('invoices', await createInvoice(contract, { amountCents: 100 }))],
  ["a receipt's photo", () => uploadReceipt(owner, IMAGE)],
  ['a logo', () => uploadLogo(owner)],
  ['a report', () => owner.get('/exports/receipts', { from: '2027-01-04', to: '2027-01-10', format: 'csv' })],
])('refuses %s past its rate limit', async (_title, sendRequest) => {
  await expect(sendRequest()).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
});

it('still makes a public link past the email limit', async () => {
  const { id } = await createProposal(contract);

  expect(await owner.post(`/proposals/${id}/send`)).toMatchObject({ status: 'sent' });
});

it("refuses a user's 51st socket", async () => {
  await Promise.all(range(50).map(() => openTestSocket(server, owner.token)));

  await expect(openTestSocket(server, owner.token)).rejects.toThrow('429');
});

it('refuses to move the start of an open entry back by more than 7 days', async () => {
  const company = await createCompany(server);
  const { id } = await clockIn(company, '2027-01-08 07:00');

  const edit = company.owner.patch(`/time-entries/${id}`, { clockIn: toInstant('2027-01-01 17:59') });

  await expect(edit).rejects.toMatchObject({ code: 'entry_too_long' });
});
