import { addDays, expandToWeeks, type DateRange, type Instant, type LocalDate } from '@finish-tally/core/calendar';
import { getAffectedDates } from '@finish-tally/core/pricing/companyWeek';
import type { PricingRate, PricingSettings } from '@finish-tally/core/pricing/pricingTypes';
import { chunk, differenceBy } from 'es-toolkit';
import type { Knex } from 'knex';
import type { LaborCostRow } from '../../models/laborCost';
import { getRatesColumn, loadClosedEntriesByWeek, priceWeeks } from './weekEntries';

/** Keeps each statement under PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 2000;

const LABOR_COST_COLUMNS = [
  'timeEntryId',
  'date',
  'projectId',
  'regularMs',
  'overtimeMs',
  'doubleTimeMs',
  'hourlyRateCents',
  'regularCents',
  'overtimeCents',
  'doubleTimeCents',
  'supplementCents',
] as const;

type PricingBasis = PricingSettings & { rates: PricingRate[] };

function loadPricingBasis(trx: Knex.Transaction, userId: string): Promise<PricingBasis> {
  return trx('companies')
    .join('users', 'users.companyId', 'companies.id')
    .where('users.id', userId)
    .select('timeZone', 'weekStart', 'overtimeRule', 'otThresholdHours', 'otMultiplier', 'overtimeHistory')
    .first<PricingBasis>(getRatesColumn(trx, 'users.id'))
    .options({ name: 'loadPricingBasis' });
}

function serializeCost(cost: Pick<LaborCostRow, (typeof LABOR_COST_COLUMNS)[number]>): string {
  return LABOR_COST_COLUMNS.map((column) => cost[column]).join();
}

/** Writes only the rows that differ. A clock-out usually adds one row and changes none. */
async function replaceCosts(
  trx: Knex.Transaction,
  userId: string,
  { from, to }: DateRange,
  costs: LaborCostRow[],
): Promise<void> {
  const storedCosts = await trx('laborCosts')
    .where({ userId })
    .whereBetween('date', [from, to])
    .select(...LABOR_COST_COLUMNS)
    .options({ name: 'listStoredCosts' });

  const outdatedCosts = differenceBy(storedCosts, costs, serializeCost);
  if (outdatedCosts.length > 0) {
    const keyColumns = [outdatedCosts.map((cost) => cost.timeEntryId), outdatedCosts.map((cost) => cost.date)];
    await trx('laborCosts')
      .whereRaw('(time_entry_id, date) in (select * from unnest(?::uuid[], ?::date[]))', keyColumns)
      .delete();
  }
  for (const newCosts of chunk(differenceBy(costs, storedCosts, serializeCost), BATCH_SIZE)) {
    await trx('laborCosts').insert(newCosts);
  }
}

/**
 * Reprices every company week that work from `start` to `end` can affect. Every write that can change a cost
 * calls this in its transaction, after `lockUser`. The settings and rates are read here, under that lock.
 */
export async function repriceLabor(trx: Knex.Transaction, userId: string, start: Instant, end: Instant): Promise<void> {
  const { rates, ...settings } = await loadPricingBasis(trx, userId);
  const dates = expandToWeeks(getAffectedDates(start, end, settings.timeZone), settings.weekStart);
  const weeks = await loadClosedEntriesByWeek(trx, userId, dates, settings);
  await replaceCosts(trx, userId, dates, priceWeeks(weeks, rates, settings.timeZone));
}

/** Reprices all of a worker's time from `date` on, or their whole history when `date` is omitted. */
export async function repriceLaborFromDate(trx: Knex.Transaction, userId: string, date?: LocalDate): Promise<void> {
  const query = trx('timeEntries').where({ userId, deletedAt: null }).whereNotNull('clockOut');
  // Local midnight is less than one day before UTC midnight in every zone.
  if (date) query.where('clockOut', '>', `${addDays(date, -1)}T00:00:00Z`);

  const span = await query
    .min({ start: 'clockIn' })
    .max({ end: 'clockOut' })
    .first<{ start: string | null; end: string | null }>();
  if (span.start && span.end) await repriceLabor(trx, userId, span.start, span.end);
}
