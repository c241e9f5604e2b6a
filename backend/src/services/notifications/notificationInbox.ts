import { DAY_MS, toIsoString } from '@finish-tally/core/calendar';
import type { Notification, NotificationFilter, NotificationSummary } from '@finish-tally/core/schemas/notification';
import type { Page, PageQuery } from '@finish-tally/core/schemas/page';
import type { Knex } from 'knex';
import { fetchPage } from '../../database/fetchPage';
import { toNotification, type NotificationRow } from '../../models/notification';
import type { Actor } from '../auth/Actor';

/** An older notification stays in the list, but a device no longer raises an alert for it. */
const MAX_UNDELIVERED_AGE_MS = 3 * DAY_MS;
const UNDELIVERED_BATCH_SIZE = 20;

function getRecipientFilter({ companyId, userId }: Actor): Partial<NotificationRow> {
  return { companyId, userId };
}

export async function listNotifications(database: Knex, actor: Actor, query: PageQuery): Promise<Page<Notification>> {
  const rows = database('notifications').where(getRecipientFilter(actor));
  const page = await fetchPage<NotificationRow>(rows, query, { table: 'notifications', sortKey: 'sequence' });
  return { ...page, items: page.items.map(toNotification) };
}

export async function getNotificationSummary(database: Knex, actor: Actor): Promise<NotificationSummary> {
  const unreadFilter = { ...getRecipientFilter(actor), readAt: null };
  const { unreadCount } = await database('notifications')
    .where(unreadFilter)
    .count({ unreadCount: '*' })
    .options({ name: 'countUnreadNotifications' })
    .first<{ unreadCount: number }>();
  if (unreadCount === 0) return { unreadCount, undelivered: [] };

  const undeliveredRows = await database('notifications')
    .where({ ...unreadFilter, deliveredAt: null })
    .where('createdAt', '>', toIsoString(actor.now.getTime() - MAX_UNDELIVERED_AGE_MS))
    .orderBy('sequence')
    .limit(UNDELIVERED_BATCH_SIZE);
  return { unreadCount, undelivered: undeliveredRows.map(toNotification) };
}

export async function markNotificationsDelivered(database: Knex, actor: Actor, ids: string[]): Promise<void> {
  await database('notifications')
    .where({ ...getRecipientFilter(actor), deliveredAt: null })
    .whereIn('id', ids)
    .update({ deliveredAt: actor.now.toISOString() });
}

export async function markNotificationsRead(
  database: Knex,
  actor: Actor,
  { ids, path }: NotificationFilter,
): Promise<void> {
  const unreadRows = database('notifications').where({ ...getRecipientFilter(actor), readAt: null });
  if (ids) unreadRows.whereIn('id', ids);
  if (path !== undefined) unreadRows.where({ path });
  await unreadRows.update({ readAt: actor.now.toISOString() });
}
