import { randomInt, randomUUID } from 'node:crypto';
import { DAY_MS, getWeekRange, toIsoString } from '@finish-tally/core/calendar';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@finish-tally/core/inviteCode';
import type { User, UserInput } from '@finish-tally/core/schemas/user';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { UserRow } from '../../models/user';
import { getToday, type Actor } from '../auth/Actor';
import { lockCompany } from '../companies/companies';
import { createPayRate } from '../payRates/payRates';
import { assertCanBeActive } from './crewRules';
import { getUser, lockUser } from './userQueries';

const INVITE_LIFETIME_MS = 14 * DAY_MS;

export function generateInvite(now: Date): Pick<UserRow, 'inviteCode' | 'inviteExpiresAt'> {
  const characters = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  );
  return { inviteCode: characters.join(''), inviteExpiresAt: toIsoString(now.getTime() + INVITE_LIFETIME_MS) };
}

export async function inviteUser(trx: Knex.Transaction, actor: Actor, input: UserInput): Promise<User> {
  const { id = randomUUID(), hourlyRateCents, ...fields } = input;
  const { companyId, now } = actor;
  const company = await lockCompany(trx, companyId);
  const isRetry = await trx('users').where({ id }).first('id');
  if (isRetry) return getUser(trx, actor, id);

  await assertCanBeActive(trx, company, { id, ...fields });
  await trx('users').insert({ id, companyId, ...fields, ...generateInvite(now), createdAt: now.toISOString() });
  if (hourlyRateCents) {
    const effectiveFrom = getWeekRange(getToday(actor), company.weekStart).from;
    await createPayRate(trx, actor, id, { hourlyRateCents, effectiveFrom });
  }
  return getUser(trx, actor, id);
}

export async function reissueInvite(trx: Knex.Transaction, actor: Actor, userId: string): Promise<User> {
  const user = await lockUser(trx, actor.companyId, userId);
  if (user.passwordHash !== null)
    throw new ConflictError('invite_already_used', `User ${userId} already has a password`);
  if (!user.active) throw new ConflictError('user_deactivated', `User ${userId} is deactivated`);

  await trx('users').where({ id: userId }).update(generateInvite(actor.now));
  return getUser(trx, actor, userId);
}
