import type { ClockEntry, TimeEntryUpload } from '@finish-tally/core/schemas/timeEntry';
import type { Knex } from 'knex';
import { NotFoundError } from '../../errors';
import type { TimeEntryRow } from '../../models/timeEntry';
import type { Actor } from '../auth/Actor';
import { insertCorrectionRequest } from '../corrections/createCorrectionRequest';
import { repriceLabor } from '../laborCosts/repriceLabor';
import { lockUser } from '../users/userQueries';
import { getClockEntry, getClockEntryColumns } from './clockEntries';
import { insertClockIn } from './insertClockIn';
import { assertEndAfterStart, createOverlapError, listOverlappingEntries, type ClosedInterval } from './timeEntryRules';
import { assertDeviceClockPlausible, assertNewUploadAllowed, isReviewNeeded, isTooOld } from './uploadRules';

const STORED_ENTRY_COLUMNS = [
  'userId',
  'projectId',
  'clockIn',
  'clockOut',
  'inLat',
  'outLat',
  'isNoteEdited',
  'deletedAt',
] as const;
type StoredEntry = Pick<TimeEntryRow, (typeof STORED_ENTRY_COLUMNS)[number]>;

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

/** Runs an insert or update of one entry, and resolves to the entry as written. */
async function writeEntry(trx: Knex.Transaction, write: Knex.QueryBuilder): Promise<ClockEntry> {
  const [entry] = await write.returning<ClockEntry[]>(getClockEntryColumns(trx));
  if (!entry) throw new Error('The write to time_entries returned no row');
  return entry;
}

async function insertEntry(trx: Knex.Transaction, actor: Actor, upload: TimeEntryUpload): Promise<ClockEntry> {
  await assertNewUploadAllowed(trx, actor, upload);
  const { companyId, userId } = actor;
  const row = { ...upload, companyId, userId, syncedAt: actor.now.toISOString() };
  if (!upload.clockOut) return writeEntry(trx, trx('timeEntries').insert({ ...row, needsReview: false }));

  const interval = { clockIn: upload.clockIn, clockOut: upload.clockOut };
  assertEndAfterStart(interval);
  const overlappingEntry = await findClosedOverlap(trx, actor, upload.id, interval);
  if (overlappingEntry) throw createOverlapError(overlappingEntry);

  const needsReview = isReviewNeeded(actor, upload, interval);
  const entry = await writeEntry(trx, trx('timeEntries').insert({ ...row, needsReview }));
  await repriceLabor(trx, userId, interval.clockIn, interval.clockOut);
  return entry;
}

/** Coordinates are filled in once, and the note stays as the office left it. */
function getMissingDetails(entry: StoredEntry, upload: TimeEntryUpload): Partial<TimeEntryRow> {
  const { inLat, inLng, locAccuracyM, outLat, outLng, outAccuracyM, note } = upload;
  return {
    ...(entry.inLat === null && { inLat, inLng, locAccuracyM }),
    ...(entry.outLat === null && { outLat, outLng, outAccuracyM }),
    ...(!entry.isNoteEdited && { note }),
  };
}

async function completeEntry(
  trx: Knex.Transaction,
  actor: Actor,
  stored: StoredEntry,
  upload: TimeEntryUpload,
): Promise<ClockEntry> {
  const { id, clockOut, endedForLunch } = upload;
  const now = actor.now.toISOString();
  const updateEntry = (changes?: Partial<TimeEntryRow>): Promise<ClockEntry> =>
    writeEntry(
      trx,
      trx('timeEntries')
        .where({ id })
        .update({ ...getMissingDetails(stored, upload), ...changes, syncedAt: now }),
    );
  if (stored.clockOut !== null || !clockOut) return updateEntry();

  const interval = { clockIn: stored.clockIn, clockOut };
  assertEndAfterStart(interval);
  // Refusing an overlapping clock-out would leave the worker on the clock, so the office decides instead.
  if (await findClosedOverlap(trx, actor, id, interval)) {
    const request = { ...interval, id, projectId: stored.projectId, reason: upload.note, isFromOverlap: true };
    await insertCorrectionRequest(trx, actor, request);
    return updateEntry({ clockOut, deletedAt: now });
  }

  const entry = await updateEntry({ clockOut, endedForLunch, needsReview: isReviewNeeded(actor, upload, interval) });
  await repriceLabor(trx, actor.userId, interval.clockIn, clockOut);
  return entry;
}

async function applyUpload(trx: Knex.Transaction, actor: Actor, upload: TimeEntryUpload): Promise<ClockEntry> {
  const { id } = upload;
  await lockUser(trx, actor.companyId, actor.userId);
  const stored = await trx('timeEntries')
    .where({ id })
    .first(...STORED_ENTRY_COLUMNS)
    .options({ name: 'findUploadedEntry' });

  if (!stored) return insertEntry(trx, actor, upload);
  if (stored.userId !== actor.userId) throw new NotFoundError('TimeEntry', id);
  return stored.deletedAt ? getClockEntry(trx, actor, id) : completeEntry(trx, actor, stored, upload);
}

/**
 * Stores the clock's latest state of an entry. For a known id it only adds what is missing, so a retry
 * can never reopen an entry, recreate a deleted one or undo an office edit.
 */
export async function uploadTimeEntry(database: Knex, actor: Actor, upload: TimeEntryUpload): Promise<ClockEntry> {
  assertDeviceClockPlausible(upload, actor.now);
  const isOrdinaryClockIn = !upload.clockOut && !actor.deactivatedAt && !isTooOld(upload.clockIn, actor.now);
  const openedEntry = isOrdinaryClockIn ? await insertClockIn(database, actor, upload) : undefined;
  return openedEntry ?? database.transaction((trx) => applyUpload(trx, actor, upload));
}
