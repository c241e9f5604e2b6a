import { declineInputSchema, signatureInputSchema } from '@finish-tally/core/schemas/signature';
import express, { Router, type ErrorRequestHandler, type Request, type Response } from 'express';
import { z } from 'zod';
import { sendDownload } from '../../controllers/sendDownload';
import type { Dependencies } from '../../dependencies';
import { rejectUnknownRoute } from '../../middleware/errorHandler';
import { consumeRateLimit } from '../../middleware/rateLimits';
import { declineDocument, openDocument, signDocument } from '../../services/signatures/clientResponses';
import { renderDocumentPdf } from '../../services/signatures/documentPdf';
import { getClientView, getOfficeView, type DocumentView } from '../../services/signatures/documentViews';
import { getDocument } from '../../services/signatures/signableDocuments';
import { formValuesSchema } from '../handleForm';
import { handleClientPageErrors } from './handleClientPageErrors';
import { isClientVisit, isCompanyVisit } from './isClientVisit';
import { COMPANY_VISIT_NOTICE, OUTDATED_NOTICE, PREVIEW_NOTICE } from './pageNotices';
import { renderClientPage, type PageOptions } from './renderClientPage';

type TokenRequest = Request<{ token: string }>;

function listInvalidFields(error: z.ZodError): string[] {
  return error.issues.map(({ path }) => String(path[0]));
}

/** The error handler sits beside the router, so that it also receives the errors of earlier middleware. */
export function createClientPageRouter(dependencies: Dependencies): [Router, ErrorRequestHandler] {
  const { database, logger, getNow } = dependencies;
  const router = Router();

  async function getPublicView(publicToken: string): Promise<DocumentView> {
    return getClientView(database, await getDocument(database, { publicToken }), getNow());
  }

  async function refuseForm(request: TokenRequest, response: Response, options: PageOptions): Promise<void> {
    const view = await getPublicView(request.params.token);
    const formValues = formValuesSchema.parse(request.body);
    response.send(await renderClientPage(dependencies, view, { ...options, formValues }));
  }

  router.use('/p', express.urlencoded(), (_request, response, next) => {
    response.set('X-Robots-Tag', 'noindex, nofollow');
    next();
  });

  router.get('/p/preview/:token', async ({ params }, response) => {
    const view = await getOfficeView(database, await getDocument(database, { previewToken: params.token }), getNow());
    response.send(await renderClientPage(dependencies, view, { isPreview: true, notice: PREVIEW_NOTICE }));
  });

  router.get('/p/:token', async (request, response) => {
    const { token } = request.params;
    const view = await getPublicView(token);
    const { companyId, openedAt } = view.document;
    if (view.state === 'pending' && !openedAt && isClientVisit(request, companyId)) {
      await database.transaction((trx) => openDocument(trx, token, getNow()));
    }
    const notice = isCompanyVisit(request, companyId) ? COMPANY_VISIT_NOTICE : undefined;
    response.send(await renderClientPage(dependencies, view, { notice }));
  });

  router.get('/p/:token/pdf', async ({ params, ip }, response) => {
    await consumeRateLimit(database, 'publicDocumentByAddress', ip);
    const view = await getPublicView(params.token);
    if (view.state === 'withdrawn') return response.redirect(`/p/${params.token}`);
    sendDownload(response, await renderDocumentPdf(dependencies, view));
  });

  router.post('/p/:token/accept', async (request, response) => {
    const { token } = request.params;
    await consumeRateLimit(database, 'publicDocumentByAddress', request.ip);
    const { data, error } = signatureInputSchema.safeParse(request.body ?? {});
    if (error) return refuseForm(request, response.status(422), { invalidFields: listInvalidFields(error) });

    const signature = { ...data, signedIp: request.ip ?? null };
    const outcome = await database.transaction((trx) => signDocument(trx, token, signature, getNow()));
    if (outcome === 'signed') return response.redirect(303, `/p/${token}`);
    await refuseForm(request, response.status(409), { notice: OUTDATED_NOTICE });
  });

  router.post('/p/:token/decline', async (request, response) => {
    const { token } = request.params;
    await consumeRateLimit(database, 'publicDocumentByAddress', request.ip);
    const { data, error } = declineInputSchema.safeParse(request.body ?? {});
    if (error) return refuseForm(request, response.status(422), { invalidFields: listInvalidFields(error) });

    await database.transaction((trx) => declineDocument(trx, token, data.message, getNow()));
    response.redirect(303, `/p/${token}`);
  });

  // A refused form leaves its action in the address bar, from where a restored tab requests it.
  router.get(['/p/:token/accept', '/p/:token/decline'], ({ params }: TokenRequest, response) =>
    response.redirect(`/p/${encodeURIComponent(params.token)}`),
  );

  router.use('/p', rejectUnknownRoute);
  return [router, handleClientPageErrors(logger)];
}
