import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import {
  payApplicationInputSchema,
  payApplicationIssueSchema,
  payApplicationListQuerySchema,
} from '@finish-tally/core/schemas/payApplication';
import { scheduleOfValuesInputSchema } from '@finish-tally/core/schemas/scheduleOfValues';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import {
  createPayApplication,
  deletePayApplication,
  updatePayApplication,
} from '../services/payApplications/payApplicationDrafts';
import { renderPayApplicationPdf, renderPayApplicationWorkbook } from '../services/payApplications/payApplicationFiles';
import {
  getNextPayApplication,
  getPayApplication,
  listPayApplications,
} from '../services/payApplications/payApplicationQueries';
import { issuePayApplication, voidPayApplication } from '../services/payApplications/payApplicationTransitions';
import { getScheduleOfValues, saveScheduleOfValues } from '../services/payApplications/scheduleOfValues';
import { readOptionalBody } from './readOptionalBody';
import { sendDownload } from './sendDownload';

export function createPayApplicationsRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();

  router.get('/projects/:id/schedule-of-values', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getScheduleOfValues(database, getActor(request).companyId, id));
  });

  router.put('/projects/:id/schedule-of-values', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = scheduleOfValuesInputSchema.parse(request.body);
    response.json(await database.transaction((trx) => saveScheduleOfValues(trx, getActor(request), id, input)));
  });

  router.get('/projects/:id/next-pay-application', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getNextPayApplication(database, getActor(request).companyId, id));
  });

  router.post('/projects/:id/pay-applications', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = payApplicationInputSchema.parse(request.body);
    response
      .status(201)
      .json(await database.transaction((trx) => createPayApplication(trx, getActor(request), id, input)));
  });

  router.get('/pay-applications', requireOffice, async (request, response) => {
    const filter = payApplicationListQuerySchema.parse(request.query);
    response.json(await listPayApplications(database, getActor(request).companyId, filter));
  });

  router.get('/pay-applications/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getPayApplication(database, getActor(request).companyId, id));
  });

  router.get('/pay-applications/:id/pdf', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    sendDownload(response, await renderPayApplicationPdf(dependencies, getActor(request).companyId, id));
  });

  router.get('/pay-applications/:id/xlsx', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    sendDownload(response, await renderPayApplicationWorkbook(dependencies, getActor(request).companyId, id));
  });

  router.put('/pay-applications/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = payApplicationInputSchema.parse(request.body);
    response.json(await database.transaction((trx) => updatePayApplication(trx, getActor(request), id, input)));
  });

  router.delete('/pay-applications/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await database.transaction((trx) => deletePayApplication(trx, getActor(request), id));
    response.status(204).end();
  });

  router.post('/pay-applications/:id/issue', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const terms = payApplicationIssueSchema.parse(readOptionalBody(request));
    response.json(await database.transaction((trx) => issuePayApplication(trx, getActor(request), id, terms)));
  });

  router.post('/pay-applications/:id/void', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await database.transaction((trx) => voidPayApplication(trx, getActor(request), id)));
  });

  return router;
}
