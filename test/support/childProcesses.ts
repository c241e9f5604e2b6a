import { ChildProcess, spawnSync } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

/** Resolves with the next child process that this process starts. */
export function waitForChildProcess(): Promise<ChildProcess> {
  return new Promise((resolve) => {
    subscribe('child_process', function handleMessage(message) {
      if (message instanceof Object && 'process' in message && message.process instanceof ChildProcess) {
        resolve(message.process);
        unsubscribe('child_process', handleMessage);
      }
    });
  });
}

export function isProcessRunning(processId: number): boolean {
  const state = spawnSync('ps', ['-o', 'stat=', '-p', String(processId)], { encoding: 'utf8' }).stdout.trim();
  // In a container without an init process, an orphan that has exited stays a zombie (Z).
  return state !== '' && !state.startsWith('Z');
}
