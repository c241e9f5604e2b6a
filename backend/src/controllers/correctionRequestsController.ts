import {
  correctionApprovalSchema,
  correctionDeclineSchema,
  correctionRequestInputSchema,
  correctionRequestListQuerySchema,
} from '@finish-tally/core/schemas/correctionRequest';
import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice, requireUser } from '../middleware/roles';
import { getCorrectionRequest, listCorrectionRequests } from '../services/corrections/correctionQueries';
import { createCorrectionRequest } from '../services/corrections/createCorrectionRequest';
import { approveCorrectionRequest, declineCorrectionRequest } from '../services/corrections/decideCorrectionRequest';
import { readOptionalBody } from './readOptionalBody';

export function createCorrectionRequestsRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/correction-requests', requireUser, async (request, response) => {
    const query = correctionRequestListQuerySchema.parse(request.query);
    response.json(await listCorrectionRequests(database, getActor(request), query));
  });

  router.post('/correction-requests', requireUser, async (request, response) => {
    const input = correctionRequestInputSchema.parse(request.body);
    response
      .status(201)
      .json(await database.transaction((trx) => createCorrectionRequest(trx, getActor(request), input)));
  });

  router.get('/correction-requests/:id', requireUser, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getCorrectionRequest(database, getActor(request), id));
  });

  router.post('/correction-requests/:id/approve', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const approval = correctionApprovalSchema.parse(readOptionalBody(request));
    response.json(await database.transaction((trx) => approveCorrectionRequest(trx, getActor(request), id, approval)));
  });

  router.post('/correction-requests/:id/decline', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const decline = correctionDeclineSchema.parse(readOptionalBody(request));
    response.json(await database.transaction((trx) => declineCorrectionRequest(trx, getActor(request), id, decline)));
  });

  return router;
}
