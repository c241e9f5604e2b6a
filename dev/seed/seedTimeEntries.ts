import { randomUUID } from 'node:crypto';
import { getToday } from '@finish-tally/backend/services/auth/Actor';
import { createCorrectionRequest } from '@finish-tally/backend/services/corrections/createCorrectionRequest';
import { updateTimeEntry } from '@finish-tally/backend/services/timeEntries/officeEdits';
import { uploadTimeEntry } from '@finish-tally/backend/services/timeEntries/uploadTimeEntry';
import { addDays, getWeekday, HOUR_MS, MINUTE_MS, toEpochMs, toIsoString } from '@finish-tally/core/calendar';
import type { ClockEntry, TimeEntryUpload } from '@finish-tally/core/schemas/timeEntry';
import { backdateActor, type SeedContext, type SeedProjectName, type SeedUserName } from './SeedContext';

const HISTORY_DAY_COUNT = 42;
const COORDINATES = { inLat: 39.7589, inLng: -84.1916, locAccuracyM: 9 };

interface WorkPattern {
  userName: SeedUserName;
  getProject: (daysAgo: number) => SeedProjectName;
  afternoonHours: number;
  /** How long the worker has been on the clock now. */
  openMinutes?: number;
}

const getResidentialProject = (daysAgo: number): SeedProjectName => (daysAgo > 17 ? 'hillcrest' : 'maple');

const WORK_PATTERNS: WorkPattern[] = [
  { userName: 'luis', getProject: getResidentialProject, afternoonHours: 3.5, openMinutes: 258 },
  { userName: 'dana', getProject: getResidentialProject, afternoonHours: 3, openMinutes: 255 },
  { userName: 'sam', getProject: () => 'oakview', afternoonHours: 4, openMinutes: 245 },
  { userName: 'kim', getProject: () => 'oakview', afternoonHours: 2.5, openMinutes: 234 },
  { userName: 'joe', getProject: (daysAgo) => (daysAgo > 8 ? 'birch' : 'unit12'), afternoonHours: 2 },
];

/** Resolves to the afternoon entries, oldest first. */
async function seedWorker({ trx, actors, projectIds }: SeedContext, pattern: WorkPattern): Promise<ClockEntry[]> {
  const actor = actors[pattern.userName];
  const currentShiftStartMs = actor.now.getTime() - (pattern.openMinutes ?? 0) * MINUTE_MS;
  const afternoonEntries: ClockEntry[] = [];

  function uploadEntry(
    daysAgo: number,
    startMs: number,
    endMs: number | null,
    fields: Partial<TimeEntryUpload>,
  ): Promise<ClockEntry> {
    const times = { clockIn: toIsoString(startMs), clockOut: endMs === null ? null : toIsoString(endMs) };
    const upload = { id: randomUUID(), projectId: projectIds[pattern.getProject(daysAgo)], ...times, ...fields };
    return uploadTimeEntry(trx, { ...actor, now: new Date(endMs ?? startMs) }, { source: 'online', ...upload });
  }

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo > 0; daysAgo--) {
    const variationMs = (((daysAgo * 7 + actor.name.length) % 13) - 6) * MINUTE_MS;
    const lunchMs = backdateActor(actor, daysAgo, '12:00').now.getTime();
    const endMs = lunchMs + (0.5 + pattern.afternoonHours) * HOUR_MS - variationMs;
    const isWeekend = [0, 6].includes(getWeekday(addDays(getToday(actor), -daysAgo)));
    if (isWeekend) continue;

    await uploadEntry(daysAgo, lunchMs - 5 * HOUR_MS + variationMs, lunchMs, {
      endedForLunch: true,
      ...(variationMs !== 0 && COORDINATES),
    });
    afternoonEntries.push(await uploadEntry(daysAgo, lunchMs + 30 * MINUTE_MS, endMs, COORDINATES));
  }
  if (pattern.openMinutes) await uploadEntry(0, currentShiftStartMs, null, COORDINATES);
  return afternoonEntries;
}

function extendEntry(
  { projectId, clockIn, clockOut }: ClockEntry,
  minutes: number,
): { projectId: string; clockIn: string; clockOut: string } {
  return { projectId, clockIn, clockOut: toIsoString(toEpochMs(clockOut ?? clockIn) + minutes * MINUTE_MS) };
}

export async function seedTimeEntries(context: SeedContext): Promise<void> {
  const { trx, actors } = context;
  for (const pattern of WORK_PATTERNS) {
    const [earlierEntry, , latestEntry] = (await seedWorker(context, pattern)).slice(-3);
    if (pattern.userName === 'luis' && earlierEntry) {
      await updateTimeEntry(trx, backdateActor(actors.pat, 1, '17:10'), earlierEntry.id, extendEntry(earlierEntry, 30));
    }
    if (pattern.userName === 'joe' && latestEntry) {
      const reason = 'I clocked out, then stayed to clean the sprayer.';
      await createCorrectionRequest(trx, backdateActor(actors.joe, 1, '18:20'), {
        timeEntryId: latestEntry.id,
        reason,
        ...extendEntry(latestEntry, 60),
      });
    }
  }
}
