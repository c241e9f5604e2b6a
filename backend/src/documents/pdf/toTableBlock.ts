import type { Language } from '@finish-tally/core/formatting';
import { isNumericColumn, type DataCell, type DataTable } from '../dataTable';
import { formatDataCell } from '../formatDataCell';
import type { TableBlock } from './pdfTypes';

export function toTableBlock({ columns, rows, totals }: DataTable, language: Language): TableBlock {
  const formatRow = (row: DataCell[]): string[] =>
    columns.map((column, index) => formatDataCell(row[index] ?? null, column, language));

  return {
    type: 'table',
    columns: columns.map((column) => ({ header: column.header, isNumeric: isNumericColumn(column) })),
    rows: rows.map(formatRow),
    totals: totals && formatRow(totals),
  };
}
