import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany, createProject, createWorker } from '../../support/fixtures';
import { addReceipt, getMaterialsCostCents } from '../../support/receiptFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = await setUpTestServer();
let company, owner, worker;
beforeEach(async () => {
  company = await createCompany(server);
  ({ owner, worker } = company);
});

async function listActionItems(type: string) {
  return (await owner.get('/dashboard')).actionItems.filter((item) => item.type === type);
}

describe('saving', () => {
  it('subtracts a return from the materials cost', async () => {
    await addReceipt(company, { amountCents: 41_280 });
    await addReceipt(company, { amountCents: -6325 });

    expect(await getMaterialsCostCents(company)).toBe(34_955);
  });

  it('counts a retried receipt once', async () => {
    const { id } = await addReceipt(company, { amountCents: 8640 });
    await addReceipt(company, { id, amountCents: 8640 });
    await addReceipt(company, { amountCents: 1999 });
    await addReceipt(company, { amountCents: 24_000 });

    expect(await owner.get('/receipts')).toMatchObject({ totalCount: 3, totalCents: 34_639 });
  });

  it('never undoes an office edit on a retry', async () => {
    const { id } = await addReceipt(company, { amountCents: 8640 });
    await owner.patch(`/receipts/${id}`, { amountCents: 8460 });

    const receipt = await addReceipt(company, { id, amountCents: 8640 });

    expect(receipt).toMatchObject({ amountCents: 8460, status: 'edited' });
  });

  it('dates a queued receipt by its capture, in the company’s zone', async () => {
    const receipt = await addReceipt(company, { capturedAt: '2027-01-06T02:00:00Z' });

    expect(receipt.purchaseDate).toBe('2027-01-05');
  });

  it('refuses the id of another user’s receipt', async () => {
    const { id } = await addReceipt(company, { amountCents: 8640 });

    const request = addReceipt({ ...company, worker: await createWorker(owner) }, { id, amountCents: 1 });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  it('refuses another company’s project', async () => {
    const { project } = await createCompany(server);

    await expect(addReceipt({ worker, project })).rejects.toMatchObject({ status: 404 });
  });

  it('lists blank amounts under "Needs you"', async () => {
    await addReceipt(company);
    await addReceipt(company);

    expect(await listActionItems('receipt_blank')).toMatchObject([{ path: '/receipts?view=blank', count: 2 }]);
  });
});

describe('editing', () => {
  it('moves the cost to another project', async () => {
    const project = await createProject(owner, { name: 'Oakview Dental' });
    const { id } = await addReceipt(company, { amountCents: 8437 });

    await worker.patch(`/receipts/${id}`, { projectId: project.id });

    expect([await getMaterialsCostCents(company), await getMaterialsCostCents({ owner, project })]).toEqual([0, 8437]);
  });

  it('is closed to the worker after an office edit', async () => {
    const { id } = await addReceipt(company, { amountCents: 8437 });
    await owner.patch(`/receipts/${id}`, { vendor: 'Ace' });

    await expect(worker.patch(`/receipts/${id}`, { vendor: 'A' })).rejects.toMatchObject({ code: 'receipt_locked' });
    await expect(worker.delete(`/receipts/${id}`)).rejects.toMatchObject({ code: 'receipt_locked' });
  });
});

describe('the feed', () => {
  it('totals every match on each page', async () => {
    for (const amountCents of [100, 200, 400]) await addReceipt(company, { amountCents });

    const firstPage = await owner.get('/receipts', { limit: 2 });
    const secondPage = await owner.get('/receipts', { limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage).toMatchObject({ items: [{ amountCents: 400 }, { amountCents: 200 }], totalCents: 700 });
    expect(secondPage).toMatchObject({ items: [{ amountCents: 100 }], totalCents: 700, nextCursor: null });
  });

  it('filters by employee and project', async () => {
    await addReceipt(company, { amountCents: 100 });
    await addReceipt({ ...company, worker: owner }, { amountCents: 200 });
    await addReceipt({ worker, project: await createProject(owner) }, { amountCents: 400 });

    const page = await owner.get('/receipts', { userId: worker.id, projectId: company.project.id });

    expect(page).toMatchObject({ items: [{ userName: 'Luis Ortega' }], totalCents: 100 });
  });

  it('shows a worker only their own receipts', async () => {
    await addReceipt({ ...company, worker: owner }, { amountCents: 200 });

    expect(await worker.get('/receipts', { userId: owner.id })).toMatchObject({ items: [], totalCents: 0 });
  });
});

describe('a duplicate', () => {
  const purchase = { amountCents: 8437, vendor: 'Sherwin-Williams' };

  it('is flagged whatever the case and punctuation of its vendor', async () => {
    const { id } = await addReceipt(company, purchase);

    expect(await addReceipt(company, { ...purchase, vendor: 'sherwin williams' })).toMatchObject({ duplicateOfId: id });
  });

  it.each([{ amountCents: -8437 }, { vendor: 'Ace' }, { purchaseDate: '2027-01-07' }])(
    'is not flagged with %o',
    async (difference) => {
      await addReceipt(company, purchase);

      expect(await addReceipt(company, { ...purchase, ...difference })).toMatchObject({ duplicateOfId: null });
    },
  );

  it('is flagged when both receipts arrive at once', async () => {
    await Promise.all([addReceipt(company, purchase), addReceipt({ ...company, worker: owner }, purchase)]);

    expect(await listActionItems('receipt_duplicate')).toMatchObject([{ count: 1 }]);
  });

  it.each([
    ['the original is deleted', (original) => owner.delete(`/receipts/${original.id}`)],
    ['the original is corrected', (original) => owner.patch(`/receipts/${original.id}`, { amountCents: 1 })],
    ['it is dismissed', (_original, copy) => owner.patch(`/receipts/${copy.id}`, { isDuplicateDismissed: true })],
  ])('loses its flag when %s', async (_description, resolveDuplicate) => {
    await resolveDuplicate(await addReceipt(company, purchase), await addReceipt(company, purchase));

    expect(await listActionItems('receipt_duplicate')).toEqual([]);
  });
});

describe('a reimbursement', () => {
  let receiptPath;
  beforeEach(async () => {
    await addReceipt(company, { amountCents: 9900 });
    await addReceipt(company, { amountCents: 1250, isReimbursable: true });
    receiptPath = `/receipts/${(await addReceipt(company, { amountCents: 3000, isReimbursable: true })).id}`;
  });

  it('is listed under "Needs you" with the worker’s total', async () => {
    expect(await listActionItems('reimbursement_due')).toMatchObject([{ subject: 'Luis Ortega', amountCents: 4250 }]);
  });

  it('is settled for one receipt', async () => {
    await owner.patch(receiptPath, { isRepaid: true });

    expect(await owner.get('/receipts', { view: 'owed' })).toMatchObject({ totalCents: 1250 });
  });

  it('is settled for all of a worker’s receipts', async () => {
    await owner.post('/reimbursements', { userId: worker.id, totalCents: 4250 });

    expect(await listActionItems('reimbursement_due')).toEqual([]);
  });

  it('is refused when the total has changed', async () => {
    const request = owner.post('/reimbursements', { userId: worker.id, totalCents: 1250 });

    await expect(request).rejects.toMatchObject({ code: 'reimbursement_changed', details: { totalCents: 4250 } });
  });

  it('cannot be settled by the worker', async () => {
    await expect(worker.patch(receiptPath, { isRepaid: true })).rejects.toMatchObject({ status: 403 });
  });

  it('prevents deleting its receipt, whose duplicate would then be repaid too', async () => {
    await owner.patch(receiptPath, { isRepaid: true });

    await expect(owner.delete(receiptPath)).rejects.toMatchObject({ code: 'receipt_repaid' });
  });

  it('fixes the amount that was repaid', async () => {
    await owner.patch(receiptPath, { isRepaid: true });

    await expect(owner.patch(receiptPath, { amountCents: 1 })).rejects.toMatchObject({ code: 'receipt_repaid' });
  });
});
