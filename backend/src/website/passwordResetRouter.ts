import { newPasswordSchema } from '@finish-tally/core/schemas/auth';
import { emailSchema } from '@finish-tally/core/schemas/fields';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { clearPasswordAttempts, consumeRateLimit } from '../middleware/rateLimits';
import { setSessionCookie } from '../middleware/sessionCookie';
import { getPasswordResetActor, requestPasswordReset, resetPassword } from '../services/accounts/passwordResets';
import { redirectToAccount } from './accountPage';
import { handleForm, type PageHandler } from './handleForm';
import { sendPage } from './sendPage';

const emailFormSchema = z.object({ email: emailSchema });
const passwordFormSchema = z.object({ password: newPasswordSchema });
const tokenParamsSchema = z.object({ token: z.string() });

const showRequestPage: PageHandler = (request, response) => sendPage(request, response, 'forgotPassword');

export function createPasswordResetRouter({ database, settings, getNow }: Dependencies): Router {
  const router = Router();

  const showResetPage: PageHandler = async (request, response) => {
    const { token } = tokenParamsSchema.parse(request.params);
    const { email } = await getPasswordResetActor(database, token, getNow());
    sendPage(request, response, 'resetPassword', { email });
  };

  router.get('/forgot-password', showRequestPage);
  router.post(
    '/forgot-password',
    handleForm(settings, showRequestPage, async (request, response) => {
      const { email } = emailFormSchema.parse(request.body);
      await consumeRateLimit(database, 'passwordResetByAddress', request.ip);
      await consumeRateLimit(database, 'passwordResetByEmail', email);
      await database.transaction((trx) => requestPasswordReset(trx, email, getNow(), settings));
      sendPage(request, response, 'resetLinkSent', { email });
    }),
  );

  router.get('/reset-password/:token', showResetPage);
  router.post(
    '/reset-password/:token',
    handleForm(settings, showResetPage, async (request, response) => {
      const input = { ...tokenParamsSchema.parse(request.params), ...passwordFormSchema.parse(request.body) };
      const { actor, token } = await database.transaction((trx) => resetPassword(trx, input, getNow(), settings));
      await clearPasswordAttempts(database, request, actor.email);
      setSessionCookie(response, token, settings.publicUrl);
      redirectToAccount(response, 'passwordChanged');
    }),
  );

  return router;
}
