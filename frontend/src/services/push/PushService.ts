import type { PushMessage } from '@finish-tally/core/schemas/pushMessage';
import type { Unsubscribe } from '../deviceInterfaces';

export interface PushService {
  /** Receives the messages of the session of `token` (null with a session cookie) until the result is called. */
  register(token: string | null): Unsubscribe;
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
}
