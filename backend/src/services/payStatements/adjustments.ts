import type { DateRange, LocalDate } from '@finish-tally/core/calendar';
import type { Knex } from 'knex';

interface AdjustmentFilter {
  userIds: string[];
  /** Counts only the statements whose period ended before this date. */
  before?: LocalDate;
}

/** Joins each statement that is not void with the current price of its period, as `price_cents`. */
function queryPricedStatements(database: Knex, userIds: string[]): Knex.QueryBuilder {
  return database('payStatements')
    .joinRaw(
      `cross join lateral (
        select coalesce(sum(cost_cents), 0) as price_cents from labor_costs
        where user_id = pay_statements.user_id and date between period_start and period_end
      ) current_price`,
    )
    .whereIn('userId', userIds)
    .whereNull('voidedAt');
}

/** Lists the users with a statement that overlaps the range and whose price has changed since it was issued. */
export async function listRepricedUserIds(
  database: Knex,
  userIds: string[],
  { from, to }: DateRange,
): Promise<string[]> {
  const rows = await queryPricedStatements(database, userIds)
    .where('periodStart', '<=', to)
    .where('periodEnd', '>=', from)
    .whereRaw('price_cents <> total_cents - adjustment_cents')
    .select<{ userId: string }[]>('userId');
  return rows.map(({ userId }) => userId);
}

/**
 * Returns, by user id, the current price of the issued periods less the totals issued for them; a worker with no
 * statement has no key. The totals include earlier adjustments and exclude void statements, so each change is paid
 * exactly once, whatever the order in which statements are issued and voided.
 */
export async function calculateAdjustments(
  database: Knex,
  { userIds, before }: AdjustmentFilter,
): Promise<Map<string, number>> {
  const query = queryPricedStatements(database, userIds).groupBy('userId');
  if (before) query.where('periodEnd', '<', before);

  const rows = await query.select<{ userId: string; adjustmentCents: number }[]>(
    'userId',
    database.raw('sum(price_cents - total_cents) as adjustment_cents'),
  );
  return new Map(rows.map(({ userId, adjustmentCents }) => [userId, adjustmentCents]));
}
