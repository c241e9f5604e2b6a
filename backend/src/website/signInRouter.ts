import { signInInputSchema } from '@finish-tally/core/schemas/auth';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { limitPasswordAttempts } from '../middleware/rateLimits';
import { clearSessionCookie, setSessionCookie } from '../middleware/sessionCookie';
import { deleteSession } from '../services/auth/sessions';
import { signIn } from '../services/auth/signIn';
import { handleForm, type PageHandler } from './handleForm';
import { sendPage } from './sendPage';

/** Admits only the two paths that need a session, so that `next` cannot lead to another site. */
const nextPathSchema = z
  .string()
  .regex(/^\/(app|account)([/?]|$)/)
  .catch('/app');

const showSignInPage: PageHandler = (request, response) =>
  sendPage(request, response, 'signIn', { nextPath: nextPathSchema.parse(request.query.next) });

export function createSignInRouter({ database, settings, getNow }: Dependencies): Router {
  const router = Router();

  router.get('/sign-in', showSignInPage);
  router.post(
    '/sign-in',
    handleForm(settings, showSignInPage, async (request, response) => {
      const input = signInInputSchema.parse(request.body);
      const { token } = await limitPasswordAttempts(database, request, input.email, () =>
        signIn(database, input, getNow()),
      );
      setSessionCookie(response, token, settings.publicUrl);
      response.redirect(303, nextPathSchema.parse(request.query.next));
    }),
  );

  router.post(
    '/sign-out',
    handleForm(settings, showSignInPage, async (request, response) => {
      if (request.session) await deleteSession(database, request.session.token);
      clearSessionCookie(response);
      response.redirect(303, '/sign-in');
    }),
  );

  return router;
}
