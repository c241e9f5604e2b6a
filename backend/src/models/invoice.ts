import type { Invoice, InvoicePayment } from '@finish-tally/core/schemas/invoice';
import type { Knex } from 'knex';
import type { Branding } from './company';

/** The names and addresses that a billing document prints. */
export interface BillingParties {
  company: Branding;
  project: { name: string; address: string | null };
  client: { name: string; address: string | null; email: string | null } | null;
}

type JoinedField =
  | 'projectName'
  | 'clientName'
  | 'clientEmail'
  | 'needsReview'
  | 'payApplicationId'
  | 'billedItems'
  | 'payments'
  | 'mailDeliveries';

/** `status`, `totalCents` and `balanceCents` are generated columns. */
export interface InvoiceRow extends Omit<Invoice, JoinedField> {
  companyId: string;
  /** The snapshot taken on sending. Null on a draft. */
  parties: BillingParties | null;
  createdAt: string;
  voidedAt: string | null;
}

type InvoiceWrite = Partial<Omit<InvoiceRow, 'lines' | 'parties'> & { lines: string; parties: string }>;

interface InvoicePaymentRow extends InvoicePayment {
  companyId: string;
  invoiceId: string;
  createdAt: string;
}

interface BilledItemRow {
  companyId: string;
  invoiceId: string;
  timeEntryId: string | null;
  receiptId: string | null;
  /** Set by a trigger when a billed value of the entry or receipt changes. */
  isChanged: boolean;
}

declare module 'knex/types/tables' {
  interface Tables {
    invoices: Knex.CompositeTableType<InvoiceRow, InvoiceWrite, InvoiceWrite>;
    invoicePayments: InvoicePaymentRow;
    billedItems: BilledItemRow;
  }
}
