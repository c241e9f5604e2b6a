import { LIGHT_COLORS } from '@finish-tally/core/brand';
import type { Content, TableCell } from 'pdfmake';
import { CAPTION_STYLE, EMPHASIS_STYLE, HEADING_STYLE } from './pdfTheme';
import type { Figure, FiguresBlock, TotalsBlock } from './pdfTypes';
import { estimateWidthEm } from './textMetrics';

const FIGURE_FONT_SIZE = 16;
const FIGURE_PADDING = 10;
const MAX_TOTALS_WIDTH = 280;
const TOTALS_PADDING = 6;

function estimateValueWidthEm(items: Figure[]): number {
  return Math.max(...items.map(({ value }) => estimateWidthEm(value)));
}

export function buildFigures({ items }: FiguresBlock, width: number): Content {
  const cellWidth = width / items.length - 2 * FIGURE_PADDING;
  const fontSize = Math.min(FIGURE_FONT_SIZE, cellWidth / estimateValueWidthEm(items));
  const cells = items.map(({ label, value, isEmphasized }): TableCell => ({
    stack: [
      { text: label, ...CAPTION_STYLE },
      { text: value, fontSize, bold: true },
    ],
    ...(isEmphasized ? EMPHASIS_STYLE : { fillColor: LIGHT_COLORS.background }),
  }));
  return {
    table: { widths: items.map(() => cellWidth), body: [cells] },
    layout: {
      hLineWidth: () => 0,
      vLineWidth: () => 0,
      paddingLeft: () => FIGURE_PADDING,
      paddingRight: () => FIGURE_PADDING,
      paddingTop: () => 8,
      paddingBottom: () => 6,
    },
  };
}

export function buildTotals({ heading, items }: TotalsBlock, width: number): Content {
  // A heading is at the left edge, so the amounts under one span the width.
  const tableWidth = heading ? width : Math.min(width, MAX_TOTALS_WIDTH);
  const valueWidth = Math.min(estimateValueWidthEm(items) * HEADING_STYLE.fontSize, tableWidth / 2);
  const body = items.map(({ label, value, isEmphasized }): TableCell[] => {
    const style = isEmphasized ? { ...HEADING_STYLE, ...EMPHASIS_STYLE } : {};
    return [
      { text: label, ...style },
      { text: value, alignment: 'right', ...style },
    ];
  });
  return {
    marginLeft: width - tableWidth,
    table: { widths: [tableWidth - valueWidth - 4 * TOTALS_PADDING, valueWidth], body },
    layout: {
      hLineWidth: (lineIndex) => (lineIndex > 0 && lineIndex < items.length ? 0.5 : 0),
      hLineColor: LIGHT_COLORS.divider,
      vLineWidth: () => 0,
      paddingLeft: () => TOTALS_PADDING,
      paddingRight: () => TOTALS_PADDING,
      paddingTop: () => 3,
      paddingBottom: () => 3,
    },
  };
}
