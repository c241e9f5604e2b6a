import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, noteSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './page';

/** What was recorded for an entry. The phone keeps these, and prices them itself. */
export const clockEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  projectId: z.string(),
  projectName: z.string(),
  clockIn: z.string(),
  clockOut: z.string().nullable(),
  inLat: z.number().nullable(),
  inLng: z.number().nullable(),
  locAccuracyM: z.number().nullable(),
  outLat: z.number().nullable(),
  outLng: z.number().nullable(),
  outAccuracyM: z.number().nullable(),
  /** `office` marks an entry that was typed in, not tapped. */
  source: z.enum(['online', 'offline', 'office']),
  note: z.string().nullable(),
  endedForLunch: z.boolean(),
  isPaidBreak: z.boolean(),
  /** True after a forgotten clock-out: the entry cannot be paid or billed until the office confirms it. */
  needsReview: z.boolean(),
  isEdited: z.boolean(),
  syncedAt: z.string().nullable(),
  deletedAt: z.string().nullable(),
});
export type ClockEntry = z.infer<typeof clockEntrySchema>;

export const timeEntrySchema = clockEntrySchema.extend({
  userName: z.string(),
  durationMs: z.number(),
  regularMs: z.number(),
  overtimeMs: z.number(),
  doubleTimeMs: z.number(),
  hourlyRateCents: z.number().nullable(),
  supplementCents: z.number(),
  /** Null when the worker has no rate on the entry's date. An open entry is priced up to now. */
  costCents: z.number().nullable(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

export const timeEntryPageSchema = createPageSchema(timeEntrySchema);

export const timeEntryListQuerySchema = pageQuerySchema.extend({
  userId: idSchema.optional(),
  projectId: idSchema.optional(),
  /** `from` and `to` select by the clock-in date; both are included. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type TimeEntryListQuery = z.infer<typeof timeEntryListQuerySchema>;

const latitudeSchema = z.number().min(-90).max(90).nullish();
const longitudeSchema = z.number().min(-180).max(180).nullish();
const accuracySchema = z.number().nullish();

/** The whole latest state of an entry, as the clock sends it. */
export const timeEntryUploadSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  clockIn: instantSchema,
  clockOut: instantSchema.nullish(),
  inLat: latitudeSchema,
  inLng: longitudeSchema,
  locAccuracyM: accuracySchema,
  outLat: latitudeSchema,
  outLng: longitudeSchema,
  outAccuracyM: accuracySchema,
  source: z.enum(['online', 'offline']),
  note: noteSchema.optional(),
  endedForLunch: z.boolean().optional(),
  isPaidBreak: z.boolean().optional(),
  /** True when `clockOut` was typed after a forgotten clock-out. */
  needsReview: z.boolean().optional(),
});
export type TimeEntryUpload = z.infer<typeof timeEntryUploadSchema>;

const typedEntrySchema = z.object({
  projectId: idSchema,
  clockIn: instantSchema,
  clockOut: instantSchema,
  note: noteSchema.optional(),
});

export const timeEntryInputSchema = typedEntrySchema.extend({ id: idSchema.optional() });
export type TimeEntryInput = z.infer<typeof timeEntryInputSchema>;

/** An empty patch confirms an entry that needs review. */
export const timeEntryPatchSchema = typedEntrySchema.partial();
export type TimeEntryPatch = z.infer<typeof timeEntryPatchSchema>;

export const timeEntrySnapshotSchema = clockEntrySchema.pick({
  projectName: true,
  clockIn: true,
  clockOut: true,
  note: true,
});
export type TimeEntrySnapshot = z.infer<typeof timeEntrySnapshotSchema>;

const timeEntryChangeSchema = z.object({
  id: z.number(),
  action: z.enum(['created', 'edited', 'confirmed', 'deleted']),
  changedByName: z.string(),
  changedAt: z.string(),
  before: timeEntrySnapshotSchema.nullable(),
  after: timeEntrySnapshotSchema.nullable(),
});
export type TimeEntryChange = z.infer<typeof timeEntryChangeSchema>;

export const timeEntryChangePageSchema = createPageSchema(timeEntryChangeSchema);
