import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import type { Knex } from 'knex';
import { ValidationError } from '../../errors';
import type { Settings } from '../../settings';
import type { Actor } from '../auth/Actor';
import type { Session } from '../auth/sessions';
import { hashToken } from '../auth/tokens';
import { lockCompany } from '../companies/companies';
import { enqueueMail } from '../mail/enqueueMail';
import { assertCanBeActive } from '../users/crewRules';
import { ACCOUNT_MAIL_TEXT } from './accountMail';

/** A mismatch is a 422, since clients treat a 401 as the end of the session. */
export async function assertCurrentPassword(database: Knex, actor: Actor, currentPassword: string): Promise<void> {
  const user = await database('users').where({ id: actor.userId }).first('passwordHash');
  if (user?.passwordHash && (await verifyPassword(user.passwordHash, currentPassword))) return;
  throw new ValidationError('password_incorrect', `currentPassword does not match that of user ${actor.userId}`);
}

/** Tells the previous address, and invalidates any reset link that was sent to it. */
export async function changeEmail(
  trx: Knex.Transaction,
  actor: Actor,
  email: string,
  settings: Settings,
): Promise<void> {
  const { userId, role, language } = actor;
  if (email === actor.email) return;

  await assertCanBeActive(trx, await lockCompany(trx, actor.companyId), { id: userId, role, email });
  await trx('users').where({ id: userId }).update({ email });
  await trx('passwordResets').where({ userId }).delete();
  const text = ACCOUNT_MAIL_TEXT[language].emailChanged(email, settings.operatorEmail);
  await enqueueMail(trx, { to: actor.email, language, ...text });
}

/** Ends every session of the user except the given one. */
export async function changePassword(
  trx: Knex.Transaction,
  { actor, token }: Session,
  password: string,
  settings: Settings,
): Promise<void> {
  const { userId, email, language } = actor;
  const passwordHash = await hashPassword(password);
  await trx('users').where({ id: userId }).update({ passwordHash });
  await trx('sessions').where({ userId }).whereNot('tokenHash', hashToken(token)).delete();
  await trx('passwordResets').where({ userId }).delete();
  await enqueueMail(trx, { to: email, language, ...ACCOUNT_MAIL_TEXT[language].passwordChanged(settings.publicUrl) });
}
