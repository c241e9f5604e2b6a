import type { ChangeOrderSummary } from '@finish-tally/core/schemas/changeOrder';
import type { SignableRow } from './signable';

export interface ChangeOrderRow extends SignableRow, ChangeOrderSummary {
  /** Both are null when the client signed. */
  approvedByUserId: string | null;
  approvedByName: string | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    changeOrders: ChangeOrderRow;
  }
}
