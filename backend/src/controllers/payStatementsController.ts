import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import {
  payRunInputSchema,
  payRunQuerySchema,
  payStatementInputSchema,
  payStatementListQuerySchema,
} from '@finish-tally/core/schemas/payStatement';
import { Router } from 'express';
import { toSinglePage } from '../database/fetchPage';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice, requireUser } from '../middleware/roles';
import { issuePayRun, issuePayStatement, voidPayStatement } from '../services/payStatements/issuePayStatements';
import { getPayStatement, getPayStatementRow, listPayStatements } from '../services/payStatements/payStatementQueries';
import { previewPayRun, previewPayStatement } from '../services/payStatements/previewPayStatements';
import { renderPayStatementPdf } from '../services/payStatements/renderPayStatementPdf';
import { sendDownload } from './sendDownload';

export function createPayStatementsRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();

  router.get('/pay-statements', requireUser, async (request, response) => {
    const query = payStatementListQuerySchema.parse(request.query);
    response.json(await listPayStatements(database, getActor(request), query));
  });

  router.post('/pay-statements/preview', requireOffice, async (request, response) => {
    response.json(await previewPayStatement(database, getActor(request), payStatementInputSchema.parse(request.body)));
  });

  router.post('/pay-statements', requireOffice, async (request, response) => {
    const input = payStatementInputSchema.parse(request.body);
    response.status(201).json(await database.transaction((trx) => issuePayStatement(trx, getActor(request), input)));
  });

  router.get('/pay-statements/:id', requireUser, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getPayStatement(database, getActor(request), id));
  });

  router.get('/pay-statements/:id/pdf', requireUser, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const statement = await getPayStatementRow(database, getActor(request), id);
    sendDownload(response, await renderPayStatementPdf(dependencies, statement));
  });

  router.post('/pay-statements/:id/void', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await database.transaction((trx) => voidPayStatement(trx, getActor(request), id)));
  });

  router.get('/pay-runs/preview', requireOffice, async (request, response) => {
    const query = payRunQuerySchema.parse(request.query);
    response.json(toSinglePage(await previewPayRun(database, getActor(request), query)));
  });

  router.post('/pay-runs', requireOffice, async (request, response) => {
    const input = payRunInputSchema.parse(request.body);
    const statements = await database.transaction((trx) => issuePayRun(trx, getActor(request), input));
    response.status(201).json(toSinglePage(statements));
  });

  return router;
}
