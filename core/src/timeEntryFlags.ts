import { toEpochMs, type Instant } from './calendar';
import { MAX_SHIFT_MS } from './clockLimits';
import type { ClockEntry } from './schemas/timeEntry';

/** Typed entries and paid breaks have no tap of their own, so they are never flagged. */
export function isMissingLocation(entry: Pick<ClockEntry, 'source' | 'isPaidBreak' | 'inLat'>): boolean {
  return entry.source !== 'office' && !entry.isPaidBreak && entry.inLat === null;
}

export function exceedsShiftLimit(clockIn: Instant, end: Instant): boolean {
  return toEpochMs(end) - toEpochMs(clockIn) > MAX_SHIFT_MS;
}
