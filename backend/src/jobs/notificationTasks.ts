import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { toNotification } from '../models/notification';

export function createNotificationTasks({ database, pushSender }: Dependencies): TaskList {
  return {
    async pushNotification(payload) {
      const row = await database('notifications').where(idParamsSchema.parse(payload)).first();
      if (row) await pushSender.sendPush({ companyId: row.companyId, userId: row.userId }, toNotification(row));
    },
  };
}
