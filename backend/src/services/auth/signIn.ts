import type { InviteRedemptionInput, SignInInput } from '@finish-tally/core/schemas/auth';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import type { Knex } from 'knex';
import { UnauthorizedError, ValidationError } from '../../errors';
import { createSession, type Session } from './sessions';

export async function signIn(database: Knex, { email, password }: SignInInput, now: Date): Promise<Session> {
  const user = await database('users').where({ email, deactivatedAt: null }).whereNotNull('passwordHash').first();
  if (user?.passwordHash && (await verifyPassword(user.passwordHash, password))) {
    return createSession(database, user.id, now);
  }

  // An unknown email costs one hash too, so that the response time does not reveal which emails have accounts.
  if (!user) await hashPassword(password);
  throw new UnauthorizedError('invalid_credentials', 'No active user has this email and password');
}

export async function redeemInvite(database: Knex, input: InviteRedemptionInput, now: Date): Promise<Session> {
  const passwordHash = await hashPassword(input.password);

  return database.transaction(async (trx) => {
    const user = await trx('users')
      .where({ inviteCode: input.inviteCode, active: true, passwordHash: null })
      .forUpdate()
      .first();
    if (!user?.inviteExpiresAt) throw new ValidationError('invite_invalid', 'inviteCode is unknown or already used');
    if (user.inviteExpiresAt <= now.toISOString()) {
      throw new ValidationError('invite_expired', `inviteCode expired at ${user.inviteExpiresAt}`);
    }

    await trx('users')
      .where({ id: user.id })
      .update({ passwordHash, inviteCode: null, inviteExpiresAt: null, language: input.language });
    return createSession(trx, user.id, now);
  });
}
