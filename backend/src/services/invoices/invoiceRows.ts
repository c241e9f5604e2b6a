import type { Knex } from 'knex';
import { ConflictError, NotFoundError } from '../../errors';
import { toBranding, type CompanyRow } from '../../models/company';
import type { BillingParties, InvoiceRow } from '../../models/invoice';
import type { ProjectRow } from '../../models/project';
import { getCompanyRow } from '../companies/companies';
import { getProjectRow, lockProject } from '../projects/projectRows';

export async function getInvoiceRow(database: Knex, companyId: string, id: string): Promise<InvoiceRow> {
  const invoice = await database('invoices').where({ companyId, id }).first();
  if (!invoice) throw new NotFoundError('Invoice', id);
  return invoice;
}

/** Every write to an invoice holds its project's lock, so the invoice is read again once that lock is taken. */
export async function lockInvoice(
  trx: Knex.Transaction,
  companyId: string,
  id: string,
): Promise<{ invoice: InvoiceRow; project: ProjectRow }> {
  const { projectId } = await getInvoiceRow(trx, companyId, id);
  const project = await lockProject(trx, companyId, projectId);
  return { invoice: await getInvoiceRow(trx, companyId, id), project };
}

export function assertNotVoid({ id, status }: InvoiceRow): void {
  if (status === 'void') throw new ConflictError('invoice_void', `Invoice ${id} is void`);
}

/** `company` must be locked. Its counter can be set to any value, so numbers that are in use are skipped. */
export async function allocateInvoiceNumber(trx: Knex.Transaction, company: CompanyRow): Promise<number> {
  let number = company.nextInvoiceNumber;
  const usedNumbers = new Set(
    await trx('invoices').where({ companyId: company.id }).where('number', '>=', number).pluck('number'),
  );
  while (usedNumbers.has(number)) number += 1;
  await trx('companies')
    .where({ id: company.id })
    .update({ nextInvoiceNumber: number + 1 });
  return number;
}

export async function getCurrentParties(database: Knex, companyId: string, projectId: string): Promise<BillingParties> {
  const company = await getCompanyRow(database, companyId);
  const { name, address, clientId } = await getProjectRow(database, companyId, projectId);
  const client = await database('clients').where('id', clientId).first('name', 'address', 'email');
  return { company: toBranding(company), project: { name, address }, client: client ?? null };
}
