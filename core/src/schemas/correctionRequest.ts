import { z } from 'zod';
import { idSchema, instantSchema, noteSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './page';
import { timeEntrySnapshotSchema } from './timeEntry';

const correctionStatusSchema = z.enum(['pending', 'approved', 'declined']);

export const correctionRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  /** The entry to correct. Null for a missed shift, until approval creates its entry. */
  timeEntryId: z.string().nullable(),
  /** The entry as it was when the request was made. */
  original: timeEntrySnapshotSchema.nullable(),
  /** What the worker asked for, when the office approved other times or another project. */
  requested: timeEntrySnapshotSchema.omit({ note: true }).nullable(),
  projectId: z.string(),
  projectName: z.string(),
  clockIn: z.string(),
  clockOut: z.string(),
  reason: z.string().nullable(),
  /** True when the server made the request from a clock-out that overlapped another entry. */
  isFromOverlap: z.boolean(),
  status: correctionStatusSchema,
  decisionNote: z.string().nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type CorrectionRequest = z.infer<typeof correctionRequestSchema>;

export const correctionRequestPageSchema = createPageSchema(correctionRequestSchema);

export const correctionRequestListQuerySchema = pageQuerySchema.extend({
  status: correctionStatusSchema.optional(),
  userId: idSchema.optional(),
});
export type CorrectionRequestListQuery = z.infer<typeof correctionRequestListQuerySchema>;

export const correctionRequestInputSchema = z.object({
  id: idSchema.optional(),
  timeEntryId: idSchema.nullish(),
  projectId: idSchema,
  clockIn: instantSchema,
  clockOut: instantSchema,
  reason: noteSchema.optional(),
});
export type CorrectionRequestInput = z.infer<typeof correctionRequestInputSchema>;

export const correctionDeclineSchema = z.object({ decisionNote: noteSchema.optional() });
export type CorrectionDecline = z.infer<typeof correctionDeclineSchema>;

/** The office can approve other times than those requested, for example to remove an overlap. */
export const correctionApprovalSchema = correctionDeclineSchema.extend({
  projectId: idSchema.optional(),
  clockIn: instantSchema.optional(),
  clockOut: instantSchema.optional(),
});
export type CorrectionApproval = z.infer<typeof correctionApprovalSchema>;
