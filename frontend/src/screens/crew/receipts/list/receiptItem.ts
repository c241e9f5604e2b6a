import type { Receipt } from '@finish-tally/core/schemas/receipt';

type ListedFields = Pick<Receipt, 'id' | 'userName' | 'projectName' | 'vendor' | 'amountCents' | 'purchaseDate'>;

/** A row of a receipt list. One that is only on the phone lacks the server's fields. */
export interface ReceiptItem extends ListedFields, Partial<Omit<Receipt, keyof ListedFields>> {
  /** Undefined for a receipt that is saved on the server. */
  pendingState?: 'unfinished' | 'queued' | 'rejected';
  photoFileName?: string | null;
}
