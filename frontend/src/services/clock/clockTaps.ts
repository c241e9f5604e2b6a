import { toEpochMs } from '@finish-tally/core/calendar';
import { MAX_PAID_BREAK_MS } from '@finish-tally/core/clockLimits';
import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import { ApiError } from '../api/ApiError';
import type { ClockStatus, QueuedEntry } from './localEntries';

export interface Tap {
  instant: string;
  source: QueuedEntry['source'];
  status: ClockStatus;
  createId: () => string;
}

export type TappedProject = Pick<ClockEntry, 'projectId' | 'projectName'>;

/** The entries that one tap writes. */
export interface TapResult {
  endedEntry?: QueuedEntry;
  paidBreak?: QueuedEntry;
  startedEntry?: QueuedEntry;
}

export function toQueuedEntry(entry: ClockEntry): QueuedEntry {
  return { ...entry, source: entry.source === 'offline' ? 'offline' : 'online' };
}

export function endEntry(entry: ClockEntry, clockOut: string): QueuedEntry {
  if (toEpochMs(clockOut) <= toEpochMs(entry.clockIn)) {
    throw new ApiError(422, 'device_clock_behind', `clockOut (${clockOut}) must be after clockIn (${entry.clockIn})`);
  }
  return { ...toQueuedEntry(entry), clockOut };
}

/** Clocks in, switches job or returns from lunch, depending on the status. */
export function startWork(
  { instant, source, status, createId }: Tap,
  { projectId, projectName }: TappedProject,
): TapResult {
  const startedEntry = { id: createId(), projectId, projectName, clockIn: instant, source };
  if (status.kind === 'clockedOut') return { startedEntry };
  if (status.kind !== 'atLunch') {
    return status.entry.projectId === projectId ? {} : { endedEntry: endEntry(status.entry, instant), startedEntry };
  }

  const { entry, lunchStart } = status;
  const breakMs = toEpochMs(instant) - toEpochMs(lunchStart);
  if (breakMs <= 0 || breakMs > MAX_PAID_BREAK_MS) return { startedEntry };
  const breakProject = { projectId: entry.projectId, projectName: entry.projectName };
  return {
    paidBreak: { id: createId(), ...breakProject, clockIn: lunchStart, clockOut: instant, source, isPaidBreak: true },
    startedEntry,
  };
}

export function stopWork({ instant, status }: Tap, endedForLunch: boolean): TapResult {
  if (status.kind === 'clockedOut' || status.kind === 'atLunch') return {};
  return { endedEntry: { ...endEntry(status.entry, instant), endedForLunch } };
}
