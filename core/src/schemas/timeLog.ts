import { z } from 'zod';
import { dateSchema } from './fields';
import { payRateSchema } from './payRate';
import { projectOptionSchema } from './project';
import { clockEntrySchema } from './timeEntry';

/** All that is needed to price one worker's time. Deleted entries are included, so that the worker can see them. */
export const timeLogSchema = z.object({
  entries: z.array(clockEntrySchema),
  rates: z.array(payRateSchema.pick({ hourlyRateCents: true, effectiveFrom: true })),
});
export type TimeLog = z.infer<typeof timeLogSchema>;

/** `date` is any date in the company week. */
export const timeLogQuerySchema = z.object({ date: dateSchema });

/** What the clock keeps on the phone: the time log of this week and the last, and the active projects. */
export const clockSnapshotSchema = timeLogSchema.extend({
  /** The first date of the oldest week that `entries` covers. */
  from: z.string(),
  projects: z.array(projectOptionSchema),
});
export type ClockSnapshot = z.infer<typeof clockSnapshotSchema>;

export const clockSyncInputSchema = z.object({ hasEmptyQueue: z.boolean() });
