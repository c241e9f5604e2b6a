import { z } from 'zod';
import { isValidTimeZone } from '../calendar';
import { OVERTIME_RULES } from '../pricing/pricingTypes';
import { describeRule } from './fields';

export const PLAN_STATUSES = ['trial', 'active', 'lapsed'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isValidTimeZone, describeRule('time_zone_invalid', 'timeZone must be an IANA time zone name'));
export const weekStartSchema = z.int().min(0).max(6);
export const overtimeRuleSchema = z.enum(OVERTIME_RULES);

const overtimeSettingsSchema = z.object({
  overtimeRule: overtimeRuleSchema,
  otThresholdHours: z.number(),
  otMultiplier: z.number(),
});

/** The part of a company that each of its users may see. */
export const companySchema = overtimeSettingsSchema.extend({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  weekStart: z.number(),
  overtimeHistory: z.array(overtimeSettingsSchema.extend({ replacedOn: z.string() })),
  planStatus: z.enum(PLAN_STATUSES),
  trialEndsAt: z.string(),
  workerLimit: z.number(),
});
export type Company = z.infer<typeof companySchema>;
