import { LIGHT_COLORS } from '@finish-tally/core/brand';
import type { Content, Style, TableCell } from 'pdfmake';
import { fitTable } from './fitTable';
import { EMPHASIS_STYLE, HEADING_STYLE } from './pdfTheme';
import type { TableBlock } from './pdfTypes';
import { isTallText } from './textMetrics';

export function buildTable(table: TableBlock, width: number): Content {
  const { heading, columns, rows, totals } = table;
  const { fontSize, padding, widths } = fitTable(table, width);
  const buildRow = (cells: string[], style: Style = {}): TableCell[] =>
    columns.map(({ isNumeric }, index) => ({
      text: cells[index] ?? '',
      alignment: isNumeric ? 'right' : 'left',
      ...style,
    }));

  const headers = columns.map((column) => column.header);
  const headerRows = [buildRow(headers, { ...EMPHASIS_STYLE, bold: true })];
  if (heading) {
    headerRows.unshift([
      { text: heading, colSpan: columns.length, marginLeft: -padding, ...HEADING_STYLE },
      ...buildRow([]).slice(1),
    ]);
  }
  const body = [...headerRows, ...rows.map((row) => buildRow(row))];
  if (totals) body.push(buildRow(totals, { bold: true, fillColor: LIGHT_COLORS.background }));
  const hasTallRow = rows.some((row) =>
    widths.some((cellWidth, index) => isTallText(row[index] ?? '', cellWidth / fontSize)),
  );

  return {
    fontSize,
    table: {
      widths,
      body,
      headerRows: headerRows.length,
      keepWithHeaderRows: hasTallRow ? 0 : Math.min(rows.length, 1),
      dontBreakRows: !hasTallRow,
    },
    layout: {
      hLineWidth: (lineIndex) => (lineIndex > headerRows.length ? 0.5 : 0),
      hLineColor: LIGHT_COLORS.divider,
      vLineWidth: () => 0,
      paddingLeft: () => padding,
      paddingRight: () => padding,
      paddingTop: () => fontSize * 0.4,
      paddingBottom: () => fontSize * 0.4,
    },
  };
}
