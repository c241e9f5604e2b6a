import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@finish-tally/core/calendar';
import type { Language } from '@finish-tally/core/formatting';
import type { NotificationType } from '@finish-tally/core/schemas/notification';
import type { Knex } from 'knex';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { UserRow } from '../../models/user';

export interface NotificationContent {
  type: NotificationType;
  /** The in-app path that a tap opens. */
  path: string;
  now: Date;
  getText: (language: Language) => { title: string; body: string };
}

/** Keeps a notification within the 8,000 bytes of a PostgreSQL NOTIFY payload. */
const MAX_TEXT_LENGTH = 500;
/** A notification that no device has confirmed within this time is also sent by mail. */
const DELIVERY_TIMEOUT_MS = 5 * MINUTE_MS;

function truncateText(text: string): string {
  const characters = Array.from(text);
  return characters.length > MAX_TEXT_LENGTH ? `${characters.slice(0, MAX_TEXT_LENGTH).join('')}…` : text;
}

async function insertNotifications(
  trx: Knex.Transaction,
  recipients: UserRow[],
  content: NotificationContent,
): Promise<void> {
  const { type, path, now, getText } = content;
  for (const { id: userId, companyId, language } of recipients) {
    const id = randomUUID();
    const { title, body } = getText(language);
    const text = { title: truncateText(title), body: truncateText(body) };
    await trx('notifications').insert({ id, companyId, userId, type, path, ...text, createdAt: now.toISOString() });
    await enqueueJob(trx, 'pushNotification', { id });
    await enqueueJob(trx, 'mailNotification', { id }, DELIVERY_TIMEOUT_MS);
  }
}

/** Does nothing for a deactivated user. */
export async function notifyUser(trx: Knex.Transaction, userId: string, content: NotificationContent): Promise<void> {
  await insertNotifications(trx, await trx('users').where({ id: userId, active: true }), content);
}

/** Notifies the owner and each office user who can sign in. */
export async function notifyOffice(
  trx: Knex.Transaction,
  companyId: string,
  content: NotificationContent,
): Promise<void> {
  const recipients = await trx('users')
    .where({ companyId, active: true })
    .whereNot({ role: 'worker' })
    .whereNotNull('passwordHash');
  await insertNotifications(trx, recipients, content);
}
