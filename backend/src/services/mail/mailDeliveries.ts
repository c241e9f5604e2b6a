import { randomUUID } from 'node:crypto';
import { DAY_MS, toIsoString } from '@finish-tally/core/calendar';
import type { ActionItem } from '@finish-tally/core/schemas/dashboard';
import type { MailDelivery } from '@finish-tally/core/schemas/mailDelivery';
import type { Knex } from 'knex';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { MailDeliveryRow } from '../../models/mailDelivery';
import type { Actor } from '../auth/Actor';

const FAILURE_DISPLAY_MS = 7 * DAY_MS;

export type DocumentMailTaskName = 'sendInvoiceMail' | 'sendPayStatement' | 'sendSignatureRequest' | 'sendSignedCopy';

type NewDelivery = Pick<MailDeliveryRow, 'companyId' | 'documentId' | 'path' | 'recipient'>;

/** Queues an email whose progress the sender can see. */
export async function enqueueDocumentMail(
  trx: Knex.Transaction,
  taskName: DocumentMailTaskName,
  delivery: NewDelivery,
  now: Date,
): Promise<void> {
  const id = randomUUID();
  // A new attempt supersedes the document's failed ones, and ends their retries.
  await trx('mailDeliveries')
    .where({ companyId: delivery.companyId, documentId: delivery.documentId, status: 'failed' })
    .delete();
  await trx('mailDeliveries').insert({ ...delivery, id, createdAt: now.toISOString() });
  await enqueueJob(trx, taskName, { id });
}

/** Ends the retries of the document's undelivered emails. */
export async function cancelDocumentMail(trx: Knex.Transaction, companyId: string, documentId: string): Promise<void> {
  await trx('mailDeliveries').where({ companyId, documentId }).whereNot({ status: 'sent' }).delete();
}

/** Newest first. */
export function listMailDeliveries(database: Knex, companyId: string, documentId: string): Promise<MailDelivery[]> {
  return database('mailDeliveries')
    .where({ companyId, documentId })
    .orderBy('createdAt', 'desc')
    .select('id', 'recipient', 'status', 'createdAt');
}

export async function listFailedMailItems(database: Knex, { companyId, now }: Actor): Promise<ActionItem[]> {
  const deliveries = await database('mailDeliveries')
    .where({ companyId, status: 'failed' })
    .where('createdAt', '>', toIsoString(now.getTime() - FAILURE_DISPLAY_MS));
  return deliveries.map(({ path, recipient, createdAt }) => ({
    type: 'mail_failed',
    path,
    subject: recipient,
    instant: createdAt,
  }));
}
