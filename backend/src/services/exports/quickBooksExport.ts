import type { DateRange } from '@finish-tally/core/calendar';
import {
  MAX_QUICKBOOKS_INVOICE_COUNT,
  MAX_QUICKBOOKS_ROW_COUNT,
  type QuickBooksPreview,
} from '@finish-tally/core/schemas/export';
import type { Knex } from 'knex';
import { renderCsv } from '../../documents/csv/renderCsv';
import type { Download } from '../../documents/Download';
import { buildQuickBooksTable } from '../../documents/reports/buildQuickBooksTable';
import { ValidationError } from '../../errors';
import type { InvoiceRow } from '../../models/invoice';
import type { Actor } from '../auth/Actor';
import { countRows } from './Report';

function querySentInvoices(database: Knex, { companyId }: Actor, { from, to }: DateRange): Knex.QueryBuilder {
  return database('invoices')
    .where({ companyId })
    .whereIn('status', ['sent', 'paid'])
    .whereBetween('issueDate', [from, to]);
}

function assertImportLimit(unit: 'invoices' | 'lines', count: number, maxCount: number): void {
  if (count <= maxCount) return;
  const message = `The number of ${unit} (${count}) exceeds the limit of one QuickBooks import (${maxCount})`;
  throw new ValidationError(`quickbooks_too_many_${unit}`, message, { itemCount: count, maxCount });
}

export function previewQuickBooksExport(database: Knex, actor: Actor, period: DateRange): Promise<QuickBooksPreview> {
  return querySentInvoices(database, actor, period).first<QuickBooksPreview>(
    database.raw(`
      count(*) filter (where total_cents >= 0) as invoice_count,
      coalesce(sum(total_cents) filter (where total_cents >= 0), 0) as total_cents,
      coalesce(array_agg(number order by number) filter (where total_cents < 0), '{}') as credit_numbers`),
  );
}

/** Omits credits, which the preview lists. */
export async function exportQuickBooksInvoices(database: Knex, actor: Actor, period: DateRange): Promise<Download> {
  const invoicesQuery = querySentInvoices(database, actor, period).where('totalCents', '>=', 0);
  assertImportLimit('invoices', await countRows(database, invoicesQuery), MAX_QUICKBOOKS_INVOICE_COUNT);
  const table = buildQuickBooksTable(await invoicesQuery.orderBy('number').select<InvoiceRow[]>());
  assertImportLimit('lines', table.rows.length, MAX_QUICKBOOKS_ROW_COUNT);
  return { fileName: `QuickBooks ${period.from} ${period.to}.csv`, content: await renderCsv(table) };
}
