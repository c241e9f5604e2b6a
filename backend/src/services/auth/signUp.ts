import { randomUUID } from 'node:crypto';
import type { Language } from '@finish-tally/core/formatting';
import type { SignUpInput } from '@finish-tally/core/schemas/auth';
import { hash as hashPassword } from '@node-rs/argon2';
import type { Knex } from 'knex';
import { getInitialTrialEnd, WORKER_LIMIT } from '../plans/trial';
import { createSession, type Session } from './sessions';

/** The owner's language decides the initial name, which the office can change. */
const BUILT_IN_PROJECT_NAMES: Record<Language, string> = { en: 'Shop & travel', es: 'Taller y traslados' };

/** Creates a company with its owner and built-in project, and signs the owner in. */
export async function signUp(database: Knex, input: SignUpInput, now: Date): Promise<Session> {
  const { companyName, timeZone, weekStart, overtimeRule, name, email, language = 'en' } = input;
  const passwordHash = await hashPassword(input.password);
  const companyId = randomUUID();
  const userId = randomUUID();
  const createdAt = now.toISOString();
  const trialEndsAt = getInitialTrialEnd(now, timeZone);

  return database.transaction(async (trx) => {
    await trx('companies').insert({
      id: companyId,
      name: companyName,
      timeZone,
      weekStart,
      overtimeRule,
      trialEndsAt,
      workerLimit: WORKER_LIMIT,
      createdAt,
    });
    await trx('users').insert({ id: userId, companyId, role: 'owner', name, email, language, passwordHash, createdAt });
    await trx('projects').insert({
      id: randomUUID(),
      companyId,
      name: BUILT_IN_PROJECT_NAMES[language],
      isBuiltIn: true,
      createdAt,
    });
    return createSession(trx, userId, now);
  });
}
