import type { PdfDocument } from '../documents/pdf/pdfTypes';
import type { Workbook } from '../documents/workbook/workbookTypes';

// Each library is imported on first use, so that a new process does not load pdfmake to write a workbook.

export async function renderPdf(document: PdfDocument): Promise<Buffer> {
  const pdfModule = await import('../documents/pdf/renderPdf');
  return pdfModule.renderPdf(document);
}

export async function renderWorkbook(workbook: Workbook): Promise<Buffer> {
  const workbookModule = await import('../documents/workbook/renderWorkbook');
  return workbookModule.renderWorkbook(workbook);
}
