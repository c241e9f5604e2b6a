import { idParamsSchema, idSchema } from '@finish-tally/core/schemas/fields';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { abortReading, ReaderError, readStoredReceipt } from '../services/receipts/receiptReading';

const MAX_READER_ATTEMPTS = 2;
/** A crash or an outage is not the photo's fault. With backoff, these attempts span 30 seconds. */
const MAX_JOB_ATTEMPTS = 4;

const mediaFilesSchema = z.object({ companyId: idSchema, keys: z.array(z.string()) });

export function createReceiptTasks({ mediaStorage }: Dependencies): TaskList {
  return {
    async deleteMediaFiles(payload) {
      const { companyId, keys } = mediaFilesSchema.parse(payload);
      await Promise.all(keys.map((key) => mediaStorage.deleteFile(companyId, key)));
    },
  };
}

export function createReceiptReadingTasks(dependencies: Dependencies): TaskList {
  const { database, logger } = dependencies;
  return {
    async readReceipt(payload, { job }) {
      const { id } = idParamsSchema.parse(payload);
      // An attempt during which the server crashed is counted too, but never reaches the catch block.
      if (job.attempts > MAX_JOB_ATTEMPTS) return abortReading(database, id);

      try {
        await readStoredReceipt(dependencies, id);
      } catch (error) {
        if (!(error instanceof ReaderError) || job.attempts < MAX_READER_ATTEMPTS) throw error;
        logger.error({ err: error, receiptId: id }, 'Receipt reading failed on its last attempt');
        await abortReading(database, id);
      }
    },
  };
}
