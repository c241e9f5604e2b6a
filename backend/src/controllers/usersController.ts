import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { userInputSchema, userPatchSchema } from '@finish-tally/core/schemas/user';
import { Router } from 'express';
import { toSinglePage } from '../database/fetchPage';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import { inviteUser, reissueInvite } from '../services/users/invites';
import { deactivateUser, reactivateUser, updateUser } from '../services/users/userChanges';
import { getUser, listUsers } from '../services/users/userQueries';

export function createUsersRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/users', requireOffice, async (request, response) => {
    response.json(toSinglePage(await listUsers(database, getActor(request))));
  });

  router.post('/users', requireOffice, async (request, response) => {
    const input = userInputSchema.parse(request.body);
    response.status(201).json(await database.transaction((trx) => inviteUser(trx, getActor(request), input)));
  });

  router.get('/users/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getUser(database, getActor(request), id));
  });

  router.patch('/users/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = userPatchSchema.parse(request.body);
    response.json(await database.transaction((trx) => updateUser(trx, getActor(request), id, patch)));
  });

  router.delete('/users/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await database.transaction((trx) => deactivateUser(trx, getActor(request), id));
    response.status(204).end();
  });

  router.post('/users/:id/reactivate', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await database.transaction((trx) => reactivateUser(trx, getActor(request), id)));
  });

  router.post('/users/:id/invite', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await database.transaction((trx) => reissueInvite(trx, getActor(request), id)));
  });

  return router;
}
