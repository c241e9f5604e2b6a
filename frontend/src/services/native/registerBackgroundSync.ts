import { BackgroundTaskResult, BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-sync';
/** Android's lower limit. Both systems treat it as a minimum and also wait for a network connection. */
const MINIMUM_INTERVAL_MINUTES = 15;

async function scheduleTask(): Promise<void> {
  // The status is `Restricted` in Expo Go and in the iOS simulator.
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

/** Must be called at module scope: a background launch runs the bundle without mounting a component. */
export function registerBackgroundSync(synchronize: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await synchronize();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Task ${TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  scheduleTask().catch((error: unknown) => console.warn(`Task ${TASK_NAME} could not be registered`, error));
}
