import { getLocalDate, toEpochMs } from '@finish-tally/core/calendar';
import { listCompanyWeeks, type CompanyWeek } from '@finish-tally/core/pricing/companyWeek';
import type { PricingRate } from '@finish-tally/core/pricing/pricingTypes';
import { groupBy, sumBy } from 'es-toolkit';
import type { Knex } from 'knex';
import type { LaborCostRow } from '../../models/laborCost';
import type { Actor } from '../auth/Actor';
import { whereOverlapping } from '../timeEntries/clockEntries';
import { PRICING_COLUMNS, priceWeeks, type PricingEntryRow } from './weekEntries';

interface OpenShift {
  openEntry: PricingEntryRow;
  closedEntries: PricingEntryRow[];
  rates: PricingRate[];
}

function priceOpenShift(
  { company: { timeZone }, now }: Actor,
  { openEntry, closedEntries, rates }: OpenShift,
  week: CompanyWeek,
): LaborCostRow[] {
  const costs = priceWeeks([{ week, entries: [...closedEntries, openEntry] }], rates, timeZone, now.getTime());
  return costs
    .filter((cost) => cost.timeEntryId === openEntry.id)
    .map((cost) => {
      if (cost.supplementCents === 0 || cost.costCents === null) return cost;
      // The stored rows already hold the part of the week's supplement that the closed entries earned.
      const storedCosts = priceWeeks([{ week, entries: closedEntries }], rates, timeZone);
      const storedCents = sumBy(storedCosts, (storedCost) => storedCost.supplementCents);
      return { ...cost, supplementCents: cost.supplementCents - storedCents, costCents: cost.costCents - storedCents };
    });
}

async function loadOpenShifts(
  database: Knex,
  openEntries: PricingEntryRow[],
  startMs: number,
  now: Date,
): Promise<OpenShift[]> {
  const userIds = openEntries.map((entry) => entry.userId);
  const [rates, entries] = await Promise.all([
    database('payRates')
      .whereRaw('user_id = any(?)', [userIds])
      .select('userId', 'hourlyRateCents', 'effectiveFrom')
      .options({ name: 'listCrewRates' }),
    database('timeEntries')
      .whereRaw('user_id = any(?)', [userIds])
      .whereNull('deletedAt')
      .where(whereOverlapping(startMs, now))
      .select(...PRICING_COLUMNS),
  ]);

  const ratesByUser = groupBy(rates, (rate) => rate.userId);
  const entriesByUser = groupBy(entries, (entry) => entry.userId);
  return openEntries.map((openEntry) => ({
    openEntry,
    closedEntries: entriesByUser[openEntry.userId]?.filter(({ id }) => id !== openEntry.id) ?? [],
    rates: ratesByUser[openEntry.userId] ?? [],
  }));
}

/** Prices the company's open entries up to now. A live figure is a sum of `labor_costs` plus these rows. */
export async function priceOpenEntries(
  database: Knex,
  actor: Actor,
  filter: Partial<Pick<PricingEntryRow, 'userId' | 'projectId'>> = {},
): Promise<LaborCostRow[]> {
  const { companyId, company, now } = actor;
  const openEntries = await database('timeEntries')
    .where({ ...filter, companyId, clockOut: null, deletedAt: null })
    .select(...PRICING_COLUMNS);
  if (openEntries.length === 0) return [];

  // A clock-in can be a few minutes after `now`.
  const instantsMs = [now.getTime(), ...openEntries.map((entry) => toEpochMs(entry.clockIn))];
  const from = getLocalDate(Math.min(...instantsMs), company.timeZone);
  const weeks = listCompanyWeeks({ from, to: getLocalDate(Math.max(...instantsMs), company.timeZone) }, company);
  const shifts = await loadOpenShifts(
    database,
    openEntries,
    Math.min(...weeks.map((week) => week.previousDay.startMs)),
    now,
  );
  return shifts.flatMap((shift) => {
    const shiftWeeks = weeks.filter((week) => week.endMs > toEpochMs(shift.openEntry.clockIn));
    return shiftWeeks.flatMap((week) => priceOpenShift(actor, shift, week));
  });
}
