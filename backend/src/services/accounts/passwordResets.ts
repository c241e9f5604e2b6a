import { HOUR_MS, toIsoString } from '@finish-tally/core/calendar';
import type { Knex } from 'knex';
import { ValidationError } from '../../errors';
import type { PasswordResetRow } from '../../models/passwordReset';
import type { Settings } from '../../settings';
import type { Actor } from '../auth/Actor';
import { createSession, getActorByUserId, type Session } from '../auth/sessions';
import { findUserWithPassword } from '../auth/signIn';
import { generateToken, hashToken } from '../auth/tokens';
import { enqueueMail } from '../mail/enqueueMail';
import { ACCOUNT_MAIL_TEXT } from './accountMail';
import { changePassword } from './credentials';

const RESET_LIFETIME_MS = HOUR_MS;

/** Does nothing for an email without an account, and does not tell the caller so. */
export async function requestPasswordReset(
  trx: Knex.Transaction,
  email: string,
  now: Date,
  settings: Settings,
): Promise<void> {
  const user = await findUserWithPassword(trx, email);
  if (!user) return;

  const { id: userId, companyId, language } = user;
  const token = generateToken();
  const expiresAt = toIsoString(now.getTime() + RESET_LIFETIME_MS);
  const reset: PasswordResetRow = { userId, companyId, tokenHash: hashToken(token), expiresAt };
  await trx('passwordResets').insert(reset).onConflict('userId').merge();

  const resetUrl = `${settings.publicUrl}/reset-password/${token}?lang=${language}`;
  await enqueueMail(trx, { to: email, language, ...ACCOUNT_MAIL_TEXT[language].passwordReset(resetUrl) });
}

/** Returns the user of a valid link and leaves it valid, since mail scanners open links before their readers do. */
export async function getPasswordResetActor(database: Knex, token: string, now: Date): Promise<Actor> {
  // Within a transaction, the lock makes a concurrent use of the same link wait and then fail.
  const reset = await database('passwordResets')
    .where({ tokenHash: hashToken(token) })
    .where('expiresAt', '>', now)
    .forUpdate()
    .first();
  const actor = reset && (await getActorByUserId(database, reset.userId, now));
  if (actor && !actor.deactivatedAt) return actor;
  throw new ValidationError('reset_link_invalid', 'The password reset token is unknown, used or expired');
}

/** Uses the link up, signs every device out, and starts a new session. */
export async function resetPassword(
  trx: Knex.Transaction,
  input: { token: string; password: string },
  now: Date,
  settings: Settings,
): Promise<Session> {
  const { userId } = await getPasswordResetActor(trx, input.token, now);
  const session = await createSession(trx, userId, now);
  await changePassword(trx, session, input.password, settings);
  return session;
}
