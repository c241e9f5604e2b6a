import type { Knex } from 'knex';
import { enqueueJob } from '../../jobs/enqueueJob';
import { renderMail, type MailContent } from './renderMail';

/** Queues a message from Finish Tally itself. It is sent after the transaction commits, and retried while SMTP fails. */
export function enqueueMail(database: Knex, content: Omit<MailContent, 'attachments'>): Promise<void> {
  const { to, subject, text, html } = renderMail(content);
  return enqueueJob(database, 'sendMail', { to, subject, text, html });
}
