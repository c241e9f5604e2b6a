import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { sendTrialReminders } from '../services/plans/sendTrialReminders';

export const PLAN_CRONTAB = '5 * * * * sendTrialReminders ?max=1';

export function createPlanTasks({ database, settings, getNow }: Dependencies): TaskList {
  return { sendTrialReminders: () => database.transaction((trx) => sendTrialReminders(trx, settings, getNow())) };
}
