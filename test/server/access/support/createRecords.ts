import {
  createApplication,
  createInvoice,
  createIssuedApplication,
  createSentInvoice,
  saveSchedule,
} from '../../../support/billingFixtures';
import { requestCorrection } from '../../../support/correctionFixtures';
import {
  addEntry,
  createOfficeUser,
  createOwner,
  createProject,
  createWorker,
  generateEmail,
  inviteUser,
  type TestCompany,
} from '../../../support/fixtures';
import { getWeekPeriod, issueStatement } from '../../../support/payrollFixtures';
import {
  createChangeOrder,
  createProposal,
  createSentChangeOrder,
  createSentProposal,
  openClientPage,
} from '../../../support/proposalFixtures';
import { addReceipt, uploadReceipt } from '../../../support/receiptFixtures';
import { createAssignment } from '../../../support/scheduleFixtures';
import type { TestServer } from '../../../support/startTestServer';
import { requestResetPath } from '../../../support/websiteFixtures';
import { createBlankImage, waitForReading } from '../../receipts/createFakeReader';

export const IMAGE = await createBlankImage().png().toBuffer();
// These amounts occur nowhere else, so a search for them finds only a leak.
export const BILL_RATE_CENTS = 9797;
export const CONTRACT_CENTS = 8_787_878;

/** One row of each kind that belongs to a worker. */
async function createWorkerRecords(company: TestCompany, text: string) {
  const { owner, worker } = company;
  await addEntry(company, '2026-12-29 07:00', '15:00');
  const upload = await uploadReceipt(worker, IMAGE);
  await waitForReading(worker, upload.id);
  return {
    worker,
    rate: (await owner.get(`/users/${worker.id}/pay-rates`)).items[0],
    entry: await addEntry(company, '2027-01-04 07:00', '15:00'),
    correction: await requestCorrection(company, '2027-01-05 07:00', '15:00', { reason: text }),
    receipt: await addReceipt(company, { id: upload.id, vendor: text, note: text, isReimbursable: true }),
    assignment: await createAssignment(company, { note: text }),
    statement: await issueStatement(company, getWeekPeriod('2026-12-28')),
    notification: (await worker.get('/notifications')).items[0],
  };
}

async function createDocuments(company: TestCompany, text: string) {
  const proposalFields = { lines: [{ description: text, quantity: 2, unitPriceCents: 420_000 }], notes: text };
  const sentProposal = await createSentProposal(company, proposalFields);
  const sentInvoice = await createSentInvoice(company, { amountCents: 100_000, note: text });
  const paidInvoice = await createSentInvoice(company, { amountCents: 100_000 });
  return {
    sentProposal,
    sentInvoice,
    documentVersion: (await openClientPage(company.owner.server, sentProposal)).documentVersion,
    proposal: await createProposal(company, proposalFields),
    changeOrder: await createChangeOrder(company, { description: text }),
    sentChangeOrder: await createSentChangeOrder(company, { description: text }),
    invoice: await createInvoice(company, { amountCents: 100_000, note: text }),
    payment: (await company.owner.post(`/invoices/${paidInvoice.id}/payments`)).payments[0],
  };
}

/** A project admits one draft application, so each state has a project of its own. */
async function createApplications({ owner }: TestCompany, text: string) {
  async function createScheduledProject() {
    const project = await createProject(owner, { name: text, contractBaseCents: 1_000_000 });
    const [rowId] = await saveSchedule({ owner, project });
    return { owner, project, rowId };
  }
  const { project, rowId } = await createScheduledProject();
  return {
    scheduledProject: project,
    scheduleRow: { id: rowId },
    application: await createApplication(await createScheduledProject(), [100_000]),
    issuedApplication: await createIssuedApplication(await createScheduledProject(), [100_000]),
  };
}

/** A company with a record in each state that some route needs. Each name and note starts with `text`. */
export async function createRecords(server: TestServer, text: string) {
  const owner = await createOwner(server, { companyName: text, name: `${text} Owner` });
  const client = await owner.post('/clients', { name: text, address: text, email: generateEmail() });
  const project = await createProject(owner, {
    name: text,
    address: text,
    clientId: client.id,
    contractBaseCents: CONTRACT_CENTS,
  });
  const hireWorker = (name: string, hourlyRateCents: number) =>
    createWorker(owner, { name: `${text} ${name}`, hourlyRateCents, billRateCents: BILL_RATE_CENTS });
  const company = { owner, project, worker: await hireWorker('Worker', 6161) };
  const formerWorker = await inviteUser(owner, { name: `${text} Former` });
  await owner.delete(`/users/${formerWorker.id}`);
  const workerRecords = await createWorkerRecords(company, text);

  return {
    ...company,
    ...workerRecords,
    ...(await createDocuments(company, text)),
    ...(await createApplications(company, text)),
    text,
    client,
    formerWorker,
    workerRecords,
    colleagueRecords: await createWorkerRecords({ ...company, worker: await hireWorker('Colleague', 7171) }, text),
    office: await createOfficeUser(owner),
    invitee: await inviteUser(owner, { name: `${text} Invitee` }),
    resetToken: (await requestResetPath(server, company.worker)).split(/[/?]/)[2],
  };
}
export type Records = Awaited<ReturnType<typeof createRecords>>;

export function listRecordIds(records: object): string[] {
  return Object.values(records).flatMap((record) => record.id ?? []);
}
