import type { User, UserPatch } from '@finish-tally/core/schemas/user';
import type { Knex } from 'knex';
import { ConflictError, ForbiddenError } from '../../errors';
import type { UserRow } from '../../models/user';
import type { Actor } from '../auth/Actor';
import { lockCompany } from '../companies/companies';
import { assertCanBeActive } from './crewRules';
import { generateInvite } from './invites';
import { getUser, lockUser } from './userQueries';

function assertNotOwner(user: UserRow): void {
  if (user.role === 'owner')
    throw new ForbiddenError('owner_fixed', 'The owner cannot be deactivated or given another role');
}

export async function updateUser(trx: Knex.Transaction, actor: Actor, userId: string, patch: UserPatch): Promise<User> {
  const company = await lockCompany(trx, actor.companyId);
  const user = await lockUser(trx, actor.companyId, userId);
  const { role = user.role, email = user.email } = patch;

  if (role !== user.role) assertNotOwner(user);
  // The email receives password resets, so changing it would hand over the account.
  if (email !== user.email && user.passwordHash !== null) {
    throw new ConflictError(
      'email_owned_by_user',
      `Only user ${userId} can change their email after redeeming the invite`,
    );
  }
  if (user.active) await assertCanBeActive(trx, company, { id: userId, role, email });

  await trx('users')
    .where({ id: userId })
    .update({ ...patch, role, email });
  return getUser(trx, actor, userId);
}

/** Keeps the user's entries, rates and statements. */
export async function deactivateUser(trx: Knex.Transaction, actor: Actor, userId: string): Promise<void> {
  assertNotOwner(await lockUser(trx, actor.companyId, userId));
  await trx('users')
    .where({ id: userId, active: true })
    .update({ deactivatedAt: actor.now.toISOString(), inviteCode: null, inviteExpiresAt: null });
}

export async function reactivateUser(trx: Knex.Transaction, actor: Actor, userId: string): Promise<User> {
  const company = await lockCompany(trx, actor.companyId);
  const user = await lockUser(trx, actor.companyId, userId);
  if (user.active) return getUser(trx, actor, userId);

  await assertCanBeActive(trx, company, user);
  const invite = user.passwordHash === null ? generateInvite(actor.now) : {};
  await trx('users')
    .where({ id: userId })
    .update({ deactivatedAt: null, ...invite });
  // A device that lost access at the deactivation does not regain it without the password.
  await trx('sessions').where({ userId }).delete();
  return getUser(trx, actor, userId);
}
