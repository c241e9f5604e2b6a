import type { PdfBlock, PdfDocument } from '@finish-tally/backend/documents/pdf/pdfTypes';
import { renderPdf } from '@finish-tally/backend/documents/pdf/renderPdf';
import { getDocumentProxy } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { readPdfPages } from '../../support/readDocuments';
import { createDoorRows, createPdfDocument, createTableBlock } from './createPdfDocument';

async function renderPages(blocks: PdfBlock[], overrides?: Partial<PdfDocument>): Promise<string[]> {
  return readPdfPages(await renderPdf(createPdfDocument(blocks, overrides)));
}

async function openPdf(document: PdfDocument): ReturnType<typeof getDocumentProxy> {
  return getDocumentProxy(new Uint8Array(await renderPdf(document)));
}

/** Coordinates are in points from the first page's bottom left corner. */
async function renderTextRuns(blocks: PdfBlock[]): Promise<{ text: string; right: number; baseline: number }[]> {
  const pdf = await openPdf(createPdfDocument(blocks));
  const { items } = await (await pdf.getPage(1)).getTextContent();
  return items
    .filter((item) => 'str' in item)
    .map(({ str, transform, width }) => ({ text: str, right: transform[4] + width, baseline: transform[5] }));
}

describe('pages', () => {
  it.each([
    ['portrait', [0, 0, 612, 792]],
    ['landscape', [0, 0, 792, 612]],
  ] as const)('uses US Letter in %s', async (orientation, expectedBox) => {
    const pdf = await openPdf(createPdfDocument([], { orientation }));

    expect((await pdf.getPage(1)).view).toEqual(expectedBox);
  });

  it.each([
    ['en', ['Page 1 of 2', 'Page 2 of 2']],
    ['es', ['Página 1 de 2', 'Página 2 de 2']],
  ] as const)('numbers the pages in %s', async (language, expectedFooters) => {
    const pages = await renderPages([createTableBlock(createDoorRows(40))], { language });

    expect(pages).toEqual(expectedFooters.map((footer) => expect.stringContaining(footer)));
  });

  it('starts a page at a page break only when a block follows it', async () => {
    const paragraph: PdfBlock = { type: 'paragraph', text: 'Terms' };

    expect(await renderPages([paragraph, { type: 'pageBreak' }, paragraph, { type: 'pageBreak' }])).toHaveLength(2);
  });
});

describe('tables', () => {
  it('repeats the heading and the header on the next page', async () => {
    const pages = await renderPages([{ ...createTableBlock(createDoorRows(40)), heading: 'Doors' }]);

    expect(pages[1]).toMatch(/^Doors\nDescription Amount\nDoor \d+/);
  });

  it('prints the header and totals of a table without rows', async () => {
    const pages = await renderPages([{ ...createTableBlock([]), totals: ['Total', '$0.00'] }]);

    expect(pages[0]).toContain('Description Amount\nTotal $0.00');
  });

  it('fits 11 columns of the largest negative amount without wrapping one', async () => {
    const amounts = Array.from({ length: 11 }, () => '-$99,999,999.99');
    const columns = amounts.map(() => ({ header: 'Amount', isNumeric: true }));

    const pages = await renderPages([{ type: 'table', columns, rows: [], totals: amounts }], {
      orientation: 'landscape',
    });

    expect(pages[0]).toContain(amounts.join(' '));
  });
});

describe('a description of 120 lines followed by 40 rows', () => {
  const steps = Array.from({ length: 120 }, (_, index) => `Step ${index + 1}`);
  const blocks: PdfBlock[] = [
    createTableBlock([[steps.join('\n'), '$4,800.00'], ...createDoorRows(40)]),
    { type: 'totals', items: [{ label: 'Total', value: '$5,800.00', isEmphasized: true }] },
  ];

  it('prints every line in order', async () => {
    const text = (await renderPages(blocks)).join('\n');

    expect(text.match(/Step \d+/g)).toEqual(steps);
    expect(text.match(/Door \d+ \$25\.00/g)).toHaveLength(40);
  });

  it('prints the total once', async () => {
    expect((await renderPages(blocks)).join('\n').match(/\$5,800\.00/g)).toHaveLength(1);
  });

  it('fills the first page and stops above the footer', async () => {
    const lastStep = (await renderTextRuns(blocks)).findLast(({ text }) => text.startsWith('Step'));

    expect(lastStep?.baseline).toBeGreaterThan(50);
    expect(lastStep?.baseline).toBeLessThan(80);
  });
});

describe('an unbroken word of 500 characters', () => {
  const word = 'W'.repeat(500);

  it.each<PdfBlock>([
    createTableBlock([[word, '$25.00']]),
    { type: 'paragraph', text: word },
    { type: 'details', items: [{ label: 'Project', value: word }] },
    { type: 'parties', items: [{ label: 'Client', name: word }] },
    { type: 'totals', items: [{ label: word, value: '$25.00' }] },
    { type: 'signature', rows: [[{ label: 'Signature', value: word }, { label: 'Date' }]] },
    { type: 'columns', columns: [[], [{ type: 'paragraph', text: word }]] },
  ])('is printed whole inside the margins in a $type block', async (block) => {
    const runs = await renderTextRuns([block]);

    expect(runs.flatMap(({ text }) => text.match(/W/g) ?? [])).toHaveLength(500);
    expect(Math.max(...runs.map(({ right }) => right))).toBeLessThan(573);
  });
});
