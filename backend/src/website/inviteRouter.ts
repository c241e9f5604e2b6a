import { formatInviteCode } from '@finish-tally/core/inviteCode';
import { inviteRedemptionInputSchema } from '@finish-tally/core/schemas/auth';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { consumeRateLimit } from '../middleware/rateLimits';
import { setSessionCookie } from '../middleware/sessionCookie';
import { getInvitedActor, redeemInvite } from '../services/auth/signIn';
import { handleForm, type PageHandler } from './handleForm';
import { getPageLanguage } from './pageLanguage';
import { sendPage } from './sendPage';

const inviteParamsSchema = inviteRedemptionInputSchema.pick({ inviteCode: true });
const passwordFormSchema = inviteRedemptionInputSchema.pick({ password: true });

export function createInviteRouter({ database, settings, getNow }: Dependencies): Router {
  const router = Router();
  const { iosAppUrl, androidAppUrl } = settings;

  const showInvitePage: PageHandler = async (request, response) => {
    const { inviteCode } = inviteParamsSchema.parse(request.params);
    // The page tells whether a code is valid, so it counts as an attempt to sign in.
    await consumeRateLimit(database, 'signInByAddress', request.ip);
    const invitee = await getInvitedActor(database, inviteCode, getNow());
    const formattedCode = formatInviteCode(inviteCode);
    sendPage(request, response, 'invite', { invitee, inviteCode, formattedCode, iosAppUrl, androidAppUrl });
  };

  router.get('/invite/:inviteCode', showInvitePage);
  router.post(
    '/invite/:inviteCode',
    handleForm(settings, showInvitePage, async (request, response) => {
      const input = {
        ...inviteParamsSchema.parse(request.params),
        ...passwordFormSchema.parse(request.body),
        language: getPageLanguage(request),
      };
      await consumeRateLimit(database, 'signInByAddress', request.ip);
      const { token } = await redeemInvite(database, input, getNow());
      setSessionCookie(response, token, settings.publicUrl);
      response.redirect(303, '/app');
    }),
  );

  return router;
}
