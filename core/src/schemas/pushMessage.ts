import { z } from 'zod';
import { notificationSchema } from './notification';

export const SOCKET_PATH = '/socket';
/** A client offers this subprotocol, followed by its session token unless it sends the session cookie. */
export const SOCKET_PROTOCOL = 'finish-tally';

export const pushMessageSchema = z.discriminatedUnion('type', [
  /** Data that this user can see has changed, so open screens should refetch. */
  z.object({ type: z.literal('changed') }),
  z.object({ type: z.literal('notification'), notification: notificationSchema }),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;
