import { getLocalDate } from '@finish-tally/core/calendar';
import type { Knex } from 'knex';
import type { WorkerProblem } from './payBlockers';
import type { PayScope } from './PayScope';

async function listScheduleWarnings(database: Knex, scope: PayScope, now: Date): Promise<WorkerProblem[]> {
  const assignments = await database('assignments')
    .whereIn('userId', scope.userIds)
    .whereBetween('date', [scope.from, scope.to])
    .where('date', '<=', getLocalDate(now, scope.timeZone))
    .whereNotExists(database('laborCosts').whereRaw('user_id = assignments.user_id and date = assignments.date'))
    .distinctOn('date', 'userId')
    .orderBy(['date', 'userId', 'startTime'])
    .select<{ userId: string; projectId: string; date: string }[]>('userId', 'projectId', 'date');
  return assignments.map(({ userId, projectId, date }) => ({
    userId,
    type: 'scheduled_day_without_hours',
    date,
    path: `/time-entries/new?userId=${userId}&projectId=${projectId}&date=${date}`,
  }));
}

async function listCorrectionWarnings(database: Knex, scope: PayScope): Promise<WorkerProblem[]> {
  const requests = await database('correctionRequests')
    .where({ companyId: scope.companyId, status: 'pending' })
    .whereIn('userId', scope.userIds)
    .where('clockOut', '>', scope.start)
    .where('clockIn', '<', scope.end)
    .orderBy('clockIn');
  return requests.map(({ id, userId, clockIn }) => ({
    userId,
    type: 'pending_correction',
    date: getLocalDate(clockIn, scope.timeZone),
    path: `/time-fixes/${id}`,
  }));
}

/** Covers those who can have entries queued on a phone: active workers who have signed in. */
async function listSyncWarnings(database: Knex, { userIds, to, end }: PayScope, now: Date): Promise<WorkerProblem[]> {
  if (now.toISOString() < end) return [];
  const workerIds = await database('users')
    .whereIn('id', userIds)
    .where({ role: 'worker', active: true })
    .whereNotNull('passwordHash')
    .whereRaw('coalesce(last_synced_at, created_at) < ?', [end])
    .pluck('id');
  return workerIds.map((userId) => ({
    userId,
    type: 'phone_not_synced',
    date: to,
    path: `/crew/${userId}/time-log?date=${to}`,
  }));
}

/** Lists the signs that hours may be missing or about to change. */
export async function listPayWarnings(database: Knex, scope: PayScope, now: Date): Promise<WorkerProblem[]> {
  return [
    ...(await listCorrectionWarnings(database, scope)),
    ...(await listScheduleWarnings(database, scope, now)),
    ...(await listSyncWarnings(database, scope, now)),
  ];
}
