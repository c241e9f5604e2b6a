import { z } from 'zod';
import { toIsoString } from '../calendar';
import { MAX_AMOUNT_CENTS } from '../money';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;
const MIN_DATE = '2000-01-01';
const MAX_DATE = '2100-01-01';

/** Describes a refinement: `message` is for programmers, and the app words `code` for its user. */
export function describeRule(code: string, message: string, path?: string[]): z.core.$ZodCustomParams {
  return { error: message, params: { code }, path };
}

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'Text must not contain NUL or an unpaired surrogate');
}

/** Blank text becomes null. */
export function createNullableTextSchema(maxLength: number): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform((text) => text || null);
}

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .min(1)
  .overwrite((text) => text.replace(/\s+/g, ' '));
export const noteSchema = createNullableTextSchema(MAX_NOTE_LENGTH);
export const addressSchema = createNullableTextSchema(300);
export const phoneSchema = createNullableTextSchema(40);
export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).check(z.email());
export const nullableEmailSchema = createNullableTextSchema(254).pipe(emailSchema.nullable());

const dateRangeRule = describeRule('date_out_of_range', `Date must be from ${MIN_DATE} and before ${MAX_DATE}`);
const isInDateRange = (isoText: string): boolean => isoText >= MIN_DATE && isoText < MAX_DATE;

export const dateSchema = z.iso.date({ abort: true }).refine(isInDateRange, dateRangeRule);
export const timeSchema = z.iso.time({ precision: -1, abort: true });
/** Accepts any UTC offset and normalizes to UTC, so that parsed instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInDateRange, dateRangeRule)
  .transform((text) => toIsoString(text));

export const centsSchema = z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS);
export const nonNegativeCentsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
/** A number with at most two decimals. */
export const decimalSchema = z
  .number()
  .refine((value) => Number(value.toFixed(2)) === value, 'Number must have at most two decimals');
export const percentageSchema = decimalSchema.min(0).max(100);

export const idParamsSchema = z.object({ id: idSchema });
