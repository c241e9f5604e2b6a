import { addDays, getWeekRange, type LocalDate } from '@finish-tally/core/calendar';
import { applyPercentage } from '@finish-tally/core/money';
import { sumLaborCosts } from '@finish-tally/core/pricing/laborTotals';
import type { CostWeek } from '@finish-tally/core/schemas/project';
import { range, sumBy } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { getCompanyRow } from '../companies/companies';
import { priceOpenEntries } from '../laborCosts/priceOpenEntries';
import { getProjectRow } from './projectRows';

const MAX_WEEK_COUNT = 26;

interface DailyAmount {
  date: LocalDate;
  cents: number;
}

function sumByDate(query: Knex.QueryBuilder, dateColumn: string, amountColumn: string): Promise<DailyAmount[]> {
  return query
    .whereNotNull(amountColumn)
    .groupBy(dateColumn)
    .sum({ cents: amountColumn })
    .select<DailyAmount[]>({ date: dateColumn });
}

function sumThrough(amounts: DailyAmount[], lastDate: LocalDate): number {
  return sumBy(amounts, ({ date, cents }) => (date <= lastDate ? cents : 0));
}

/** Lists the project's cumulative costs for up to MAX_WEEK_COUNT weeks, ending with the last week that has a cost. */
export async function listCostWeeks(database: Knex, actor: Actor, projectId: string): Promise<CostWeek[]> {
  const { openingLaborCents } = await getProjectRow(database, actor.companyId, projectId);
  const { laborBurdenPct, weekStart } = await getCompanyRow(database, actor.companyId);
  const materials = await sumByDate(
    database('receipts').where({ projectId, deletedAt: null }),
    'purchaseDate',
    'amountCents',
  );
  const storedLabor = await sumByDate(database('laborCosts').where({ projectId }), 'date', 'costCents');
  const openCosts = await priceOpenEntries(database, actor, { projectId });
  const labor = [
    ...storedLabor,
    ...openCosts.map((cost) => ({ date: cost.date, cents: sumLaborCosts([cost]).costCents })),
  ];

  const dates = [...labor, ...materials].map(({ date }) => date).sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return [];

  return range(1 - MAX_WEEK_COUNT, 1)
    .map((weekOffset) => getWeekRange(addDays(lastDate, 7 * weekOffset), weekStart))
    .filter((week) => week.to >= firstDate)
    .map((week) => {
      const wagesCents = openingLaborCents + sumThrough(labor, week.to);
      const laborCents = wagesCents + applyPercentage(wagesCents, laborBurdenPct);
      return { weekStartDate: week.from, laborCents, materialsCents: sumThrough(materials, week.to) };
    });
}
