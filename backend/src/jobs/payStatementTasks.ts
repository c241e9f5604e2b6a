import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { buildPayStatementMail } from '../services/payStatements/payStatementMessages';
import { createDocumentMailTask } from './mailTasks';

export function createPayStatementTasks(dependencies: Dependencies): TaskList {
  return {
    sendPayStatement: createDocumentMailTask(dependencies, (delivery) => buildPayStatementMail(dependencies, delivery)),
  };
}
