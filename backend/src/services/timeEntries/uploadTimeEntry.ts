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
import { updateUploadedEntry, type ClosingColumns } from './updateUploadedEntry';
import { assertDeviceClockPlausible, assertNewUploadAllowed, isReviewNeeded, isTooOld } from './uploadRules';

const STORED_ENTRY_COLUMNS = ['userId', 'projectId', 'clockIn', 'clockOut', 'deletedAt'] as const;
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

async function insertRow(trx: Knex.Transaction, row: Partial<TimeEntryRow>): Promise<ClockEntry> {
  const [entry] = await trx('timeEntries').insert(row).returning<ClockEntry[]>(getClockEntryColumns(trx));
  if (!entry) throw new Error(`The insert of time entry ${row.id} returned no row`);
  return entry;
}

async function insertEntry(trx: Knex.Transaction, actor: Actor, upload: TimeEntryUpload): Promise<ClockEntry> {
  await assertNewUploadAllowed(trx, actor, upload);
  const { companyId, userId } = actor;
  const row = { ...upload, companyId, userId, syncedAt: actor.now.toISOString() };
  if (!upload.clockOut) return insertRow(trx, { ...row, needsReview: false });

  const interval = { clockIn: upload.clockIn, clockOut: upload.clockOut };
  assertEndAfterStart(interval);
  const overlappingEntry = await findClosedOverlap(trx, actor, upload.id, interval);
  if (overlappingEntry) throw createOverlapError(overlappingEntry);

  const needsReview = isReviewNeeded(actor, upload, interval);
  const entry = await insertRow(trx, { ...row, needsReview });
  await repriceLabor(trx, userId, interval.clockIn, interval.clockOut);
  return entry;
}

async function completeEntry(
  trx: Knex.Transaction,
  actor: Actor,
  stored: StoredEntry,
  upload: TimeEntryUpload,
): Promise<ClockEntry> {
  const { id, clockOut, endedForLunch } = upload;
  async function updateEntry(closing?: ClosingColumns): Promise<ClockEntry> {
    const entry = await updateUploadedEntry(trx, actor, upload, closing);
    if (!entry) throw new NotFoundError('Time entry', id);
    return entry;
  }
  if (stored.clockOut !== null || !clockOut) return updateEntry();

  const interval = { clockIn: stored.clockIn, clockOut };
  assertEndAfterStart(interval);
  // Refusing an overlapping clock-out would leave the worker on the clock, so the office decides instead.
  if (await findClosedOverlap(trx, actor, id, interval)) {
    const request = { ...interval, id, projectId: stored.projectId, reason: upload.note, isFromOverlap: true };
    await insertCorrectionRequest(trx, actor, request);
    return updateEntry({ clockOut, deletedAt: actor.now.toISOString() });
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
  if (stored.userId !== actor.userId) throw new NotFoundError('Time entry', id);
  return stored.deletedAt ? getClockEntry(trx, actor, id) : completeEntry(trx, actor, stored, upload);
}

/**
 * The morning's uploads change no cost, so they need no transaction. A phone sends the tap first and its location
 * afterwards. Resolves to undefined, with nothing written, in every other case.
 */
async function storeOpenUpload(database: Knex, actor: Actor, upload: TimeEntryUpload): Promise<ClockEntry | undefined> {
  const hasLocation = typeof upload.inLat === 'number';
  const locatedEntry = hasLocation ? await updateUploadedEntry(database, actor, upload) : undefined;
  if (locatedEntry) return locatedEntry;

  const isOrdinaryClockIn = !actor.deactivatedAt && !isTooOld(upload.clockIn, actor.now);
  return isOrdinaryClockIn ? insertClockIn(database, actor, upload) : undefined;
}

/**
 * Stores the clock's latest state of an entry. For a known id it only adds what is missing, so a retry
 * can never reopen an entry, recreate a deleted one or undo an office edit.
 */
export async function uploadTimeEntry(database: Knex, actor: Actor, upload: TimeEntryUpload): Promise<ClockEntry> {
  assertDeviceClockPlausible(upload, actor.now);
  const openEntry = upload.clockOut ? undefined : await storeOpenUpload(database, actor, upload);
  return openEntry ?? database.transaction((trx) => applyUpload(trx, actor, upload));
}
