import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { toNotification } from '../models/notification';
import { renderNotificationMail } from '../services/notifications/renderNotificationMail';

export function createNotificationTasks({ database, pushSender, mailer, settings, getNow }: Dependencies): TaskList {
  return {
    async pushNotifications(payload) {
      const ids = idParamsSchema
        .array()
        .parse(payload)
        .map(({ id }) => id);
      for (const row of await database('notifications').whereIn('id', ids).orderBy('sequence')) {
        await pushSender.sendPush({ companyId: row.companyId, userId: row.userId }, toNotification(row));
      }
    },

    async mailNotification(payload) {
      const { id } = idParamsSchema.parse(payload);
      const row = await database('notifications')
        .where({ id, deliveredAt: null, readAt: null, mailedAt: null })
        .first();
      if (!row) return;
      const recipient = await database('users').where({ id: row.userId, active: true }).first();
      if (!recipient) return;

      await mailer.sendMail(renderNotificationMail(row, recipient, settings.publicUrl));
      await database('notifications').where({ id }).update({ mailedAt: getNow().toISOString() });
    },
  };
}
