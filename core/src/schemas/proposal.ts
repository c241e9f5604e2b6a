import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { MAX_AMOUNT_CENTS } from '../money';
import { calculateLineCents, calculateProposalTotalCents } from '../proposalTotals';
import {
  centsSchema,
  createNullableTextSchema,
  createTextSchema,
  dateSchema,
  decimalSchema,
  describeRule,
  idSchema,
  MAX_NAME_LENGTH,
} from './fields';
import { createPageSchema, pageQuerySchema } from './page';
import { MAX_DESCRIPTION_LENGTH, signableSchema, signableSummarySchema } from './signature';

export const MAX_PROPOSAL_LINE_COUNT = 200;
/** Bounds the time and memory that the PDF takes, in a process that all companies share. */
const MAX_TOTAL_DESCRIPTION_LENGTH = 50_000;

const proposalLineSchema = z.object({
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(1),
  quantity: decimalSchema.positive().max(1_000_000),
  /** Negative for a discount. */
  unitPriceCents: centsSchema,
});
export type ProposalLine = z.infer<typeof proposalLineSchema>;

function areAmountsInRange(lines: ProposalLine[]): boolean {
  const amountsCents = [...lines.map(calculateLineCents), calculateProposalTotalCents(lines)];
  return amountsCents.every((amountCents) => Math.abs(amountCents) <= MAX_AMOUNT_CENTS);
}

const proposalLinesSchema = z
  .array(proposalLineSchema)
  .min(1)
  .max(MAX_PROPOSAL_LINE_COUNT)
  // The pipe skips the arithmetic unless every line is valid.
  .pipe(
    z
      .custom<ProposalLine[]>()
      .refine(
        (lines) => calculateProposalTotalCents(lines) >= 0,
        describeRule('proposal_total_negative', 'The sum of lines must not be negative'),
      )
      .refine(
        areAmountsInRange,
        describeRule('proposal_total_too_large', `Each line and their sum must be at most ${MAX_AMOUNT_CENTS} cents`),
      )
      .refine(
        (lines) => sumBy(lines, (line) => line.description.length) <= MAX_TOTAL_DESCRIPTION_LENGTH,
        describeRule('proposal_too_long', `Descriptions must total at most ${MAX_TOTAL_DESCRIPTION_LENGTH} characters`),
      ),
  );

/** `expired` is a sent or opened proposal past `validUntil`, and `superseded` a signed one that a later one replaced. */
const proposalStatusSchema = z.enum([
  'draft',
  'sent',
  'opened',
  'accepted',
  'declined',
  'withdrawn',
  'expired',
  'superseded',
]);
export type ProposalStatus = z.infer<typeof proposalStatusSchema>;

export const PROPOSAL_GROUPS = ['draft', 'pending', 'accepted', 'closed'] as const;
export type ProposalGroup = (typeof PROPOSAL_GROUPS)[number];

const proposalSummarySchema = signableSummarySchema.extend({
  status: proposalStatusSchema,
  projectName: z.string(),
  clientName: z.string().nullable(),
  totalCents: z.number(),
});
export type ProposalSummary = z.infer<typeof proposalSummarySchema>;

export const proposalSchema = signableSchema.extend({
  ...proposalSummarySchema.shape,
  clientId: z.string().nullable(),
  lines: z.array(proposalLineSchema),
  notes: z.string().nullable(),
  validUntil: z.string().nullable(),
  /** True once the project has an issued pay application, after which no proposal can be sent or signed. */
  hasPayApplication: z.boolean(),
});
export type Proposal = z.infer<typeof proposalSchema>;

export const proposalPageSchema = createPageSchema(proposalSummarySchema).extend({
  /** Both cover every proposal of the company, whatever the filter or page. */
  proposalCount: z.number(),
  pendingTotalCents: z.number(),
});
export type ProposalPage = z.infer<typeof proposalPageSchema>;

export const proposalListQuerySchema = pageQuerySchema.extend({
  group: z.enum(PROPOSAL_GROUPS).optional(),
  /** Matches the number, the project's name or the client's name. */
  search: createTextSchema(MAX_NAME_LENGTH).optional(),
});
export type ProposalListQuery = z.infer<typeof proposalListQuerySchema>;

/** Every field of the editor. */
export const proposalFieldsSchema = z.object({
  projectId: idSchema,
  clientId: idSchema.nullable(),
  lines: proposalLinesSchema,
  notes: createNullableTextSchema(MAX_DESCRIPTION_LENGTH),
  /** The last day on which the client can sign, in the company's zone. */
  validUntil: dateSchema.nullable(),
});
export type ProposalFields = z.infer<typeof proposalFieldsSchema>;

export const proposalPatchSchema = proposalFieldsSchema.partial();
export type ProposalPatch = z.infer<typeof proposalPatchSchema>;

/** `clientId` defaults to the project's client. */
export const proposalInputSchema = proposalPatchSchema
  .omit({ projectId: true })
  .extend({ id: idSchema.optional(), lines: proposalLinesSchema });
export type ProposalInput = z.infer<typeof proposalInputSchema>;
