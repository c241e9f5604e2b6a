import { isUint8Array } from 'node:util/types';
import { sumBy } from 'es-toolkit';
import type { PdfBlock, PdfDocument } from '../documents/pdf/pdfTypes';
import type { Workbook } from '../documents/workbook/workbookTypes';
import { createWorkerPool } from '../workerPool';

export interface DocumentRenderer {
  renderPdf(document: PdfDocument): Promise<Buffer>;
  renderWorkbook(workbook: Workbook): Promise<Buffer>;
  close(): Promise<void>;
}

const MAX_SHORT_DOCUMENT_ROW_COUNT = 200;
/** A long export grows its process's heap by hundreds of megabytes, which exiting releases. */
const LONG_DOCUMENT_IDLE_TIMEOUT_MS = 15_000;

function countTableRows(blocks: PdfBlock[]): number {
  return sumBy(blocks, (block) => {
    if (block.type === 'columns') return countTableRows(block.columns.flat());
    return block.type === 'table' ? block.rows.length : 0;
  });
}

/** Long documents have a process of their own, so that an invoice is never queued behind a year of timesheets. */
export function createDocumentRenderer(): DocumentRenderer {
  const shortDocumentPool = createWorkerPool('documentWorker');
  const longDocumentPool = createWorkerPool('documentWorker', { idleTimeout: LONG_DOCUMENT_IDLE_TIMEOUT_MS });

  async function runTask(
    name: 'renderPdf' | 'renderWorkbook',
    input: PdfDocument | Workbook,
    rowCount: number,
  ): Promise<Buffer> {
    const pool = rowCount > MAX_SHORT_DOCUMENT_ROW_COUNT ? longDocumentPool : shortDocumentPool;
    const result: unknown = await pool.run(input, { name });
    // Structured cloning turns a Buffer into a Uint8Array.
    if (!isUint8Array(result)) throw new TypeError(`Worker task ${name} did not return a Uint8Array`);
    return Buffer.from(result);
  }

  return {
    renderPdf: (document) => runTask('renderPdf', document, countTableRows(document.blocks)),
    renderWorkbook(workbook) {
      const rowCount = sumBy(workbook.sheets, (sheet) => sheet.rows.length);
      return runTask('renderWorkbook', workbook, rowCount);
    },
    async close() {
      await Promise.all([shortDocumentPool.destroy(), longDocumentPool.destroy()]);
    },
  };
}
