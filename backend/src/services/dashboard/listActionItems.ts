import type { ActionItem } from '@finish-tally/core/schemas/dashboard';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { listInvoiceActionItems } from '../invoices/listInvoiceActionItems';
import { listFailedMailItems } from '../mail/mailDeliveries';
import { listReceiptActionItems } from '../receipts/listReceiptActionItems';
import { listCorrectionItems, listEarlierHoursItems, listMissingRateItems, listShiftItems } from './timeActionItems';

/** In the order that the dashboard shows them. */
const ACTION_ITEM_SOURCES = [
  listShiftItems,
  listCorrectionItems,
  listMissingRateItems,
  listEarlierHoursItems,
  listReceiptActionItems,
  listInvoiceActionItems,
  listFailedMailItems,
];

export async function listActionItems(database: Knex, actor: Actor): Promise<ActionItem[]> {
  const itemsBySource = await Promise.all(ACTION_ITEM_SOURCES.map((listItems) => listItems(database, actor)));
  return itemsBySource.flat();
}
