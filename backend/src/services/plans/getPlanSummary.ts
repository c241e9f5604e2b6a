import { countDaysBetween, type LocalDate } from '@finish-tally/core/calendar';
import type { PlanStatus } from '@finish-tally/core/schemas/company';
import type { Knex } from 'knex';
import type { Settings } from '../../settings';
import { getToday, type Actor } from '../auth/Actor';
import { getLastTrialDate } from './trial';

interface PlanSummary {
  status: PlanStatus;
  /** The price of the current order, or else today's price. */
  monthlyPriceCents: number;
  lastTrialDate: LocalDate;
  /** 0 on the last day of the trial, and negative after it. */
  remainingTrialDayCount: number;
  /** Includes pending invites. */
  workerCount: number;
  workerLimit: number;
}

export async function getPlanSummary(database: Knex, actor: Actor, settings: Settings): Promise<PlanSummary> {
  const { companyId, company } = actor;
  const order = await database('planOrders').where({ companyId, endedAt: null }).first();
  const workerIds = await database('users').where({ companyId, role: 'worker', active: true }).pluck('id');
  const lastTrialDate = getLastTrialDate(company);
  return {
    status: company.planStatus,
    monthlyPriceCents: order?.monthlyPriceCents ?? settings.planPriceCents,
    lastTrialDate,
    remainingTrialDayCount: countDaysBetween(getToday(actor), lastTrialDate),
    workerCount: workerIds.length,
    workerLimit: company.workerLimit,
  };
}
