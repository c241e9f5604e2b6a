import { z } from 'zod';
import { companySchema, overtimeRuleSchema, timeZoneSchema, weekStartSchema } from './company';
import {
  addressSchema,
  createNullableTextSchema,
  decimalSchema,
  nameSchema,
  noteSchema,
  percentageSchema,
  phoneSchema,
} from './fields';

/** Federal law, and each state rule, sets time and a half as the minimum. */
const MIN_OVERTIME_MULTIPLIER = 1.5;

/** What the office sees and edits. */
export const companySettingsSchema = companySchema
  .pick({ name: true, timeZone: true, weekStart: true, overtimeRule: true, otThresholdHours: true, otMultiplier: true })
  .extend({
    logoKey: z.string().nullable(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    licenseNumber: z.string().nullable(),
    defaultTerms: z.string().nullable(),
    paymentInstructions: z.string().nullable(),
    nextInvoiceNumber: z.number(),
    laborBurdenPct: z.number(),
    /** Once true, `timeZone` and `weekStart` are fixed, and overtime changes apply from the next week. */
    hasIssuedStatements: z.boolean(),
    /** The future date from which the overtime settings apply, or null when they already do. */
    overtimeStartsOn: z.string().nullable(),
  });
export type CompanySettings = z.infer<typeof companySettingsSchema>;

export const companyDetailsSchema = z.object({
  name: nameSchema,
  address: addressSchema,
  phone: phoneSchema,
  licenseNumber: createNullableTextSchema(60),
  defaultTerms: createNullableTextSchema(5000),
  paymentInstructions: noteSchema,
  nextInvoiceNumber: z.int().min(1).max(999_999_999),
});

export const payRulesSchema = z.object({
  timeZone: timeZoneSchema,
  weekStart: weekStartSchema,
  overtimeRule: overtimeRuleSchema,
  otThresholdHours: decimalSchema.min(1).max(168),
  otMultiplier: decimalSchema.min(MIN_OVERTIME_MULTIPLIER).max(5),
  laborBurdenPct: percentageSchema,
});
export type PayRules = z.infer<typeof payRulesSchema>;

export const companyPatchSchema = companyDetailsSchema.extend(payRulesSchema.shape).partial();
export type CompanyPatch = z.infer<typeof companyPatchSchema>;
