import { z } from 'zod';
import { LANGUAGES } from '../formatting';
import { centsSchema, dateSchema, describeRule, idSchema, noteSchema, percentageSchema } from './fields';

export const DEFAULT_PAYMENT_TERM_DAYS = 30;
const MAX_SELECTED_ITEM_COUNT = 2000;

const termsSchema = z
  .object({
    id: idSchema,
    issueDate: dateSchema,
    dueDate: dateSchema,
    language: z.enum(LANGUAGES),
    note: noteSchema,
    paymentInstructions: noteSchema,
  })
  .partial();
export type InvoiceTermsInput = z.infer<typeof termsSchema>;

const drawInputSchema = termsSchema
  .extend({
    type: z.literal('draw'),
    amountCents: centsSchema.positive().nullish(),
    contractPct: percentageSchema.positive().nullish(),
  })
  .refine(
    ({ amountCents, contractPct }) => (typeof amountCents === 'number') !== (typeof contractPct === 'number'),
    'Exactly one of amountCents and contractPct is required',
  );
export type DrawInput = z.infer<typeof drawInputSchema>;

const timeAndMaterialsInputSchema = termsSchema.extend({
  type: z.literal('tm'),
  /** Defaults to today. */
  throughDate: dateSchema.optional(),
  /** The time entries and receipts to bill. Defaults to all that are unbilled. */
  itemIds: z.array(idSchema).max(MAX_SELECTED_ITEM_COUNT).optional(),
});
export type TimeAndMaterialsInput = z.infer<typeof timeAndMaterialsInputSchema>;

const retainageInputSchema = termsSchema.extend({ type: z.literal('retainage'), amountCents: centsSchema.positive() });

export const invoiceInputSchema = z
  .discriminatedUnion('type', [drawInputSchema, timeAndMaterialsInputSchema, retainageInputSchema])
  .refine(
    ({ issueDate, dueDate }) => !issueDate || !dueDate || dueDate >= issueDate,
    describeRule('due_before_issue', 'dueDate must not be before issueDate', ['dueDate']),
  );
export type InvoiceInput = z.infer<typeof invoiceInputSchema>;

/** `amountCents` defaults to the balance, and `date` to today. */
export const invoicePaymentInputSchema = z
  .object({
    id: idSchema,
    amountCents: centsSchema.refine((cents) => cents !== 0, 'amountCents must not be 0'),
    date: dateSchema,
    note: noteSchema,
  })
  .partial();
export type InvoicePaymentInput = z.infer<typeof invoicePaymentInputSchema>;
