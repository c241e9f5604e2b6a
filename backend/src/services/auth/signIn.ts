import type { InviteRedemptionInput, SignInInput } from '@finish-tally/core/schemas/auth';
import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import type { Knex } from 'knex';
import { UnauthorizedError, ValidationError } from '../../errors';
import type { UserRow } from '../../models/user';
import type { Actor } from './Actor';
import { createSession, getActorByUserId, type Session } from './sessions';

/** An email is unique only among the active users who have a password. */
export function findUserWithPassword(database: Knex, email: string): Promise<UserRow | undefined> {
  return database('users').where({ email, deactivatedAt: null }).whereNotNull('passwordHash').first();
}

export async function signIn(database: Knex, { email, password }: SignInInput, now: Date): Promise<Session> {
  const user = await findUserWithPassword(database, email);
  if (user?.passwordHash && (await verifyPassword(user.passwordHash, password))) {
    return createSession(database, user.id, now);
  }

  // An unknown email costs one hash too, so that the response time does not reveal which emails have accounts.
  if (!user) await hashPassword(password);
  throw new UnauthorizedError('invalid_credentials', 'No active user has this email and password');
}

/** Throws unless `inviteCode` can still be redeemed. */
async function lockInvitedUser(trx: Knex.Transaction, inviteCode: string, now: Date): Promise<UserRow> {
  const user = await trx('users').where({ inviteCode, active: true, passwordHash: null }).forUpdate().first();
  if (!user?.inviteExpiresAt) throw new ValidationError('invite_invalid', 'inviteCode is unknown or already used');
  if (user.inviteExpiresAt <= now.toISOString()) {
    throw new ValidationError('invite_expired', `inviteCode expired at ${user.inviteExpiresAt}`);
  }
  return user;
}

/** Returns the user whom `inviteCode` would sign in, without using the code up. */
export function getInvitedActor(database: Knex, inviteCode: string, now: Date): Promise<Actor> {
  return database.transaction(async (trx) => {
    const user = await lockInvitedUser(trx, inviteCode, now);
    return getActorByUserId(trx, user.id, now);
  });
}

export async function redeemInvite(database: Knex, input: InviteRedemptionInput, now: Date): Promise<Session> {
  const passwordHash = await hashPassword(input.password);

  return database.transaction(async (trx) => {
    const user = await lockInvitedUser(trx, input.inviteCode, now);
    await trx('users')
      .where({ id: user.id })
      .update({ passwordHash, inviteCode: null, inviteExpiresAt: null, language: input.language });
    return createSession(trx, user.id, now);
  });
}
