import type { SummableCost } from '@finish-tally/core/pricing/laborTotals';
import type { TimesheetFilter, TimesheetQuery } from '@finish-tally/core/schemas/timesheet';
import type { Knex } from 'knex';
import type { LaborCostRow } from '../../models/laborCost';

type CostSum<Key extends keyof LaborCostRow> = SummableCost & Pick<LaborCostRow, Key>;
export type DailyCost = CostSum<'userId' | 'projectId' | 'date'>;

/** Returns the `where` conditions of the filters that are set. */
export function getFilterConditions({ userId, projectId }: TimesheetFilter): TimesheetFilter {
  return { ...(userId && { userId }), ...(projectId && { projectId }) };
}

/** Each combination of filters has its own SQL, so it needs its own prepared statement. */
export function getStatementName(prefix: string, filter: TimesheetFilter): string {
  return [prefix, ...Object.keys(getFilterConditions(filter))].join(':');
}

export function queryPeriodCosts(database: Knex, companyId: string, query: TimesheetQuery): Knex.QueryBuilder {
  return database('laborCosts')
    .where({ companyId, ...getFilterConditions(query) })
    .whereBetween('date', [query.from, query.to]);
}

/** Sums the stored costs by `keys`. Time without a rate is a group of its own, whose `costCents` is null. */
export function sumPeriodCosts<Key extends keyof LaborCostRow>(
  database: Knex,
  companyId: string,
  query: TimesheetQuery,
  keys: Key[],
): Promise<CostSum<Key>[]> {
  return queryPeriodCosts(database, companyId, query)
    .groupBy(keys)
    .groupByRaw('cost_cents is null')
    .sum({ regularMs: 'regularMs', overtimeMs: 'overtimeMs', doubleTimeMs: 'doubleTimeMs', costCents: 'costCents' })
    .select(keys)
    .options({ name: getStatementName(`sumPeriodCosts(${keys.join()})`, query) })
    .then((rows: CostSum<Key>[]) => rows);
}
