import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createProject } from '../support/fixtures';
import {
  createApprovedChangeOrder,
  createChangeOrder,
  createContractor,
  createSentChangeOrder,
  createSignedProposal,
  openClientPage,
  signDocument,
} from '../support/proposalFixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { database } = server.dependencies;
let company, owner;
beforeEach(async () => {
  company = await createContractor(server);
  ({ owner } = company);
});

const getContractValueCents = async () => (await owner.get(`/projects/${company.project.id}`)).contractValueCents;

describe('numbers', () => {
  it('are sequential for simultaneous requests', async () => {
    await Promise.all(Array.from({ length: 4 }, () => createChangeOrder(company)));

    const { items } = await owner.get(`/projects/${company.project.id}/change-orders`);
    expect(items.map(({ number }) => number)).toEqual([4, 3, 2, 1]);
  });

  it('start at 1 in each project', async () => {
    await createChangeOrder(company);

    expect((await createChangeOrder({ owner, project: await createProject(owner) })).number).toBe(1);
  });

  it('are allocated once for a retried request', async () => {
    const id = randomUUID();
    await Promise.all([createChangeOrder(company, { id }), createChangeOrder(company, { id })]);

    expect((await createChangeOrder(company)).number).toBe(2);
  });

  it('are reused after a deleted draft, but not after a withdrawal', async () => {
    await owner.post(`/change-orders/${(await createSentChangeOrder(company)).id}/withdraw`);
    await owner.delete(`/change-orders/${(await createChangeOrder(company)).id}`);

    expect((await createChangeOrder(company)).number).toBe(2);
  });
});

describe('the contract', () => {
  it('counts only approved change orders', async () => {
    await createChangeOrder(company);
    await createSentChangeOrder(company);
    await createApprovedChangeOrder(company, { amountCents: -30_000 });

    expect(await getContractValueCents()).toBe(970_000);
  });

  it('cannot go below zero', async () => {
    await expect(createApprovedChangeOrder(company, { amountCents: -1_000_001 })).rejects.toMatchObject({
      code: 'credit_exceeds_contract',
      details: { contractValueCents: 1_000_000 },
    });
  });
});

describe('an approved change order', () => {
  it('refuses an edit, and the contract stays at $11,500', async () => {
    await createChangeOrder(company);
    const { id, number } = await createApprovedChangeOrder(company, { amountCents: 150_000 });

    const edit = owner.patch(`/change-orders/${id}`, { amountCents: 1 });

    await expect(edit).rejects.toMatchObject({ status: 409, code: 'change_order_locked' });
    expect([number, await getContractValueCents()]).toEqual([2, 1_150_000]);
  });

  it('records who marked it approved', async () => {
    expect(await createApprovedChangeOrder(company)).toMatchObject({
      status: 'approved',
      locked: true,
      approvedByName: 'Maria Santos',
      approvedAt: '2027-01-09T00:00:00.000Z',
    });
  });

  it('is unchanged by a second approval', async () => {
    const changeOrder = await createApprovedChangeOrder(company);
    server.setNow('2027-01-09 09:00');

    expect(await owner.post(`/change-orders/${changeOrder.id}/approve`)).toEqual(changeOrder);
  });

  it.each([
    ['an update', (query) => query.update({ approvedAt: null })],
    ['a delete', (query) => query.delete()],
  ])('refuses %s in the database', async (_name, write) => {
    const { id } = await createApprovedChangeOrder(company);

    await expect(write(database('changeOrders').where({ id }))).rejects.toMatchObject({
      constraint: 'change_order_locked',
    });
  });

  it('is deleted with its company, as a signed proposal is', async () => {
    await createSignedProposal(company, { clientId: null });
    const { id } = await createApprovedChangeOrder(company);

    await database('companies').where({ id: owner.companyId }).delete();

    expect(await database('changeOrders').where({ id })).toEqual([]);
  });
});

describe('on the client page', () => {
  it('is approved by a signature', async () => {
    const changeOrder = await createSentChangeOrder(company);

    await signDocument(server, changeOrder);

    expect(await owner.get(`/change-orders/${changeOrder.id}`)).toMatchObject({
      locked: true,
      signedName: 'Jordan Harper',
    });
    expect(await getContractValueCents()).toBe(1_150_000);
  });

  it('refuses a signature, and shows the new figures, after the contract has changed', async () => {
    const page = await openClientPage(server, await createSentChangeOrder(company));
    await createApprovedChangeOrder(company, { amountCents: -30_000 });

    const response = await page.accept();

    expect(response.status).toBe(409);
    expect(response.data).toMatch(/Contract before.*\$9,700\.00.*Contract after.*\$11,200\.00/s);
  });

  it('keeps the signed figures after a later change order', async () => {
    const changeOrder = await createSentChangeOrder(company);
    await signDocument(server, changeOrder);

    await createApprovedChangeOrder(company);

    const { html } = await openClientPage(server, changeOrder);
    expect(html).toMatch(/Contract before.*\$10,000\.00.*Contract after.*\$11,500\.00/s);
  });
});
