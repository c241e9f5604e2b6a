import type { Notification } from '@finish-tally/core/schemas/notification';

export interface NotificationRow extends Notification {
  sequence: number;
  companyId: string;
  userId: string;
  /** When one of the user's devices confirmed that it received the notification. */
  deliveredAt: string | null;
  mailedAt: string | null;
}

declare module 'knex/types/tables' {
  interface Tables {
    notifications: NotificationRow;
  }
}

export function toNotification({ id, type, title, body, path, createdAt, readAt }: NotificationRow): Notification {
  return { id, type, title, body, path, createdAt, readAt };
}
