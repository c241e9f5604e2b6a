import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createContract, createInvoice, createSentInvoice } from '../../support/billingFixtures';
import { generateEmail } from '../../support/fixtures';
import { hasPdfImage, readPdfPages } from '../../support/readDocuments';
import { setUpTestServer, waitForMail } from '../../support/setUpTestServer';
import { uploadLogo } from '../../support/uploadLogo';

const server = await setUpTestServer();
let contract, owner, invoicePath;
beforeEach(async () => {
  contract = await createContract(server);
  owner = contract.owner;
  const input = { amountCents: 200_000, dueDate: '2027-01-10', paymentInstructions: 'Pay by check.' };
  invoicePath = `/invoices/${(await createSentInvoice(contract, input)).id}`;
});

const recordPayment = (input = {}) => owner.post(`${invoicePath}/payments`, input);
const readPdfText = async (path: string) => (await readPdfPages(await owner.download(`${path}/pdf`))).join('\n');

async function emailInvoice() {
  const email = generateEmail();
  await owner.post(`${invoicePath}/send`, { email });
  return waitForMail(server, email, /^Invoice #1 from Brightside Painting$/);
}

async function assignNewClient(name: string) {
  const { id: clientId } = await owner.post('/clients', { name });
  await owner.patch(`/projects/${contract.project.id}`, { clientId });
}

describe('a sent invoice', () => {
  it('cannot be edited', async () => {
    await expect(owner.put(invoicePath, { type: 'draw', amountCents: 1 })).rejects.toMatchObject({
      code: 'invoice_locked',
    });
  });

  it('cannot be deleted', async () => {
    await expect(owner.delete(invoicePath)).rejects.toMatchObject({ code: 'invoice_locked' });
  });

  it('is immutable in the database', async () => {
    const invoices = server.dependencies.database('invoices').where({ projectId: contract.project.id });
    await expect(invoices.update({ subtotalCents: 1 })).rejects.toMatchObject({ constraint: 'invoice_locked' });
  });

  it('prints the project’s name as it was when sent', async () => {
    await owner.patch(`/projects/${contract.project.id}`, { name: 'Renamed' });
    expect(await readPdfText(invoicePath)).toContain('Maple St. repaint');
  });

  it('prints the logo with which it was sent', async () => {
    await uploadLogo(owner);
    const { id } = await createSentInvoice(contract, { amountCents: 100 });

    await owner.delete('/company/logo');

    expect(hasPdfImage(await owner.download(`/invoices/${id}/pdf`))).toBe(true);
  });

  it('stays listed under its client when the project gets another', async () => {
    await assignNewClient('Harper family');
    await createSentInvoice(contract, { amountCents: 100 });

    await assignNewClient('Oakline Builders');

    expect((await owner.get('/invoices')).items[0].clientName).toBe('Harper family');
  });

  it('is emailed with its due date and payment instructions', async () => {
    expect((await emailInvoice()).text).toContain('Payment is due by January 10, 2027.\n\nPay by check.');
  });

  it('is attached to its email as a PDF', async () => {
    const [attachment] = (await emailInvoice()).attachments;

    expect(attachment.headers.get('content-type').value).toBe('application/pdf');
    expect((await readPdfPages(attachment.content))[0]).toContain('Balance due $2,000.00');
  });

  it('cannot be sent again once void', async () => {
    await owner.post(`${invoicePath}/void`);
    await expect(owner.post(`${invoicePath}/send`)).rejects.toMatchObject({ code: 'invoice_void' });
  });
});

describe('a draft', () => {
  it('keeps its calendar dates through repeated saves', async () => {
    let draft = await createInvoice(contract, { contractPct: 10, issueDate: '2027-03-01', dueDate: '2027-03-31' });
    for (let saveCount = 0; saveCount < 3; saveCount++) draft = await owner.put(`/invoices/${draft.id}`, draft);

    expect(await readPdfText(`/invoices/${draft.id}`)).toMatch(/March 1, 2027[^]*March 31, 2027/);
  });

  it('cannot be due before today, its default date', async () => {
    await expect(createInvoice(contract, { contractPct: 10, dueDate: '2027-01-07' })).rejects.toMatchObject({
      code: 'due_before_issue',
    });
  });

  it('takes no payment', async () => {
    const { id } = await createInvoice(contract, { contractPct: 10 });
    await expect(owner.post(`/invoices/${id}/payments`)).rejects.toMatchObject({ code: 'invoice_not_sent' });
  });
});

describe('payments', () => {
  it('keep the status current as they are added and removed', async () => {
    const afterFirst = await recordPayment({ amountCents: 50_000 });
    const afterSecond = await recordPayment({ amountCents: 150_000 });
    await owner.delete(`/invoice-payments/${afterFirst.payments[0].id}`);

    expect([afterFirst, afterSecond, await owner.get(invoicePath)]).toMatchObject([
      { status: 'sent', balanceCents: 150_000 },
      { status: 'paid', balanceCents: 0 },
      { status: 'sent', balanceCents: 50_000 },
    ]);
  });

  it('default to the balance', async () => {
    await recordPayment({ amountCents: 50_000, date: '2027-01-07' });
    expect((await recordPayment()).payments[1]).toMatchObject({ amountCents: 150_000, date: '2027-01-08' });
  });

  it.each([200_001, -1])('refuse %i cents on a balance of 200000', async (amountCents) => {
    await expect(recordPayment({ amountCents })).rejects.toMatchObject({ code: 'payment_exceeds_balance' });
  });

  it('are recorded once when retried', async () => {
    const payment = { id: randomUUID(), amountCents: 50_000 };
    await Promise.all([recordPayment(payment), recordPayment(payment)]);
    expect(await owner.get(invoicePath)).toMatchObject({ paidCents: 50_000 });
  });

  it('keep their invoice from being voided', async () => {
    await recordPayment({ amountCents: 100 });
    await expect(owner.post(`${invoicePath}/void`)).rejects.toMatchObject({ code: 'invoice_has_payments' });
  });
});

describe('the company list', () => {
  it('totals the balances of sent invoices beyond the page', async () => {
    await recordPayment({ amountCents: 50_000 });
    await createSentInvoice(contract, { amountCents: 10_000 });
    await createInvoice(contract, { amountCents: 7000 });

    expect(await owner.get('/invoices', { limit: 1 })).toMatchObject({
      items: [{ number: 3 }],
      outstandingCents: 160_000,
    });
  });

  it('has no overdue invoice until the due date ends in the company’s zone', async () => {
    server.setNow('2027-01-10 23:59');
    expect(await owner.get('/invoices', { status: 'overdue' })).toMatchObject({ items: [], overdueCents: 0 });
  });

  it('filters overdue invoices', async () => {
    await createSentInvoice(contract, { amountCents: 10_000 });
    server.setNow('2027-01-11 00:00');
    expect(await owner.get('/invoices', { status: 'overdue' })).toMatchObject({
      items: [{ number: 1 }],
      overdueCents: 200_000,
    });
  });
});

it('lists an overdue invoice under Needs you', async () => {
  server.setNow('2027-01-16 09:00');
  expect((await owner.get('/dashboard')).actionItems).toContainEqual({
    type: 'invoice_overdue',
    path: invoicePath,
    subject: '1',
    count: 6,
    amountCents: 200_000,
  });
});
