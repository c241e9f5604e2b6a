import { beforeEach, describe, expect, it } from 'vitest';
import { addMaterialCost, createInvoice, createSentInvoice, getBilling } from '../../support/billingFixtures';
import { addEntry, clockIn, clockOut, createCompany, createWorker } from '../../support/fixtures';
import { readPdfPages } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = await setUpTestServer();
let company;
beforeEach(async () => {
  company = await createCompany(server, { worker: { billRateCents: 10_000 }, project: { markupPct: 15 } });
});

const billWork = (fields = {}) => createInvoice(company, { type: 'tm', ...fields });
const addHour = (date = '2027-01-04') => addEntry(company, `${date} 08:00`, '09:00');

describe('pricing', () => {
  it('bills entries at the bill rate and receipts with the markup, without a cap', async () => {
    await addHour();
    await addMaterialCost(company, 20_000);

    expect(await billWork()).toMatchObject({ subtotalCents: 33_000 });
  });

  it('uses the bill rate of each entry’s date', async () => {
    const raise = { hourlyRateCents: 2400, billRateCents: 12_000, effectiveFrom: '2027-01-05' };
    await company.owner.post(`/users/${company.worker.id}/pay-rates`, raise);
    await addHour('2027-01-04');
    await addHour('2027-01-05');

    expect((await billWork()).lines).toMatchObject([{ amountCents: 10_000 }, { amountCents: 12_000 }]);
  });

  it('asks for a missing bill rate', async () => {
    const worker = await createWorker(company.owner, { name: 'Dana Reed' });
    await addEntry({ ...company, worker }, '2027-01-04 08:00', '09:00');

    await expect(billWork()).rejects.toMatchObject({ code: 'bill_rate_needed', details: { userName: 'Dana Reed' } });
  });

  it('prints 50 minutes at $100 as 0:50 and $83.33', async () => {
    await addEntry(company, '2027-01-04 08:00', '08:50');

    const [text] = await readPdfPages(await company.owner.download(`/invoices/${(await billWork()).id}/pdf`));

    expect(text).toContain('0:50 $100.00 $83.33');
  });

  it('prints a return with its minus sign', async () => {
    await addMaterialCost(company, 41_280);
    await addMaterialCost(company, -6325);

    const [text] = await readPdfPages(await company.owner.download(`/invoices/${(await billWork()).id}/pdf`));

    expect(text).toContain('Returned materials, Paint Depot, Jan 8 -$63.25');
  });
});

describe('a $115 credit on a project that held $20 of retainage at 10%', () => {
  it.each([
    { releasedCents: 100, totalCents: -10_350 },
    { releasedCents: 1500, totalCents: -11_000 },
    { releasedCents: 2000, totalCents: -11_500 },
  ])('totals $totalCents cents after a release of $releasedCents', async ({ releasedCents, totalCents }) => {
    await company.owner.patch(`/projects/${company.project.id}`, { retainagePct: 10 });
    await addEntry(company, '2027-01-04 08:00', '10:00');
    await createSentInvoice(company, { type: 'tm' });
    await createSentInvoice(company, { type: 'retainage', amountCents: releasedCents });

    await addMaterialCost(company, -10_000);

    expect(await billWork()).toMatchObject({ totalCents });
  });
});

