import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { payRateChangeSchema, payRateInputSchema, payRatePatchSchema } from '@finish-tally/core/schemas/payRate';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import {
  createPayRate,
  deletePayRate,
  getPayRate,
  getPayRateHistory,
  updatePayRate,
} from '../services/payRates/payRates';
import { previewPayRateChange } from '../services/payRates/previewPayRateChange';
import { readOptionalBody } from './readOptionalBody';

export function createPayRatesRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/users/:id/pay-rates', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getPayRateHistory(database, getActor(request), id));
  });

  router.post('/users/:id/pay-rates', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = payRateInputSchema.parse(request.body);
    response.status(201).json(await database.transaction((trx) => createPayRate(trx, getActor(request), id, input)));
  });

  router.post('/users/:id/pay-rates/preview', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const change = payRateChangeSchema.parse(readOptionalBody(request));
    response.json(await previewPayRateChange(database, getActor(request), id, change));
  });

  router.get('/pay-rates/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getPayRate(database, getActor(request), id));
  });

  router.patch('/pay-rates/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = payRatePatchSchema.parse(request.body);
    response.json(await database.transaction((trx) => updatePayRate(trx, getActor(request), id, patch)));
  });

  router.delete('/pay-rates/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await database.transaction((trx) => deletePayRate(trx, getActor(request), id));
    response.status(204).end();
  });

  return router;
}
