import { z } from 'zod';
import { countDaysBetween, type DateRange } from '../calendar';
import { dateSchema, describeRule } from './fields';

/** The limit of a pay period, a timesheet and an export. */
const MAX_PERIOD_DAY_COUNT = 366;

/** Adds the rules of a period to a schema that holds its dates. A violation is reported on `endKey`. */
export function addPeriodRules<Schema extends z.ZodType>(
  schema: Schema,
  endKey: string,
  getRange: (value: z.output<Schema>) => DateRange,
): Schema {
  function countDays(value: z.output<Schema>): number {
    const { from, to } = getRange(value);
    return countDaysBetween(from, to) + 1;
  }
  return schema
    .refine(
      (value) => countDays(value) > 0,
      describeRule('period_reversed', `${endKey} must not precede the start of the period`, [endKey]),
    )
    .refine(
      (value) => countDays(value) <= MAX_PERIOD_DAY_COUNT,
      describeRule('period_too_long', `The period must not exceed ${MAX_PERIOD_DAY_COUNT} days`, [endKey]),
    );
}

export const periodSchema = addPeriodRules(z.object({ from: dateSchema, to: dateSchema }), 'to', (range) => range);
