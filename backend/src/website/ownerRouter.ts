import { currentPasswordSchema } from '@finish-tally/core/schemas/auth';
import { nameSchema } from '@finish-tally/core/schemas/fields';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { consumeRateLimit } from '../middleware/rateLimits';
import { requireOwner } from '../middleware/roles';
import { clearSessionCookie } from '../middleware/sessionCookie';
import { deleteCompany } from '../services/accounts/deleteCompany';
import { writeCompanyArchive } from '../services/accounts/writeCompanyArchive';
import { getToday } from '../services/auth/Actor';
import { cancelPlan, choosePlan } from '../services/plans/planChanges';
import { confirmPassword, createAccountPageHandler, redirectToAccount } from './accountPage';
import { handleForm } from './handleForm';
import { sendPage } from './sendPage';

const deletionFormSchema = z.object({ confirmation: nameSchema, currentPassword: currentPasswordSchema });

/** The forms of the account page that only the owner has. */
export function createOwnerRouter(dependencies: Dependencies): Router {
  const { database, settings } = dependencies;
  const router = Router();
  const showAccountPage = createAccountPageHandler(dependencies);

  router.post(
    '/account/plan',
    requireOwner,
    handleForm(settings, showAccountPage, async (request, response) => {
      const owner = getActor(request);
      await consumeRateLimit(database, 'accountMailByUser', owner.userId);
      await database.transaction((trx) => choosePlan(trx, owner, settings));
      redirectToAccount(response, 'planChosen');
    }),
  );

  router.post(
    '/account/plan/cancel',
    requireOwner,
    handleForm(settings, showAccountPage, async (request, response) => {
      await database.transaction((trx) => cancelPlan(trx, getActor(request), settings));
      redirectToAccount(response, 'planCanceled');
    }),
  );

  router.post(
    '/account/archive',
    requireOwner,
    handleForm(settings, showAccountPage, async (request, response) => {
      const owner = getActor(request);
      await consumeRateLimit(database, 'archiveByCompany', owner.companyId);
      response.attachment(`finish-tally-${getToday(owner)}.zip`);
      await writeCompanyArchive(dependencies, owner.companyId, response);
    }),
  );

  router.post(
    '/account/delete-company',
    requireOwner,
    handleForm(settings, showAccountPage, async (request, response) => {
      const owner = getActor(request);
      const { confirmation, currentPassword } = deletionFormSchema.parse(request.body);
      await confirmPassword(database, request, currentPassword);
      await deleteCompany(dependencies, owner, confirmation);
      clearSessionCookie(response);
      // Removes the web dashboard's cached copy of the company.
      response.set('Clear-Site-Data', '"storage"').redirect(303, `/company-deleted?lang=${owner.language}`);
    }),
  );
  router.get('/company-deleted', (request, response) => sendPage(request, response, 'companyDeleted'));

  return router;
}
