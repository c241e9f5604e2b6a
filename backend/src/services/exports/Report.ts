import { MAX_EXPORT_ROW_COUNTS, type ExportFormat } from '@finish-tally/core/schemas/export';
import { sumBy } from 'es-toolkit';
import type { Knex } from 'knex';
import type { DataCell, DataColumn, DataTable } from '../../documents/dataTable';
import { ValidationError } from '../../errors';

export interface ReportColumn extends DataColumn {
  /** A rate, unlike other money, has no total. */
  isRate?: boolean;
}

/** What a report holds, in any format. */
export interface Report {
  columns: ReportColumn[];
  rows: DataCell[][];
  /** What the figures omit. A CSV file has no place for these. */
  notes: string[];
}

export function assertRowLimit(rowCount: number, format: ExportFormat): void {
  const maxRowCount = MAX_EXPORT_ROW_COUNTS[format];
  if (rowCount <= maxRowCount) return;
  const message = `rowCount (${rowCount}) exceeds the limit of format ${format} (${maxRowCount})`;
  throw new ValidationError('export_too_large', message, { rowCount, maxRowCount });
}

/** Counts in the database, so that an export past its limit is refused before its rows are loaded. */
export async function countRows(database: Knex, query: Knex.QueryBuilder): Promise<number> {
  const { rowCount } = await database
    .from(query.clone().as('counted'))
    .count({ rowCount: '*' })
    .first<{ rowCount: number }>();
  return rowCount;
}

/** Adds a last row with `label` and the sums of the hours and money columns. */
export function addTotals({ columns, rows }: Report, label: string): DataTable {
  const sums = columns.map(({ type, isRate }, index) => {
    if (isRate || (type !== 'hours' && type !== 'money')) return null;
    return sumBy(rows, ({ [index]: cell }) => (typeof cell === 'number' ? cell : 0));
  });
  return { columns, rows, totals: sums.map((sum, index) => (index === 0 ? label : sum)) };
}
