import { randomUUID } from 'node:crypto';
import type { Invoice } from '@finish-tally/core/schemas/invoice';
import type { InvoiceInput } from '@finish-tally/core/schemas/invoiceInput';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { InvoiceRow } from '../../models/invoice';
import type { ProjectRow } from '../../models/project';
import type { Actor } from '../auth/Actor';
import { lockCompany } from '../companies/companies';
import { lockProject } from '../projects/projectRows';
import { replaceBilledItems } from './billedItems';
import { getInvoice } from './invoiceQueries';
import { allocateInvoiceNumber, lockInvoice } from './invoiceRows';
import { getDefaultTerms, mergeTerms } from './invoiceTerms';
import { priceInvoice } from './priceInvoice';
import { assertNoApplications, assertRetainageCovered, calculateProjectBilling } from './projectBilling';

function assertDraft({ id, status }: InvoiceRow): void {
  if (status !== 'draft') throw new ConflictError('invoice_locked', `Invoice ${id} is ${status} and immutable`);
}

export async function createInvoice(
  trx: Knex.Transaction,
  actor: Actor,
  projectId: string,
  input: InvoiceInput,
): Promise<Invoice> {
  const { companyId } = actor;
  const { id = randomUUID() } = input;
  const company = await lockCompany(trx, companyId);
  const project = await lockProject(trx, companyId, projectId);
  if (await trx('invoices').where({ id, projectId }).first('id')) return getInvoice(trx, actor, id);
  if (project.isBuiltIn) throw new ConflictError('project_not_billable', `Project ${projectId} is built in`);

  const billing = await calculateProjectBilling(trx, project);
  assertNoApplications(billing, projectId);
  const terms = mergeTerms(getDefaultTerms(actor, company, input.issueDate), input);
  const context = { invoiceId: id, project, billing, language: terms.language };
  const { items, lines, ...amounts } = await priceInvoice(trx, actor, input, context);

  await trx('invoices').insert({
    ...terms,
    ...amounts,
    id,
    companyId,
    projectId,
    type: input.type,
    number: await allocateInvoiceNumber(trx, company),
    lines: JSON.stringify(lines),
    createdAt: actor.now.toISOString(),
  });
  await replaceBilledItems(trx, companyId, id, items);
  return getInvoice(trx, actor, id);
}

/** Prices the draft again, at the current rates and contract value. */
export async function updateInvoice(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  input: InvoiceInput,
): Promise<Invoice> {
  const { invoice, project } = await lockInvoice(trx, actor.companyId, id);
  assertDraft(invoice);
  const billing = await calculateProjectBilling(trx, project, id);
  assertNoApplications(billing, project.id);

  const terms = mergeTerms(invoice, input);
  const context = { invoiceId: id, project, billing, language: terms.language };
  const { items, lines, ...amounts } = await priceInvoice(trx, actor, input, context);
  assertRetainageCovered(billing, invoice.retainageHeldCents, amounts.retainageHeldCents);

  await trx('invoices')
    .where({ id })
    .update({ ...terms, ...amounts, type: input.type, lines: JSON.stringify(lines) });
  await replaceBilledItems(trx, actor.companyId, id, items);
  return getInvoice(trx, actor, id);
}

/** Precedes deleting or voiding: checks that nothing depends on the invoice, and releases its entries and receipts. */
export async function withdrawInvoice(trx: Knex.Transaction, invoice: InvoiceRow, project: ProjectRow): Promise<void> {
  const billing = await calculateProjectBilling(trx, project, invoice.id);
  assertNoApplications(billing, project.id);
  assertRetainageCovered(billing, invoice.retainageHeldCents, 0);
  await replaceBilledItems(trx, invoice.companyId, invoice.id);
}

export async function deleteInvoice(trx: Knex.Transaction, actor: Actor, id: string): Promise<void> {
  const { invoice, project } = await lockInvoice(trx, actor.companyId, id);
  assertDraft(invoice);
  await withdrawInvoice(trx, invoice, project);
  await trx('invoices').where({ id }).delete();
}
