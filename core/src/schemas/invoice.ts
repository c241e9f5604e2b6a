import { z } from 'zod';
import { LANGUAGES } from '../formatting';
import { idSchema } from './fields';
import { mailDeliverySchema } from './mailDelivery';
import { createPageSchema, pageQuerySchema } from './page';

const invoiceLineSchema = z.object({
  kind: z.enum(['contract', 'labor', 'materials', 'markup']),
  description: z.string(),
  /** Set on labor lines, like `billRateCents`. */
  durationMs: z.number().optional(),
  billRateCents: z.number().optional(),
  amountCents: z.number(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

const invoicePaymentSchema = z.object({
  id: z.string(),
  /** Negative for the refund of a credit. */
  amountCents: z.number(),
  date: z.string(),
  note: z.string().nullable(),
});
export type InvoicePayment = z.infer<typeof invoicePaymentSchema>;

/** A time entry or a receipt, as it is now. */
const billedItemSchema = z.object({
  id: z.string(),
  isReceipt: z.boolean(),
  /** The worker or the vendor. */
  name: z.string().nullable(),
  date: z.string(),
  isChanged: z.boolean(),
  isDeleted: z.boolean(),
});
export type BilledItem = z.infer<typeof billedItemSchema>;

export const invoiceSummarySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  projectName: z.string(),
  clientName: z.string().nullable(),
  number: z.number(),
  type: z.enum(['draw', 'tm', 'retainage', 'pay_application']),
  /** A partly paid invoice is `sent`. */
  status: z.enum(['draft', 'sent', 'paid', 'void']),
  issueDate: z.string(),
  dueDate: z.string(),
  /** The sum of the lines. It is 0 on a retainage release, which has none. */
  subtotalCents: z.number(),
  /** Negative when retainage is released. */
  retainageHeldCents: z.number(),
  /** Negative for a credit. */
  totalCents: z.number(),
  paidCents: z.number(),
  balanceCents: z.number(),
  /** True when a billed entry or receipt has changed since it was billed. */
  needsReview: z.boolean(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

export const invoiceTermsSchema = invoiceSummarySchema.pick({ issueDate: true, dueDate: true }).extend({
  /** The language of the lines, the PDF and the email. */
  language: z.enum(LANGUAGES),
  note: z.string().nullable(),
  paymentInstructions: z.string().nullable(),
});
export type InvoiceTerms = z.infer<typeof invoiceTermsSchema>;

export const invoiceSchema = invoiceSummarySchema.extend({
  ...invoiceTermsSchema.shape,
  contractPct: z.number().nullable(),
  throughDate: z.string().nullable(),
  retainagePct: z.number().nullable(),
  lines: z.array(invoiceLineSchema),
  sentAt: z.string().nullable(),
  clientEmail: z.string().nullable(),
  payApplicationId: z.string().nullable(),
  billedItems: z.array(billedItemSchema),
  payments: z.array(invoicePaymentSchema),
  mailDeliveries: z.array(mailDeliverySchema),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** The totals cover the company, or the requested project, whatever the status filter or page. */
export const invoicePageSchema = createPageSchema(invoiceSummarySchema).extend({
  outstandingCents: z.number(),
  overdueCents: z.number(),
});
export type InvoicePage = z.infer<typeof invoicePageSchema>;

export const INVOICE_FILTERS = ['sent', 'overdue', 'draft', 'paid', 'void'] as const;

export const invoiceListQuerySchema = pageQuerySchema.extend({
  projectId: idSchema.optional(),
  status: z.enum(INVOICE_FILTERS).optional(),
});
export type InvoiceListQuery = z.infer<typeof invoiceListQuerySchema>;
