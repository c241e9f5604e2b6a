import type { ClockEntry, TimeEntryUpload } from '@finish-tally/core/schemas/timeEntry';
import type { Knex } from 'knex';
import { NotFoundError } from '../../errors';
import type { TimeEntryRow } from '../../models/timeEntry';
import type { Actor } from '../auth/Actor';
import { insertCorrectionRequest } from '../corrections/createCorrectionRequest';
import { repriceLabor } from '../laborCosts/repriceLabor';
import { lockUser } from '../users/userQueries';
import { getClockEntry } from './clockEntries';
import { assertEndAfterStart, createOverlapError, listOverlappingEntries, type ClosedInterval } from './timeEntryRules';
import { assertDeviceClockPlausible, assertNewUploadAllowed, isReviewNeeded } from './uploadRules';

/** An entry that another phone left open is no obstacle: its own clock-out is checked when it arrives. */
async function findClosedOverlap(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  interval: ClosedInterval,
): Promise<ClockEntry | undefined> {
  const entries = await listOverlappingEntries(trx, { ...interval, id, userId: actor.userId }, actor.now);
  return entries.find((entry) => entry.clockOut !== null);
}

async function insertEntry(trx: Knex.Transaction, actor: Actor, upload: TimeEntryUpload): Promise<void> {
  await assertNewUploadAllowed(trx, actor, upload);
  const { companyId, userId } = actor;
  const row = { ...upload, companyId, userId, syncedAt: actor.now.toISOString() };
  if (!upload.clockOut) {
    await trx('timeEntries').insert({ ...row, needsReview: false });
    return;
  }

  const interval = { clockIn: upload.clockIn, clockOut: upload.clockOut };
  assertEndAfterStart(interval);
  const overlappingEntry = await findClosedOverlap(trx, actor, upload.id, interval);
  if (overlappingEntry) throw createOverlapError(overlappingEntry);

  await trx('timeEntries').insert({ ...row, needsReview: isReviewNeeded(actor, upload, interval) });
  await repriceLabor(trx, userId, interval.clockIn, interval.clockOut);
}

/** A clock-out is never refused for an overlap, which would leave the worker on the clock: the office decides. */
async function closeEntry(
  trx: Knex.Transaction,
  actor: Actor,
  entry: TimeEntryRow,
  upload: TimeEntryUpload,
  clockOut: string,
): Promise<void> {
  const { id, projectId, clockIn } = entry;
  const interval = { clockIn, clockOut };
  assertEndAfterStart(interval);

  if (await findClosedOverlap(trx, actor, id, interval)) {
    await trx('timeEntries').where({ id }).update({ clockOut, deletedAt: actor.now.toISOString() });
    await insertCorrectionRequest(trx, actor, { ...interval, id, projectId, reason: upload.note, isFromOverlap: true });
    return;
  }

  const needsReview = isReviewNeeded(actor, upload, interval);
  await trx('timeEntries').where({ id }).update({ clockOut, needsReview, endedForLunch: upload.endedForLunch });
  await repriceLabor(trx, actor.userId, clockIn, clockOut);
}

/** Coordinates are filled in once, and the note stays as the office left it. */
function getMissingDetails(entry: TimeEntryRow, upload: TimeEntryUpload): Partial<TimeEntryRow> {
  const { inLat, inLng, locAccuracyM, outLat, outLng, outAccuracyM, note } = upload;
  return {
    ...(entry.inLat === null && { inLat, inLng, locAccuracyM }),
    ...(entry.outLat === null && { outLat, outLng, outAccuracyM }),
    ...(!entry.isNoteEdited && { note }),
  };
}

/**
 * Stores the clock's latest state of an entry. For a known id it only adds what is missing, so a retry
 * can never reopen an entry, recreate a deleted one or undo an office edit.
 */
export async function uploadTimeEntry(
  trx: Knex.Transaction,
  actor: Actor,
  upload: TimeEntryUpload,
): Promise<ClockEntry> {
  const { id } = upload;
  assertDeviceClockPlausible(upload, actor.now);
  await lockUser(trx, actor.companyId, actor.userId);

  const entry = await trx('timeEntries').where({ id }).first();
  if (!entry) {
    await insertEntry(trx, actor, upload);
    return getClockEntry(trx, actor, id);
  }
  if (entry.userId !== actor.userId) throw new NotFoundError('TimeEntry', id);

  if (entry.deletedAt === null) {
    await trx('timeEntries')
      .where({ id })
      .update({ ...getMissingDetails(entry, upload), syncedAt: actor.now.toISOString() });
    if (entry.clockOut === null && upload.clockOut) await closeEntry(trx, actor, entry, upload, upload.clockOut);
  }
  return getClockEntry(trx, actor, id);
}
