import { timesheetQuerySchema } from '@finish-tally/core/schemas/timesheet';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import { getTimesheet } from '../services/timesheets/getTimesheet';

export function createTimesheetsRouter({ database }: Dependencies): Router {
  return Router().get('/timesheets', requireOffice, async (request, response) => {
    const query = timesheetQuerySchema.parse(request.query);
    response.json(await getTimesheet(database, getActor(request), query, { isLive: true }));
  });
}
