import type { Profile, ProfilePatch } from '@finish-tally/core/schemas/auth';
import type { Knex } from 'knex';
import type { Actor } from './Actor';

export function toProfile(actor: Actor, publicUrl: string): Profile {
  const { userId, companyId, role, name, email, language, company } = actor;
  return {
    user: { id: userId, companyId, role, name, email, language, active: !actor.deactivatedAt },
    company,
    publicUrl,
  };
}

export async function updateProfile(
  database: Knex,
  actor: Actor,
  patch: ProfilePatch & { name?: string },
): Promise<Actor> {
  await database('users').where({ id: actor.userId }).update(patch);
  return { ...actor, ...patch };
}
