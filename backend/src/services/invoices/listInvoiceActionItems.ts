import { countOverdueDays } from '@finish-tally/core/billing/invoiceAmounts';
import type { ActionItem } from '@finish-tally/core/schemas/dashboard';
import type { Knex } from 'knex';
import type { InvoiceRow } from '../../models/invoice';
import { getToday, type Actor } from '../auth/Actor';
import { OVERDUE_CONDITION } from './invoiceQueries';

/** For each type. The invoice list shows the rest. */
const MAX_ITEM_COUNT = 10;

function toActionItem(type: ActionItem['type'], { id, number }: InvoiceRow): ActionItem {
  return { type, path: `/invoices/${id}`, subject: String(number) };
}

export async function listInvoiceActionItems(database: Knex, actor: Actor): Promise<ActionItem[]> {
  const { companyId } = actor;
  const today = getToday(actor);
  const invoices = database('invoices').where({ companyId }).orderBy(['dueDate', 'number']).limit(MAX_ITEM_COUNT);
  const overdueInvoices = await invoices.clone().whereRaw(OVERDUE_CONDITION, [today]);
  const flaggedInvoices = await invoices
    .clone()
    .whereIn('id', database('billedItems').where({ companyId, isChanged: true }).select('invoiceId'));

  return [
    ...overdueInvoices.map((invoice) => ({
      ...toActionItem('invoice_overdue', invoice),
      count: countOverdueDays(invoice, today),
      amountCents: invoice.balanceCents,
    })),
    ...flaggedInvoices.map((invoice) => toActionItem('invoice_review', invoice)),
  ];
}
