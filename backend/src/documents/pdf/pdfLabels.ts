import type { Language } from '@finish-tally/core/formatting';

interface PdfLabels {
  license: string;
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
}

export const PDF_LABELS: Record<Language, PdfLabels> = {
  en: { license: 'License', formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}` },
  es: { license: 'Licencia', formatPageNumber: (pageNumber, pageCount) => `Página ${pageNumber} de ${pageCount}` },
};
