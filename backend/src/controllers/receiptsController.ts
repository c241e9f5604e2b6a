import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import {
  receiptCaptureSchema,
  receiptDeletionQuerySchema,
  receiptInputSchema,
  receiptListQuerySchema,
  receiptPatchSchema,
  reimbursementSchema,
} from '@finish-tally/core/schemas/receipt';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { getUploadedImage, receiveImage } from '../middleware/imageUpload';
import { limitUserRequests } from '../middleware/rateLimits';
import { requireOffice, requireUser } from '../middleware/roles';
import { deleteReceipt, updateReceipt } from '../services/receipts/receiptEdits';
import { getReceipt, listReceipts } from '../services/receipts/receiptQueries';
import { repayReceipts } from '../services/receipts/repayReceipts';
import { saveReceipt } from '../services/receipts/saveReceipt';
import { uploadReceiptImage } from '../services/receipts/uploadReceiptImage';

export function createReceiptsRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();
  const limitUploads = limitUserRequests(database, 'imageUploadByUser');

  router.get('/receipts', requireUser, async (request, response) => {
    response.json(await listReceipts(database, getActor(request), receiptListQuerySchema.parse(request.query)));
  });

  router.post('/receipts/upload', requireUser, limitUploads, receiveImage, async (request, response) => {
    const image = getUploadedImage(request);
    const capture = receiptCaptureSchema.parse(request.body);
    response.status(201).json(await uploadReceiptImage(dependencies, getActor(request), capture, image));
  });

  router.post('/receipts', requireUser, async (request, response) => {
    const input = receiptInputSchema.parse(request.body);
    response.status(201).json(await database.transaction((trx) => saveReceipt(trx, getActor(request), input)));
  });

  router.get('/receipts/:id', requireUser, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getReceipt(database, getActor(request), id));
  });

  router.patch('/receipts/:id', requireUser, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = receiptPatchSchema.parse(request.body);
    response.json(await database.transaction((trx) => updateReceipt(trx, getActor(request), id, patch)));
  });

  router.delete('/receipts/:id', requireUser, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { capturedAt } = receiptDeletionQuerySchema.parse(request.query);
    await database.transaction((trx) => deleteReceipt(trx, getActor(request), id, capturedAt));
    response.status(204).end();
  });

  router.post('/reimbursements', requireOffice, async (request, response) => {
    const input = reimbursementSchema.parse(request.body);
    response.status(201).json(await database.transaction((trx) => repayReceipts(trx, getActor(request), input)));
  });

  return router;
}
