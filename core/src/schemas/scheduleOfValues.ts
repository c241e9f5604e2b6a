import { z } from 'zod';
import { centsSchema, createTextSchema, describeRule, idSchema } from './fields';

export const MAX_SCHEDULE_ROW_COUNT = 200;
export const MAX_SCHEDULE_DESCRIPTION_LENGTH = 200;

const scheduledValueSchema = z.object({
  id: z.string(),
  description: z.string(),
  scheduledValueCents: z.number(),
});
export type ScheduledValue = z.infer<typeof scheduledValueSchema>;

export const scheduleOfValuesSchema = z.object({
  contractBaseCents: z.number(),
  /** The base contract's rows. */
  rows: z.array(scheduledValueSchema),
  /** The signed proposal's lines, which a new schedule starts from. */
  proposalRows: z.array(scheduledValueSchema.omit({ id: true })),
  /** One for each approved change order, with that change order's id. */
  changeOrderRows: z.array(scheduledValueSchema.extend({ changeOrderNumber: z.number() })),
  /** True when the rows are saved and sum to `contractBaseCents`. */
  isComplete: z.boolean(),
  /** True while the project has an issued pay application. */
  isLocked: z.boolean(),
});
export type ScheduleOfValues = z.infer<typeof scheduleOfValuesSchema>;

const rowInputSchema = z
  .object({
    id: idSchema.optional(),
    description: createTextSchema(MAX_SCHEDULE_DESCRIPTION_LENGTH),
    scheduledValueCents: centsSchema,
  })
  .refine(
    (row) => row.description !== '' || row.scheduledValueCents === 0,
    describeRule('schedule_description_required', 'A row with a value needs a description', ['description']),
  );

/** Blank rows are dropped. */
export const scheduleOfValuesInputSchema = z.object({
  rows: z
    .array(rowInputSchema)
    .max(MAX_SCHEDULE_ROW_COUNT)
    .transform((rows) => rows.filter((row) => row.description !== '')),
});
export type ScheduleOfValuesInput = z.infer<typeof scheduleOfValuesInputSchema>;
