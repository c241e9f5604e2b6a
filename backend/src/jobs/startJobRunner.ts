import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createJobLogger } from './createJobLogger';
import { createInvoiceTasks } from './invoiceTasks';
import { createMailTasks } from './mailTasks';
import { createMaintenanceTasks, MAINTENANCE_CRONTAB } from './maintenanceTasks';
import { createNotificationTasks } from './notificationTasks';
import { createPayStatementTasks } from './payStatementTasks';
import { createPlanTasks, PLAN_CRONTAB } from './planTasks';
import { createReceiptReadingTasks, createReceiptTasks } from './receiptTasks';
import { createSignatureTasks } from './signatureTasks';

const CONCURRENCY = 4;

function startRunner({ settings, logger }: Dependencies, options: RunnerOptions): Promise<Runner> {
  return run({
    connectionString: settings.databaseUrl,
    logger: createJobLogger(logger),
    noHandleSignals: true,
    ...options,
  });
}

export async function startJobRunner(dependencies: Dependencies): Promise<Pick<Runner, 'stop'>> {
  const generalRunner = await startRunner(dependencies, {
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
  // Reading has a runner of its own, so a backlog of receipts never delays pushes or mail.
  // A named queue would also run one job at a time, but it stays locked after a crash.
  const readingRunner = await startRunner(dependencies, {
    concurrency: 1,
    // One connection listens for new jobs.
    maxPoolSize: 2,
    parsedCronItems: [],
    taskList: createReceiptReadingTasks(dependencies),
  });

  return {
    async stop() {
      await Promise.all([generalRunner.stop(), readingRunner.stop()]);
    },
  };
}
