import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createIssuedApplication, createSentInvoice, getBilling, saveSchedule } from '../../support/billingFixtures';
import { createOwner, createProject } from '../../support/fixtures';
import { createApprovedChangeOrder } from '../../support/proposalFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = await setUpTestServer();

const generatePercentage = (max: number) => fc.integer({ min: 1, max: max * 100 }).map((value) => value / 100);

const drawStep = fc.record({ type: fc.constant('draw'), contractPct: generatePercentage(60) });
const releaseStep = fc.record({ type: fc.constant('retainage'), amountCents: fc.integer({ min: 1, max: 5000 }) });
const changeOrderStep = fc.record({
  type: fc.constant('changeOrder'),
  amountCents: fc.integer({ min: -90_000, max: 300_000 }).filter((cents) => cents !== 0),
});
const applicationStep = fc.record({
  type: fc.constant('application'),
  workPct: generatePercentage(80),
  storedPct: generatePercentage(20),
  workRetainagePct: generatePercentage(15),
  storedRetainagePct: generatePercentage(15),
});
const voidStep = fc.constant({ type: 'void' });

const scenarios = fc.record({
  contractBaseCents: fc.integer({ min: 1_000_000, max: 99_999_999 }),
  retainagePct: generatePercentage(15),
  invoiceSteps: fc.array(fc.oneof(drawStep, drawStep, releaseStep, changeOrderStep, voidStep), {
    minLength: 2,
    maxLength: 5,
  }),
  applicationSteps: fc.array(fc.oneof(applicationStep, applicationStep, drawStep, changeOrderStep, voidStep), {
    minLength: 2,
    maxLength: 5,
  }),
});

async function listLiveInvoices({ owner, project }) {
  const { items } = await owner.get('/invoices', { projectId: project.id });
  return items.filter((invoice) => invoice.status !== 'void');
}

async function findLatestApplication({ owner, project }) {
  const { items } = await owner.get('/pay-applications', { projectId: project.id });
  return items.find((application) => application.status === 'issued' && application.isLatest);
}

/** Brings every row's work to date and stored materials to the given shares of its scheduled value. */
async function issueApplication(contract, { workPct, storedPct, workRetainagePct, storedRetainagePct }) {
  const next = await contract.owner.get(`/projects/${contract.project.id}/next-pay-application`);
  const rows = next.rows.map(({ rowId, scheduledValueCents, previousWorkCents }) => ({
    rowId,
    currentWorkCents: Math.trunc((scheduledValueCents * workPct) / 100) - previousWorkCents,
    storedMaterialsCents: Math.trunc((scheduledValueCents * storedPct) / 100),
  }));
  await createIssuedApplication(contract, [], { rows, workRetainagePct, storedRetainagePct });
}

async function voidLatestDocument(contract) {
  const application = await findLatestApplication(contract);
  const [invoice] = await listLiveInvoices(contract);
  if (application) await contract.owner.post(`/pay-applications/${application.id}/void`);
  else if (invoice) await contract.owner.post(`/invoices/${invoice.id}/void`);
}

function runStep(contract, step) {
  if (step.type === 'application') return issueApplication(contract, step);
  if (step.type === 'changeOrder') return createApprovedChangeOrder(contract, step);
  if (step.type === 'void') return voidLatestDocument(contract);
  // A random invoice may break a rule. Its refusal must leave the totals consistent too.
  return createSentInvoice(contract, step).catch((error) => expect(error.status).toBe(409));
}

async function expectReconciliation(contract, contractValueCents: number) {
  const invoicedCents = sumBy(await listLiveInvoices(contract), (invoice) => invoice.totalCents);
  const { retainageHeldCents, remainingCents } = await getBilling(contract);
  expect(invoicedCents + retainageHeldCents + remainingCents).toBe(contractValueCents);

  const application = await findLatestApplication(contract);
  if (!application) return;
  expect(application).toMatchObject({ earnedLessRetainageCents: invoicedCents, retainageCents: retainageHeldCents });
}

it('keeps invoices, retainage and balance equal to the contract, through to the last cent', async () => {
  const owner = await createOwner(server);

  const property = fc.asyncProperty(scenarios, async ({ invoiceSteps, applicationSteps, ...fields }) => {
    const contract = { owner, project: await createProject(owner, fields) };
    await saveSchedule(contract, [333_333, 77_777, fields.contractBaseCents - 411_110]);
    let contractValueCents = fields.contractBaseCents;

    for (const step of [...invoiceSteps, ...applicationSteps]) {
      await runStep(contract, step);
      if (step.type === 'changeOrder') contractValueCents += step.amountCents;
      await expectReconciliation(contract, contractValueCents);
    }

    await issueApplication(contract, { workPct: 100, storedPct: 0, workRetainagePct: 0, storedRetainagePct: 0 });
    expect(sumBy(await listLiveInvoices(contract), (invoice) => invoice.totalCents)).toBe(contractValueCents);
  });

  await fc.assert(property, { seed: 702, numRuns: 20 });
}, 120_000);
