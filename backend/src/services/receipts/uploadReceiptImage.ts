import type { Receipt, ReceiptCapture } from '@finish-tally/core/schemas/receipt';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { Actor } from '../auth/Actor';
import { renderReceiptImages, storeReceiptImages } from './receiptImages';
import { getReceiptIncludingDeleted } from './receiptQueries';
import { createOrLockReceipt } from './receiptRows';

/** A receipt keeps its first image, so a retry changes nothing. A retaken photo has a new id. */
export async function uploadReceiptImage(
  { database, mediaStorage }: Dependencies,
  actor: Actor,
  capture: ReceiptCapture,
  upload: Buffer,
): Promise<Receipt> {
  const images = await renderReceiptImages(upload, 0);

  return database.transaction(async (trx) => {
    const row = await createOrLockReceipt(trx, actor, capture);
    if (!row.imageKey && !row.deletedAt) {
      const imageColumns = await storeReceiptImages(mediaStorage, row, images);
      await trx('receipts')
        .where({ id: row.id })
        .update({ ...imageColumns, isReading: true });
      await enqueueJob(trx, 'readReceipt', { id: row.id });
    }
    return getReceiptIncludingDeleted(trx, actor, row.id);
  });
}
