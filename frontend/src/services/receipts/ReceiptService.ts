import type { SessionScope, SessionService } from '../session/SessionScope';

export class ReceiptService implements SessionService {
  constructor(readonly scope: SessionScope) {}
  start = (): Promise<void> => Promise.resolve();
  synchronize = (): Promise<void> => Promise.resolve();
  stop = (): void => undefined;
}
