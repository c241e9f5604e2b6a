import { DAY_MS, toEpochMs } from '@finish-tally/core/calendar';
import type { SeedContext } from './SeedContext';

/**
 * The seed steps backdate their notifications. This puts them in order of time, marks the older ones read,
 * and marks all of them delivered so that none is mailed.
 */
export async function normalizeNotifications({ trx, actors }: SeedContext): Promise<void> {
  const { companyId, now } = actors.maria;
  const notifications = await trx('notifications').where({ companyId }).orderBy(['createdAt', 'sequence']);
  for (const { id, createdAt, readAt } of notifications) {
    const isRecent = now.getTime() - toEpochMs(createdAt) < DAY_MS;
    await trx('notifications')
      .where({ id })
      .update({ sequence: trx.raw('default'), deliveredAt: createdAt, readAt: isRecent ? readAt : createdAt });
  }
}
