import { z } from 'zod';
import { countDaysBetween } from '../calendar';
import { dateSchema, describeRule, idSchema, noteSchema, timeSchema } from './fields';
import { createPageSchema, MAX_PAGE_SIZE } from './page';
import { languageSchema } from './user';

const MAX_BATCH_USER_COUNT = 50;
const MAX_BATCH_DATE_COUNT = 31;
const MAX_RANGE_DAY_COUNT = 366;

export const assignmentSchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  projectId: z.string(),
  projectName: z.string(),
  address: z.string().nullable(),
  isProjectClosed: z.boolean(),
  date: z.string(),
  /** `HH:mm` in the company's zone. */
  startTime: z.string(),
  note: z.string().nullable(),
  /** Increases with each edit. */
  revision: z.number(),
  /** When the assigned user first saw the current revision. */
  seenAt: z.string().nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const assignmentPageSchema = createPageSchema(assignmentSchema);

/** The caller's assignments from today. `timeZone` and `language` let a phone build reminders from this alone. */
export const scheduleSchema = assignmentPageSchema.extend({ timeZone: z.string(), language: languageSchema });
export type Schedule = z.infer<typeof scheduleSchema>;

export const assignmentRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(
    ({ from, to }) => from <= to && countDaysBetween(from, to) < MAX_RANGE_DAY_COUNT,
    describeRule('date_out_of_range', `from and to must span 1 to ${MAX_RANGE_DAY_COUNT} days`, ['to']),
  );

const jobFieldsSchema = z.object({ projectId: idSchema, startTime: timeSchema, note: noteSchema.optional() });

export const assignmentFieldsSchema = jobFieldsSchema.extend({ userId: idSchema, date: dateSchema });

export const assignmentInputSchema = assignmentFieldsSchema.extend({ id: idSchema.optional() });
export type AssignmentInput = z.infer<typeof assignmentInputSchema>;

export const assignmentPatchSchema = assignmentFieldsSchema.partial();
export type AssignmentPatch = z.infer<typeof assignmentPatchSchema>;

/** One assignment for each user on each date. */
export const assignmentBatchSchema = jobFieldsSchema.extend({
  userIds: z.array(idSchema).min(1).max(MAX_BATCH_USER_COUNT),
  dates: z.array(dateSchema).min(1).max(MAX_BATCH_DATE_COUNT),
});
export type AssignmentBatch = z.infer<typeof assignmentBatchSchema>;

export const dayCopySchema = z.object({ sourceDate: dateSchema, targetDate: dateSchema });
export type DayCopy = z.infer<typeof dayCopySchema>;

export const seenAssignmentsSchema = z.object({
  assignments: z.array(z.object({ id: idSchema, revision: z.int32() })).max(MAX_PAGE_SIZE),
});
export type SeenAssignments = z.infer<typeof seenAssignmentsSchema>;
