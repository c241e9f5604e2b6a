import { toIsoString, type DateRange } from '@finish-tally/core/calendar';
import { listCompanyWeeks, type CompanyWeek } from '@finish-tally/core/pricing/companyWeek';
import { priceWeek } from '@finish-tally/core/pricing/priceWeek';
import type { PricingRate, PricingSettings } from '@finish-tally/core/pricing/pricingTypes';
import { groupBy } from 'es-toolkit';
import type { Knex } from 'knex';
import type { LaborCostRow } from '../../models/laborCost';
import type { TimeEntryRow } from '../../models/timeEntry';
import { whereOverlapping } from '../timeEntries/clockEntries';

export const PRICING_COLUMNS = ['id', 'companyId', 'userId', 'projectId', 'clockIn', 'clockOut'] as const;
export type PricingEntryRow = Pick<TimeEntryRow, (typeof PRICING_COLUMNS)[number]>;

/** A company week with the entries of one worker that can affect its price. */
interface WeekEntries {
  week: CompanyWeek;
  entries: PricingEntryRow[];
}

/** Selects `rates`, the PricingRate list of the user that `userIdColumn` names. */
export function getRatesColumn(database: Knex, userIdColumn: string): Knex.Raw {
  return database.raw(
    `array_to_json(array(
      select json_build_object('hourlyRateCents', hourly_rate_cents, 'effectiveFrom', effective_from)
      from pay_rates where pay_rates.user_id = ??
    )) as rates`,
    [userIdColumn],
  );
}

export async function loadClosedEntriesByWeek(
  database: Knex,
  userId: string,
  range: DateRange,
  settings: PricingSettings,
): Promise<WeekEntries[]> {
  const weeks = listCompanyWeeks(range, settings);
  const [firstWeek, lastWeek] = [weeks[0], weeks.at(-1)];
  if (!firstWeek || !lastWeek) return [];

  const entries = await database('timeEntries')
    .where({ userId, deletedAt: null })
    .whereNotNull('clockOut')
    .where(whereOverlapping(firstWeek.previousDay.startMs, lastWeek.endMs))
    .select(...PRICING_COLUMNS)
    .options({ name: 'loadClosedEntries' });

  return weeks.map((week) => {
    const [start, end] = [toIsoString(week.previousDay.startMs), toIsoString(week.endMs)];
    return {
      week,
      entries: entries.filter(({ clockIn, clockOut }) => clockIn < end && clockOut !== null && clockOut > start),
    };
  });
}

/** `nowMs` matters only when `weeks` holds an open entry. */
export function priceWeeks(weeks: WeekEntries[], rates: PricingRate[], timeZone: string, nowMs = 0): LaborCostRow[] {
  return weeks.flatMap(({ week, entries }) => {
    const costsByEntry = groupBy(priceWeek({ entries, rates, timeZone, nowMs }, week), (cost) => cost.timeEntryId);
    return entries.flatMap(({ id, companyId, userId, projectId }) =>
      (costsByEntry[id] ?? []).map((cost) => Object.assign(cost, { companyId, userId, projectId })),
    );
  });
}
