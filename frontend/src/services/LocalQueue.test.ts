import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { ApiError, NO_CONNECTION } from './api/ApiError';
import { getRetryDelayMs, LocalQueue } from './LocalQueue';

const NO_SIGNAL = new ApiError(null, NO_CONNECTION, 'Network Error');
const TOO_OLD = new ApiError(422, 'entry_too_old', 'clockIn is more than 7 days old');

const send = jest.fn();
let storage;

beforeEach(() => {
  jest.useFakeTimers();
  send.mockReset().mockRejectedValue(NO_SIGNAL);
  const storedValues = new Map<string, string>();
  storage = {
    getItem: jest.fn(async (key) => storedValues.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void storedValues.set(key, value)),
  };
});
afterEach(() => jest.useRealTimers());

async function loadQueue(userId = 'luis') {
  const payloadSchema = z.object({ id: z.string(), note: z.string().optional() });
  const queue = new LocalQueue({
    storage,
    userId,
    op: 'upload',
    payloadSchema,
    send,
    createId: randomUUID,
    getNowMs: Date.now,
  });
  await queue.load();
  return queue;
}

/** Enqueues, and waits for the attempt that follows. */
async function enqueuePayloads(...payloads) {
  const queue = await loadQueue();
  await queue.enqueue(...payloads);
  await jest.advanceTimersByTimeAsync(0);
  return queue;
}

const listQueuedPayloads = (queue) => queue.store.getState().operations.map(({ payload }) => payload);
const listSentPayloads = () => send.mock.calls.map(([{ payload }]) => payload);

describe('sending', () => {
  it('sends operations in order and removes them', async () => {
    send.mockResolvedValue(undefined);

    const queue = await enqueuePayloads({ id: 'a' }, { id: 'b' });

    expect(listSentPayloads()).toEqual([{ id: 'a' }, { id: 'b' }]);
    expect(listQueuedPayloads(queue)).toEqual([]);
  });

  it('counts a failed attempt and holds back the later operations', async () => {
    const queue = await enqueuePayloads({ id: 'a' }, { id: 'b' });

    expect(queue.store.getState().operations).toMatchObject([{ attempts: 1 }, { attempts: 0 }]);
  });

  it('still retries within a minute after an hour of failures', async () => {
    const queue = await enqueuePayloads({ id: 'a' });
    await jest.advanceTimersByTimeAsync(3_600_000);
    send.mockResolvedValue(undefined);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(queue.store.getState()).toEqual({ operations: [], rejections: [] });
  });

  it('stops retrying after stop', async () => {
    const queue = await enqueuePayloads({ id: 'a' });

    queue.stop();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(send).toHaveBeenCalledTimes(1);
  });

  it('replaces a waiting operation for the same entity at its index', async () => {
    const queue = await enqueuePayloads({ id: 'a' }, { id: 'b' });

    await queue.enqueue({ id: 'a', note: 'latest' });

    expect(listQueuedPayloads(queue)).toEqual([{ id: 'a', note: 'latest' }, { id: 'b' }]);
  });

  it('sends the replacement of an operation that was in flight', async () => {
    send.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
    const queue = await enqueuePayloads({ id: 'a' });

    await queue.enqueue({ id: 'a', note: 'latest' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(listSentPayloads()).toEqual([{ id: 'a' }, { id: 'a', note: 'latest' }]);
  });
});

describe('a rejected operation', () => {
  beforeEach(() => void send.mockResolvedValue(undefined).mockRejectedValueOnce(TOO_OLD));

  it('does not block the next one', async () => {
    await enqueuePayloads({ id: 'a' }, { id: 'b' });

    expect(listSentPayloads()).toEqual([{ id: 'a' }, { id: 'b' }]);
  });

  it('keeps its payload and reason across a restart', async () => {
    await enqueuePayloads({ id: 'a' });

    expect((await loadQueue()).store.getState()).toMatchObject({
      operations: [],
      rejections: [{ payload: { id: 'a' }, error: { code: 'entry_too_old' } }],
    });
  });
});

describe('storage', () => {
  it('restores unsent operations after a restart', async () => {
    await enqueuePayloads({ id: 'a' });

    expect(listQueuedPayloads(await loadQueue())).toEqual([{ id: 'a' }]);
  });

  it("does not load another user's operations", async () => {
    await enqueuePayloads({ id: 'a' });

    expect(listQueuedPayloads(await loadQueue('dana'))).toEqual([]);
  });

  it('does not overwrite the stored queue after a failed read', async () => {
    const queue = await enqueuePayloads({ id: 'a' });
    storage.getItem.mockRejectedValueOnce(new Error('Read failed'));

    await expect(queue.enqueue({ id: 'b' })).rejects.toThrow('Read failed');

    expect(listQueuedPayloads(await loadQueue())).toEqual([{ id: 'a' }]);
  });

  it('does not publish an operation that could not be stored', async () => {
    const queue = await loadQueue();
    storage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await expect(queue.enqueue({ id: 'a' })).rejects.toThrow('Disk full');

    expect(listQueuedPayloads(queue)).toEqual([]);
  });
});

it.each([
  [0, 500, 1000],
  [3, 4000, 8000],
  [2000, 30_000, 60_000],
])('delays the retry after %i earlier failures by %i to %i ms', (failureCount, minimumMs, maximumMs) => {
  const delayMs = getRetryDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(minimumMs);
  expect(delayMs).toBeLessThanOrEqual(maximumMs);
});
