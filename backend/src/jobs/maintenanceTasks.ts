import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export const MAINTENANCE_CRONTAB = '17 * * * * deleteExpiredRows ?max=1';

export function createMaintenanceTasks({ database, getNow }: Dependencies): TaskList {
  return {
    async deleteExpiredRows() {
      await database('sessions').where('expiresAt', '<', getNow()).delete();
      // rate-limiter-flexible stamps its rows with the system clock.
      await database('rateLimits').where('expire', '<', Date.now()).delete();
    },
  };
}
