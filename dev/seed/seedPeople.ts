import { getToday, type Actor } from '@finish-tally/backend/services/auth/Actor';
import { getActorByUserId } from '@finish-tally/backend/services/auth/sessions';
import { redeemInvite } from '@finish-tally/backend/services/auth/signIn';
import { signUp } from '@finish-tally/backend/services/auth/signUp';
import { createPayRate } from '@finish-tally/backend/services/payRates/payRates';
import { inviteUser } from '@finish-tally/backend/services/users/invites';
import { addDays, DAY_MS } from '@finish-tally/core/calendar';
import type { Knex } from 'knex';
import { TEST_LOGIN_EMAILS, TEST_LOGIN_PASSWORD } from '../testLogins';
import type { SeedContext } from './SeedContext';

const COMPANY_AGE_DAYS = 75;

async function seedOwner(trx: Knex.Transaction, timeZone: string, now: Date): Promise<Actor> {
  const account = { name: 'Maria Santos', email: TEST_LOGIN_EMAILS.owner, password: TEST_LOGIN_PASSWORD };
  const { actor } = await signUp(
    trx,
    { ...account, companyName: 'Brightside Painting', timeZone, weekStart: 1, overtimeRule: 'federal' },
    new Date(now.getTime() - COMPANY_AGE_DAYS * DAY_MS),
  );
  await trx('companies').where({ id: actor.companyId }).update({
    planStatus: 'active',
    address: '27 Canal St, Dayton, OH 45402',
    phone: '(937) 555-0142',
    licenseNumber: 'PC-48213',
    defaultTerms: 'Paint and materials are included. 30% is due at the start, and the rest when the work is done.',
    paymentInstructions: 'Make checks payable to Brightside Painting.',
    nextProposalNumber: 211,
    nextInvoiceNumber: 1038,
  });
  return getActorByUserId(trx, actor.userId, now);
}

export async function seedPeople(trx: Knex.Transaction, timeZone: string, now: Date): Promise<SeedContext['actors']> {
  const maria = await seedOwner(trx, timeZone, now);

  async function addRate(userId: string, hourlyRateCents: number, daysAgo: number): Promise<void> {
    await createPayRate(trx, maria, userId, {
      hourlyRateCents,
      billRateCents: hourlyRateCents * 2.5,
      effectiveFrom: addDays(getToday(maria), -daysAgo),
    });
  }

  async function addUser(name: string, email: string, hourlyRateCents?: number): Promise<Actor> {
    const { id, inviteCode } = await inviteUser(trx, maria, {
      name,
      email,
      role: hourlyRateCents ? 'worker' : 'office',
    });
    if (hourlyRateCents) await addRate(id, hourlyRateCents, COMPANY_AGE_DAYS);
    return (await redeemInvite(trx, { inviteCode: inviteCode ?? '', password: TEST_LOGIN_PASSWORD }, now)).actor;
  }

  const actors = {
    maria,
    pat: await addUser('Pat Nguyen', TEST_LOGIN_EMAILS.office),
    luis: await addUser('Luis Ortega', TEST_LOGIN_EMAILS.worker, 2200),
    dana: await addUser('Dana Reed', 'dana@example.com', 2800),
    sam: await addUser('Sam Patel', 'sam@example.com', 2200),
    kim: await addUser('Kim Tran', 'kim@example.com', 2400),
    joe: await addUser('Joe Banks', 'joe@example.com', 2000),
  };
  await addRate(actors.luis.userId, 2400, 16);
  await inviteUser(trx, maria, {
    name: 'Ana María López Ruiz',
    email: 'ana@example.com',
    role: 'worker',
    hourlyRateCents: 2100,
  });
  return actors;
}
