import { addDays, type DateRange } from '@finish-tally/core/calendar';
import { getCompanyWeek } from '@finish-tally/core/pricing/companyWeek';
import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import type { ClockSnapshot, TimeLog } from '@finish-tally/core/schemas/timeLog';
import type { Knex } from 'knex';
import { assertCanSeeUser, getToday, type Actor } from '../auth/Actor';
import { listPricingRates } from '../laborCosts/repriceLabor';
import { listProjectOptions } from '../projects/projectRows';
import { getUserRow } from '../users/userQueries';
import { getClockEntryColumns, whereOverlapping } from './clockEntries';

/** Returns what `priceWeek` needs for each company week that overlaps `range`. */
export async function getTimeLog(database: Knex, actor: Actor, userId: string, range: DateRange): Promise<TimeLog> {
  assertCanSeeUser(actor, userId);
  if (userId !== actor.userId) await getUserRow(database, actor.companyId, userId);

  const { startMs } = getCompanyWeek(range.from, actor.company).previousDay;
  const { endMs } = getCompanyWeek(range.to, actor.company);
  const entries = await database('timeEntries')
    .where({ userId })
    .where(whereOverlapping(startMs, endMs))
    // An entry that was deleted while open has no end, and would otherwise appear in every later week.
    .where((query) => void query.whereNull('deletedAt').orWhere('clockIn', '>=', new Date(startMs)))
    .orderBy('clockIn')
    .select<ClockEntry[]>(getClockEntryColumns(database));
  return { entries, rates: await listPricingRates(database, userId) };
}

/** `hasEmptyQueue` is the phone's report that the server now holds all of its entries. */
export async function synchronizeClock(database: Knex, actor: Actor, hasEmptyQueue: boolean): Promise<ClockSnapshot> {
  if (hasEmptyQueue)
    await database('users').where({ id: actor.userId }).update({ lastSyncedAt: actor.now.toISOString() });

  const today = getToday(actor);
  const { from } = getCompanyWeek(addDays(today, -7), actor.company);
  const timeLog = await getTimeLog(database, actor, actor.userId, { from, to: addDays(today, 1) });
  return { ...timeLog, from, projects: await listProjectOptions(database, actor.companyId, { status: 'active' }) };
}
