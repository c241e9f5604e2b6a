import { delay, noop } from 'es-toolkit';
import type { RunnerOptions } from 'graphile-worker';
import pg from 'pg';
import { getConnectionConfig } from '../database/getConnectionConfig';
import type { Dependencies } from '../dependencies';
import { createJobLogger } from './createJobLogger';
import { createMailTasks } from './mailTasks';
import { createMaintenanceTasks, MAINTENANCE_CRONTAB } from './maintenanceTasks';
import { createNotificationTasks } from './notificationTasks';
import { createPlanTasks, PLAN_CRONTAB } from './planTasks';
import { createReceiptReadingTasks, createReceiptTasks } from './receiptTasks';
import { runWorkers } from './runWorkers';

const CONCURRENCY = 4;
/** Three stay in use: each runner listens on one, and one holds the advisory locks. */
const MAX_CONNECTION_COUNT = 6;
const RESTART_DELAY_MS = 1000;

function listRunnerOptions(dependencies: Dependencies): RunnerOptions[] {
  const logger = createJobLogger(dependencies.logger);
  const generalOptions = {
    logger,
    concurrency: CONCURRENCY,
    crontab: [MAINTENANCE_CRONTAB, PLAN_CRONTAB].join('\n'),
    taskList: {
      ...createMaintenanceTasks(dependencies),
      ...createMailTasks(dependencies),
      ...createNotificationTasks(dependencies),
      ...createReceiptTasks(dependencies),
      ...createPlanTasks(dependencies),
    },
  };
  // Reading has a runner of its own, so a backlog of receipts never delays pushes or mail.
  const readingTasks = createReceiptReadingTasks(dependencies);
  return [generalOptions, { logger, concurrency: 1, parsedCronItems: [], taskList: readingTasks }];
}

/** Runs jobs until `stop` is called, with new runners after each loss of the database connection. */
export function startJobRunner(dependencies: Dependencies): { stop: () => Promise<void> } {
  const { settings, logger } = dependencies;
  const logFailure = (error: unknown): void => logger.warn({ err: error }, 'Job runner was interrupted');
  const pgPool = new pg.Pool({ ...getConnectionConfig(settings.databaseUrl), max: MAX_CONNECTION_COUNT });
  // An error event without a listener ends the process. The pool repeats the errors of its idle clients.
  pgPool.on('connect', (client) => client.on('error', logFailure)).on('error', noop);
  const stopController = new AbortController();

  async function runUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        await runWorkers(pgPool, listRunnerOptions(dependencies), stopController.signal);
      } catch (error) {
        if (stopController.signal.aborted) break;
        logFailure(error);
        await delay(RESTART_DELAY_MS);
      }
    }
    // A runner stops before its last results are recorded, and `end` would drop those that wait for a connection.
    while (pgPool.waitingCount > 0) await delay(10);
    await pgPool.end();
  }

  const completion = runUntilStopped();
  return {
    stop() {
      stopController.abort();
      return completion;
    },
  };
}
