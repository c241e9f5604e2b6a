import type { Letterhead, PdfBlock, PdfDocument, TableBlock } from '@finish-tally/backend/documents/pdf/pdfTypes';

export const LETTERHEAD: Letterhead = {
  name: 'Brightside Painting',
  logo: null,
  address: '418 Alder Avenue',
  phone: '(555) 010-0142',
  licenseNumber: 'PC-204918',
};

export function createPdfDocument(blocks: PdfBlock[], overrides: Partial<PdfDocument> = {}): PdfDocument {
  return { language: 'en', letterhead: LETTERHEAD, title: 'Proposal #214', blocks, ...overrides };
}

export function createTableBlock(rows: string[][]): TableBlock {
  return { type: 'table', columns: [{ header: 'Description' }, { header: 'Amount', isNumeric: true }], rows };
}

export function createDoorRows(rowCount: number): string[][] {
  return Array.from({ length: rowCount }, (_, index) => [`Door ${index + 1}`, '$25.00']);
}
