import type { Content } from 'pdfmake';
import { COLUMN_GAP } from './pdfTheme';

export function buildEqualColumns<Item>(
  items: Item[],
  width: number,
  buildColumn: (item: Item, columnWidth: number) => Content[],
): Content {
  const columnWidth = (width - COLUMN_GAP * (items.length - 1)) / items.length;
  return {
    columnGap: COLUMN_GAP,
    columns: items.map((item) => ({ width: columnWidth, stack: buildColumn(item, columnWidth) })),
  };
}
