import type { ActionItem } from '@finish-tally/core/schemas/dashboard';

export function listReceiptActionItems(): Promise<ActionItem[]> {
  return Promise.resolve([]);
}
