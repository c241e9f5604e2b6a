import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Routes graphile-worker's log to pino. Its routine messages are logged at the debug level. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger((scope) => (level, message) => {
    const isFailure = ['error', 'warning'].includes(level);
    logger[isFailure ? 'warn' : 'debug']({ task: scope.taskIdentifier }, message);
  });
}
