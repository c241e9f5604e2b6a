import { randomUUID } from 'node:crypto';
import { isBetweenZeroAnd } from '@finish-tally/core/billing/invoiceAmounts';
import type { Invoice } from '@finish-tally/core/schemas/invoice';
import type { InvoicePaymentInput } from '@finish-tally/core/schemas/invoiceInput';
import { sumBy } from 'es-toolkit';
import type { Knex } from 'knex';
import { ConflictError, NotFoundError } from '../../errors';
import { getToday, type Actor } from '../auth/Actor';
import { getInvoice } from './invoiceQueries';
import { assertNotVoid, lockInvoice } from './invoiceRows';

/** The balance and the status are generated from `paidCents`. */
async function updatePaidTotal(trx: Knex.Transaction, invoiceId: string): Promise<void> {
  const payments = await trx('invoicePayments').where({ invoiceId });
  const paidCents = sumBy(payments, (payment) => payment.amountCents);
  await trx('invoices').where({ id: invoiceId }).update({ paidCents });
}

export async function recordPayment(
  trx: Knex.Transaction,
  actor: Actor,
  invoiceId: string,
  input: InvoicePaymentInput,
): Promise<Invoice> {
  const { companyId, now } = actor;
  const { invoice } = await lockInvoice(trx, companyId, invoiceId);
  const { balanceCents } = invoice;
  const { id = randomUUID(), amountCents = balanceCents, date = getToday(actor), note } = input;
  if (await trx('invoicePayments').where({ id, invoiceId }).first('id')) return getInvoice(trx, actor, invoiceId);

  assertNotVoid(invoice);
  if (invoice.status === 'draft') throw new ConflictError('invoice_not_sent', `Invoice ${invoiceId} is a draft`);
  if (invoice.status === 'paid') throw new ConflictError('invoice_paid', `Invoice ${invoiceId} has no balance`);
  if (!isBetweenZeroAnd(balanceCents, amountCents)) {
    const message = `amountCents (${amountCents}) must be between 0 and balanceCents (${balanceCents})`;
    throw new ConflictError('payment_exceeds_balance', message, { balanceCents: Math.abs(balanceCents) });
  }

  await trx('invoicePayments').insert({
    id,
    companyId,
    invoiceId,
    amountCents,
    date,
    note,
    createdAt: now.toISOString(),
  });
  await updatePaidTotal(trx, invoiceId);
  return getInvoice(trx, actor, invoiceId);
}

export async function deletePayment(trx: Knex.Transaction, { companyId }: Actor, id: string): Promise<void> {
  const payment = await trx('invoicePayments').where({ companyId, id }).first();
  if (!payment) throw new NotFoundError('Invoice payment', id);
  await lockInvoice(trx, companyId, payment.invoiceId);
  await trx('invoicePayments').where({ id }).delete();
  await updatePaidTotal(trx, payment.invoiceId);
}
