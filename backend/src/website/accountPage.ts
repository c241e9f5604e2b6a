import type { Request, Response } from 'express';
import type { Knex } from 'knex';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { getActor } from '../middleware/authentication';
import { limitPasswordAttempts } from '../middleware/rateLimits';
import { assertCurrentPassword } from '../services/accounts/credentials';
import { getPlanSummary } from '../services/plans/getPlanSummary';
import type { PageHandler } from './handleForm';
import { sendPage } from './sendPage';

const noticeSchema = z.enum(['profileSaved', 'emailChanged', 'passwordChanged', 'planChosen', 'planCanceled']);

export function createAccountPageHandler({ database, settings }: Dependencies): PageHandler {
  return async (request, response) => {
    const actor = getActor(request);
    sendPage(request, response, 'account', {
      plan: actor.role === 'worker' ? null : await getPlanSummary(database, actor, settings),
      notice: noticeSchema.safeParse(request.query.notice).data,
      operatorEmail: settings.operatorEmail,
    });
  };
}

export function redirectToAccount(response: Response, notice: z.infer<typeof noticeSchema>): void {
  response.redirect(303, `/account?notice=${notice}`);
}

/** Checks the caller's password within the sign-in limits, so that a session cannot be used to guess it. */
export function confirmPassword(database: Knex, request: Request, currentPassword: string): Promise<void> {
  const actor = getActor(request);
  return limitPasswordAttempts(database, request, actor.email, () =>
    assertCurrentPassword(database, actor, currentPassword),
  );
}