describe('selection', () => {
  it('ends with the chosen date in the company’s zone', async () => {
    await addEntry(company, '2027-01-04 22:00', '23:00');
    await addHour('2027-01-05');
    await addMaterialCost(company, 5000, { purchaseDate: '2027-01-05' });

    expect(await billWork({ throughDate: '2027-01-04' })).toMatchObject({ subtotalCents: 10_000 });
  });

  it('keeps an omitted item for the next invoice', async () => {
    const entry = await addHour();
    await addMaterialCost(company, 20_000);
    await billWork({ itemIds: [entry.id] });

    expect(await billWork()).toMatchObject({ subtotalCents: 23_000 });
  });

  it('counts the open entries, unconfirmed entries and blank receipts that it skips', async () => {
    await clockOut(company, await clockIn(company, '2027-01-05 07:00'), '2027-01-06 07:00');
    await clockIn(company, '2027-01-08 13:00');
    await addMaterialCost(company, null);

    const work = await company.owner.get(`/projects/${company.project.id}/unbilled-work`, {
      throughDate: '2027-01-08',
    });

    expect(work).toEqual({
      entries: [],
      receipts: [],
      openEntryCount: 1,
      unconfirmedEntryCount: 1,
      blankReceiptCount: 1,
    });
  });

  it('bills an item once under simultaneous requests', async () => {
    await addHour();

    await Promise.allSettled([billWork(), billWork(), billWork()]);

    expect(await getBilling(company)).toMatchObject({ invoiceCount: 1, billedCents: 10_000 });
  });

  it('refuses an item that is on another invoice', async () => {
    const entry = await addHour();
    await billWork();

    await expect(billWork({ itemIds: [entry.id] })).rejects.toMatchObject({ code: 'items_not_billable' });
  });

  it('releases the items of a deleted draft', async () => {
    await addHour();
    await company.owner.delete(`/invoices/${(await billWork()).id}`);

    expect(await billWork()).toMatchObject({ subtotalCents: 10_000 });
  });

  it('releases the items of a void invoice', async () => {
    await addHour();
    await company.owner.post(`/invoices/${(await createSentInvoice(company, { type: 'tm' })).id}/void`);

    expect(await billWork()).toMatchObject({ subtotalCents: 10_000 });
  });
});

describe('a change to a billed item', () => {
  async function changeBilledReceipt(create = createSentInvoice) {
    const receipt = await addMaterialCost(company, 20_000);
    const { id } = await create(company, { type: 'tm' });
    await company.owner.patch(`/receipts/${receipt.id}`, { amountCents: 10_000 });
    return `/invoices/${id}`;
  }

  it('flags the sent invoice and leaves its total', async () => {
    expect(await company.owner.get(await changeBilledReceipt())).toMatchObject({
      needsReview: true,
      totalCents: 23_000,
    });
  });

  it('appears under Needs you', async () => {
    const path = await changeBilledReceipt();

    expect((await company.owner.get('/dashboard')).actionItems).toContainEqual({
      type: 'invoice_review',
      path,
      subject: '1',
    });
  });

  it('can be marked as reviewed', async () => {
    expect(await company.owner.post(`${await changeBilledReceipt()}/review`)).toMatchObject({ needsReview: false });
  });

  it('keeps a draft from being sent', async () => {
    const path = await changeBilledReceipt(createInvoice);

    await expect(company.owner.post(`${path}/send`)).rejects.toMatchObject({ code: 'invoice_needs_review' });
  });

  it('is priced when the draft is saved again', async () => {
    const path = await changeBilledReceipt(createInvoice);

    expect(await company.owner.put(path, { type: 'tm' })).toMatchObject({ needsReview: false, totalCents: 11_500 });
  });

  it('includes deleting an entry', async () => {
    const entry = await addHour();
    const { id } = await billWork();
    await company.owner.delete(`/time-entries/${entry.id}`);

    expect(await company.owner.get(`/invoices/${id}`)).toMatchObject({
      needsReview: true,
      billedItems: [{ name: 'Luis Ortega', date: '2027-01-04', isDeleted: true }],
    });
  });

  it('does not include a late location or note', async () => {
    const upload = await clockIn(company, '2027-01-08 07:00');
    await clockOut(company, upload, '2027-01-08 15:00');
    const { id } = await billWork();
    await clockOut(company, { ...upload, inLat: 39.75, inLng: -84.19, note: 'Primed' }, '2027-01-08 15:00');

    expect(await company.owner.get(`/invoices/${id}`)).toMatchObject({ needsReview: false });
  });
});
