import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export function createPayStatementTasks(_dependencies: Dependencies): TaskList {
  return {};
}
