import { z } from 'zod';

export const errorDetailsSchema = z.record(z.string(), z.unknown());
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: errorDetailsSchema }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
