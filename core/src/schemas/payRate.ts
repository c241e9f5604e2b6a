import { z } from 'zod';
import { dateSchema, idSchema } from './fields';
import { createPageSchema } from './page';

const MAX_HOURLY_RATE_CENTS = 100_000;

export const hourlyRateCentsSchema = z.int().min(1).max(MAX_HOURLY_RATE_CENTS);

export const payRateSchema = z.object({
  id: z.string(),
  userId: z.string(),
  hourlyRateCents: z.number(),
  billRateCents: z.number().nullable(),
  effectiveFrom: z.string(),
});
export type PayRate = z.infer<typeof payRateSchema>;

export const payRateHistorySchema = createPageSchema(payRateSchema).extend({
  /** The earliest date on which the worker has time without a rate. */
  firstUnpricedDate: z.string().nullable(),
});
export type PayRateHistory = z.infer<typeof payRateHistorySchema>;

const payRateFieldsSchema = z.object({
  hourlyRateCents: hourlyRateCentsSchema,
  billRateCents: hourlyRateCentsSchema.nullish(),
  effectiveFrom: dateSchema,
});

export const payRateInputSchema = payRateFieldsSchema.extend({ id: idSchema.optional() });
export type PayRateInput = z.infer<typeof payRateInputSchema>;

export const payRatePatchSchema = payRateFieldsSchema.partial();
export type PayRatePatch = z.infer<typeof payRatePatchSchema>;

/** A correction both removes and adds a rate. */
export const payRateChangeSchema = z.object({
  removedRateId: idSchema.optional(),
  addedRate: payRateFieldsSchema.optional(),
});
export type PayRateChange = z.infer<typeof payRateChangeSchema>;

/** What a rate change would do to time that is already logged. */
export const payRateImpactSchema = z.object({
  repricedMs: z.number(),
  differenceCents: z.number(),
  /** The part of `repricedMs` that would be left without a rate. */
  unpricedMs: z.number(),
});
export type PayRateImpact = z.infer<typeof payRateImpactSchema>;
