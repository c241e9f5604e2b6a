import type { Invoice } from '@finish-tally/core/schemas/invoice';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { InvoiceRow } from '../../models/invoice';
import type { ProjectRow } from '../../models/project';
import type { Actor } from '../auth/Actor';
import { fillMissingClientEmail } from '../clients/clients';
import { cancelDocumentMail, enqueueDocumentMail } from '../mail/mailDeliveries';
import { withdrawInvoice } from './invoiceDrafts';
import { getInvoice } from './invoiceQueries';
import { assertNotVoid, getCurrentParties, lockInvoice } from './invoiceRows';
import { assertWithinDrawCap } from './priceInvoice';
import { calculateProjectBilling } from './projectBilling';

/** The contract or the billed items may have changed since the draft was saved. */
async function assertDraftIsCurrent(trx: Knex.Transaction, invoice: InvoiceRow, project: ProjectRow): Promise<void> {
  if (await trx('billedItems').where({ invoiceId: invoice.id, isChanged: true }).first()) {
    throw new ConflictError('invoice_needs_review', `An item of invoice ${invoice.id} changed after it was priced`);
  }
  if (invoice.type !== 'draw') return;
  const billing = await calculateProjectBilling(trx, project, invoice.id);
  if (!billing.isBilledByApplications) assertWithinDrawCap(invoice.subtotalCents, billing);
}

/** Makes a draft immutable. With `email`, it also queues the PDF for that address, each time that it is called. */
export async function sendInvoice(trx: Knex.Transaction, actor: Actor, id: string, email?: string): Promise<Invoice> {
  const { companyId, now } = actor;
  const { invoice, project } = await lockInvoice(trx, companyId, id);
  assertNotVoid(invoice);

  if (invoice.status === 'draft') {
    await assertDraftIsCurrent(trx, invoice, project);
    const parties = await getCurrentParties(trx, companyId, project.id);
    await trx('invoices')
      .where({ id })
      .update({ sentAt: now.toISOString(), parties: JSON.stringify(parties) });
  }
  if (email) {
    const delivery = { companyId, documentId: id, path: `/invoices/${id}`, recipient: email };
    await enqueueDocumentMail(trx, 'sendInvoiceMail', delivery, now);
    if (project.clientId) await fillMissingClientEmail(trx, project.clientId, email);
  }
  return getInvoice(trx, actor, id);
}

/** The constraint invoice_has_payments refuses this while payments are recorded. */
export async function markInvoiceVoid(trx: Knex.Transaction, { companyId, now }: Actor, id: string): Promise<void> {
  await trx('invoices').where({ id }).update({ voidedAt: now.toISOString() });
  await cancelDocumentMail(trx, companyId, id);
}

export async function voidInvoice(trx: Knex.Transaction, actor: Actor, id: string): Promise<Invoice> {
  const { invoice, project } = await lockInvoice(trx, actor.companyId, id);
  if (invoice.type === 'pay_application') {
    throw new ConflictError('invoice_from_application', `Invoice ${id} is voided through its pay application`);
  }
  if (invoice.status !== 'void') {
    await withdrawInvoice(trx, invoice, project);
    await markInvoiceVoid(trx, actor, id);
  }
  return getInvoice(trx, actor, id);
}

/** Accepts the invoice as it stands, although its entries or receipts have changed. */
export async function markInvoiceReviewed(trx: Knex.Transaction, actor: Actor, id: string): Promise<Invoice> {
  await trx('billedItems')
    .where({ companyId: actor.companyId, invoiceId: id, isChanged: true })
    .update({ isChanged: false });
  return getInvoice(trx, actor, id);
}
