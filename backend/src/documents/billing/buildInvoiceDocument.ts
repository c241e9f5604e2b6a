import { formatDate, formatMoney, formatNumber } from '@finish-tally/core/formatting';
import { compact } from 'es-toolkit';
import type { BillingParties, InvoiceRow } from '../../models/invoice';
import type { DataColumn, DataTable } from '../dataTable';
import type { Figure, Letterhead, PdfDocument } from '../pdf/pdfTypes';
import { toTableBlock } from '../pdf/toTableBlock';
import { INVOICE_LABELS, type InvoiceLabels } from './invoiceLabels';

export function getInvoiceTitle({ language, number, totalCents }: InvoiceRow): string {
  const labels = INVOICE_LABELS[language];
  return `${totalCents < 0 ? labels.credit : labels.invoice} #${number}`;
}

export function getBalanceFigure({ language, totalCents, balanceCents }: InvoiceRow): Figure {
  const labels = INVOICE_LABELS[language];
  return { label: totalCents < 0 ? labels.creditDue : labels.balanceDue, value: formatMoney(Math.abs(balanceCents)) };
}

function buildLineTable({ type, lines, totalCents }: InvoiceRow, labels: InvoiceLabels): DataTable {
  const description: DataColumn = { header: labels.description, type: 'text' };
  const amount: DataColumn = { header: labels.amount, type: 'money' };
  if (type === 'retainage') return { columns: [description, amount], rows: [[labels.retainageReleased, totalCents]] };
  if (!lines.some((line) => line.kind === 'labor')) {
    return { columns: [description, amount], rows: lines.map((line) => [line.description, line.amountCents]) };
  }
  return {
    columns: [description, { header: labels.hours, type: 'hours' }, { header: labels.rate, type: 'money' }, amount],
    rows: lines.map((line) => [
      line.description,
      line.durationMs ?? null,
      line.billRateCents ?? null,
      line.amountCents,
    ]),
  };
}

function buildTotals(invoice: InvoiceRow, labels: InvoiceLabels): Figure[] {
  const { type, subtotalCents, retainagePct, retainageHeldCents, totalCents, paidCents } = invoice;
  const hasRetainage = retainageHeldCents !== 0 && type !== 'retainage';
  const retainageLabel = retainageHeldCents > 0 ? labels.retainageHeld : labels.retainageReleased;
  const rateSuffix = retainagePct ? ` (${formatNumber(retainagePct)}%)` : '';
  return compact([
    hasRetainage && { label: labels.subtotal, value: formatMoney(subtotalCents) },
    hasRetainage && { label: retainageLabel + rateSuffix, value: formatMoney(-retainageHeldCents) },
    { label: labels.total, value: formatMoney(totalCents) },
    paidCents !== 0 && { label: paidCents > 0 ? labels.paid : labels.refunded, value: formatMoney(-paidCents) },
    invoice.status !== 'void' && { ...getBalanceFigure(invoice), isEmphasized: true },
  ]);
}

export function buildInvoiceDocument(
  invoice: InvoiceRow,
  { client, project }: BillingParties,
  letterhead: Letterhead,
): PdfDocument {
  const { language, status } = invoice;
  const labels = INVOICE_LABELS[language];
  const isPayable = invoice.totalCents > 0;
  return {
    language,
    letterhead,
    title: getInvoiceTitle(invoice),
    details: compact([
      { label: labels.date, value: formatDate(invoice.issueDate, language, 'document') },
      isPayable && { label: labels.due, value: formatDate(invoice.dueDate, language, 'document') },
    ]),
    watermark: status === 'draft' || status === 'void' ? labels[status] : undefined,
    blocks: [
      {
        type: 'parties',
        items: compact([
          client && { label: labels.billTo, name: client.name, lines: [client.address, client.email] },
          { label: labels.project, name: project.name, lines: [project.address] },
        ]),
      },
      toTableBlock(buildLineTable(invoice, labels), language),
      { type: 'totals', items: buildTotals(invoice, labels) },
      { type: 'paragraph', heading: labels.note, text: invoice.note },
      { type: 'paragraph', heading: labels.howToPay, text: isPayable ? invoice.paymentInstructions : null },
    ],
  };
}
