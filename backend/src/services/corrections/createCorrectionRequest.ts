import { randomUUID } from 'node:crypto';
import type { CorrectionRequest, CorrectionRequestInput } from '@finish-tally/core/schemas/correctionRequest';
import type { Knex } from 'knex';
import { ConflictError, NotFoundError } from '../../errors';
import type { CorrectionRequestRow } from '../../models/correctionRequest';
import type { Actor } from '../auth/Actor';
import { getClockEntry } from '../timeEntries/clockEntries';
import { toSnapshot } from '../timeEntries/timeEntryHistory';
import { assertTypedTimesValid } from '../timeEntries/timeEntryRules';
import { lockUser } from '../users/userQueries';
import { notifyCorrectionRequested } from './correctionNotifications';
import { getCorrectionRequest } from './correctionQueries';

type NewRequest = CorrectionRequestInput & { id: string } & Partial<
    Pick<CorrectionRequestRow, 'original' | 'isFromOverlap'>
  >;

export async function insertCorrectionRequest(
  trx: Knex.Transaction,
  actor: Actor,
  fields: NewRequest,
): Promise<CorrectionRequest> {
  const { companyId, userId, now } = actor;
  await trx('correctionRequests').insert({ ...fields, companyId, userId, createdAt: now.toISOString() });

  const request = await getCorrectionRequest(trx, actor, fields.id);
  await notifyCorrectionRequested(trx, actor, request);
  return request;
}

/** Requests a correction of the actor's own entry or, without `timeEntryId`, a missed shift. */
export async function createCorrectionRequest(
  trx: Knex.Transaction,
  actor: Actor,
  input: CorrectionRequestInput,
): Promise<CorrectionRequest> {
  const { id = randomUUID(), timeEntryId } = input;
  await lockUser(trx, actor.companyId, actor.userId);
  const isRetry = await trx('correctionRequests').where({ id }).first('id');
  if (isRetry) return getCorrectionRequest(trx, actor, id);

  assertTypedTimesValid(input, actor.now);
  if (!timeEntryId) return insertCorrectionRequest(trx, actor, { ...input, id });

  const entry = await getClockEntry(trx, actor, timeEntryId);
  if (entry.userId !== actor.userId) throw new NotFoundError('Time entry', timeEntryId);
  if (await trx('correctionRequests').where({ timeEntryId, status: 'pending' }).first('id')) {
    throw new ConflictError('correction_pending', `Time entry ${timeEntryId} already has a pending correction request`);
  }
  return insertCorrectionRequest(trx, actor, { ...input, id, original: toSnapshot(entry) });
}
