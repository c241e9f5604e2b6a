import { calculateMargin } from '@finish-tally/core/jobCost';
import { sumLaborCosts } from '@finish-tally/core/pricing/laborTotals';
import type { ReportQuery } from '@finish-tally/core/schemas/export';
import { groupBy, keyBy, sortBy } from 'es-toolkit';
import type { Knex } from 'knex';
import { REPORT_LABELS } from '../../documents/reports/reportLabels';
import type { Actor } from '../auth/Actor';
import { getCompanyRow } from '../companies/companies';
import { listProjectsByIds } from '../projects/projectQueries';
import { sumPeriodCosts } from '../timesheets/periodCosts';
import { listLaborNotes } from './listLaborNotes';
import { queryPeriodReceipts } from './receiptsReport';
import { assertRowLimit, type Report } from './Report';

/** One row for each project with a cost in the period: that cost, then the project's figures to date. */
export async function buildJobCostsReport(database: Knex, actor: Actor, query: ReportQuery): Promise<Report> {
  const { companyId } = actor;
  const labels = REPORT_LABELS[actor.language];
  const laborSums = await sumPeriodCosts(database, companyId, query, ['projectId']);
  const materialSums = await queryPeriodReceipts(database, companyId, query)
    .whereNotNull('amountCents')
    .groupBy('projectId')
    .sum({ amountCents: 'amountCents' })
    .select<{ projectId: string; amountCents: number }[]>('projectId');

  const laborByProject = groupBy(laborSums, ({ projectId }) => projectId);
  const materialsByProject = keyBy(materialSums, ({ projectId }) => projectId);
  const projectIds = new Set([...laborSums, ...materialSums].map(({ projectId }) => projectId));
  assertRowLimit(projectIds.size, query.format);
  const projects = await listProjectsByIds(database, actor, [...projectIds]);
  const { laborBurdenPct } = await getCompanyRow(database, companyId);
  const hasBurden = laborBurdenPct > 0;

  return {
    columns: [
      { header: labels.project, type: 'text' },
      { header: labels.client, type: 'text' },
      { header: labels.hours, type: 'hours' },
      { header: labels.labor, type: 'money' },
      ...(hasBurden ? [{ header: labels.burden, type: 'money' } as const] : []),
      { header: labels.materials, type: 'money' },
      { header: labels.periodCost, type: 'money' },
      { header: labels.contract, type: 'money' },
      { header: labels.costToDate, type: 'money' },
      { header: labels.margin, type: 'money' },
      { header: labels.marginPct, type: 'percentage' },
    ],
    rows: sortBy(projects, [({ name }) => name.toLowerCase()]).map((project) => {
      const { durationMs, unpricedMs, costCents: laborCostCents } = sumLaborCosts(laborByProject[project.id] ?? []);
      const materialsCostCents = materialsByProject[project.id]?.amountCents ?? 0;
      const periodCost = calculateMargin({ ...project, laborCostCents, materialsCostCents, laborBurdenPct });
      return [
        project.name,
        project.clientName,
        durationMs,
        laborCostCents === 0 && unpricedMs > 0 ? labels.rateNeeded : laborCostCents,
        ...(hasBurden ? [periodCost.laborBurdenCents] : []),
        materialsCostCents,
        periodCost.totalCostCents,
        project.contractValueCents,
        project.totalCostCents,
        project.contractValueCents === 0 ? null : project.marginCents,
        project.marginPct,
      ];
    }),
    notes: await listLaborNotes(database, actor, query),
  };
}
