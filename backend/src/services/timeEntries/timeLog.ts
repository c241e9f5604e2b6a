import {
  addDays,
  expandToWeeks,
  getEndOfDayMs,
  getStartOfDayMs,
  getWeekRange,
  type DateRange,
} from '@finish-tally/core/calendar';
import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import type { ClockSnapshot, TimeLog } from '@finish-tally/core/schemas/timeLog';
import type { Knex } from 'knex';
import { assertCanSeeUser, getToday, type Actor } from '../auth/Actor';
import { listProjectOptions } from '../projects/projectRows';
import { getUserRow } from '../users/userQueries';
import { getClockEntryColumns, whereOverlapping } from './clockEntries';

/** Returns what `priceWeek` needs for each company week that overlaps `range`. */
export async function getTimeLog(database: Knex, actor: Actor, userId: string, range: DateRange): Promise<TimeLog> {
  assertCanSeeUser(actor, userId);
  if (userId !== actor.userId) await getUserRow(database, actor.companyId, userId);

  const { timeZone, weekStart } = actor.company;
  const { from, to } = expandToWeeks(range, weekStart);
  const startMs = getStartOfDayMs(addDays(from, -1), timeZone);
  const endMs = getEndOfDayMs(to, timeZone);
  const entriesQuery = database('timeEntries')
    .where({ userId })
    .where(whereOverlapping(startMs, endMs))
    // An entry that was deleted while open has no end, and would otherwise appear in every later week.
    .whereRaw('(deleted_at is null or clock_in >= ?)', [new Date(startMs)])
    .orderBy('clockIn')
    .select<ClockEntry[]>(getClockEntryColumns(database))
    .options({ name: 'listTimeLogEntries' });
  const ratesQuery = database('payRates')
    .where({ userId })
    .select('hourlyRateCents', 'effectiveFrom')
    .options({ name: 'listTimeLogRates' });

  const [entries, rates] = await Promise.all([entriesQuery, ratesQuery]);
  return { entries, rates };
}

/** `hasEmptyQueue` is the phone's report that the server now holds all of its entries. */
export async function synchronizeClock(database: Knex, actor: Actor, hasEmptyQueue: boolean): Promise<ClockSnapshot> {
  if (hasEmptyQueue)
    await database('users').where({ id: actor.userId }).update({ lastSyncedAt: actor.now.toISOString() });

  const today = getToday(actor);
  const { from } = getWeekRange(addDays(today, -7), actor.company.weekStart);
  const timeLog = await getTimeLog(database, actor, actor.userId, { from, to: addDays(today, 1) });
  return { ...timeLog, from, projects: await listProjectOptions(database, actor.companyId, { status: 'active' }) };
}
