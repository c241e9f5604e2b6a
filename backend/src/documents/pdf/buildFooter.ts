import type { Content } from 'pdfmake';
import { PDF_LABELS } from './pdfLabels';
import { CAPTION_STYLE, PAGE_MARGIN } from './pdfTheme';
import type { PdfDocument } from './pdfTypes';

const PAGE_NUMBER_WIDTH = 100;

export function buildFooter(
  { letterhead, title, language }: PdfDocument,
  width: number,
  pageNumber: number,
  pageCount: number,
): Content {
  return {
    margin: [PAGE_MARGIN, 12, PAGE_MARGIN, 0],
    columns: [
      { width: width - PAGE_NUMBER_WIDTH, text: `${letterhead.name} · ${title}` },
      {
        width: PAGE_NUMBER_WIDTH,
        text: PDF_LABELS[language].formatPageNumber(pageNumber, pageCount),
        alignment: 'right',
      },
    ],
    ...CAPTION_STYLE,
  };
}
