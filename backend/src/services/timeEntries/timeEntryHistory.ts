import type { ClockEntry, TimeEntryChange, TimeEntrySnapshot } from '@finish-tally/core/schemas/timeEntry';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { getClockEntry } from './clockEntries';

export function toSnapshot({ projectName, clockIn, clockOut, note }: ClockEntry): TimeEntrySnapshot {
  return { projectName, clockIn, clockOut, note };
}

export async function recordChange(
  trx: Knex.Transaction,
  actor: Actor,
  timeEntryId: string,
  { action, before, after }: { action: TimeEntryChange['action']; before?: ClockEntry; after?: ClockEntry },
): Promise<void> {
  await trx('timeEntryChanges').insert({
    companyId: actor.companyId,
    timeEntryId,
    action,
    changedBy: actor.userId,
    changedAt: actor.now.toISOString(),
    before: before ? toSnapshot(before) : null,
    after: after ? toSnapshot(after) : null,
  });
}

/** Newest first. */
export async function listTimeEntryChanges(
  database: Knex,
  actor: Actor,
  timeEntryId: string,
): Promise<TimeEntryChange[]> {
  await getClockEntry(database, actor, timeEntryId);
  return database('timeEntryChanges')
    .join('users', 'users.id', 'timeEntryChanges.changedBy')
    .where({ timeEntryId })
    .orderBy('timeEntryChanges.id', 'desc')
    .select<TimeEntryChange[]>(
      'timeEntryChanges.id',
      'action',
      'users.name as changedByName',
      'changedAt',
      'before',
      'after',
    );
}
