import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createIssuedApplication, saveSchedule } from '../support/billingFixtures';
import { createOwner, createProject } from '../support/fixtures';
import {
  buildLines,
  createContractor,
  createProposal,
  createSentProposal,
  createSignedProposal,
  openClientPage,
  signDocument,
} from '../support/proposalFixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
let company, owner, project;
beforeEach(async () => {
  company = await createContractor(server);
  ({ owner, project } = company);
});

const getStatus = async ({ id }) => (await owner.get(`/proposals/${id}`)).status;

describe('a draft', () => {
  it('totals fractional quantities and discounts', async () => {
    const lines = [
      { description: 'Repair', quantity: 6.5, unitPriceCents: 6833 },
      { description: 'Discount', quantity: 1, unitPriceCents: -5000 },
    ];

    expect(await createProposal(company, { lines })).toMatchObject({ status: 'draft', totalCents: 39_415 });
  });

  it('is addressed to the client of its project', async () => {
    expect((await createProposal(company)).clientName).toBe('Harper family');
  });

  it.each([
    ['no lines', []],
    ['a negative total', buildLines(-1)],
    ['a blank description', [{ description: ' ', quantity: 1, unitPriceCents: 1 }]],
    ['a fraction of a cent', buildLines(0.5)],
    ['a total above the money limit', [{ description: 'Walls', quantity: 1000, unitPriceCents: 9_999_999_999 }]],
  ])('is refused with %s', async (_name, lines) => {
    await expect(createProposal(company, { lines })).rejects.toMatchObject({ status: 400 });
  });

  it('is refused for a client of another company', async () => {
    const { id: clientId } = await (await createOwner(server)).post('/clients', { name: 'Other client' });

    await expect(createProposal(company, { clientId })).rejects.toMatchObject({ status: 404 });
  });

  it('is refused on the built-in project', async () => {
    const builtInProject = (await owner.get('/project-options')).items.find(({ isBuiltIn }) => isBuiltIn);

    await expect(createProposal({ owner, project: builtInProject })).rejects.toMatchObject({
      code: 'built_in_project_fixed',
    });
  });

  it('can be deleted', async () => {
    await owner.delete(`/proposals/${(await createProposal(company)).id}`);

    expect((await owner.get('/proposals')).items).toEqual([]);
  });
});

describe('numbers', () => {
  it('are distinct for simultaneous requests across projects', async () => {
    const otherContext = { owner, project: await createProject(owner) };

    const proposals = await Promise.all(
      [company, otherContext, company, otherContext].map((context) => createProposal(context)),
    );

    expect(proposals.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4]);
  });

  it('are allocated once for a retried request', async () => {
    const id = randomUUID();
    await Promise.all([createProposal(company, { id }), createProposal(company, { id })]);

    expect((await createProposal(company)).number).toBe(2);
  });
});

describe('a sent proposal', () => {
  it('keeps its 192-bit token when it is sent again', async () => {
    const { id, publicToken } = await createSentProposal(company);

    expect(Buffer.from(publicToken, 'base64url')).toHaveLength(24);
    expect((await owner.post(`/proposals/${id}/send`)).publicToken).toBe(publicToken);
  });

  it('cannot be deleted', async () => {
    const { id } = await createSentProposal(company);

    await expect(owner.delete(`/proposals/${id}`)).rejects.toMatchObject({ code: 'document_already_sent' });
  });

  it('cannot move to another project', async () => {
    const { id } = await createSentProposal(company);
    const { id: projectId } = await createProject(owner);

    await expect(owner.patch(`/proposals/${id}`, { projectId })).rejects.toMatchObject({
      code: 'document_already_sent',
    });
  });

  it('needs a validUntil that has not passed', async () => {
    await expect(createSentProposal(company, { validUntil: '2027-01-07' })).rejects.toMatchObject({
      code: 'proposal_expired',
    });
  });

  it('can be revised, sent again and signed after a decline', async () => {
    const proposal = await createSentProposal(company);
    await (await openClientPage(server, proposal)).decline();

    await owner.patch(`/proposals/${proposal.id}`, { lines: buildLines(790_000) });
    await owner.post(`/proposals/${proposal.id}/send`);
    await signDocument(server, proposal);

    expect((await owner.get(`/projects/${project.id}`)).contractBaseCents).toBe(790_000);
  });
});

describe('a signed proposal', () => {
  it('replaces a typed contract and locks it', async () => {
    await createSignedProposal(company);

    expect(await owner.get(`/projects/${project.id}`)).toMatchObject({
      contractBaseCents: 840_000,
      isContractLocked: true,
    });
  });

  it('withdraws the other sent proposals of its project', async () => {
    const otherProposal = await createSentProposal(company);

    await createSignedProposal(company);

    expect(await getStatus(otherProposal)).toBe('withdrawn');
  });

  it('is superseded by a later signed proposal', async () => {
    const proposals = [await createSignedProposal(company), await createSignedProposal(company)];

    expect(await Promise.all(proposals.map(getStatus))).toEqual(['superseded', 'accepted']);
  });

  it('is the only one accepted when two are signed simultaneously', async () => {
    const proposals = [await createSentProposal(company), await createSentProposal(company)];
    const pages = await Promise.all(proposals.map((proposal) => openClientPage(server, proposal)));

    await Promise.all(pages.map((page) => page.accept()));

    expect((await Promise.all(proposals.map(getStatus))).sort()).toEqual(['accepted', 'withdrawn']);
  });

  it.each([
    ['patch', ''],
    ['delete', ''],
    ['post', '/withdraw'],
  ])('refuses %s /proposals/:id%s', async (method, suffix) => {
    const { id } = await createSignedProposal(company);

    await expect(owner[method](`/proposals/${id}${suffix}`, {})).rejects.toMatchObject({ code: 'proposal_locked' });
  });

  it('is locked in the database', async () => {
    const { id } = await createSignedProposal(company);

    const update = server.dependencies.database('proposals').where({ id }).update({ totalCents: 1 });

    await expect(update).rejects.toMatchObject({ constraint: 'proposal_locked' });
  });
});

describe('after the first pay application', () => {
  beforeEach(() => saveSchedule(company));

  it('refuses to send a proposal', async () => {
    await createIssuedApplication(company, [100_000, 0]);

    await expect(createSentProposal(company)).rejects.toMatchObject({ code: 'contract_has_pay_application' });
  });

  it('refuses the signature of a proposal that was opened earlier', async () => {
    const page = await openClientPage(server, await createSentProposal(company));
    await createIssuedApplication(company, [100_000, 0]);

    expect(await page.accept()).toMatchObject({
      status: 409,
      data: expect.stringContaining('can no longer be signed'),
    });
  });
});

describe('the list', () => {
  it('totals the pending proposals beyond the loaded page', async () => {
    await Promise.all([createProposal(company), createSentProposal(company), createSentProposal(company)]);

    const page = await owner.get('/proposals', { group: 'pending', limit: 1 });

    expect(page).toMatchObject({ items: [{ status: 'sent' }], proposalCount: 3, pendingTotalCents: 1_680_000 });
  });

  it('puts a proposal past its validUntil in the closed group', async () => {
    await createSentProposal(company, { validUntil: '2027-01-08' });
    server.setNow('2027-01-09 00:00');

    expect((await owner.get('/proposals', { group: 'closed' })).items).toMatchObject([{ status: 'expired' }]);
  });

  it('searches by number and client name', async () => {
    await Promise.all([createProposal(company), createProposal(company)]);

    expect((await owner.get('/proposals', { search: ' HARPER  #2' })).items).toMatchObject([{ number: 2 }]);
  });
});
