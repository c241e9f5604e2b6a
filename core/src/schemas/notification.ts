import { z } from 'zod';
import { createTextSchema, idSchema } from './fields';
import { createPageSchema, MAX_PAGE_SIZE } from './page';

export type NotificationType =
  | 'schedule_changed'
  | 'correction_requested'
  | 'correction_approved'
  | 'correction_declined'
  | 'time_entry_changed'
  | 'proposal_opened'
  | 'proposal_signed'
  | 'proposal_declined'
  | 'change_order_opened'
  | 'change_order_signed'
  | 'change_order_declined'
  | 'pay_statement_issued'
  | 'pay_statement_voided'
  | 'reimbursement_repaid';

export const notificationSchema = z.object({
  id: z.string(),
  /** A NotificationType; a plain string here, so that an older app accepts a newer type. */
  type: z.string(),
  /** `title` and `body` are in the recipient's language. */
  title: z.string(),
  body: z.string(),
  /** The in-app path that a tap opens. */
  path: z.string(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema);

export const notificationSummarySchema = z.object({
  unreadCount: z.number(),
  /** Recent notifications that no device has shown, oldest first. */
  undelivered: z.array(notificationSchema),
});
export type NotificationSummary = z.infer<typeof notificationSummarySchema>;

export const notificationIdsSchema = z.object({ ids: z.array(idSchema).max(MAX_PAGE_SIZE) });

/** An empty filter selects all of the caller's notifications. */
export const notificationFilterSchema = notificationIdsSchema.extend({ path: createTextSchema(500) }).partial();
export type NotificationFilter = z.infer<typeof notificationFilterSchema>;
