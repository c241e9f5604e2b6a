import {
  assignmentBatchSchema,
  assignmentInputSchema,
  assignmentPatchSchema,
  assignmentRangeSchema,
  dayCopySchema,
  seenAssignmentsSchema,
} from '@finish-tally/core/schemas/assignment';
import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { Router } from 'express';
import { toSinglePage } from '../database/fetchPage';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice, requireUser } from '../middleware/roles';
import { deleteAssignment, markAssignmentsSeen, updateAssignment } from '../services/schedule/assignmentChanges';
import { getAssignment, getSchedule, listAssignments } from '../services/schedule/assignmentQueries';
import { copyDay, createAssignment, createAssignmentBatch } from '../services/schedule/createAssignments';

export function createScheduleRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/schedule', requireUser, async (request, response) => {
    response.json(await getSchedule(database, getActor(request)));
  });

  router.post('/schedule/seen', requireUser, async (request, response) => {
    await markAssignmentsSeen(database, getActor(request), seenAssignmentsSchema.parse(request.body));
    response.status(204).end();
  });

  router.get('/assignments', requireOffice, async (request, response) => {
    const range = assignmentRangeSchema.parse(request.query);
    response.json(toSinglePage(await listAssignments(database, getActor(request), range)));
  });

  router.post('/assignments', requireOffice, async (request, response) => {
    const input = assignmentInputSchema.parse(request.body);
    response.status(201).json(await database.transaction((trx) => createAssignment(trx, getActor(request), input)));
  });

  router.post('/assignments/batch', requireOffice, async (request, response) => {
    const batch = assignmentBatchSchema.parse(request.body);
    const assignments = await database.transaction((trx) => createAssignmentBatch(trx, getActor(request), batch));
    response.status(201).json(toSinglePage(assignments));
  });

  router.post('/assignments/copy', requireOffice, async (request, response) => {
    const dayCopy = dayCopySchema.parse(request.body);
    const assignments = await database.transaction((trx) => copyDay(trx, getActor(request), dayCopy));
    response.status(201).json(toSinglePage(assignments));
  });

  router.get('/assignments/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getAssignment(database, getActor(request), id));
  });

  router.patch('/assignments/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = assignmentPatchSchema.parse(request.body);
    response.json(await database.transaction((trx) => updateAssignment(trx, getActor(request), id, patch)));
  });

  router.delete('/assignments/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await database.transaction((trx) => deleteAssignment(trx, getActor(request), id));
    response.status(204).end();
  });

  return router;
}
