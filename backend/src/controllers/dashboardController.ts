import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import { getDashboard } from '../services/dashboard/getDashboard';

export function createDashboardRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/dashboard', requireOffice, async (request, response) => {
    response.json(await getDashboard(database, getActor(request)));
  });

  return router;
}
