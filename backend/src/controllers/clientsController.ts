import { clientInputSchema, clientPatchSchema } from '@finish-tally/core/schemas/client';
import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { Router } from 'express';
import { toSinglePage } from '../database/fetchPage';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import { createClient, getClient, listClients, updateClient } from '../services/clients/clients';

export function createClientsRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/clients', requireOffice, async (request, response) => {
    response.json(toSinglePage(await listClients(database, getActor(request))));
  });

  router.post('/clients', requireOffice, async (request, response) => {
    response.status(201).json(await createClient(database, getActor(request), clientInputSchema.parse(request.body)));
  });

  router.get('/clients/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getClient(database, getActor(request).companyId, id));
  });

  router.patch('/clients/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await updateClient(database, getActor(request), id, clientPatchSchema.parse(request.body)));
  });

  return router;
}
