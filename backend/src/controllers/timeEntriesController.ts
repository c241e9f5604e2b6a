import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import {
  timeEntryInputSchema,
  timeEntryListQuerySchema,
  timeEntryPatchSchema,
} from '@finish-tally/core/schemas/timeEntry';
import { Router } from 'express';
import { toSinglePage } from '../database/fetchPage';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice, requireUser } from '../middleware/roles';
import { createTimeEntry, deleteTimeEntry, updateTimeEntry } from '../services/timeEntries/officeEdits';
import { listTimeEntryChanges } from '../services/timeEntries/timeEntryHistory';
import { getTimeEntry, listTimeEntries } from '../services/timeEntries/timeEntryQueries';

export function createTimeEntriesRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/time-entries', requireUser, async (request, response) => {
    response.json(await listTimeEntries(database, getActor(request), timeEntryListQuerySchema.parse(request.query)));
  });

  router.get('/time-entries/:id', requireUser, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getTimeEntry(database, getActor(request), id));
  });

  router.get('/time-entries/:id/changes', requireUser, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(toSinglePage(await listTimeEntryChanges(database, getActor(request), id)));
  });

  router.post('/users/:id/time-entries', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = timeEntryInputSchema.parse(request.body);
    response.status(201).json(await database.transaction((trx) => createTimeEntry(trx, getActor(request), id, input)));
  });

  router.patch('/time-entries/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = timeEntryPatchSchema.parse(request.body);
    response.json(await database.transaction((trx) => updateTimeEntry(trx, getActor(request), id, patch)));
  });

  router.delete('/time-entries/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await database.transaction((trx) => deleteTimeEntry(trx, getActor(request), id));
    response.status(204).end();
  });

  return router;
}
