import { changeOrderInputSchema, changeOrderPatchSchema } from '@finish-tally/core/schemas/changeOrder';
import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { pageQuerySchema } from '@finish-tally/core/schemas/page';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import {
  approveChangeOrder,
  createChangeOrder,
  deleteChangeOrder,
  sendChangeOrder,
  updateChangeOrder,
  withdrawChangeOrder,
} from '../services/changeOrders/changeOrderChanges';
import { getChangeOrder, getChangeOrderDocument, listChangeOrders } from '../services/changeOrders/changeOrderQueries';
import { renderDocumentPdf } from '../services/signatures/documentPdf';
import { getOfficeView } from '../services/signatures/documentViews';
import { readSendInput } from './readSendInput';
import { sendDownload } from './sendDownload';

export function createChangeOrdersRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();

  router.get('/projects/:id/change-orders', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await listChangeOrders(database, getActor(request), id, pageQuerySchema.parse(request.query)));
  });

  router.post('/projects/:id/change-orders', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = changeOrderInputSchema.parse(request.body);
    response
      .status(201)
      .json(await database.transaction((trx) => createChangeOrder(trx, getActor(request), id, input)));
  });

  router.get('/change-orders/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getChangeOrder(database, getActor(request), id));
  });

  router.get('/change-orders/:id/pdf', requireOffice, async (request, response) => {
    const actor = getActor(request);
    const changeOrder = await getChangeOrderDocument(database, actor, idParamsSchema.parse(request.params).id);
    sendDownload(
      response,
      await renderDocumentPdf(dependencies, await getOfficeView(database, changeOrder, actor.now)),
    );
  });

  router.patch('/change-orders/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = changeOrderPatchSchema.parse(request.body);
    response.json(await database.transaction((trx) => updateChangeOrder(trx, getActor(request), id, patch)));
  });

  router.post('/change-orders/:id/send', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = await readSendInput(database, request);
    response.json(await database.transaction((trx) => sendChangeOrder(trx, getActor(request), id, input)));
  });

  router.post('/change-orders/:id/approve', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await database.transaction((trx) => approveChangeOrder(trx, getActor(request), id)));
  });

  router.post('/change-orders/:id/withdraw', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await database.transaction((trx) => withdrawChangeOrder(trx, getActor(request), id)));
  });

  router.delete('/change-orders/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await database.transaction((trx) => deleteChangeOrder(trx, getActor(request), id));
    response.status(204).end();
  });

  return router;
}
