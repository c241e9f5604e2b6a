import { z } from 'zod';
import { centsSchema, createTextSchema, idSchema } from './fields';

export const MAX_SCHEDULE_ROW_COUNT = 200;
export const MAX_SCHEDULE_DESCRIPTION_LENGTH = 200;

export const scheduledValueSchema = z.object({
  id: z.string(),
  description: z.string(),
  scheduledValueCents: z.number(),
});
export type ScheduledValue = z.infer<typeof scheduledValueSchema>;

export const scheduleOfValuesSchema = z.object({
  contractBaseCents: z.number(),
  /** The base contract's rows. Until they are saved, they are a suggestion. */
  rows: z.array(scheduledValueSchema),
  /** One for each approved change order, with that change order's id. */
  changeOrderRows: z.array(scheduledValueSchema.extend({ changeOrderNumber: z.number() })),
  /** True when the rows are saved and sum to `contractBaseCents`. */
  isComplete: z.boolean(),
  /** True while the project has an issued pay application. */
  isLocked: z.boolean(),
});
export type ScheduleOfValues = z.infer<typeof scheduleOfValuesSchema>;

export const scheduleOfValuesInputSchema = z.object({
  rows: z
    .array(
      z.object({
        id: idSchema.optional(),
        description: createTextSchema(MAX_SCHEDULE_DESCRIPTION_LENGTH).min(1),
        scheduledValueCents: centsSchema,
      }),
    )
    .max(MAX_SCHEDULE_ROW_COUNT),
});
export type ScheduleOfValuesInput = z.infer<typeof scheduleOfValuesInputSchema>;
