import { randomUUID } from 'node:crypto';
import { enqueueJob } from '@finish-tally/backend/jobs/enqueueJob';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { clockIn, createCompany } from '../../support/fixtures';
import { addReceipt, getMaterialsCostCents, uploadReceipt } from '../../support/receiptFixtures';
import { setUpTestServer, waitForMail, waitUntil } from '../../support/setUpTestServer';
import { createBlankImage, createFakeReader, READING, waitForReading } from './createFakeReader';

const receiptReader = createFakeReader();
const server = await setUpTestServer({ getOverrides: () => ({ receiptReader }), environment: { LOG_LEVEL: 'silent' } });
const jpeg = await createBlankImage().jpeg().toBuffer();
let company, worker, id, resumeReader;
beforeEach(async () => {
  company = await createCompany(server);
  worker = company.worker;
  id = randomUUID();
  receiptReader.readReceipt = vi.fn(async () => READING);
});
afterEach(() => resumeReader?.());

function suspendReader() {
  const reading = new Promise((resolve) => (resumeReader = () => resolve(READING)));
  receiptReader.readReceipt.mockReturnValue(reading);
}

async function uploadAndRead() {
  await uploadReceipt(worker, jpeg, id);
  return waitForReading(worker, id);
}

describe('a reading', () => {
  it('fills the amount, vendor and date, and marks the amount for review', async () => {
    expect(await uploadAndRead()).toMatchObject({
      status: 'ready',
      amountCents: 8437,
      vendor: 'Midtown Paint Supply',
      purchaseDate: '2027-01-06',
      candidateAmountsCents: [8437, 7848],
      needsReview: true,
    });
  });

  it('counts toward costs only once the receipt is saved', async () => {
    await uploadAndRead();
    expect(await getMaterialsCostCents(company)).toBe(0);

    await addReceipt(company, { id });

    expect(await getMaterialsCostCents(company)).toBe(8437);
  });

  it('completes a receipt that was saved before its photo arrived', async () => {
    expect(await addReceipt(company, { id, hasPhoto: true })).toMatchObject({ status: 'uploading' });

    await uploadAndRead();

    expect(await getMaterialsCostCents(company)).toBe(8437);
  });

  it('never overwrites what was typed while it ran', async () => {
    const typedFields = { amountCents: 9000, vendor: 'Ace Hardware', purchaseDate: '2027-01-07' };
    suspendReader();
    await uploadReceipt(worker, jpeg, id);
    await waitUntil(() => expect(receiptReader.readReceipt).toHaveBeenCalled());
    await addReceipt(company, { id, ...typedFields });

    resumeReader();

    expect(await waitForReading(worker, id)).toMatchObject({ ...typedFields, needsReview: false });
  });

  it('survives the retry of a save with a blank amount', async () => {
    await addReceipt(company, { id, amountCents: null });
    await uploadAndRead();

    expect(await addReceipt(company, { id, amountCents: null })).toMatchObject({ amountCents: 8437 });
  });

  it('is not repeated for a retried upload', async () => {
    const receipt = await uploadAndRead();

    expect(await uploadReceipt(worker, jpeg, id)).toEqual(receipt);
  });

  it.each(['2027-01-09', '2021-01-06'])('ignores the implausible date %s', async (purchaseDate) => {
    receiptReader.readReceipt.mockResolvedValue({ ...READING, purchaseDate });

    expect(await uploadAndRead()).toMatchObject({ purchaseDate: '2027-01-08' });
  });

  it.each([
    ["JC MILLER'S PAINT", "JC Miller's Paint"],
    ['PPG Paints', 'PPG Paints'],
  ])('stores the vendor %s as %s', async (vendor, expectedVendor) => {
    receiptReader.readReceipt.mockResolvedValue({ ...READING, vendor });

    expect(await uploadAndRead()).toMatchObject({ vendor: expectedVendor });
  });

  it('is given the company’s past vendors', async () => {
    await addReceipt(company, { amountCents: 500, vendor: 'Gem City Lumber' });

    await uploadAndRead();

    expect(receiptReader.readReceipt).toHaveBeenCalledWith(expect.any(Buffer), ['Gem City Lumber']);
  });

  it('is listed under "Needs you" until the office confirms it', async () => {
    const item = { type: 'receipt_unconfirmed', path: `/receipts/${id}`, count: 1 };
    await addReceipt(company, { id });
    await uploadAndRead();
    expect((await company.owner.get('/dashboard')).actionItems).toContainEqual(item);

    await company.owner.patch(`/receipts/${id}`, { amountCents: 8437 });

    expect((await company.owner.get('/dashboard')).actionItems).not.toContainEqual(item);
  });
});

describe('an unsaved photo', () => {
  it('is listed as unfinished for its worker only', async () => {
    await uploadAndRead();

    expect((await worker.get('/receipts', { view: 'unfinished' })).items).toMatchObject([{ id }]);
    expect((await company.owner.get('/receipts', { view: 'unfinished' })).items).toEqual([]);
    expect((await company.owner.get('/receipts')).items).toEqual([]);
  });

  it('is not revived by a retry after it was discarded', async () => {
    await uploadAndRead();
    await worker.delete(`/receipts/${id}`);

    await uploadReceipt(worker, jpeg, id);
    await addReceipt(company, { id, amountCents: 8437 });

    expect(await getMaterialsCostCents(company)).toBe(0);
  });
});

describe('a receipt leaves the reading status', () => {
  it('with a blank amount after the reader fails twice', async () => {
    receiptReader.readReceipt.mockRejectedValue(new Error('The reader exited'));

    expect(await uploadAndRead()).toMatchObject({ status: 'ready', amountCents: null });
    expect(receiptReader.readReceipt).toHaveBeenCalledTimes(2);
  });

  it.each([
    [3, 8437],
    [4, null],
  ])('after %i attempts on a server that crashed', async (attemptCount, amountCents) => {
    const { database } = server.dependencies;
    suspendReader();
    await uploadReceipt(worker, jpeg);
    await uploadReceipt(worker, jpeg, id);
    await database.raw(
      `update graphile_worker._private_jobs set attempts = ?, locked_by = 'crashed', locked_at = now()
       where payload ->> 'id' = ?`,
      [attemptCount, id],
    );
    resumeReader();

    expect(await waitForReading(worker, id)).toMatchObject({ status: 'ready', amountCents });
  });
});

it('answers the clock and sends mail while ten receipts wait for the reader', async () => {
  suspendReader();
  await Promise.all(Array.from({ length: 10 }, () => uploadReceipt(worker, jpeg)));

  await clockIn(company, '2027-01-08 07:00');
  await enqueueJob(server.dependencies.database, 'sendMail', { to: worker.email, subject: 'Hi', text: '', html: '' });
  await waitForMail(server, worker.email, /^Hi$/);

  const { items } = await worker.get('/receipts', { view: 'unfinished' });
  expect(items.map(({ status }) => status)).toEqual(Array(10).fill('reading'));
});
