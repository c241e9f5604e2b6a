import type { BilledItem } from '@finish-tally/core/schemas/invoice';
import type { BillableItems } from '@finish-tally/core/schemas/projectBilling';
import type { Knex } from 'knex';

/** Binds the company's time zone. */
const ITEM_COLUMNS = `
  coalesce(time_entry_id, receipt_id) as id,
  receipt_id is not null as is_receipt,
  coalesce(users.name, receipts.vendor) as name,
  coalesce((clock_in at time zone ?)::date, purchase_date) as date,
  is_changed,
  coalesce(time_entries.deleted_at, receipts.deleted_at) is not null as is_deleted`;

export function listBilledItems(database: Knex, invoiceId: string, timeZone: string): Promise<BilledItem[]> {
  return database('billedItems')
    .leftJoin<object>('timeEntries', 'timeEntries.id', 'billedItems.timeEntryId')
    .leftJoin<object>('users', 'users.id', 'timeEntries.userId')
    .leftJoin<object>('receipts', 'receipts.id', 'billedItems.receiptId')
    .where('invoiceId', invoiceId)
    .orderBy('date')
    .select<BilledItem[]>(database.raw(ITEM_COLUMNS, [timeZone]));
}

export async function replaceBilledItems(
  trx: Knex.Transaction,
  companyId: string,
  invoiceId: string,
  items?: BillableItems,
): Promise<void> {
  await trx('billedItems').where({ invoiceId }).delete();
  if (!items) return;
  await trx.batchInsert('billedItems', [
    ...items.entries.map(({ id }) => ({ companyId, invoiceId, timeEntryId: id })),
    ...items.receipts.map(({ id }) => ({ companyId, invoiceId, receiptId: id })),
  ]);
}
