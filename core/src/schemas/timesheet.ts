import { z } from 'zod';
import { idSchema } from './fields';
import { periodSchema } from './period';

export const timesheetFilterSchema = z.object({ userId: idSchema.optional(), projectId: idSchema.optional() });
export type TimesheetFilter = z.infer<typeof timesheetFilterSchema>;

export const timesheetQuerySchema = periodSchema.safeExtend(timesheetFilterSchema.shape);
export type TimesheetQuery = z.infer<typeof timesheetQuerySchema>;

/** In descending order of priority. */
export const TIMESHEET_FLAGS = ['needsReview', 'pendingRequest', 'rateNeeded', 'open', 'noLocation', 'edited'] as const;
export type TimesheetFlag = (typeof TIMESHEET_FLAGS)[number];

const laborTotalsSchema = z.object({
  regularMs: z.number(),
  overtimeMs: z.number(),
  doubleTimeMs: z.number(),
  durationMs: z.number(),
  unpricedMs: z.number(),
  costCents: z.number(),
});

const timesheetDaySchema = z.object({
  date: z.string(),
  durationMs: z.number(),
  flags: z.array(z.enum(TIMESHEET_FLAGS)),
});
export type TimesheetDay = z.infer<typeof timesheetDaySchema>;

const timesheetRowSchema = laborTotalsSchema.extend({
  userId: z.string(),
  userName: z.string(),
  active: z.boolean(),
  /** One for each date of the period. */
  days: z.array(timesheetDaySchema),
});
export type TimesheetRow = z.infer<typeof timesheetRowSchema>;

export const timesheetSchema = z.object({
  rows: z.array(timesheetRowSchema),
  totals: laborTotalsSchema,
  dayTotals: z.array(timesheetDaySchema.omit({ flags: true })),
  /** In descending order of `durationMs`. */
  projects: z.array(z.object({ id: z.string(), name: z.string(), durationMs: z.number() })),
  pendingRequestCount: z.number(),
  needsReviewCount: z.number(),
});
export type Timesheet = z.infer<typeof timesheetSchema>;
