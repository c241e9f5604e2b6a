import { getLocalDate } from '@finish-tally/core/calendar';
import type { PayProblem } from '@finish-tally/core/schemas/payStatement';
import type { Knex } from 'knex';
import type { TimeEntryRow } from '../../models/timeEntry';
import type { PayScope } from './PayScope';

export interface WorkerProblem extends PayProblem {
  userId: string;
}

/** The costs that a statement pays: those of its period and, through the adjustment, those of issued periods. */
function queryPayableCosts(database: Knex, { companyId, userIds, from, to }: PayScope): Knex.QueryBuilder {
  return database('laborCosts')
    .where('laborCosts.companyId', companyId)
    .whereIn('laborCosts.userId', userIds)
    .whereRaw(
      `(date between ? and ? or exists (
        select from pay_statements
        where user_id = labor_costs.user_id and voided_at is null and date between period_start and period_end
      ))`,
      [from, to],
    );
}

async function listEntryBlockers(database: Knex, scope: PayScope): Promise<WorkerProblem[]> {
  const { companyId, userIds, end, timeZone } = scope;
  const queryEntries = (): Knex.QueryBuilder =>
    database('timeEntries').where({ companyId, deletedAt: null }).whereIn('userId', userIds).orderBy('clockIn');

  const openEntries = await queryEntries().whereNull('clockOut').where('clockIn', '<', end).select<TimeEntryRow[]>();
  const unconfirmedEntries = await queryEntries()
    .where('needsReview', true)
    .whereExists(queryPayableCosts(database, scope).whereRaw('time_entry_id = time_entries.id'))
    .select<TimeEntryRow[]>();

  return [...openEntries, ...unconfirmedEntries].map(({ id, userId, clockIn, clockOut }) => ({
    userId,
    type: clockOut === null ? 'open_entry' : 'needs_review',
    date: getLocalDate(clockIn, timeZone),
    path: clockOut === null ? `/time-entries/${id}/edit` : `/time-entries/${id}`,
  }));
}

async function listRateBlockers(database: Knex, scope: PayScope): Promise<WorkerProblem[]> {
  const rows = await queryPayableCosts(database, scope)
    .join('timeEntries', 'timeEntries.id', 'laborCosts.timeEntryId')
    .whereNull('costCents')
    .groupBy('laborCosts.userId')
    .min({ firstClockIn: 'clockIn' })
    .select<{ userId: string; firstClockIn: string }[]>('laborCosts.userId');
  return rows.map(({ userId, firstClockIn }) => ({
    userId,
    type: 'rate_needed',
    date: getLocalDate(firstClockIn, scope.timeZone),
    path: `/crew/${userId}/rate`,
  }));
}

/** Lists the time that cannot be paid yet. */
export async function listTimeBlockers(database: Knex, scope: PayScope): Promise<WorkerProblem[]> {
  return [...(await listEntryBlockers(database, scope)), ...(await listRateBlockers(database, scope))];
}
