import { expect, it } from 'vitest';
import { createInvoice } from '../support/billingFixtures';
import { createContractor, createProposal } from '../support/proposalFixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

it.each([
  ['proposals', (contractor) => createProposal(contractor)],
  ['invoices', (contractor) => createInvoice(contractor, { amountCents: 100_000 })],
])('gives a client without an email the address that one of their %s is sent to', async (resource, createDocument) => {
  const contractor = await createContractor(server);
  const { owner, client } = contractor;
  await owner.patch(`/clients/${client.id}`, { email: null });

  await owner.post(`/${resource}/${(await createDocument(contractor)).id}/send`, { email: 'pat@example.com' });

  expect(await owner.get(`/clients/${client.id}`)).toMatchObject({ email: 'pat@example.com' });
});

it("keeps a client's email when an invoice is sent to another address", async () => {
  const contractor = await createContractor(server);
  const { owner, client } = contractor;
  const invoice = await createInvoice(contractor, { amountCents: 100_000 });

  await owner.post(`/invoices/${invoice.id}/send`, { email: 'bookkeeper@example.com' });

  expect(await owner.get(`/clients/${client.id}`)).toMatchObject({ email: client.email });
});
