import type { ClockService } from '../clock/ClockService';
import type { SessionScope, SessionService } from '../session/SessionScope';

export class NotificationService implements SessionService {
  constructor(
    readonly scope: SessionScope,
    readonly clock: ClockService,
  ) {}
  start = (): Promise<void> => Promise.resolve();
  synchronize = (): Promise<void> => Promise.resolve();
  stop = (): void => undefined;
}
