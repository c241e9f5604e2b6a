import { z } from 'zod';
import { timeEntrySchema } from './timeEntry';

const actionItemTypeSchema = z.enum([
  'long_shift',
  'unconfirmed_shift',
  'correction_request',
  'rate_needed',
  'earlier_hours',
  'receipt_blank',
  'receipt_unconfirmed',
  'receipt_duplicate',
  'reimbursement_due',
  'invoice_overdue',
  'invoice_review',
  'mail_failed',
  'other',
]);
export type ActionItemType = z.infer<typeof actionItemTypeSchema>;

/** A row of "Needs you". The app words `type` with whichever of the optional values that type carries. */
const actionItemSchema = z.object({
  // An app that is older than the server shows a type that it does not know as `other`.
  type: actionItemTypeSchema.catch('other'),
  /** The in-app path of the screen that resolves the item. */
  path: z.string(),
  /** A person's name, a project's name, a document's number or an email address. */
  subject: z.string().optional(),
  count: z.number().optional(),
  amountCents: z.number().optional(),
  instant: z.string().optional(),
});
export type ActionItem = z.infer<typeof actionItemSchema>;

export const dashboardSchema = z.object({
  today: z.string(),
  openEntries: z.array(timeEntrySchema),
  laborCostTodayCents: z.number(),
  durationTodayMs: z.number(),
  /** Today's time without a pay rate, which `laborCostTodayCents` omits. */
  unpricedTodayMs: z.number(),
  weekDays: z.array(z.object({ date: z.string(), costCents: z.number() })),
  /** Active workers, plus any owner or office user who is on the clock. */
  crewCount: z.number(),
  hasWorkers: z.boolean(),
  hasProjects: z.boolean(),
  actionItems: z.array(actionItemSchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
