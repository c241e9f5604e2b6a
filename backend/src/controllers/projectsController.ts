import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { projectInputSchema, projectListQuerySchema, projectPatchSchema } from '@finish-tally/core/schemas/project';
import { Router } from 'express';
import { toSinglePage } from '../database/fetchPage';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import { listCostWeeks } from '../services/projects/listCostWeeks';
import { createProject, updateProject } from '../services/projects/projectChanges';
import { getProject, listProjects } from '../services/projects/projectQueries';
import { listProjectOptions } from '../services/projects/projectRows';

export function createProjectsRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/projects', requireOffice, async (request, response) => {
    response.json(await listProjects(database, getActor(request), projectListQuerySchema.parse(request.query)));
  });

  router.get('/project-options', requireOffice, async (request, response) => {
    response.json(toSinglePage(await listProjectOptions(database, getActor(request).companyId)));
  });

  router.post('/projects', requireOffice, async (request, response) => {
    response.status(201).json(await createProject(database, getActor(request), projectInputSchema.parse(request.body)));
  });

  router.get('/projects/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getProject(database, getActor(request), id));
  });

  router.get('/projects/:id/cost-weeks', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(toSinglePage(await listCostWeeks(database, getActor(request), id)));
  });

  router.patch('/projects/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = projectPatchSchema.parse(request.body);
    response.json(await database.transaction((trx) => updateProject(trx, getActor(request), id, patch)));
  });

  return router;
}
