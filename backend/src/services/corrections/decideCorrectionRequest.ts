import type {
  CorrectionApproval,
  CorrectionDecline,
  CorrectionRequest,
} from '@finish-tally/core/schemas/correctionRequest';
import type { TimeEntryInput } from '@finish-tally/core/schemas/timeEntry';
import { pick } from 'es-toolkit/object';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { CorrectionRequestRow } from '../../models/correctionRequest';
import type { Actor } from '../auth/Actor';
import { applyEntryPatch, insertTypedEntry, lockEntry } from '../timeEntries/timeEntryWrites';
import { lockUser } from '../users/userQueries';
import { notifyCorrectionDecided } from './correctionNotifications';
import { getCorrectionRequest } from './correctionQueries';

type Decision = Partial<CorrectionRequestRow> & { status: 'approved' | 'declined' };

/** Locks the request's worker. Repeating a decision is a retry; reversing one is a conflict. */
async function lockRequest(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  status: Decision['status'],
): Promise<CorrectionRequest> {
  await lockUser(trx, actor.companyId, (await getCorrectionRequest(trx, actor, id)).userId);
  const request = await getCorrectionRequest(trx, actor, id);
  if (request.status !== 'pending' && request.status !== status) {
    throw new ConflictError('correction_decided', `Correction request ${id} is already ${request.status}`);
  }
  return request;
}

async function recordDecision(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  decision: Decision,
): Promise<CorrectionRequest> {
  await trx('correctionRequests')
    .where({ id })
    .update({ ...decision, decidedBy: actor.userId, decidedAt: actor.now.toISOString() });
  const request = await getCorrectionRequest(trx, actor, id);
  await notifyCorrectionDecided(trx, actor, request, decision.status);
  return request;
}

/** Resolves to the id of the corrected entry, or of a new one when there is no undeleted entry to correct. */
async function applyCorrection(
  trx: Knex.Transaction,
  actor: Actor,
  request: CorrectionRequest,
  times: TimeEntryInput,
): Promise<string> {
  const entry = request.timeEntryId ? await lockEntry(trx, actor, request.timeEntryId) : null;
  if (!entry || entry.deletedAt) return (await insertTypedEntry(trx, actor, request.userId, times)).id;
  await applyEntryPatch(trx, actor, entry, times);
  return entry.id;
}

export async function approveCorrectionRequest(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  approval: CorrectionApproval,
): Promise<CorrectionRequest> {
  const request = await lockRequest(trx, actor, id, 'approved');
  if (request.status === 'approved') return request;

  const { projectId = request.projectId, clockIn = request.clockIn, clockOut = request.clockOut } = approval;
  const timeEntryId = await applyCorrection(trx, actor, request, { projectId, clockIn, clockOut });
  const isAdjusted = projectId !== request.projectId || clockIn !== request.clockIn || clockOut !== request.clockOut;
  const requested = isAdjusted ? pick(request, ['projectName', 'clockIn', 'clockOut']) : null;
  return recordDecision(trx, actor, id, { ...approval, timeEntryId, requested, status: 'approved' });
}

export async function declineCorrectionRequest(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  decline: CorrectionDecline,
): Promise<CorrectionRequest> {
  const request = await lockRequest(trx, actor, id, 'declined');
  return request.status === 'declined' ? request : recordDecision(trx, actor, id, { ...decline, status: 'declined' });
}
