import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { proposalInputSchema, proposalListQuerySchema, proposalPatchSchema } from '@finish-tally/core/schemas/proposal';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import {
  createProposal,
  deleteProposal,
  sendProposal,
  updateProposal,
  withdrawProposal,
} from '../services/proposals/proposalChanges';
import { getProposal, getProposalDocument, listProposals } from '../services/proposals/proposalQueries';
import { renderDocumentPdf } from '../services/signatures/documentPdf';
import { getOfficeView } from '../services/signatures/documentViews';
import { readSendInput } from './readSendInput';
import { sendDownload } from './sendDownload';

export function createProposalsRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();

  router.get('/proposals', requireOffice, async (request, response) => {
    response.json(await listProposals(database, getActor(request), proposalListQuerySchema.parse(request.query)));
  });

  router.post('/projects/:id/proposals', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = proposalInputSchema.parse(request.body);
    response.status(201).json(await database.transaction((trx) => createProposal(trx, getActor(request), id, input)));
  });

  router.get('/proposals/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getProposal(database, getActor(request), id));
  });

  router.get('/proposals/:id/pdf', requireOffice, async (request, response) => {
    const actor = getActor(request);
    const proposal = await getProposalDocument(database, actor, idParamsSchema.parse(request.params).id);
    sendDownload(response, await renderDocumentPdf(dependencies, await getOfficeView(database, proposal, actor.now)));
  });

  router.patch('/proposals/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const patch = proposalPatchSchema.parse(request.body);
    response.json(await database.transaction((trx) => updateProposal(trx, getActor(request), id, patch)));
  });

  router.post('/proposals/:id/send', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = await readSendInput(database, request);
    response.json(await database.transaction((trx) => sendProposal(trx, getActor(request), id, input)));
  });

  router.post('/proposals/:id/withdraw', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await database.transaction((trx) => withdrawProposal(trx, getActor(request), id)));
  });

  router.delete('/proposals/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await database.transaction((trx) => deleteProposal(trx, getActor(request), id));
    response.status(204).end();
  });

  return router;
}
