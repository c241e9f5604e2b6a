import { formatDateRange } from '@finish-tally/core/formatting';
import type { ReportName, ReportQuery } from '@finish-tally/core/schemas/export';
import type { Knex } from 'knex';
import type { Dependencies } from '../../dependencies';
import { renderCsv } from '../../documents/csv/renderCsv';
import type { Download } from '../../documents/Download';
import { REPORT_LABELS } from '../../documents/reports/reportLabels';
import type { LabeledValue } from '../../documents/pdf/pdfTypes';
import { toTableBlock } from '../../documents/pdf/toTableBlock';
import type { Actor } from '../auth/Actor';
import { getLetterhead } from '../companies/branding';
import { getProjectRow } from '../projects/projectRows';
import { getUserRow } from '../users/userQueries';
import { buildJobCostsReport } from './jobCostsReport';
import { buildReceiptsReport } from './receiptsReport';
import { addTotals, type Report } from './Report';
import { buildTimeEntriesReport } from './timeEntriesReport';
import { buildTimesheetReport } from './timesheetReport';

const REPORT_BUILDERS = {
  timesheet: buildTimesheetReport,
  'time-entries': buildTimeEntriesReport,
  'job-costs': buildJobCostsReport,
  receipts: buildReceiptsReport,
};

async function describeQuery(
  database: Knex,
  { companyId, language }: Actor,
  query: ReportQuery,
): Promise<LabeledValue[]> {
  const { userId, projectId } = query;
  const labels = REPORT_LABELS[language];
  const details = [{ label: labels.period, value: formatDateRange(query, language, 'withYear') }];
  if (userId) details.push({ label: labels.worker, value: (await getUserRow(database, companyId, userId)).name });
  if (projectId) {
    details.push({ label: labels.project, value: (await getProjectRow(database, companyId, projectId)).name });
  }
  return details;
}

async function renderReport(
  dependencies: Dependencies,
  actor: Actor,
  query: ReportQuery,
  { title, ...report }: Report & { title: string },
): Promise<Buffer> {
  if (query.format === 'csv') return renderCsv(report, { hasByteOrderMark: true });

  const { database, documentRenderer } = dependencies;
  const { company, language } = actor;
  const table = addTotals(report, REPORT_LABELS[language].total);
  const details = await describeQuery(database, actor, query);
  if (query.format === 'xlsx') {
    const subtitle = [company.name, ...details.map(({ value }) => value)].join(' · ');
    const sheet = { ...table, name: title, titleRows: [title, subtitle, ...report.notes] };
    return documentRenderer.renderWorkbook({ sheets: [sheet] });
  }

  return documentRenderer.renderPdf({
    language,
    orientation: 'landscape',
    letterhead: await getLetterhead(dependencies, company.id),
    title,
    details,
    blocks: [toTableBlock(table, language), { type: 'paragraph', text: report.notes.join('\n') }],
  });
}

/** The report is in the actor's language. */
export async function exportReport(
  dependencies: Dependencies,
  actor: Actor,
  name: ReportName,
  requestedQuery: ReportQuery,
): Promise<Download> {
  // A job's margin has no meaning for one worker.
  const query = name === 'job-costs' ? { ...requestedQuery, userId: undefined } : requestedQuery;
  const title = REPORT_LABELS[actor.language].titles[name];
  const report = await REPORT_BUILDERS[name](dependencies.database, actor, query);
  return {
    fileName: `${title} ${query.from} ${query.to}.${query.format}`,
    content: await renderReport(dependencies, actor, query, { ...report, title }),
  };
}
