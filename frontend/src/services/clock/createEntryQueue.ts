import { clockEntrySchema } from '@finish-tally/core/schemas/timeEntry';
import { ApiError } from '../api/ApiError';
import { LocalQueue } from '../LocalQueue';
import type { SessionScope } from '../session/SessionScope';
import type { ClockCache } from './ClockCache';
import { queuedEntrySchema, type QueuedEntry } from './localEntries';

export function createEntryQueue(scope: SessionScope, cache: ClockCache): LocalQueue<QueuedEntry> {
  return new LocalQueue({
    ...scope,
    op: 'uploadTimeEntry',
    payloadSchema: queuedEntrySchema,
    async send({ payload, attempts }) {
      const source = attempts > 0 ? 'offline' : payload.source;
      const entry = await scope.api.post('/time-entries', clockEntrySchema, { ...payload, source });
      // The cache takes the entry before the queue drops it, so one of the two always holds it.
      await cache.saveEntry(entry);

      // The office or another phone ended or deleted the entry first. The worker's own tap stays visible.
      if (payload.clockOut && entry.clockOut !== payload.clockOut) {
        throw new ApiError(
          409,
          'time_entry_changed',
          `The stored clockOut (${entry.clockOut}) is not ${payload.clockOut}`,
        );
      }
    },
  });
}
