import { z } from 'zod';
import { centsSchema, createTextSchema, idSchema } from './fields';
import { createPageSchema } from './page';
import { MAX_DESCRIPTION_LENGTH, signableSchema, signableSummarySchema } from './signature';

const changeOrderStatusSchema = z.enum(['draft', 'sent', 'approved', 'declined', 'withdrawn']);
export type ChangeOrderStatus = z.infer<typeof changeOrderStatusSchema>;

export const changeOrderSummarySchema = signableSummarySchema.extend({
  status: changeOrderStatusSchema,
  description: z.string(),
  amountCents: z.number(),
  approvedAt: z.string().nullable(),
  locked: z.boolean(),
});
export type ChangeOrderSummary = z.infer<typeof changeOrderSummarySchema>;

export const changeOrderSchema = signableSchema.extend({
  ...changeOrderSummarySchema.shape,
  /** The office user who marked it approved. Null when the client signed it. */
  approvedByName: z.string().nullable(),
  /** The contract value without this change order: as it was at the approval, and until then as it is now. */
  contractBeforeCents: z.number(),
});
export type ChangeOrder = z.infer<typeof changeOrderSchema>;

export const changeOrderPageSchema = createPageSchema(changeOrderSummarySchema);

export const changeOrderInputSchema = z.object({
  id: idSchema.optional(),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(1),
  /** Negative for a credit, and zero for a change of scope at no charge. */
  amountCents: centsSchema,
});
export type ChangeOrderInput = z.infer<typeof changeOrderInputSchema>;

export const changeOrderPatchSchema = changeOrderInputSchema.omit({ id: true }).partial();
export type ChangeOrderPatch = z.infer<typeof changeOrderPatchSchema>;
