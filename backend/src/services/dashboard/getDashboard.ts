import { getWeekRange, listDates } from '@finish-tally/core/calendar';
import { sumLaborCosts, type LaborTotals } from '@finish-tally/core/pricing/laborTotals';
import type { Dashboard } from '@finish-tally/core/schemas/dashboard';
import type { Knex } from 'knex';
import { getToday, type Actor } from '../auth/Actor';
import { priceOpenEntries } from '../laborCosts/priceOpenEntries';
import { attachPrices, selectEntries, type UnpricedEntry } from '../timeEntries/timeEntryQueries';
import { listActionItems } from './listActionItems';

export async function getDashboard(database: Knex, actor: Actor): Promise<Dashboard> {
  const { companyId, company } = actor;
  const today = getToday(actor);
  const week = getWeekRange(today, company.weekStart);

  // Reading the stored costs first means that an entry which closes meanwhile is never counted twice.
  const storedCosts = await database('laborCosts').where({ companyId }).whereBetween('date', [week.from, week.to]);
  const [openEntries, openCosts, workerIds, firstProject, actionItems] = await Promise.all([
    selectEntries(database, actor)
      .where({ clockOut: null, deletedAt: null })
      .orderBy('clockIn')
      .select<UnpricedEntry[]>(),
    priceOpenEntries(database, actor),
    database('users').where({ companyId, role: 'worker', active: true }).pluck('id'),
    database('projects').where({ companyId, isBuiltIn: false }).first('id'),
    listActionItems(database, actor),
  ]);

  const costs = [...storedCosts, ...openCosts];
  const sumDate = (date: string): LaborTotals => sumLaborCosts(costs.filter((cost) => cost.date === date));
  const todayTotals = sumDate(today);
  return {
    today,
    openEntries: attachPrices(openEntries, openCosts),
    laborCostTodayCents: todayTotals.costCents,
    durationTodayMs: todayTotals.durationMs,
    unpricedTodayMs: todayTotals.unpricedMs,
    weekDays: listDates(week).map((date) => ({ date, costCents: sumDate(date).costCents })),
    crewCount: new Set([...workerIds, ...openEntries.map((entry) => entry.userId)]).size,
    hasWorkers: workerIds.length > 0,
    hasProjects: firstProject !== undefined,
    actionItems,
  };
}
