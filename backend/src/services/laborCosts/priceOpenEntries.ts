import { getLocalDate, toEpochMs } from '@finish-tally/core/calendar';
import { listCompanyWeeks, type CompanyWeek } from '@finish-tally/core/pricing/companyWeek';
import { priceWeek } from '@finish-tally/core/pricing/priceWeek';
import type { PricingEntry, PricingRate } from '@finish-tally/core/pricing/pricingTypes';
import { groupBy, sumBy } from 'es-toolkit';
import type { Knex } from 'knex';
import type { LaborCostRow } from '../../models/laborCost';
import type { Actor } from '../auth/Actor';
import { whereOverlapping } from '../timeEntries/clockEntries';
import { getRatesColumn, PRICING_COLUMNS, type PricingEntryRow } from './weekEntries';

type OpenEntry = PricingEntryRow & { rates: PricingRate[] };

function priceOpenEntry(
  { company: { timeZone }, now }: Actor,
  openEntry: OpenEntry,
  closedEntries: PricingEntry[],
  week: CompanyWeek,
): LaborCostRow[] {
  const { id, companyId, userId, projectId, rates } = openEntry;
  const basis = { rates, timeZone, nowMs: now.getTime() };
  return priceWeek({ entries: [...closedEntries, openEntry], ...basis }, week)
    .filter((cost) => cost.timeEntryId === id)
    .map((cost) => ({ companyId, userId, projectId, ...cost }))
    .map((cost) => {
      if (cost.supplementCents === 0 || cost.costCents === null) return cost;
      // The stored rows already hold the part of the week's supplement that the closed entries earned.
      const storedCosts = priceWeek({ entries: closedEntries, ...basis }, week);
      const storedCents = sumBy(storedCosts, (storedCost) => storedCost.supplementCents);
      return { ...cost, supplementCents: cost.supplementCents - storedCents, costCents: cost.costCents - storedCents };
    });
}

function listOpenEntries(database: Knex, companyId: string): Promise<OpenEntry[]> {
  return database('timeEntries')
    .where({ companyId, clockOut: null, deletedAt: null })
    .select<OpenEntry[]>(...PRICING_COLUMNS, getRatesColumn(database, 'timeEntries.userId'))
    .options({ name: 'listOpenEntries' });
}

async function loadEntriesByUser(
  database: Knex,
  userIds: string[],
  startMs: number,
  now: Date,
): Promise<Record<string, PricingEntry[]>> {
  const entries = await database('timeEntries')
    .whereRaw('user_id = any(?)', [userIds])
    .whereNull('deletedAt')
    .where(whereOverlapping(startMs, now))
    .select('id', 'userId', 'clockIn', 'clockOut')
    .options({ name: 'listCrewEntries' });
  return groupBy(entries, (entry) => entry.userId);
}

/** Prices the company's open entries up to now. A live figure is a sum of `labor_costs` plus these rows. */
export async function priceOpenEntries(
  database: Knex,
  actor: Actor,
  filter: Partial<Pick<PricingEntryRow, 'userId' | 'projectId'>> = {},
): Promise<LaborCostRow[]> {
  const { company, now } = actor;
  const openEntries = (await listOpenEntries(database, company.id))
    .filter(({ userId }) => !filter.userId || userId === filter.userId)
    .filter(({ projectId }) => !filter.projectId || projectId === filter.projectId);
  if (openEntries.length === 0) return [];

  // A clock-in can be a few minutes after `now`.
  const instantsMs = [now.getTime(), ...openEntries.map((entry) => toEpochMs(entry.clockIn))];
  const from = getLocalDate(Math.min(...instantsMs), company.timeZone);
  const weeks = listCompanyWeeks({ from, to: getLocalDate(Math.max(...instantsMs), company.timeZone) }, company);
  const startMs = Math.min(...weeks.map((week) => week.previousDay.startMs));
  const userIds = openEntries.map((entry) => entry.userId);
  const entriesByUser = await loadEntriesByUser(database, userIds, startMs, now);

  return openEntries.flatMap((openEntry) => {
    const closedEntries = entriesByUser[openEntry.userId]?.filter(({ id }) => id !== openEntry.id) ?? [];
    const entryWeeks = weeks.filter((week) => week.endMs > toEpochMs(openEntry.clockIn));
    return entryWeeks.flatMap((week) => priceOpenEntry(actor, openEntry, closedEntries, week));
  });
}
