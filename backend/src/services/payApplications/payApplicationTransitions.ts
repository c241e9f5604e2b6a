import { randomUUID } from 'node:crypto';
import { calculateApplicationInvoice } from '@finish-tally/core/billing/payApplicationFigures';
import { formatDate } from '@finish-tally/core/formatting';
import type { InvoiceLine } from '@finish-tally/core/schemas/invoice';
import type { InvoiceTermsInput } from '@finish-tally/core/schemas/invoiceInput';
import type { PayApplication } from '@finish-tally/core/schemas/payApplication';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { CompanyRow } from '../../models/company';
import type { Actor } from '../auth/Actor';
import { lockCompany } from '../companies/companies';
import { allocateInvoiceNumber, getCurrentParties } from '../invoices/invoiceRows';
import { getDefaultTerms, mergeTerms } from '../invoices/invoiceTerms';
import { markInvoiceVoid } from '../invoices/invoiceTransitions';
import { updatePayApplication } from './payApplicationDrafts';
import { getPayApplication, lockPayApplication } from './payApplicationQueries';
import { hasIssuedApplication } from './payApplicationRows';

/** Returns the id of the new invoice, which is sent from the start. */
async function insertApplicationInvoice(
  trx: Knex.Transaction,
  actor: Actor,
  company: CompanyRow,
  application: PayApplication,
  terms: InvoiceTermsInput,
): Promise<string> {
  const id = randomUUID();
  const { projectId, number, periodEnd } = application;
  const amounts = calculateApplicationInvoice(application);
  const line: InvoiceLine = {
    kind: 'contract',
    description: `Pay application #${number}, work through ${formatDate(periodEnd, 'en', 'withYear')}`,
    amountCents: amounts.subtotalCents,
  };
  await trx('invoices').insert({
    ...mergeTerms(getDefaultTerms(actor, company), terms),
    ...amounts,
    id,
    companyId: company.id,
    projectId,
    type: 'pay_application',
    number: await allocateInvoiceNumber(trx, company),
    lines: JSON.stringify([line]),
    parties: JSON.stringify(await getCurrentParties(trx, company.id, projectId)),
    createdAt: actor.now.toISOString(),
    sentAt: actor.now.toISOString(),
  });
  return id;
}

/** Issuing an issued application changes nothing, so a retry never creates a second invoice. */
export async function issuePayApplication(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  terms: InvoiceTermsInput = {},
): Promise<PayApplication> {
  const company = await lockCompany(trx, actor.companyId);
  const storedApplication = await lockPayApplication(trx, actor.companyId, id);
  if (storedApplication.status === 'issued') return storedApplication;

  // Saving again validates the draft against the current contract, and stores its final figures.
  const application = await updatePayApplication(trx, actor, id, storedApplication);
  const invoiceId = await insertApplicationInvoice(trx, actor, company, application, terms);
  await trx('payApplications').where({ id }).update({ status: 'issued', invoiceId });
  await trx('projects').where({ id: application.projectId }).update({ isContractLocked: true });
  return getPayApplication(trx, actor.companyId, id);
}

/** Without an issued application, only a signed proposal fixes the base contract. */
async function restoreContractLock(trx: Knex.Transaction, projectId: string): Promise<void> {
  if (await hasIssuedApplication(trx, projectId)) return;
  const signedProposal = await trx('proposals').where({ projectId, status: 'accepted' }).first('id');
  await trx('projects')
    .where({ id: projectId })
    .update({ isContractLocked: signedProposal !== undefined });
}

export async function voidPayApplication(trx: Knex.Transaction, actor: Actor, id: string): Promise<PayApplication> {
  const application = await lockPayApplication(trx, actor.companyId, id);
  if (application.status === 'void') return application;
  if (!application.invoiceId || !application.isLatest) {
    throw new ConflictError('pay_application_not_latest', `Pay application ${id} is not the latest issued one`);
  }

  await markInvoiceVoid(trx, actor, application.invoiceId);
  await trx('payApplications').where({ id }).update({ status: 'void' });
  await restoreContractLock(trx, application.projectId);
  return getPayApplication(trx, actor.companyId, id);
}
