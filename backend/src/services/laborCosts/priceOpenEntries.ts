import { getLocalDate, toEpochMs } from '@finish-tally/core/calendar';
import { getCompanyWeek, listCompanyWeeks } from '@finish-tally/core/pricing/companyWeek';
import type { PricingRate } from '@finish-tally/core/pricing/pricingTypes';
import { groupBy, sumBy } from 'es-toolkit';
import type { Knex } from 'knex';
import type { LaborCostRow } from '../../models/laborCost';
import { getToday, type Actor } from '../auth/Actor';
import { whereOverlapping } from '../timeEntries/clockEntries';
import { PRICING_COLUMNS, priceWeeks, type PricingEntryRow } from './weekEntries';

function priceOpenEntry(
  actor: Actor,
  openEntry: PricingEntryRow,
  closedEntries: PricingEntryRow[],
  rates: PricingRate[],
): LaborCostRow[] {
  const { company, now } = actor;
  const from = getLocalDate(openEntry.clockIn, company.timeZone);
  const today = getToday(actor);

  return listCompanyWeeks({ from, to: today > from ? today : from }, company).flatMap((week) => {
    const costs = priceWeeks(
      [{ week, entries: [...closedEntries, openEntry] }],
      rates,
      company.timeZone,
      now.getTime(),
    );
    return costs
      .filter((cost) => cost.timeEntryId === openEntry.id)
      .map((cost) => {
        if (cost.supplementCents === 0 || cost.costCents === null) return cost;
        // The stored rows already hold the part of the week's supplement that the closed entries earned.
        const storedCosts = priceWeeks([{ week, entries: closedEntries }], rates, company.timeZone);
        const storedCents = sumBy(storedCosts, (storedCost) => storedCost.supplementCents);
        return {
          ...cost,
          supplementCents: cost.supplementCents - storedCents,
          costCents: cost.costCents - storedCents,
        };
      });
  });
}

/** Prices the company's open entries up to now. A live figure is a sum of `labor_costs` plus these rows. */
export async function priceOpenEntries(
  database: Knex,
  actor: Actor,
  filter: Partial<Pick<PricingEntryRow, 'id' | 'userId' | 'projectId'>> = {},
): Promise<LaborCostRow[]> {
  const { companyId, company, now } = actor;
  const openEntries = await database('timeEntries')
    .where({ ...filter, companyId, clockOut: null, deletedAt: null })
    .select(...PRICING_COLUMNS);
  if (openEntries.length === 0) return [];

  const userIds = openEntries.map((entry) => entry.userId);
  const firstClockInMs = Math.min(...openEntries.map((entry) => toEpochMs(entry.clockIn)));
  const firstWeek = getCompanyWeek(getLocalDate(firstClockInMs, company.timeZone), company);
  const rates = await database('payRates').whereIn('userId', userIds);
  const closedEntries = await database('timeEntries')
    .whereIn('userId', userIds)
    .whereNotIn(
      'id',
      openEntries.map((entry) => entry.id),
    )
    .whereNull('deletedAt')
    .where(whereOverlapping(firstWeek.previousDay.startMs, now))
    .select(...PRICING_COLUMNS);

  const ratesByUser = groupBy(rates, (rate) => rate.userId);
  const entriesByUser = groupBy(closedEntries, (entry) => entry.userId);
  return openEntries.flatMap((entry) =>
    priceOpenEntry(actor, entry, entriesByUser[entry.userId] ?? [], ratesByUser[entry.userId] ?? []),
  );
}
