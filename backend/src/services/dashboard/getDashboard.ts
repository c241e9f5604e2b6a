import { getWeekRange, listDates } from '@finish-tally/core/calendar';
import { sumLaborCosts, type LaborTotals } from '@finish-tally/core/pricing/laborTotals';
import type { Dashboard } from '@finish-tally/core/schemas/dashboard';
import type { Knex } from 'knex';
import { getToday, type Actor } from '../auth/Actor';
import { priceOpenEntries } from '../laborCosts/priceOpenEntries';
import { attachPrices, selectEntries, type UnpricedEntry } from '../timeEntries/timeEntryQueries';
import { sumPeriodCosts } from '../timesheets/periodCosts';
import { listActionItems } from './listActionItems';

const SETUP_COLUMNS = `
  array(select id::text from users where company_id = :companyId and role = 'worker' and active) as worker_ids,
  exists (select from projects where company_id = :companyId and not is_built_in) as has_projects`;

interface CompanySetup {
  workerIds: string[];
  hasProjects: boolean;
}

function getCompanySetup(database: Knex, companyId: string): Promise<CompanySetup> {
  return database.first<CompanySetup>(database.raw(SETUP_COLUMNS, { companyId })).options({ name: 'getCompanySetup' });
}

export async function getDashboard(database: Knex, actor: Actor): Promise<Dashboard> {
  const { companyId, company } = actor;
  const today = getToday(actor);
  const week = getWeekRange(today, company.weekStart);

  // Reading the stored costs first means that an entry which closes meanwhile is never counted twice.
  const storedCosts = await sumPeriodCosts(database, companyId, week, ['date']);
  const [openEntries, openCosts, { workerIds, hasProjects }, actionItems] = await Promise.all([
    selectEntries(database, actor)
      .where({ clockOut: null, deletedAt: null })
      .orderBy('clockIn')
      .select<UnpricedEntry[]>()
      .options({ name: 'listDashboardEntries' }),
    priceOpenEntries(database, actor),
    getCompanySetup(database, companyId),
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
    hasProjects,
    actionItems,
  };
}
