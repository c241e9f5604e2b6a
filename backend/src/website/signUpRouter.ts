import { signUpInputSchema } from '@finish-tally/core/schemas/auth';
import { timeZoneSchema } from '@finish-tally/core/schemas/company';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { consumeRateLimit } from '../middleware/rateLimits';
import { setSessionCookie } from '../middleware/sessionCookie';
import { signUp } from '../services/auth/signUp';
import { TRIAL_DAY_COUNT, WORKER_LIMIT } from '../services/plans/trial';
import { handleForm, type PageHandler } from './handleForm';
import { getPageLanguage, PAGE_TEXT } from './pageLanguage';
import { sendPage } from './sendPage';
import { STATES } from './states';

const signUpFormSchema = signUpInputSchema.extend({
  state: z
    .string()
    .transform((stateName) => STATES.find(({ name }) => name === stateName))
    .nonoptional(),
  // Empty without JavaScript, and UTC in a browser that hides its zone. The state's zone then applies.
  timeZone: timeZoneSchema
    .refine((timeZone) => timeZone !== 'UTC')
    .nullable()
    .catch(null),
});

const showSignUpPage: PageHandler = (request, response) =>
  sendPage(request, response, 'signUp', { states: STATES, trialDayCount: TRIAL_DAY_COUNT });

/** The home page and the sign-up form that it leads to. */
export function createSignUpRouter({ database, settings, getNow }: Dependencies): Router {
  const router = Router();

  router.get('/', (request, response) => {
    sendPage(request, response, 'home', {
      language: 'en',
      text: PAGE_TEXT.en,
      priceCents: settings.planPriceCents,
      operatorEmail: settings.operatorEmail,
      trialDayCount: TRIAL_DAY_COUNT,
      workerLimit: WORKER_LIMIT,
    });
  });

  router.get('/sign-up', showSignUpPage);
  router.post(
    '/sign-up',
    handleForm(settings, showSignUpPage, async (request, response) => {
      const { state, timeZone, ...fields } = signUpFormSchema.parse(request.body);
      await consumeRateLimit(database, 'signUpByAddress', request.ip);
      const input = {
        ...fields,
        timeZone: timeZone ?? state.timeZone,
        overtimeRule: state.overtimeRule,
        language: getPageLanguage(request),
      };
      const { token } = await signUp(database, input, getNow());
      setSessionCookie(response, token, settings.publicUrl);
      response.redirect(303, '/app');
    }),
  );

  return router;
}
