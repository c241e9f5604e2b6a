import type { PushMessage } from '@finish-tally/core/schemas/pushMessage';

const MAX_MESSAGES_PER_WINDOW = 50;
const WINDOW_MS = 1000;
const CHANGED_MESSAGE = JSON.stringify({ type: 'changed' } satisfies PushMessage);

interface Socket {
  send: (message: string) => void;
}

/**
 * Limits the rate of `changed` messages. Each makes an app send several requests, which at the morning peak
 * would delay the clock-ins. Past the limit, sockets are queued, and one message covers all changes meanwhile.
 */
export class ChangeThrottle {
  private readonly queuedSockets = new Set<Socket>();
  private recentMessageCount = 0;

  announceChange(socket: Socket): void {
    this.queuedSockets.add(socket);
    this.drainQueue();
  }

  private drainQueue(): void {
    for (const socket of this.queuedSockets) {
      if (this.recentMessageCount === MAX_MESSAGES_PER_WINDOW) return;
      this.queuedSockets.delete(socket);
      socket.send(CHANGED_MESSAGE);

      this.recentMessageCount++;
      setTimeout(() => {
        this.recentMessageCount--;
        this.drainQueue();
      }, WINDOW_MS);
    }
  }
}
