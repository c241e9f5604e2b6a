import { BackgroundTaskResult, BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundSync } from './registerBackgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

const synchronize = jest.fn<Promise<void>, []>();

async function registerWithStatus(status: BackgroundTaskStatus): Promise<void> {
  const statusRead = Promise.resolve(status);
  jest.mocked(getStatusAsync).mockReturnValue(statusRead);
  registerBackgroundSync(synchronize);
  await statusRead;
}

async function runTask(): Promise<unknown> {
  const executor = jest.mocked(defineTask).mock.lastCall?.[1];
  return executor?.({ data: null, error: null, executionInfo: { eventId: '1', taskName: 'background-sync' } });
}

it('registers the task with a 15-minute interval', async () => {
  await registerWithStatus(BackgroundTaskStatus.Available);

  expect(registerTaskAsync).toHaveBeenCalledWith('background-sync', { minimumInterval: 15 });
});

it('does not register where background tasks are restricted', async () => {
  await registerWithStatus(BackgroundTaskStatus.Restricted);

  expect(registerTaskAsync).not.toHaveBeenCalled();
});

it('synchronizes when the system runs the task', async () => {
  await registerWithStatus(BackgroundTaskStatus.Available);

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(synchronize).toHaveBeenCalledTimes(1);
});

it('reports a failed synchronization to the system', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  synchronize.mockRejectedValueOnce(new Error('Network Error'));
  await registerWithStatus(BackgroundTaskStatus.Available);

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
