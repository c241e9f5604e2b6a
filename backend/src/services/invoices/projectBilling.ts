import type { ProjectBilling } from '@finish-tally/core/schemas/projectBilling';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { ProjectRow } from '../../models/project';
import type { Actor } from '../auth/Actor';
import { getContractValueCents } from '../projects/getContractValueCents';
import { getProjectRow } from '../projects/projectRows';

const INVOICE_TOTALS = `
  coalesce(sum(subtotal_cents), 0) as billed_cents,
  coalesce(sum(subtotal_cents) filter (where status = 'draft'), 0) as draft_cents,
  coalesce(sum(paid_cents), 0) as paid_cents,
  coalesce(sum(retainage_held_cents), 0) as retainage_held_cents,
  count(*) as invoice_count,
  count(contract_pct) as percentage_draw_count,
  coalesce(bool_or(type = 'tm'), false) as has_time_and_materials,
  coalesce(bool_or(type = 'pay_application'), false) as is_billed_by_applications`;

/** The result holds only while the project is locked. */
export async function calculateProjectBilling(
  database: Knex,
  project: ProjectRow,
  excludedInvoiceId?: string,
): Promise<ProjectBilling> {
  const invoices = database('invoices').where({ projectId: project.id }).whereNot({ status: 'void' });
  if (excludedInvoiceId) invoices.whereNot({ id: excludedInvoiceId });
  const totals = await invoices.first<Omit<ProjectBilling, 'contractValueCents' | 'remainingCents'>>(
    database.raw(INVOICE_TOTALS),
  );

  const contractValueCents = await getContractValueCents(database, project);
  const billedCents = project.openingBilledCents + totals.billedCents;
  return {
    ...totals,
    contractValueCents,
    billedCents,
    remainingCents: contractValueCents - billedCents,
    retainageHeldCents: project.openingRetainageCents + totals.retainageHeldCents,
  };
}

export async function getProjectBilling(
  database: Knex,
  actor: Actor,
  projectId: string,
  excludedInvoiceId?: string,
): Promise<ProjectBilling> {
  const project = await getProjectRow(database, actor.companyId, projectId);
  return calculateProjectBilling(database, project, excludedInvoiceId);
}

/** An issued application has carried all earlier billing into its figures, which fixes that billing. */
export function assertNoApplications(billing: ProjectBilling, projectId: string): void {
  if (billing.isBilledByApplications) {
    throw new ConflictError('billed_by_pay_applications', `Project ${projectId} has an issued pay application`);
  }
}

/** Refuses a change that lowers an invoice's retainage when that retainage has been released. */
export function assertRetainageCovered(others: ProjectBilling, oldHeldCents: number, newHeldCents: number): void {
  const heldCents = others.retainageHeldCents + newHeldCents;
  if (newHeldCents < oldHeldCents && heldCents < 0) {
    throw new ConflictError('retainage_already_released', `retainageHeldCents would become ${heldCents}`);
  }
}
