import type { LocalDate } from '@finish-tally/core/calendar';
import { formatDate, type Language } from '@finish-tally/core/formatting';
import type { ExportFormat, ReportQuery } from '@finish-tally/core/schemas/export';
import type { Knex } from 'knex';
import { REPORT_LABELS } from '../../documents/reports/reportLabels';
import type { Actor } from '../auth/Actor';
import { getTimesheet } from '../timesheets/getTimesheet';
import { listLaborNotes } from './listLaborNotes';
import { assertRowLimit, type Report, type ReportColumn } from './Report';

/** A longer period has totals only. */
const MAX_DAY_COLUMN_COUNTS = { pdf: 16, xlsx: 31, csv: 31 };

/** `Mon 28`, on two lines in a PDF. */
function formatDayHeader(date: LocalDate, language: Language, format: ExportFormat): string {
  const parts = [formatDate(date, language, 'weekdayShort'), formatDate(date, language, 'day')];
  return parts.join(format === 'pdf' ? '\n' : ' ');
}

export async function buildTimesheetReport(database: Knex, actor: Actor, query: ReportQuery): Promise<Report> {
  const labels = REPORT_LABELS[actor.language];
  const { rows, dayTotals } = await getTimesheet(database, actor, query);
  assertRowLimit(rows.length, query.format);
  const hasDayColumns = dayTotals.length <= MAX_DAY_COLUMN_COUNTS[query.format];
  const dayHeaders = hasDayColumns
    ? dayTotals.map(({ date }) => formatDayHeader(date, actor.language, query.format))
    : [];
  const hourHeaders = [...dayHeaders, labels.regular, labels.overtime, labels.doubleTime];

  return {
    columns: [
      { header: labels.worker, type: 'text' },
      ...hourHeaders.map((header): ReportColumn => ({ header, type: 'hours' })),
      { header: labels.grossPay, type: 'money' },
    ],
    rows: rows
      .filter((row) => row.durationMs > 0)
      .map((row) => [
        row.userName,
        ...(hasDayColumns ? row.days.map((day) => day.durationMs || null) : []),
        row.regularMs,
        row.overtimeMs,
        row.doubleTimeMs,
        row.unpricedMs === row.durationMs ? labels.rateNeeded : row.costCents,
      ]),
    notes: await listLaborNotes(database, actor, query),
  };
}
