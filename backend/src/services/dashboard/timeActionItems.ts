import { getLocalDate, getWeekRange, toIsoString } from '@finish-tally/core/calendar';
import { MAX_SHIFT_MS } from '@finish-tally/core/clockLimits';
import type { CorrectionRequest } from '@finish-tally/core/schemas/correctionRequest';
import type { ActionItem } from '@finish-tally/core/schemas/dashboard';
import type { Knex } from 'knex';
import { getToday, type Actor } from '../auth/Actor';
import { getCompanyRow } from '../companies/companies';
import { selectEntries, type UnpricedEntry } from '../timeEntries/timeEntryQueries';

/** Further items of a type appear as the first ones are resolved. */
const MAX_ITEMS_PER_TYPE = 20;

export async function listShiftItems(database: Knex, actor: Actor): Promise<ActionItem[]> {
  const overdueClockIn = toIsoString(actor.now.getTime() - MAX_SHIFT_MS);
  const shifts = await selectEntries(database, actor)
    .whereNull('deletedAt')
    .whereRaw('((clock_out is null and clock_in < ?) or needs_review)', [overdueClockIn])
    .orderByRaw('clock_out is not null')
    .limit(MAX_ITEMS_PER_TYPE)
    .select<UnpricedEntry[]>()
    .options({ name: 'listShiftItems' });

  return shifts.map((entry) => ({
    type: entry.clockOut === null ? 'long_shift' : 'unconfirmed_shift',
    path: `/time-entries/${entry.id}`,
    subject: entry.userName,
    instant: entry.clockIn,
  }));
}

export async function listCorrectionItems(database: Knex, actor: Actor): Promise<ActionItem[]> {
  const requests = await database('correctionRequests')
    .join('users', 'users.id', 'correctionRequests.userId')
    .where('correctionRequests.companyId', actor.companyId)
    // A prepared statement can use a partial index only if the condition is a literal.
    .whereRaw("status = 'pending'")
    .orderByRaw('correction_requests.created_at desc, correction_requests.id desc')
    .limit(MAX_ITEMS_PER_TYPE)
    .select<Pick<CorrectionRequest, 'id' | 'userName' | 'clockIn'>[]>(
      'correctionRequests.id',
      'name as userName',
      'clockIn',
    )
    .options({ name: 'listCorrectionItems' });
  return requests.map(({ id, userName, clockIn }) => ({
    type: 'correction_request',
    path: `/time-fixes/${id}`,
    subject: userName,
    instant: clockIn,
  }));
}

/** Lists each person who has unpriced time, and each active worker who has no rate for today. */
export async function listMissingRateItems(database: Knex, actor: Actor): Promise<ActionItem[]> {
  const { companyId } = actor;
  const unpricedUserIds = database('laborCosts').where({ companyId, costCents: null }).select('userId');
  const currentRates = database('payRates')
    .whereRaw('user_id = users.id')
    .where('effectiveFrom', '<=', getToday(actor));
  const users = await database('users')
    .where({ companyId })
    .where((query) => {
      query.where({ role: 'worker', active: true }).whereNotExists(currentRates).orWhereIn('id', unpricedUserIds);
    })
    .orderBy('name')
    .select('id', 'name')
    .options({ name: 'listMissingRateItems' });
  return users.map((user) => ({ type: 'rate_needed', path: `/crew/${user.id}/rate`, subject: user.name }));
}

/** Hours worked in the first week before sign-up count toward that week's overtime, so the office is asked for them. */
export async function listEarlierHoursItems(database: Knex, actor: Actor): Promise<ActionItem[]> {
  const { id: companyId, createdAt, timeZone, weekStart } = await getCompanyRow(database, actor.companyId);
  const signUpDate = getLocalDate(createdAt, timeZone);
  const { from } = getWeekRange(getToday(actor), weekStart);
  if (signUpDate <= from) return [];

  const firstWorker = await database('users').where({ companyId, role: 'worker' }).first('id');
  const earlierCost = await database('laborCosts').where({ companyId }).where('date', '<', signUpDate).first('date');
  return firstWorker && !earlierCost ? [{ type: 'earlier_hours', path: `/time-entries/new?date=${from}` }] : [];
}
