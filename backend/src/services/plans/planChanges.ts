import { randomUUID } from 'node:crypto';
import type { LocalDate } from '@finish-tally/core/calendar';
import { formatMoney } from '@finish-tally/core/formatting';
import type { PlanStatus } from '@finish-tally/core/schemas/company';
import type { Knex } from 'knex';
import type { PlanOrderRow } from '../../models/plan';
import type { Settings } from '../../settings';
import type { Actor } from '../auth/Actor';
import { lockCompany } from '../companies/companies';
import { enqueueOperatorMail, enqueuePlanMail } from './planMail';
import { getTrialEnd } from './trial';

/** Any status but `active` ends the current order. `lastTrialDate` moves the end of the trial. */
export async function setPlanStatus(
  trx: Knex.Transaction,
  { companyId, company, now }: Actor,
  planStatus: PlanStatus,
  lastTrialDate?: LocalDate,
): Promise<void> {
  const trialEndsAt = lastTrialDate ? getTrialEnd(lastTrialDate, company.timeZone) : company.trialEndsAt;
  await trx('companies').where({ id: companyId }).update({ planStatus, trialEndsAt });
  if (planStatus !== 'active') {
    await trx('planOrders').where({ companyId, endedAt: null }).update({ endedAt: now.toISOString() });
  }
}

/** Choosing a plan that is already active changes nothing, so a repeated form submission orders once. */
export async function choosePlan(trx: Knex.Transaction, owner: Actor, settings: Settings): Promise<void> {
  const { planStatus, workerLimit } = await lockCompany(trx, owner.companyId);
  if (planStatus === 'active') return;

  const order: PlanOrderRow = {
    id: randomUUID(),
    companyId: owner.companyId,
    orderedBy: owner.userId,
    monthlyPriceCents: settings.planPriceCents,
    workerLimit,
    orderedAt: owner.now.toISOString(),
    endedAt: null,
  };
  await trx('planOrders').insert(order);
  await setPlanStatus(trx, owner, 'active');
  await enqueuePlanMail(trx, settings, owner, 'chosen');
  await enqueueOperatorMail(trx, settings, owner, {
    subject: 'Plan ordered',
    paragraphs: [
      `Bill ${formatMoney(order.monthlyPriceCents)} a month for up to ${workerLimit} workers.`,
      `Order id: ${order.id}`,
    ],
  });
}

/** Returns the company to its trial, which counts as lapsed if it has ended. */
export async function cancelPlan(trx: Knex.Transaction, owner: Actor, settings: Settings): Promise<void> {
  const { planStatus } = await lockCompany(trx, owner.companyId);
  if (planStatus !== 'active') return;

  await setPlanStatus(trx, owner, 'trial');
  await enqueuePlanMail(trx, settings, owner, 'canceled');
  await enqueueOperatorMail(trx, settings, owner, {
    subject: 'Plan canceled',
    paragraphs: ['Stop billing this company.'],
  });
}
