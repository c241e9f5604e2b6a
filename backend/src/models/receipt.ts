import type { Receipt } from '@finish-tally/core/schemas/receipt';
import type { Knex } from 'knex';

export interface ReceiptRow extends Omit<Receipt, 'userName' | 'projectName'> {
  companyId: string;
  /** The order of arrival. */
  sequenceNumber: number;
  /** False while `purchaseDate` is the day of capture or the date that was read. */
  isDateTyped: boolean;
  /** When the user saved the stored details. */
  savedAt: string | null;
  isDuplicateDismissed: boolean;
  /** `status` is generated from these three columns. */
  isPhotoExpected: boolean;
  isReading: boolean;
  isEdited: boolean;
}

/** `candidateAmountsCents` is written as JSON text. */
export type ReceiptChanges = Partial<Omit<ReceiptRow, 'candidateAmountsCents'> & { candidateAmountsCents: string }>;

declare module 'knex/types/tables' {
  interface Tables {
    receipts: Knex.CompositeTableType<ReceiptRow, ReceiptChanges, ReceiptChanges>;
  }
}
