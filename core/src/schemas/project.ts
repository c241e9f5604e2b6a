import { z } from 'zod';
import {
  addressSchema,
  createTextSchema,
  decimalSchema,
  idSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  nonNegativeCentsSchema,
  percentageSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './page';

export const projectStatusSchema = z.enum(['active', 'closed']);

/** The part of a project that a worker may see. */
export const projectOptionSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string().nullable(),
  status: projectStatusSchema,
  /** True for "Shop & travel", which every company has. */
  isBuiltIn: z.boolean(),
});
export type ProjectOption = z.infer<typeof projectOptionSchema>;

export const projectOptionPageSchema = createPageSchema(projectOptionSchema);

export const projectSchema = projectOptionSchema.extend({
  clientId: z.string().nullable(),
  clientName: z.string().nullable(),
  contractBaseCents: z.number(),
  /** True once a signed proposal or a pay application fixes `contractBaseCents`. */
  isContractLocked: z.boolean(),
  retainagePct: z.number(),
  markupPct: z.number(),
  budgetHours: z.number().nullable(),
  openingLaborCents: z.number(),
  openingBilledCents: z.number(),
  openingRetainageCents: z.number(),
  createdAt: z.string(),
  changeOrdersCents: z.number(),
  contractValueCents: z.number(),
  laborMs: z.number(),
  /** Time without a pay rate, which `laborCostCents` omits. */
  unpricedMs: z.number(),
  laborCostCents: z.number(),
  laborBurdenCents: z.number(),
  materialsCostCents: z.number(),
  totalCostCents: z.number(),
  marginCents: z.number(),
  marginPct: z.number().nullable(),
});
export type Project = z.infer<typeof projectSchema>;

export const projectPageSchema = createPageSchema(projectSchema).extend({
  activeCount: z.number(),
  closedCount: z.number(),
});
export type ProjectPage = z.infer<typeof projectPageSchema>;

export const projectListQuerySchema = pageQuerySchema.extend({
  status: projectStatusSchema.optional(),
  /** Matches the project's name or address, or its client's name. */
  search: createTextSchema(MAX_NAME_LENGTH).optional(),
});
export type ProjectListQuery = z.infer<typeof projectListQuerySchema>;

export const projectPatchSchema = z
  .object({
    name: nameSchema,
    clientId: idSchema.nullable(),
    address: addressSchema,
    status: projectStatusSchema,
    contractBaseCents: nonNegativeCentsSchema,
    retainagePct: percentageSchema,
    markupPct: percentageSchema,
    budgetHours: decimalSchema.positive().max(1_000_000).nullable(),
    openingLaborCents: nonNegativeCentsSchema,
    openingBilledCents: nonNegativeCentsSchema,
    openingRetainageCents: nonNegativeCentsSchema,
  })
  .partial();
export type ProjectPatch = z.infer<typeof projectPatchSchema>;

export const projectInputSchema = projectPatchSchema
  .omit({ status: true })
  .extend({ id: idSchema.optional(), name: nameSchema });
export type ProjectInput = z.infer<typeof projectInputSchema>;

/** A project's costs from its start to the end of one company week. `laborCents` includes burden. */
const costWeekSchema = z.object({ weekStartDate: z.string(), laborCents: z.number(), materialsCents: z.number() });
export type CostWeek = z.infer<typeof costWeekSchema>;

export const costWeekPageSchema = createPageSchema(costWeekSchema);
