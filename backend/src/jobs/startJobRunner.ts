import { run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createJobLogger } from './createJobLogger';
import { createInvoiceTasks } from './invoiceTasks';
import { createMailTasks } from './mailTasks';
import { createMaintenanceTasks, MAINTENANCE_CRONTAB } from './maintenanceTasks';
import { createNotificationTasks } from './notificationTasks';
import { createPayStatementTasks } from './payStatementTasks';
import { createPlanTasks, PLAN_CRONTAB } from './planTasks';
import { createReceiptTasks } from './receiptTasks';
import { createSignatureTasks } from './signatureTasks';

const CONCURRENCY = 4;

export function startJobRunner(dependencies: Dependencies): Promise<Pick<Runner, 'stop'>> {
  return run({
    connectionString: dependencies.settings.databaseUrl,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY,
    crontab: [MAINTENANCE_CRONTAB, PLAN_CRONTAB].join('\n'),
    taskList: {
      ...createMaintenanceTasks(dependencies),
      ...createMailTasks(dependencies),
      ...createNotificationTasks(dependencies),
      ...createReceiptTasks(dependencies),
      ...createSignatureTasks(dependencies),
      ...createInvoiceTasks(dependencies),
      ...createPayStatementTasks(dependencies),
      ...createPlanTasks(dependencies),
    },
  });
}
