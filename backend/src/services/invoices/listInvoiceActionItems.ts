import type { ActionItem } from '@finish-tally/core/schemas/dashboard';

export function listInvoiceActionItems(): Promise<ActionItem[]> {
  return Promise.resolve([]);
}
