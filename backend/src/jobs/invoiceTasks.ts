import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { buildInvoiceMail } from '../services/invoices/buildInvoiceMail';
import { createDocumentMailTask } from './mailTasks';

export function createInvoiceTasks(dependencies: Dependencies): TaskList {
  return {
    sendInvoiceMail: createDocumentMailTask(dependencies, (delivery) => buildInvoiceMail(dependencies, delivery)),
  };
}
