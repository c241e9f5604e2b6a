import { toEpochMs } from '@finish-tally/core/calendar';
import { dateSchema, describeRule, idSchema, noteSchema, timeSchema } from '@finish-tally/core/schemas/fields';
import { resolveShiftTimes, type ShiftTimes } from '@finish-tally/core/shiftTimes';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export const localShiftTimesSchema = z.object({
  date: dateSchema,
  startTime: timeSchema,
  endTime: timeSchema.nullable(),
  endsNextDay: z.boolean(),
});

const shiftFieldsSchema = localShiftTimesSchema.extend({ userId: idSchema, projectId: idSchema, note: noteSchema });

export type ShiftFormValues = z.input<typeof shiftFieldsSchema>;
export type TypedShift = Pick<z.output<typeof shiftFieldsSchema>, 'userId' | 'projectId' | 'note'> & ShiftTimes;
export type ShiftFormControl = Control<ShiftFormValues, unknown, TypedShift>;

export function isEndBeforeStart({ clockIn, clockOut }: ShiftTimes): boolean {
  return clockOut !== null && toEpochMs(clockOut) <= toEpochMs(clockIn);
}

export function createShiftFormSchema(
  timeZone: string,
  canStayOpen: boolean,
  original?: ShiftTimes,
): z.ZodType<TypedShift, ShiftFormValues> {
  return shiftFieldsSchema
    .extend({ endTime: timeSchema.nullable().refine((endTime) => canStayOpen || endTime !== null) })
    .transform(({ userId, projectId, note, ...times }) => ({
      userId,
      projectId,
      note,
      ...resolveShiftTimes(times, timeZone, original),
    }))
    .refine(
      (shift) => !isEndBeforeStart(shift),
      describeRule('end_before_start', 'clockOut must be after clockIn', ['endTime']),
    );
}
