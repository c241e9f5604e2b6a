import type { LocalDate } from '@finish-tally/core/calendar';
import type { Knex } from 'knex';

interface AdjustmentFilter {
  userIds: string[];
  /** Counts only the statements whose period ended before this date. */
  before?: LocalDate;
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
  const query = database('payStatements')
    .joinRaw(
      `cross join lateral (
        select coalesce(sum(cost_cents), 0) as price_cents from labor_costs
        where user_id = pay_statements.user_id and date between period_start and period_end
      ) current_price`,
    )
    .whereIn('userId', userIds)
    .whereNull('voidedAt')
    .groupBy('userId');
  if (before) query.where('periodEnd', '<', before);

  const rows = await query.select<{ userId: string; adjustmentCents: number }[]>(
    'userId',
    database.raw('sum(price_cents - total_cents) as adjustment_cents'),
  );
  return new Map(rows.map(({ userId, adjustmentCents }) => [userId, adjustmentCents]));
}
