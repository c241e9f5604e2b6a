import { receiptDetailsSchema } from '@finish-tally/core/schemas/receipt';
import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { QueueState, RejectedOperation } from '../LocalQueue';

export const queuedReceiptSchema = z.object({
  id: z.string(),
  capturedAt: z.string(),
  /** Null without a photo, and when the photo was already on the server. */
  photoFileName: z.string().nullable(),
  /** Null until the user saves the receipt. */
  details: receiptDetailsSchema.nullable(),
  savedAt: z.string().optional(),
  isDiscarded: z.boolean(),
});
export type QueuedReceipt = z.infer<typeof queuedReceiptSchema>;

export interface LocalReceipt extends QueuedReceipt {
  /** Set when the server did not accept the receipt or its photo. */
  error?: RejectedOperation<QueuedReceipt>['error'];
}

/** True when the photo is at fault, so that the receipt can still be saved without it. */
export function isPhotoError(error: { code: string } | undefined): boolean {
  return error !== undefined && (error.code.startsWith('image_') || error.code === 'request_too_large');
}

/** One entry for each receipt. A waiting operation supersedes an earlier rejection. */
export function listLocalReceipts({ operations, rejections }: QueueState<QueuedReceipt>): LocalReceipt[] {
  const waitingReceipts = operations.map(({ payload }) => payload);
  const rejectedReceipts = rejections.map(({ payload, error }) => ({ ...payload, error }));
  return uniqBy([...waitingReceipts, ...rejectedReceipts], ({ id }) => id);
}
