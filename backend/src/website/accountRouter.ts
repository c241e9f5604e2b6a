import { currentPasswordSchema, newPasswordSchema, profilePatchSchema } from '@finish-tally/core/schemas/auth';
import { emailSchema, nameSchema } from '@finish-tally/core/schemas/fields';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { getActor, getSession } from '../middleware/authentication';
import { consumeRateLimit } from '../middleware/rateLimits';
import { requireUser } from '../middleware/roles';
import { changeEmail, changePassword } from '../services/accounts/credentials';
import { updateProfile } from '../services/auth/profile';
import { confirmPassword, createAccountPageHandler, redirectToAccount } from './accountPage';
import { handleForm } from './handleForm';

const profileFormSchema = profilePatchSchema.extend({ name: nameSchema });
const emailFormSchema = z.object({ email: emailSchema, currentPassword: currentPasswordSchema });
const passwordFormSchema = z.object({ currentPassword: currentPasswordSchema, password: newPasswordSchema });

/** The account page, and the forms on it that every user has. */
export function createAccountRouter(dependencies: Dependencies): Router {
  const { database, settings } = dependencies;
  const router = Router();
  const showAccountPage = createAccountPageHandler(dependencies);

  router.get('/account', requireUser, showAccountPage);
  // A rejected form leaves its own path in the address bar.
  router.get('/account/*formPath', (_request, response) => response.redirect('/account'));

  router.post(
    '/account/profile',
    requireUser,
    handleForm(settings, showAccountPage, async (request, response) => {
      await updateProfile(database, getActor(request), profileFormSchema.parse(request.body));
      redirectToAccount(response, 'profileSaved');
    }),
  );

  router.post(
    '/account/email',
    requireUser,
    handleForm(settings, showAccountPage, async (request, response) => {
      const actor = getActor(request);
      const { email, currentPassword } = emailFormSchema.parse(request.body);
      await confirmPassword(database, request, currentPassword);
      await consumeRateLimit(database, 'accountMailByUser', actor.userId);
      await database.transaction((trx) => changeEmail(trx, actor, email, settings));
      redirectToAccount(response, 'emailChanged');
    }),
  );

  router.post(
    '/account/password',
    requireUser,
    handleForm(settings, showAccountPage, async (request, response) => {
      const session = getSession(request);
      const { currentPassword, password } = passwordFormSchema.parse(request.body);
      await confirmPassword(database, request, currentPassword);
      await consumeRateLimit(database, 'accountMailByUser', session.actor.userId);
      await database.transaction((trx) => changePassword(trx, session, password, settings));
      redirectToAccount(response, 'passwordChanged');
    }),
  );

  return router;
}
