import { timesheetQuerySchema } from '@finish-tally/core/schemas/timesheet';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import { getLiveTimesheet } from '../services/timesheets/getTimesheet';

export function createTimesheetsRouter({ database }: Dependencies): Router {
  return Router().get('/timesheets', requireOffice, async (request, response) => {
    response.json(await getLiveTimesheet(database, getActor(request), timesheetQuerySchema.parse(request.query)));
  });
}
