import { range } from 'es-toolkit';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { SOURCE_SERVER_ARGUMENTS, startDeployment } from '../../../bench/reliability/crashes/startDeployment';
import { addMaterialCost, createInvoice } from '../../support/billingFixtures';
import { createTestClient } from '../../support/createTestClient';
import { addEntry, createCompany, inviteUser } from '../../support/fixtures';
import { openTestSocket } from '../../support/openTestSocket';
import { createProposal } from '../../support/proposalFixtures';
import { createAssignment } from '../../support/scheduleFixtures';
import { waitUntil } from '../../support/setUpTestServer';
import { createThrowawayDatabase } from '../../support/startTestServer';

// These processes run on the real clock, so entries are dated in a past week, from Monday 2024-01-08.
const deployment = await startDeployment(await createThrowawayDatabase(), SOURCE_SERVER_ARGUMENTS);
const servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
afterAll(deployment.stop);

/** The same company, as reached through each process. */
let companies;

beforeEach(async () => {
  const fields = { worker: { billRateCents: 5000 }, project: { contractBaseCents: 1_000_000 } };
  const company = await createCompany(servers[0], fields);
  companies = servers.map((server) => ({ ...company, owner: createTestClient(server, company.owner.token) }));
});

/** Alternates between the processes, and resolves to each response or error. */
function sendSimultaneously(requestCount: number, sendRequest) {
  return Promise.all(
    range(requestCount).map((index) => sendRequest(companies[index % 2], index).catch((error) => error)),
  );
}

function listErrorCodes(results) {
  return results.filter((result) => result instanceof Error).map(({ code }) => code);
}

function addDayEntry(company, dayIndex: number) {
  return addEntry(company, `2024-01-${String(8 + dayIndex).padStart(2, '0')} 07:00`, '15:00');
}

it('pushes to a phone that is connected to the other process', async () => {
  const { messages } = await openTestSocket(servers[1], companies[0].worker.token);

  await createAssignment(companies[0], { date: `${new Date().getFullYear() + 1}-01-15` });

  await waitUntil(() => expect(messages.map(({ notification }) => notification?.type)).toContain('schedule_changed'));
});

it('admits 14 of 18 simultaneous invites beside one worker', async () => {
  const results = await sendSimultaneously(18, ({ owner }) => inviteUser(owner));

  expect(listErrorCodes(results)).toEqual(Array(4).fill('plan_limit_reached'));
});

it('accepts three of eight simultaneous $3,000 draws on a $10,000 contract', async () => {
  const results = await sendSimultaneously(8, (company) => createInvoice(company, { amountCents: 300_000 }));

  expect(listErrorCodes(results)).toEqual(Array(5).fill('draw_exceeds_contract'));
});

it.each([
  ['invoices', (company) => createInvoice(company, { amountCents: 100 })],
  ['proposals', (company) => createProposal(company)],
  [
    'change orders',
    ({ owner, project }) =>
      owner.post(`/projects/${project.id}/change-orders`, { description: 'Trim', amountCents: 1 }),
  ],
])('numbers simultaneous %s without a gap or a repeat', async (_name, createDocument) => {
  const numbers = (await sendSimultaneously(8, createDocument)).map(({ number }) => number);

  expect(numbers.map((number) => number - Math.min(...numbers)).sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

it('prices a 56-hour week that arrives at the same time as a back-dated raise to $30', async () => {
  const { owner, worker, project } = companies[1];

  await Promise.all([
    sendSimultaneously(7, addDayEntry),
    owner.post(`/users/${worker.id}/pay-rates`, { hourlyRateCents: 3000, effectiveFrom: '2024-01-01' }),
  ]);

  expect((await owner.get(`/projects/${project.id}`)).laborCostCents).toBe(192_000);
});

it('stores one of six simultaneous entries for the same hours', async () => {
  const results = await sendSimultaneously(6, (company) => addDayEntry(company, 0));

  expect(listErrorCodes(results)).toEqual(Array(5).fill('time_entry_overlap'));
});

it('answers without a deadlock when billing, payroll, settings and edits touch the same rows', async () => {
  const entries = await sendSimultaneously(5, addDayEntry);
  const receipts = await sendSimultaneously(5, (company) => addMaterialCost(company, 5000));
  const period = { periodStart: '2024-01-08', periodEnd: '2024-01-14' };
  const writes = [
    async (company) => company.owner.delete(`/invoices/${(await createInvoice(company, { type: 'tm' })).id}`),
    ({ owner }, index) => owner.patch(`/receipts/${receipts[index % 5].id}`, { amountCents: 5000 + (index % 2) }),
    ({ owner }, index) => owner.patch(`/time-entries/${entries[index % 5].id}`, { note: `Edit ${index}` }),
    ({ owner }, index) => owner.patch('/company', { otThresholdHours: 30 + (index % 10) }),
    ({ owner, project }, index) => owner.patch(`/projects/${project.id}`, { name: `Job ${index}` }),
    ({ owner, worker }, index) => owner.patch(`/users/${worker.id}`, { name: `Luis ${index}` }),
    ({ owner, worker }) => owner.post('/pay-statements', { userId: worker.id, ...period }),
  ];

  const results = await sendSimultaneously(70, (company, index) => writes[index % 7](company, index));

  expect(results.filter((result) => result instanceof Error && ![409, 422].includes(result.status))).toEqual([]);
});

it('bills receipts without a deadlock while an edit of one flags another as its duplicate', async () => {
  const { database } = deployment;
  const editedReceipt = await addMaterialCost(companies[0], 5000, { purchaseDate: '2024-01-09' });
  await addMaterialCost(companies[0], 5000, { purchaseDate: '2024-01-08' });
  const waitForBlockedRequests = (requestCount: number) =>
    waitUntil(async () => {
      const query = database('pgStatActivity')
        .where({ waitEventType: 'Lock' })
        .whereRaw('datname = current_database()');
      expect(await query).toHaveLength(requestCount);
    });

  // The held row makes the edit wait first and the invoice second.
  const trx = await database.transaction();
  await trx('receipts').where({ id: editedReceipt.id }).forUpdate();
  const edit = companies[0].owner.patch(`/receipts/${editedReceipt.id}`, { purchaseDate: '2024-01-08' });
  await waitForBlockedRequests(1);
  const invoice = createInvoice(companies[1], { type: 'tm' });
  await waitForBlockedRequests(2);
  await trx.commit();

  expect(await Promise.all([edit, invoice])).toMatchObject([{ purchaseDate: '2024-01-08' }, { subtotalCents: 10_000 }]);
});
