import { parse } from 'csv-parse/sync';
import readExcelFile, { type SheetData } from 'read-excel-file/node';
import { extractText } from 'unpdf';

/** Returns the text of each page, with `\n` between lines. */
export async function readPdfPages(buffer: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(buffer));
  return text;
}

export function hasPdfImage(buffer: Buffer): boolean {
  return buffer.includes('/Subtype /Image');
}

/** Returns the sheets in order. A date cell is a Date at midnight UTC, and an empty cell is null. */
export async function readWorkbook(buffer: Buffer): Promise<{ name: string; rows: SheetData }[]> {
  const sheets = await readExcelFile(buffer);
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
}

/** Returns every row, the header included. */
export function readCsv(text: string): string[][] {
  return parse(text, { bom: true });
}
