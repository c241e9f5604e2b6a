import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { invoicePaymentInputSchema } from '@finish-tally/core/schemas/invoiceInput';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import { deletePayment, recordPayment } from '../services/invoices/invoicePayments';
import { readOptionalBody } from './readOptionalBody';

export function createInvoicePaymentsRouter({ database }: Dependencies): Router {
  const router = Router();

  router.post('/invoices/:id/payments', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = invoicePaymentInputSchema.parse(readOptionalBody(request));
    response.status(201).json(await database.transaction((trx) => recordPayment(trx, getActor(request), id, input)));
  });

  router.delete('/invoice-payments/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await database.transaction((trx) => deletePayment(trx, getActor(request), id));
    response.status(204).end();
  });

  return router;
}
