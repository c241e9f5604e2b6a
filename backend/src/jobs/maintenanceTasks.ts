import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export const MAINTENANCE_CRONTAB = `
17 * * * * deleteExpiredRows ?max=1
* * * * * releaseAbandonedJobs ?max=1`;

export function createMaintenanceTasks({ database, getNow }: Dependencies): TaskList {
  return {
    async deleteExpiredRows() {
      await database('sessions').where('expiresAt', '<', getNow()).delete();
      // rate-limiter-flexible stamps its rows with the system clock.
      await database('rateLimits').where('expire', '<', Date.now()).delete();
    },

    /** graphile-worker itself leaves the jobs of a killed process locked for four hours. */
    async releaseAbandonedJobs() {
      await database.raw(`
        select graphile_worker.force_unlock_workers(array(
          select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'
        ))`);
    },
  };
}
