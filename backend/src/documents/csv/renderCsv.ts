import { HOUR_MS } from '@finish-tally/core/calendar';
import { stringify } from 'csv-stringify/sync';
import type { ColumnType, DataTable } from '../dataTable';

export interface CsvOptions {
  /** Excel needs the mark to decode UTF-8. An importer may read it as part of the first header. */
  hasByteOrderMark?: boolean;
}

function formatCsvNumber(value: number, type: ColumnType | undefined): string {
  if (type === 'money') return (value / 100).toFixed(2);
  if (type === 'hours') return (value / HOUR_MS).toFixed(2);
  return String(value);
}

export function renderCsv(
  { columns, rows }: Omit<DataTable, 'totals'>,
  { hasByteOrderMark = false }: CsvOptions = {},
): string {
  return stringify([columns.map((column) => column.header), ...rows], {
    bom: hasByteOrderMark,
    record_delimiter: 'windows',
    // Otherwise a field that contains a lone \n or \r is not quoted.
    quote_record_delimiter: true,
    // A leading minus sign is not escaped in a cell that was a number before `cast`.
    escape_formulas: true,
    cast: { number: (value, { index }) => formatCsvNumber(value, columns[index]?.type) },
  });
}
