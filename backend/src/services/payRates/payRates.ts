import { randomUUID } from 'node:crypto';
import { getLocalDate, type LocalDate } from '@finish-tally/core/calendar';
import { findEffectiveRate } from '@finish-tally/core/pricing/workSegments';
import type { PayRate, PayRateHistory, PayRateInput, PayRatePatch } from '@finish-tally/core/schemas/payRate';
import type { Knex } from 'knex';
import { toSinglePage } from '../../database/fetchPage';
import { NotFoundError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { repriceLaborFromDate } from '../laborCosts/repriceLabor';
import { getUserRow, lockUser } from '../users/userQueries';

const PAY_RATE_COLUMNS = ['id', 'userId', 'hourlyRateCents', 'billRateCents', 'effectiveFrom'] as const;

/** Newest first. */
export async function listPayRates(database: Knex, actor: Actor, userId: string): Promise<PayRate[]> {
  await getUserRow(database, actor.companyId, userId);
  return database('payRates')
    .where({ userId })
    .orderBy('effectiveFrom', 'desc')
    .select(...PAY_RATE_COLUMNS);
}

async function findFirstUnpricedDate(
  database: Knex,
  actor: Actor,
  userId: string,
  rates: PayRate[],
): Promise<LocalDate | null> {
  const { companyId, company } = actor;
  const unpricedCost = await database('laborCosts')
    .where({ companyId, userId, costCents: null })
    .orderBy('date')
    .first('date');
  if (unpricedCost) return unpricedCost.date;

  // An open entry has no stored cost.
  const openEntry = await database('timeEntries')
    .where({ companyId, userId, clockOut: null, deletedAt: null })
    .first('clockIn');
  if (!openEntry) return null;
  const date = getLocalDate(openEntry.clockIn, company.timeZone);
  return findEffectiveRate(rates, date) ? null : date;
}

export async function getPayRateHistory(database: Knex, actor: Actor, userId: string): Promise<PayRateHistory> {
  const rates = await listPayRates(database, actor, userId);
  return { ...toSinglePage(rates), firstUnpricedDate: await findFirstUnpricedDate(database, actor, userId, rates) };
}

export async function getPayRate(database: Knex, { companyId }: Actor, id: string): Promise<PayRate> {
  const rate = await database('payRates')
    .where({ companyId, id })
    .first(...PAY_RATE_COLUMNS);
  if (!rate) throw new NotFoundError('Pay rate', id);
  return rate;
}

/** Locks the rate's worker, then reads the rate again, since it may have changed while the lock was awaited. */
async function lockPayRate(trx: Knex.Transaction, actor: Actor, id: string): Promise<PayRate> {
  await lockUser(trx, actor.companyId, (await getPayRate(trx, actor, id)).userId);
  return getPayRate(trx, actor, id);
}

/** A worker has one rate for each effective date, so a second rate on a date replaces the first. */
export async function createPayRate(
  trx: Knex.Transaction,
  actor: Actor,
  userId: string,
  input: PayRateInput,
): Promise<PayRate> {
  const { id = randomUUID(), effectiveFrom, ...amounts } = input;
  const user = await lockUser(trx, actor.companyId, userId);
  const isRetry = await trx('payRates').where({ id }).first('id');
  if (isRetry) return getPayRate(trx, actor, id);

  await trx('payRates')
    .insert({ id, companyId: actor.companyId, userId, effectiveFrom, ...amounts })
    .onConflict(['userId', 'effectiveFrom'])
    .merge({ id, ...amounts });
  await repriceLaborFromDate(trx, user.id, effectiveFrom);
  return getPayRate(trx, actor, id);
}

export async function updatePayRate(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  patch: PayRatePatch,
): Promise<PayRate> {
  const rate = await lockPayRate(trx, actor, id);
  const { effectiveFrom = rate.effectiveFrom } = patch;

  await trx('payRates')
    .where({ id })
    .update({ ...patch, effectiveFrom });
  await repriceLaborFromDate(trx, rate.userId, effectiveFrom < rate.effectiveFrom ? effectiveFrom : rate.effectiveFrom);
  return getPayRate(trx, actor, id);
}

export async function deletePayRate(trx: Knex.Transaction, actor: Actor, id: string): Promise<void> {
  const rate = await lockPayRate(trx, actor, id);
  await trx('payRates').where({ id }).delete();
  await repriceLaborFromDate(trx, rate.userId, rate.effectiveFrom);
}
