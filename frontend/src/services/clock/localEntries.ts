import { HOUR_MS, toEpochMs } from '@finish-tally/core/calendar';
import { timeEntryUploadSchema, type ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import { exceedsShiftLimit } from '@finish-tally/core/timeEntryFlags';
import { sortBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { QueuedOperation } from '../LocalQueue';

/** After this long, the clock stops offering the return from lunch. */
const MAX_LUNCH_MS = 4 * HOUR_MS;

/** `projectName` lets the phone show the entry whatever happens to the project. The server ignores it. */
export const queuedEntrySchema = timeEntryUploadSchema.extend({ projectName: z.string() });
export type QueuedEntry = z.infer<typeof queuedEntrySchema>;

/** Shows an upload as the server will store it: what the server already holds wins, except for the note. */
function applyUpload(userId: string, upload: QueuedEntry, stored?: ClockEntry): ClockEntry {
  const { id, projectId, projectName, clockIn, source, isPaidBreak = false } = stored ?? upload;
  const { clockOut = null, endedForLunch = false, needsReview = false } = stored?.clockOut ? stored : upload;
  const { inLat = null, inLng = null, locAccuracyM = null, outLat = null, outLng = null, outAccuracyM = null } = upload;
  const { isEdited = false, deletedAt = null } = stored ?? {};
  const coordinates = { inLat, inLng, locAccuracyM, outLat, outLng, outAccuracyM };
  const flags = { isPaidBreak, endedForLunch, needsReview, isEdited, deletedAt, syncedAt: null };
  return {
    id,
    userId,
    projectId,
    projectName,
    clockIn,
    clockOut,
    source,
    note: upload.note ?? null,
    ...coordinates,
    ...flags,
  };
}

/** Returns the server's entries with the queued operations applied on top, oldest first. */
export function mergeEntries(
  userId: string,
  storedEntries: ClockEntry[],
  operations: QueuedOperation<QueuedEntry>[],
): ClockEntry[] {
  const entriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  for (const { payload } of operations)
    entriesById.set(payload.id, applyUpload(userId, payload, entriesById.get(payload.id)));
  return sortBy([...entriesById.values()], ['clockIn']);
}

export function isWaitingToSync(entry: ClockEntry): boolean {
  return entry.syncedAt === null && entry.source !== 'office';
}

export function findOpenEntry(entries: ClockEntry[]): ClockEntry | undefined {
  return entries.filter((entry) => entry.clockOut === null && entry.deletedAt === null).at(-1);
}

export type ClockStatus =
  | { kind: 'clockedOut' }
  /** `overdue` is an entry that has been open for more than 16 hours. */
  | { kind: 'working' | 'overdue'; entry: ClockEntry }
  | { kind: 'atLunch'; entry: ClockEntry; lunchStart: string };

/** `entries` is oldest first. */
export function getClockStatus(
  entries: ClockEntry[],
  dismissedLunchEntryId: string | null,
  nowMs: number,
): ClockStatus {
  const openEntry = findOpenEntry(entries);
  if (openEntry) return { kind: exceedsShiftLimit(openEntry.clockIn, nowMs) ? 'overdue' : 'working', entry: openEntry };

  const entry = entries.filter(({ deletedAt }) => deletedAt === null).at(-1);
  if (!entry?.clockOut || !entry.endedForLunch || entry.id === dismissedLunchEntryId) return { kind: 'clockedOut' };
  if (nowMs - toEpochMs(entry.clockOut) > MAX_LUNCH_MS) return { kind: 'clockedOut' };
  return { kind: 'atLunch', entry, lunchStart: entry.clockOut };
}
