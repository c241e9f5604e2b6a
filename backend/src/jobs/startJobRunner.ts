import { run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createJobLogger } from './createJobLogger';
import { createMailTasks } from './mailTasks';
import { createMaintenanceTasks, MAINTENANCE_CRONTAB } from './maintenanceTasks';
import { createNotificationTasks } from './notificationTasks';

const CONCURRENCY = 4;

export function startJobRunner(dependencies: Dependencies): Promise<Pick<Runner, 'stop'>> {
  return run({
    connectionString: dependencies.settings.databaseUrl,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY,
    crontab: MAINTENANCE_CRONTAB,
    taskList: {
      ...createMaintenanceTasks(dependencies),
      ...createMailTasks(dependencies),
      ...createNotificationTasks(dependencies),
    },
  });
}
