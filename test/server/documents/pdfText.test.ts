import type { PdfBlock, PdfDocument } from '@finish-tally/backend/documents/pdf/pdfTypes';
import { renderPdf } from '@finish-tally/backend/documents/pdf/renderPdf';
import { toTableBlock } from '@finish-tally/backend/documents/pdf/toTableBlock';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { readPdfPages } from '../../support/readDocuments';
import { createPdfDocument, createTableBlock, LETTERHEAD } from './createPdfDocument';

async function renderText(blocks: PdfBlock[], overrides?: Partial<PdfDocument>): Promise<string> {
  const pages = await readPdfPages(await renderPdf(createPdfDocument(blocks, overrides)));
  return pages.join('\n');
}

describe('letterhead', () => {
  it('leads with the initials, name and contact details when there is no logo', async () => {
    const lines = (await renderText([])).split('\n');

    expect(lines.slice(0, 4)).toEqual([
      'BP',
      'Brightside Painting',
      '418 Alder Avenue',
      '(555) 010-0142 · License PC-204918',
    ]);
  });

  it('omits the license label when there is no license number', async () => {
    const text = await renderText([], { letterhead: { ...LETTERHEAD, licenseNumber: null } });

    expect(text).toContain('\n(555) 010-0142\n');
  });

  it('embeds the logo', async () => {
    const logo = await sharp({ create: { width: 90, height: 30, channels: 3, background: 'red' } })
      .png()
      .toBuffer();

    const pdf = await renderPdf(createPdfDocument([], { letterhead: { ...LETTERHEAD, logo } }));

    expect(pdf.toString('latin1')).toMatch(/\/Subtype \/Image[^>]*\/Width 90\s+\/Height 30/);
  });
});

describe('text', () => {
  it.each(['José Muñoz', 'Nguyễn Thị Hường', 'Łukasz Żak', 'Андрій Їжак'])(
    'prints %s unchanged in the regular, bold and italic fonts',
    async (name) => {
      const text = await renderText([
        { type: 'paragraph', heading: name, text: name },
        { type: 'signature', rows: [[{ label: 'Signature', value: name }]] },
      ]);

      expect(text).toContain(`${name}\n${name}\n${name}\nSignature`);
    },
  );

  it.each(['王伟', '👍🏽', '\uD83D'])('prints the rest of the row when the font has no glyph for %j', async (name) => {
    const text = await renderText([createTableBlock([[`${name} kitchen`, '$25.00']])], {
      letterhead: { ...LETTERHEAD, name },
    });

    expect(text).toContain('kitchen $25.00');
  });

  it.each([
    ['composes a combining accent', 'Jose\u0301', 'José'],
    ['keeps line breaks', 'Sand\r\nPrime\rPaint\nClean', 'Sand\nPrime\nPaint\nClean'],
    ['prints a tab as a space', 'Two\tcoats', 'Two coats'],
    ['drops control and direction characters', '\u202AEgg\u0000shell\u202C white', 'Eggshell white'],
    ['prints markup and file names as text', '<img src="logo.png">', '<img src="logo.png">'],
  ])('%s', async (_name, text, expectedText) => {
    expect(await renderText([{ type: 'paragraph', text }])).toContain(expectedText);
  });

  it.each([null, ' \n'])('omits a paragraph and its heading when the text is %j', async (text) => {
    expect(await renderText([{ type: 'paragraph', heading: 'Notes', text }])).not.toContain('Notes');
  });

  it('prints the watermark', async () => {
    expect(await renderText([], { watermark: 'VOID' })).toContain('VOID');
  });
});

describe('toTableBlock', () => {
  it.each([
    ['money', -6325, '-$63.25'],
    ['hours', 3_000_000, '0:50'],
    ['number', 2400, '2,400'],
    ['percentage', 42.5, '42.5%'],
    ['date', '2027-03-01', 'Mar 1, 2027'],
    ['date', 'Total', 'Total'],
    ['time', '15:30', '3:30 PM'],
  ] as const)('prints the %s value %s as %s', async (type, value, expectedText) => {
    const table = toTableBlock({ columns: [{ header: 'Value', type }], rows: [[value]] }, 'en');

    expect(await renderText([table])).toContain(`Value\n${expectedText}\n`);
  });
});
