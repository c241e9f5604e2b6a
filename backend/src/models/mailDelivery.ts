import type { MailDelivery } from '@finish-tally/core/schemas/mailDelivery';

export interface MailDeliveryRow extends MailDelivery {
  companyId: string;
  /** The id of the proposal, change order, invoice or pay statement. */
  documentId: string;
  /** The in-app path of that document. */
  path: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    mailDeliveries: MailDeliveryRow;
  }
}
