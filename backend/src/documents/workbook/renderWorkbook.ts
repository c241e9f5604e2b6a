import { LIGHT_COLORS } from '@finish-tally/core/brand';
import { clamp } from 'es-toolkit';
import writeExcelFile, { type CellObject, type Row } from 'write-excel-file/node';
import { isNumericColumn, type DataCell, type DataColumn } from '../dataTable';
import { formatDataCell } from '../formatDataCell';
import { buildCell } from './buildCell';
import { createSheetName } from './createSheetName';
import type { Workbook, Worksheet } from './workbookTypes';

// Widths are in characters.
const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 60;
const COLUMN_PADDING = 3;

/** Separates left-aligned text from the right-aligned number before it. */
function getIndent(columns: DataColumn[], index: number): number | undefined {
  const previousColumn = columns[index - 1];
  return columns[index]?.type === 'text' && previousColumn && isNumericColumn(previousColumn) ? 1 : undefined;
}

function buildHeaderRows({ titleRows = [], columns }: Worksheet): Row[] {
  const headerRow = columns.map((column, index): CellObject => ({
    value: column.header,
    align: isNumericColumn(column) ? 'right' : 'left',
    indent: getIndent(columns, index),
    fontWeight: 'bold',
    textColor: LIGHT_COLORS.onHeader,
    backgroundColor: LIGHT_COLORS.header,
  }));
  const [title, ...subtitles] = titleRows;
  if (title === undefined) return [headerRow];
  return [
    [{ value: title, fontWeight: 'bold', fontSize: 16, height: 24 }],
    ...subtitles.map((value) => [{ value, textColor: LIGHT_COLORS.mutedText }]),
    [],
    headerRow,
  ];
}

function buildRow(row: DataCell[], columns: DataColumn[]): CellObject[] {
  return columns.map((column, index) => {
    const cell = buildCell(row[index] ?? null, column);
    const indent = getIndent(columns, index);
    return indent ? { ...cell, align: 'left', indent } : cell;
  });
}

function buildBodyRows({ columns, rows, totals }: Worksheet): Row[] {
  const bodyRows = rows.map((row) => buildRow(row, columns));
  if (totals) {
    bodyRows.push(buildRow(totals, columns).map((cell) => ({ ...cell, fontWeight: 'bold', topBorderStyle: 'thin' })));
  }
  return bodyRows;
}

/** Excel shows `####` for a number or date that is wider than its column. */
function calculateColumnWidths({ columns, rows, totals = [] }: Worksheet): number[] {
  return columns.map((column, index) => {
    const distinctValues = new Set([...rows, totals].map((row) => row[index] ?? null));
    let maxLength = column.header.length;
    for (const value of distinctValues) {
      maxLength = Math.max(maxLength, formatDataCell(value, column, 'en').length);
    }
    return clamp(maxLength + COLUMN_PADDING, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
  });
}

export function renderWorkbook(workbook: Workbook): Promise<Buffer> {
  const usedNames: string[] = [];
  const sheets = workbook.sheets.map((sheet) => {
    const name = createSheetName(sheet.name, usedNames);
    usedNames.push(name);
    const headerRows = buildHeaderRows(sheet);
    return {
      sheet: name,
      data: [...headerRows, ...buildBodyRows(sheet)],
      columns: calculateColumnWidths(sheet).map((width) => ({ width })),
      stickyRowsCount: headerRows.length,
    };
  });
  return writeExcelFile(sheets, { fontFamily: 'Arial', fontSize: 10 }).toBuffer();
}
