import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export function createReceiptTasks(_dependencies: Dependencies): TaskList {
  return {};
}
