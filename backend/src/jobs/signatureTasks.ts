import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export function createSignatureTasks(_dependencies: Dependencies): TaskList {
  return {};
}
