import { errorDetailsSchema, type ErrorDetails } from '@finish-tally/core/schemas/apiError';
import { Mutex } from 'es-toolkit/promise';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { ApiError, isRejection } from './api/ApiError';
import type { AppServices } from './AppServices';
import { logFailure } from './logFailure';
import { runWithLock } from './runWithLock';
import { createStoredValue, type StoredValue } from './storage/storedValue';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface QueuedOperation<Payload> {
  id: string;
  op: string;
  payload: Payload;
  createdAt: string;
  attempts: number;
}

export interface RejectedOperation<Payload> extends QueuedOperation<Payload> {
  error: { code: string; details: ErrorDetails };
}

export interface QueueState<Payload> {
  operations: QueuedOperation<Payload>[];
  /** Kept on the phone until the user dismisses them. */
  rejections: RejectedOperation<Payload>[];
}

export interface LocalQueueOptions<Payload> extends Pick<AppServices, 'storage' | 'getNowMs' | 'createId'> {
  userId: string;
  /** Each kind of operation has a queue of its own, so that a slow photo never delays a clock entry. */
  op: string;
  payloadSchema: z.ZodType<Payload>;
  /** Must be idempotent. A rejection (see `isRejection`) drops the operation; any other error retries it. */
  send: (operation: QueuedOperation<Payload>) => Promise<void>;
}

export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

/** One user's unsent writes of one kind. They are stored before they are shown, and sent in order. */
export class LocalQueue<Payload extends { id: string }> {
  readonly store = createStore<QueueState<Payload>>(() => ({ operations: [], rejections: [] }));
  private readonly storedState: StoredValue<QueueState<Payload>>;
  private readonly storageMutex = new Mutex();
  private readonly sendMutex = new Mutex();
  private nextFlush: Promise<void> | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isStopped = false;

  constructor(private readonly options: LocalQueueOptions<Payload>) {
    const { storage, userId, op, payloadSchema } = options;
    const operationSchema = z.object({
      id: z.string(),
      op: z.string(),
      payload: payloadSchema,
      createdAt: z.string(),
      attempts: z.number(),
    });
    const rejectionSchema = operationSchema.extend({
      error: z.object({ code: z.string(), details: errorDetailsSchema }),
    });
    const stateSchema = z.object({ operations: z.array(operationSchema), rejections: z.array(rejectionSchema) });
    this.storedState = createStoredValue(storage, `queue:${op}:${userId}`, stateSchema);
  }

  async load(): Promise<void> {
    this.store.setState(await this.readState());
  }

  /**
   * Stores all of `payloads` or none, then starts sending. A payload is an entity's whole latest state,
   * so it replaces a waiting operation for the same entity, at that operation's position.
   */
  async enqueue(...payloads: Payload[]): Promise<void> {
    const { op, payloadSchema, createId, getNowMs } = this.options;
    await this.updateState((state) => {
      const operationsByEntity = new Map(state.operations.map((operation) => [operation.payload.id, operation]));
      // Validating here keeps the stored queue readable.
      for (const payload of z.array(payloadSchema).parse(payloads)) {
        const { attempts = 0, createdAt = new Date(getNowMs()).toISOString() } =
          operationsByEntity.get(payload.id) ?? {};
        operationsByEntity.set(payload.id, { id: createId(), op, payload, createdAt, attempts });
      }
      return { ...state, operations: [...operationsByEntity.values()] };
    });
    void this.flush();
  }

  dismissRejection(operationId: string): Promise<void> {
    return this.updateState((state) => ({
      ...state,
      rejections: state.rejections.filter(({ id }) => id !== operationId),
    }));
  }

  /** Sends until the queue is empty or an attempt fails. Calls made during a pass share the next one. Never rejects. */
  flush(): Promise<void> {
    this.nextFlush ??= runWithLock(this.sendMutex, () => {
      this.nextFlush = null;
      return this.sendOperations();
    });
    return this.nextFlush;
  }

  /** Ends sending and writing. The stored operations wait for the user's next session. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async sendOperations(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      while (!this.isStopped) {
        const [operation] = this.store.getState().operations;
        if (!operation) return;
        await this.sendOperation(operation);
        this.failureCount = 0;
      }
    } catch (error) {
      if (this.isStopped) return;
      logFailure(error);
      this.retryTimer = setTimeout(() => void this.flush(), getRetryDelayMs(this.failureCount++));
    }
  }

  private async sendOperation(operation: QueuedOperation<Payload>): Promise<void> {
    try {
      await this.options.send(operation);
    } catch (error) {
      if (isRejection(error)) return this.removeOperation(operation, { code: error.code, details: error.details });
      await this.countAttempt(operation.payload.id);
      throw error;
    }
    await this.removeOperation(operation);
  }

  private removeOperation(
    operation: QueuedOperation<Payload>,
    error?: RejectedOperation<Payload>['error'],
  ): Promise<void> {
    return this.updateState((state) => {
      const operations = state.operations.filter(({ id }) => id !== operation.id);
      // An operation that was replaced while in flight is superseded, and so is its rejection.
      const isRejected = error && operations.length < state.operations.length;
      return { operations, rejections: isRejected ? [...state.rejections, { ...operation, error }] : state.rejections };
    });
  }

  private countAttempt(entityId: string): Promise<void> {
    return this.updateState((state) => ({
      ...state,
      operations: state.operations.map((operation) =>
        operation.payload.id === entityId ? { ...operation, attempts: operation.attempts + 1 } : operation,
      ),
    }));
  }

  private async readState(): Promise<QueueState<Payload>> {
    return (await this.storedState.load()) ?? { operations: [], rejections: [] };
  }

  /** Starts from the stored state, which another browser tab may have changed, and publishes only what was stored. */
  private updateState(update: (state: QueueState<Payload>) => QueueState<Payload>): Promise<void> {
    return runWithLock(this.storageMutex, async () => {
      const state = update(await this.readState());
      if (this.isStopped) throw new ApiError(401, 'unauthenticated', `LocalQueue ${this.options.op} is stopped`);
      await this.storedState.save(state);
      this.store.setState(state);
    });
  }
}
