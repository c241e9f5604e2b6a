import type { LocalDate } from '@finish-tally/core/calendar';
import { formatHoursAndMinutes, formatMoney } from '@finish-tally/core/formatting';
import { multiplyByQuantity } from '@finish-tally/core/money';
import { toDecimalHours } from '@finish-tally/core/payroll/payLines';
import type { InvoiceLine } from '@finish-tally/core/schemas/invoice';
import type { InvoiceRow } from '../../models/invoice';
import type { DataCell, DataColumn, DataTable } from '../dataTable';

const COLUMNS: DataColumn[] = [
  { header: '*InvoiceNo', type: 'number' },
  { header: '*Customer', type: 'text' },
  { header: '*InvoiceDate', type: 'text' },
  { header: '*DueDate', type: 'text' },
  { header: 'Memo', type: 'text' },
  { header: 'ItemDescription', type: 'text' },
  { header: 'ItemQuantity', type: 'number' },
  { header: 'ItemRate', type: 'money' },
  { header: '*ItemAmount', type: 'money' },
];

type ExportedLine = Omit<InvoiceLine, 'kind'>;

/** `01/15/2027` */
function formatUsDate(date: LocalDate): string {
  const [year, month, day] = date.split('-');
  return `${month}/${day}/${year}`;
}

/** Quantity times rate must equal the amount, so hours that two decimals cannot express go in the description. */
function buildItemCells({ description, durationMs, billRateCents, amountCents }: ExportedLine): DataCell[] {
  if (durationMs === undefined || billRateCents === undefined) return [description, 1, amountCents, amountCents];
  const hours = toDecimalHours(durationMs);
  if (multiplyByQuantity(billRateCents, hours) === amountCents) return [description, hours, billRateCents, amountCents];
  const exactTime = `${formatHoursAndMinutes(durationMs)} at ${formatMoney(billRateCents)}`;
  return [`${description} (${exactTime})`, 1, amountCents, amountCents];
}

/** QuickBooks refuses a negative line, so an invoice with one, or with retainage, becomes one net line. */
function listLines({ lines, subtotalCents, retainageHeldCents, totalCents }: InvoiceRow): ExportedLine[] {
  if (retainageHeldCents !== 0) {
    const retainage = `${formatMoney(Math.abs(retainageHeldCents))} retainage ${retainageHeldCents > 0 ? 'held' : 'released'}`;
    const description = subtotalCents === 0 ? retainage : `${formatMoney(subtotalCents)} billed, ${retainage}`;
    return [{ description, amountCents: totalCents }];
  }
  if (lines.every((line) => line.amountCents >= 0)) return lines;
  return [{ description: 'Work and materials, net of returns and credits', amountCents: totalCents }];
}

/** One row for each line. A project without a client is its own customer. */
export function buildQuickBooksTable(invoices: InvoiceRow[]): DataTable {
  const rows = invoices.flatMap((invoice) => {
    const { number, parties, issueDate, dueDate } = invoice;
    const projectName = parties?.project.name ?? null;
    const customerName = parties?.client?.name ?? projectName;
    const invoiceCells = [number, customerName, formatUsDate(issueDate), formatUsDate(dueDate), projectName];
    return listLines(invoice).map((line) => [...invoiceCells, ...buildItemCells(line)]);
  });
  return { columns: COLUMNS, rows };
}
