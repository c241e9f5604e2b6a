import { z } from 'zod';
import { centsSchema, dateSchema, idSchema, percentageSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './page';

const MAX_APPLICATION_ROW_COUNT = 700;

const basisRowSchema = z.object({
  rowId: z.string(),
  description: z.string(),
  changeOrderNumber: z.number().nullable(),
  /** True when no earlier application has this row. */
  isNew: z.boolean(),
  scheduledValueCents: z.number(), // Column C
  previousWorkCents: z.number(), // Column D
  previousStoredCents: z.number(),
});
export type BasisRow = z.infer<typeof basisRowSchema>;

/** What an application starts from: the contract, and what was billed before it. */
const basisSchema = z.object({
  rows: z.array(basisRowSchema),
  previousCertificatesCents: z.number(), // Line 7
});
export type PayApplicationBasis = z.infer<typeof basisSchema>;

const continuationRowSchema = basisRowSchema.extend({
  currentWorkCents: z.number(), // Column E
  storedMaterialsCents: z.number(), // Column F
  completedCents: z.number(), // Column G
  completedPct: z.number().nullable(),
  balanceCents: z.number(), // Column H
  workRetainageCents: z.number(),
  storedRetainageCents: z.number(),
  retainageCents: z.number(), // Column I
});
export type ContinuationRow = z.infer<typeof continuationRowSchema>;

const figuresSchema = basisSchema.extend({
  rows: z.array(continuationRowSchema),
  contractBaseCents: z.number(), // Line 1
  changeOrdersCents: z.number(), // Line 2
  contractValueCents: z.number(), // Line 3
  completedCents: z.number(), // Line 4
  workRetainageCents: z.number(), // Line 5a
  storedRetainageCents: z.number(), // Line 5b
  retainageCents: z.number(), // Line 5
  earnedLessRetainageCents: z.number(), // Line 6
  currentPaymentDueCents: z.number(), // Line 8
  balanceToFinishCents: z.number(), // Line 9
});
export type PayApplicationFigures = z.infer<typeof figuresSchema>;

const retainageRatesSchema = z.object({ workRetainagePct: percentageSchema, storedRetainagePct: percentageSchema });
export type RetainageRates = z.infer<typeof retainageRatesSchema>;

export const payApplicationSchema = figuresSchema.extend({
  ...retainageRatesSchema.shape,
  id: z.string(),
  projectId: z.string(),
  projectName: z.string(),
  number: z.number(),
  status: z.enum(['draft', 'issued', 'void']),
  periodEnd: z.string(),
  invoiceId: z.string().nullable(),
  invoiceNumber: z.number().nullable(),
  /** True when the project has no issued application with a higher number. */
  isLatest: z.boolean(),
});
export type PayApplication = z.infer<typeof payApplicationSchema>;

const payApplicationSummarySchema = payApplicationSchema.omit({ rows: true });
export type PayApplicationSummary = z.infer<typeof payApplicationSummarySchema>;
export const payApplicationPageSchema = createPageSchema(payApplicationSummarySchema);

export const payApplicationListQuerySchema = pageQuerySchema.extend({ projectId: idSchema.optional() });
export type PayApplicationListQuery = z.infer<typeof payApplicationListQuerySchema>;

/** The starting values of a project's next application. */
export const nextPayApplicationSchema = basisSchema.extend({
  ...retainageRatesSchema.shape,
  number: z.number(),
  isScheduleComplete: z.boolean(),
  previousPeriodEnd: z.string().nullable(),
  draft: payApplicationSchema.nullable(),
});
export type NextPayApplication = z.infer<typeof nextPayApplicationSchema>;

export const rowProgressSchema = z.object({
  rowId: idSchema,
  currentWorkCents: centsSchema,
  /** A balance. Defaults to that of the previous application. */
  storedMaterialsCents: centsSchema.optional(),
});
export type RowProgress = z.infer<typeof rowProgressSchema>;

/** The rates default to those of the previous application, or else to the project's. */
export const payApplicationInputSchema = retainageRatesSchema.partial().extend({
  id: idSchema.optional(),
  periodEnd: dateSchema,
  rows: z
    .array(rowProgressSchema)
    .max(MAX_APPLICATION_ROW_COUNT)
    .refine((rows) => new Set(rows.map((row) => row.rowId)).size === rows.length, 'Each rowId must be unique'),
});
export type PayApplicationInput = z.infer<typeof payApplicationInputSchema>;

export const payApplicationIssueSchema = z.object({ dueDate: dateSchema.optional() });
