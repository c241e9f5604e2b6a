import { reportParamsSchema, reportQuerySchema } from '@finish-tally/core/schemas/export';
import { periodSchema } from '@finish-tally/core/schemas/period';
import { Router } from 'express';
import { toSinglePage } from '../database/fetchPage';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { limitUserRequests } from '../middleware/rateLimits';
import { requireOffice } from '../middleware/roles';
import { exportReport } from '../services/exports/exportReport';
import { exportGustoHours, listGustoRows } from '../services/exports/gustoExport';
import { exportQuickBooksInvoices, previewQuickBooksExport } from '../services/exports/quickBooksExport';
import { sendDownload } from './sendDownload';

export function createExportsRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();
  const limitReports = limitUserRequests(database, 'reportByUser');

  router.get('/exports/gusto/preview', requireOffice, async (request, response) => {
    response.json(toSinglePage(await listGustoRows(database, getActor(request), periodSchema.parse(request.query))));
  });

  router.get('/exports/gusto', requireOffice, async (request, response) => {
    sendDownload(response, await exportGustoHours(database, getActor(request), periodSchema.parse(request.query)));
  });

  router.get('/exports/quickbooks/preview', requireOffice, async (request, response) => {
    response.json(await previewQuickBooksExport(database, getActor(request), periodSchema.parse(request.query)));
  });

  router.get('/exports/quickbooks', requireOffice, async (request, response) => {
    const period = periodSchema.parse(request.query);
    sendDownload(response, await exportQuickBooksInvoices(database, getActor(request), period));
  });

  router.get('/exports/:report', requireOffice, limitReports, async (request, response) => {
    const { report } = reportParamsSchema.parse(request.params);
    const query = reportQuerySchema.parse(request.query);
    sendDownload(response, await exportReport(dependencies, getActor(request), report, query));
  });

  return router;
}
