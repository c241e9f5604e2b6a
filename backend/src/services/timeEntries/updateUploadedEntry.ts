import type { ClockEntry, TimeEntryUpload } from '@finish-tally/core/schemas/timeEntry';
import type { Knex } from 'knex';
import type { TimeEntryRow } from '../../models/timeEntry';
import type { Actor } from '../auth/Actor';
import { getClockEntryColumns } from './clockEntries';

const CLOSING_COLUMNS = ['clockOut', 'endedForLunch', 'needsReview', 'deletedAt'] as const;
export type ClosingColumns = Partial<Pick<TimeEntryRow, (typeof CLOSING_COLUMNS)[number]>>;

/**
 * Locks the worker and updates their entry, in one statement. Coordinates are filled in once, and the note stays
 * as the office left it. Resolves to undefined, with nothing written, unless the entry is theirs and undeleted.
 */
export async function updateUploadedEntry(
  database: Knex,
  { userId, now }: Actor,
  upload: TimeEntryUpload,
  closing: ClosingColumns = {},
): Promise<ClockEntry | undefined> {
  const query = database('timeEntries').update({ syncedAt: now.toISOString() });
  // An undefined value keeps the column. The SQL is the same either way, so that it can be prepared.
  function setColumn(column: keyof TimeEntryRow, value: Knex.Value | undefined, condition = 'true'): void {
    const bindings = [value !== undefined, value ?? null, column];
    query.update(column, database.raw(`case when ? and ${condition} then ? else ?? end`, bindings));
  }

  for (const column of ['inLat', 'inLng', 'locAccuracyM'] as const) setColumn(column, upload[column], 'in_lat is null');
  for (const column of ['outLat', 'outLng', 'outAccuracyM'] as const) {
    setColumn(column, upload[column], 'out_lat is null');
  }
  setColumn('note', upload.note, 'not is_note_edited');
  for (const column of CLOSING_COLUMNS) setColumn(column, closing[column]);

  const [entry] = await query
    .where({ id: upload.id, userId, deletedAt: null })
    .whereRaw('exists (select from users where id = ? for no key update)', [userId])
    .returning<ClockEntry[]>(getClockEntryColumns(database))
    .options({ name: 'updateUploadedEntry' });
  return entry;
}
