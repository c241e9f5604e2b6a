import type { ClockEntry, TimeEntryUpload } from '@finish-tally/core/schemas/timeEntry';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { getClockEntryColumns } from './clockEntries';

const CLOCK_IN_ON_ACTIVE_PROJECT = `
  (id, company_id, user_id, project_id, clock_in, source, note, in_lat, in_lng, loc_accuracy_m, synced_at)
  select :id, company_id, :userId, id, :clockIn, :source, :note, :inLat, :inLng, :locAccuracyM, :now
  from projects where id = :projectId and company_id = :companyId and closed_at is null
    and exists (select from users where id = :userId for no key update)`;

/**
 * Locks the worker and inserts an open entry, which has no stored cost, in one statement.
 * Resolves to undefined, with nothing written, when the project is not active or any entry conflicts.
 */
export async function insertClockIn(
  database: Knex,
  { companyId, userId, now }: Actor,
  upload: TimeEntryUpload,
): Promise<ClockEntry | undefined> {
  const { id, projectId, clockIn, source, note = null, inLat = null, inLng = null, locAccuracyM = null } = upload;
  const values = { id, companyId, userId, projectId, clockIn, source, note, inLat, inLng, locAccuracyM, now };
  const [entry] = await database
    .insert(database.raw(CLOCK_IN_ON_ACTIVE_PROJECT, values))
    .into('timeEntries')
    .onConflict()
    .ignore()
    .returning<ClockEntry[]>(getClockEntryColumns(database))
    .options({ name: 'insertClockIn' });
  return entry;
}
