import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { invoiceListQuerySchema } from '@finish-tally/core/schemas/invoice';
import { invoiceInputSchema } from '@finish-tally/core/schemas/invoiceInput';
import { projectBillingQuerySchema, unbilledWorkQuerySchema } from '@finish-tally/core/schemas/projectBilling';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { requireOffice } from '../middleware/roles';
import { getCompanyRow } from '../services/companies/companies';
import { createInvoice, deleteInvoice, updateInvoice } from '../services/invoices/invoiceDrafts';
import { getInvoice, listInvoices } from '../services/invoices/invoiceQueries';
import { getDefaultTerms } from '../services/invoices/invoiceTerms';
import { markInvoiceReviewed, sendInvoice, voidInvoice } from '../services/invoices/invoiceTransitions';
import { getProjectBilling } from '../services/invoices/projectBilling';
import { renderInvoicePdf } from '../services/invoices/renderInvoicePdf';
import { getUnbilledWork } from '../services/invoices/unbilledWork';
import { readSendInput } from './readSendInput';
import { sendDownload } from './sendDownload';

export function createInvoicesRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();

  router.get('/projects/:id/billing', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { excludedInvoiceId } = projectBillingQuerySchema.parse(request.query);
    response.json(await getProjectBilling(database, getActor(request), id, excludedInvoiceId));
  });

  router.get('/projects/:id/unbilled-work', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getUnbilledWork(database, getActor(request), id, unbilledWorkQuerySchema.parse(request.query)));
  });

  router.post('/projects/:id/invoices', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = invoiceInputSchema.parse(request.body);
    response.status(201).json(await database.transaction((trx) => createInvoice(trx, getActor(request), id, input)));
  });

  router.get('/invoice-defaults', requireOffice, async (request, response) => {
    const actor = getActor(request);
    response.json(getDefaultTerms(actor, await getCompanyRow(database, actor.companyId)));
  });

  router.get('/invoices', requireOffice, async (request, response) => {
    response.json(await listInvoices(database, getActor(request), invoiceListQuerySchema.parse(request.query)));
  });

  router.get('/invoices/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await getInvoice(database, getActor(request), id));
  });

  router.get('/invoices/:id/pdf', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    sendDownload(response, await renderInvoicePdf(dependencies, getActor(request).companyId, id));
  });

  router.put('/invoices/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const input = invoiceInputSchema.parse(request.body);
    response.json(await database.transaction((trx) => updateInvoice(trx, getActor(request), id, input)));
  });

  router.delete('/invoices/:id', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await database.transaction((trx) => deleteInvoice(trx, getActor(request), id));
    response.status(204).end();
  });

  router.post('/invoices/:id/send', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    const { email } = await readSendInput(database, request);
    response.json(await database.transaction((trx) => sendInvoice(trx, getActor(request), id, email)));
  });

  router.post('/invoices/:id/void', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await database.transaction((trx) => voidInvoice(trx, getActor(request), id)));
  });

  router.post('/invoices/:id/review', requireOffice, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    response.json(await database.transaction((trx) => markInvoiceReviewed(trx, getActor(request), id)));
  });

  return router;
}
