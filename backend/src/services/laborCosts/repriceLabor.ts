import { addDays, getWeekRange, type Instant, type LocalDate } from '@finish-tally/core/calendar';
import { getAffectedDates } from '@finish-tally/core/pricing/companyWeek';
import type { PricingRate } from '@finish-tally/core/pricing/pricingTypes';
import { chunk } from 'es-toolkit';
import type { Knex } from 'knex';
import type { CompanyRow } from '../../models/company';
import { loadClosedEntriesByWeek, priceWeeks } from './weekEntries';

/** Keeps each insert under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 2000;

export function listPricingRates(database: Knex, userId: string): Promise<PricingRate[]> {
  return database('payRates').where({ userId }).select('hourlyRateCents', 'effectiveFrom');
}

/**
 * Rewrites the stored costs of every company week that work from `start` to `end` can affect. Every write that
 * can change a cost calls this in its transaction, after `lockUser`. The settings are read here, under that lock.
 */
export async function repriceLabor(trx: Knex.Transaction, userId: string, start: Instant, end: Instant): Promise<void> {
  const company = await trx('companies')
    .join('users', 'users.companyId', 'companies.id')
    .where('users.id', userId)
    .first<CompanyRow>('companies.*');
  const dates = getAffectedDates(start, end, company.timeZone);
  const weeks = await loadClosedEntriesByWeek(trx, userId, dates, company);
  const costs = priceWeeks(weeks, await listPricingRates(trx, userId), company.timeZone);

  const [from, to] = [getWeekRange(dates.from, company.weekStart).from, getWeekRange(dates.to, company.weekStart).to];
  await trx('laborCosts').where({ userId }).whereBetween('date', [from, to]).delete();
  for (const rows of chunk(costs, INSERT_BATCH_SIZE)) await trx('laborCosts').insert(rows);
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
