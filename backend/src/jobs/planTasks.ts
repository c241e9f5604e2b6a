import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export const PLAN_CRONTAB = '';

export function createPlanTasks(_dependencies: Dependencies): TaskList {
  return {};
}
