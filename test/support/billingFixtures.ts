import { createOwner, createProject, type ProjectContext } from './fixtures';
import { addReceipt } from './receiptFixtures';

/** A new company's project with a $10,000 contract. */
export async function createContract(server: { url: string }, fields = {}) {
  const owner = await createOwner(server);
  return { owner, project: await createProject(owner, { contractBaseCents: 1_000_000, ...fields }) };
}

export function getBilling({ owner, project }: ProjectContext) {
  return owner.get(`/projects/${project.id}/billing`);
}

/** A draft. The type defaults to `draw`. */
export function createInvoice({ owner, project }: ProjectContext, fields: object) {
  return owner.post(`/projects/${project.id}/invoices`, { type: 'draw', ...fields });
}

export async function createSentInvoice(context: ProjectContext, fields: object) {
  return context.owner.post(`/invoices/${(await createInvoice(context, fields)).id}/send`);
}

export function addMaterialCost({ owner, project }: ProjectContext, amountCents: number | null, fields = {}) {
  return addReceipt({ worker: owner, project }, { amountCents, vendor: 'Paint Depot', ...fields });
}

/** Resolves to the row ids. */
export async function saveSchedule({ owner, project }: ProjectContext, valuesCents = [600_000, 400_000]) {
  const rows = valuesCents.map((scheduledValueCents, index) => ({
    description: `Phase ${index + 1}`,
    scheduledValueCents,
  }));
  return (await owner.put(`/projects/${project.id}/schedule-of-values`, { rows })).rows.map((row) => row.id);
}

/** A draft. `workCents` holds column E in the order of the schedule's rows, change orders included. */
export async function createApplication({ owner, project }: ProjectContext, workCents: number[], fields = {}) {
  const next = await owner.get(`/projects/${project.id}/next-pay-application`);
  const rows = workCents.map((currentWorkCents, index) => ({ rowId: next.rows[index].rowId, currentWorkCents }));
  return owner.post(`/projects/${project.id}/pay-applications`, { periodEnd: '2027-01-31', rows, ...fields });
}

export async function createIssuedApplication(context: ProjectContext, workCents: number[], fields = {}) {
  return context.owner.post(`/pay-applications/${(await createApplication(context, workCents, fields)).id}/issue`);
}
