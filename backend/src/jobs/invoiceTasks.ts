import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export function createInvoiceTasks(_dependencies: Dependencies): TaskList {
  return {};
}
