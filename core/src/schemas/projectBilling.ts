import { z } from 'zod';
import { dateSchema, idSchema } from './fields';

/** Void invoices count toward none of these figures. */
export const projectBillingSchema = z.object({
  contractValueCents: z.number(),
  /** The opening balance plus all subtotals, drafts included. */
  billedCents: z.number(),
  draftCents: z.number(),
  /** Negative when the project is overbilled. */
  remainingCents: z.number(),
  paidCents: z.number(),
  /** Held by the opening balance and all invoices, less all releases. */
  retainageHeldCents: z.number(),
  invoiceCount: z.number(),
  percentageDrawCount: z.number(),
  hasTimeAndMaterials: z.boolean(),
  isBilledByApplications: z.boolean(),
});
export type ProjectBilling = z.infer<typeof projectBillingSchema>;

export const projectBillingQuerySchema = z.object({
  /** The draft that is being edited, which is treated as if it did not exist. */
  excludedInvoiceId: idSchema.optional(),
});

export const unbilledWorkQuerySchema = projectBillingQuerySchema.extend({ throughDate: dateSchema });
export type UnbilledWorkQuery = z.infer<typeof unbilledWorkQuerySchema>;

const unbilledEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  date: z.string(),
  durationMs: z.number(),
  billRateCents: z.number().nullable(),
});
export type UnbilledEntry = z.infer<typeof unbilledEntrySchema>;

const unbilledReceiptSchema = z.object({
  id: z.string(),
  vendor: z.string().nullable(),
  date: z.string(),
  amountCents: z.number(),
});
export type UnbilledReceipt = z.infer<typeof unbilledReceiptSchema>;

/** The counts are of the items that cannot be billed yet. */
export const unbilledWorkSchema = z.object({
  entries: z.array(unbilledEntrySchema),
  receipts: z.array(unbilledReceiptSchema),
  openEntryCount: z.number(),
  unconfirmedEntryCount: z.number(),
  blankReceiptCount: z.number(),
});
export type UnbilledWork = z.infer<typeof unbilledWorkSchema>;
export type BillableItems = Pick<UnbilledWork, 'entries' | 'receipts'>;
