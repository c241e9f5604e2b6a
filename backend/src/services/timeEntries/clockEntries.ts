import { toIsoString, type Instant } from '@finish-tally/core/calendar';
import { clockEntrySchema, type ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import { snakeCase } from 'es-toolkit';
import type { Knex } from 'knex';
import { NotFoundError } from '../../errors';
import { getVisibilityFilter, type Actor } from '../auth/Actor';

const STORED_FIELDS = clockEntrySchema.omit({ projectName: true }).keyof().options;
const CLOCK_ENTRY_COLUMNS = [
  ...STORED_FIELDS.map((field) => `time_entries.${snakeCase(field)}`),
  '(select name from projects where id = time_entries.project_id) as project_name',
].join(', ');

/** The columns of a ClockEntry, for `select` and `returning`. */
export function getClockEntryColumns(database: Knex): Knex.Raw[] {
  return [database.raw(CLOCK_ENTRY_COLUMNS)];
}

/** Matches the entries that overlap `start` to `end`; an open entry has no end. The expression matches an index. */
export function whereOverlapping(start: Instant, end: Instant): Knex.QueryCallback {
  return (query) => {
    query.whereRaw("coalesce(clock_out, 'infinity') > ?", [toIsoString(start)]).where('clockIn', '<', toIsoString(end));
  };
}

/** Also finds a deleted entry. */
export async function getClockEntry(database: Knex, actor: Actor, id: string): Promise<ClockEntry> {
  const entry = await database('timeEntries')
    .where(getVisibilityFilter(actor, 'timeEntries'))
    .where({ id })
    .first<ClockEntry | undefined>(getClockEntryColumns(database));
  if (!entry) throw new NotFoundError('Time entry', id);
  return entry;
}
