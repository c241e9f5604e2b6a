import {
  inviteRedemptionInputSchema,
  profilePatchSchema,
  signInInputSchema,
  signUpInputSchema,
  type SignInResult,
} from '@finish-tally/core/schemas/auth';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getActor, getSession } from '../middleware/authentication';
import { consumeRateLimit, limitPasswordAttempts } from '../middleware/rateLimits';
import { requireUser } from '../middleware/roles';
import { clearSessionCookie } from '../middleware/sessionCookie';
import { toProfile, updateProfile } from '../services/auth/profile';
import { deleteSession, extendSession, type Session } from '../services/auth/sessions';
import { redeemInvite, signIn } from '../services/auth/signIn';
import { signUp } from '../services/auth/signUp';

export function createAuthRouter({ database, settings, getNow }: Dependencies): Router {
  const router = Router();
  const toSignInResult = ({ actor, token }: Session): SignInResult => ({
    token,
    ...toProfile(actor, settings.publicUrl),
  });

  router.post('/auth/signup', async (request, response) => {
    const input = signUpInputSchema.parse(request.body);
    await consumeRateLimit(database, 'signUpByAddress', request.ip);
    response.status(201).json(toSignInResult(await signUp(database, input, getNow())));
  });

  router.post('/auth/login', async (request, response) => {
    const input = signInInputSchema.parse(request.body);
    const session = await limitPasswordAttempts(database, request, input.email, () =>
      signIn(database, input, getNow()),
    );
    response.json(toSignInResult(session));
  });

  router.post('/auth/invite-redeem', async (request, response) => {
    const input = inviteRedemptionInputSchema.parse(request.body);
    await consumeRateLimit(database, 'signInByAddress', request.ip);
    response.json(toSignInResult(await redeemInvite(database, input, getNow())));
  });

  router.post('/auth/logout', async (request, response) => {
    await deleteSession(database, getSession(request).token);
    clearSessionCookie(response);
    response.status(204).end();
  });

  router.get('/me', requireUser, async (request, response) => {
    await extendSession(database, getSession(request));
    response.json(toProfile(getActor(request), settings.publicUrl));
  });

  router.patch('/me', requireUser, async (request, response) => {
    const actor = await updateProfile(database, getActor(request), profilePatchSchema.parse(request.body));
    response.json(toProfile(actor, settings.publicUrl));
  });

  return router;
}
