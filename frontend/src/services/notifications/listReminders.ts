import { getLocalDate, HOUR_MS, MINUTE_MS, resolveLocalTime, toEpochMs } from '@finish-tally/core/calendar';
import { formatLocalTime } from '@finish-tally/core/formatting';
import type { Schedule } from '@finish-tally/core/schemas/assignment';
import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import type { TFunction } from 'i18next';
import type { ClockStatus } from '../clock/localEntries';
import type { ScheduledNotification } from '../deviceInterfaces';
import { listRemainingAssignments } from '../schedule/remainingAssignments';

const MISSED_START_DELAY_MS = 10 * MINUTE_MS;
const LONG_LUNCH_MS = HOUR_MS;
const LONG_SHIFT_MS = 10 * HOUR_MS;
/** Entries that are further apart than this belong to different shifts. */
const MAX_GAP_WITHIN_SHIFT_MS = 4 * HOUR_MS;
/** About two weeks of work. iOS keeps at most 64 scheduled notifications. */
const MAX_START_REMINDER_COUNT = 14;

export interface ReminderInput {
  schedule: Pick<Schedule, 'items' | 'timeZone'>;
  /** Oldest first. */
  entries: ClockEntry[];
  status: ClockStatus;
  nowMs: number;
}

type Reminder = Omit<ScheduledNotification, 'path'>;

function listStartReminders({ schedule, entries, status, nowMs }: ReminderInput, t: TFunction): Reminder[] {
  const today = getLocalDate(nowMs, schedule.timeZone);
  const isAtWork = status.kind === 'working' || status.kind === 'atLunch';
  return listRemainingAssignments(schedule, entries, today)
    .filter(({ date }) => date > today || !isAtWork)
    .slice(0, MAX_START_REMINDER_COUNT)
    .map(({ id, date, startTime, projectName }) => ({
      id: `missed-start:${id}`,
      triggerAtMs: resolveLocalTime(date, startTime, schedule.timeZone) + MISSED_START_DELAY_MS,
      title: t('reminders.missedStartTitle'),
      body: t('reminders.missedStartBody', { project: projectName, time: formatLocalTime(startTime) }),
    }));
}

/** The time worked before `openEntry` in the same shift, across job switches and lunch. */
function getEarlierWorkMs(openEntry: ClockEntry, entries: ClockEntry[]): number {
  let workMs = 0;
  let shiftStartMs = toEpochMs(openEntry.clockIn);
  for (const { clockIn, clockOut, deletedAt } of [...entries].reverse()) {
    if (clockOut === null || deletedAt !== null) continue;
    if (shiftStartMs - toEpochMs(clockOut) > MAX_GAP_WITHIN_SHIFT_MS) break;
    shiftStartMs = toEpochMs(clockIn);
    workMs += toEpochMs(clockOut) - shiftStartMs;
  }
  return workMs;
}

function listShiftReminders({ entries, status }: ReminderInput, t: TFunction): Reminder[] {
  if (status.kind === 'clockedOut') return [];
  if (status.kind === 'atLunch') {
    const triggerAtMs = toEpochMs(status.lunchStart) + LONG_LUNCH_MS;
    return [
      { id: 'long-lunch', triggerAtMs, title: t('reminders.longLunchTitle'), body: t('reminders.longLunchBody') },
    ];
  }
  const triggerAtMs = toEpochMs(status.entry.clockIn) + LONG_SHIFT_MS - getEarlierWorkMs(status.entry, entries);
  return [{ id: 'long-shift', triggerAtMs, title: t('reminders.longShiftTitle'), body: t('reminders.longShiftBody') }];
}

/** The reminders that become due if the worker taps nothing after `nowMs`. */
export function listReminders(input: ReminderInput, t: TFunction): ScheduledNotification[] {
  return [...listShiftReminders(input, t), ...listStartReminders(input, t)]
    .filter(({ triggerAtMs }) => triggerAtMs > input.nowMs)
    .map((reminder) => ({ ...reminder, path: '/clock' }));
}
