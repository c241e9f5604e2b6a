import { getToday } from '@finish-tally/backend/services/auth/Actor';
import { issuePayRun } from '@finish-tally/backend/services/payStatements/issuePayStatements';
import { addDays, countDaysBetween } from '@finish-tally/core/calendar';
import { getLastWeek } from '@finish-tally/core/payroll/payPeriods';
import { backdateActor, type SeedContext } from './SeedContext';

const ISSUED_WEEK_COUNT = 4;

/** Issues each earlier week on the Monday after it, and leaves last week to be issued. */
export async function seedPayroll({ trx, actors }: SeedContext): Promise<void> {
  const { maria, luis, dana, sam, kim, joe } = actors;
  const userIds = [luis, dana, sam, kim, joe].map(({ userId }) => userId);
  const today = getToday(maria);
  const lastWeek = getLastWeek(today, maria.company.weekStart);

  for (let weeksEarlier = ISSUED_WEEK_COUNT; weeksEarlier > 0; weeksEarlier--) {
    const periodEnd = addDays(lastWeek.to, -7 * weeksEarlier);
    await issuePayRun(trx, backdateActor(maria, countDaysBetween(periodEnd, today) - 1), {
      periodStart: addDays(periodEnd, -6),
      periodEnd,
      payees: userIds.map((userId) => ({ userId })),
    });
  }
  await trx('users').whereIn('id', userIds).update({ lastSyncedAt: maria.now.toISOString() });
}
