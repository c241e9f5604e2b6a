import { renderCsv } from '@finish-tally/backend/documents/csv/renderCsv';
import type { DataColumn } from '@finish-tally/backend/documents/dataTable';
import { expect, it } from 'vitest';
import { readCsv } from '../../support/readDocuments';

const columns: DataColumn[] = [
  { header: 'Merchant', type: 'text' },
  { header: 'Note', type: 'text' },
  { header: 'Amount', type: 'money' },
];

const renderCsvText = async (table, options?) => (await renderCsv(table, options)).toString();

it('escapes formulas in text and leaves a negative amount a number', async () => {
  const csv = await renderCsvText({ columns, rows: [['=1+1', '+2 boxes, 3/4" PVC', -6325]] });

  expect(csv).toBe(`Merchant,Note,Amount\r\n'=1+1,"'+2 boxes, 3/4"" PVC",-63.25\r\n`);
});

it.each(['-5.00', '@SUM(A1)', '\t=1+1', '\r=1+1', '＝1+1'])('prefixes the text %j with an apostrophe', async (text) => {
  expect(readCsv(await renderCsvText({ columns, rows: [[text, null, 0]] }))[1]).toEqual([`'${text}`, '', '0.00']);
});

it.each(['Primer\n=1+1', 'Primer\r=1+1'])('quotes %j so that its second line does not start a row', async (text) => {
  expect(await renderCsvText({ columns, rows: [[text, null, null]] })).toContain(`"${text}",,`);
});

it.each([
  ['money', -500, '-5.00'],
  ['money', 123_456_789, '1234567.89'],
  ['hours', 16_200_000, '4.50'],
  ['hours', 0, '0.00'],
  ['number', -6, '-6'],
  ['date', '2027-03-01', '2027-03-01'],
] as const)('writes the %s value %s as %s', async (type, value, expectedText) => {
  expect(await renderCsvText({ columns: [{ header: 'Value', type }], rows: [[value]] })).toBe(
    `Value\r\n${expectedText}\r\n`,
  );
});

it('starts with a byte order mark on request', async () => {
  expect(await renderCsvText({ columns, rows: [] }, { hasByteOrderMark: true })).toBe('\uFEFFMerchant,Note,Amount\r\n');
});

it('writes every row of a table that spans several batches, in order', async () => {
  const rows = Array.from({ length: 1201 }, (_, index) => [`Row ${index}`]);

  expect(readCsv(await renderCsvText({ columns: [columns[0]], rows }))).toEqual([['Merchant'], ...rows]);
});
