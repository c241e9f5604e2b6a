import type { TimeEntry, TimeEntryInput, TimeEntryPatch } from '@finish-tally/core/schemas/timeEntry';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { lockUser } from '../users/userQueries';
import { notifyEntryChange } from './notifyEntryChange';
import { getTimeEntry } from './timeEntryQueries';
import { applyEntryPatch, insertTypedEntry, lockEntry, markEntryDeleted } from './timeEntryWrites';

export async function createTimeEntry(
  trx: Knex.Transaction,
  actor: Actor,
  userId: string,
  input: TimeEntryInput,
): Promise<TimeEntry> {
  await lockUser(trx, actor.companyId, userId);
  const existingEntry = input.id && (await trx('timeEntries').where({ id: input.id }).first('id'));
  if (existingEntry) return getTimeEntry(trx, actor, existingEntry.id);

  const entry = await insertTypedEntry(trx, actor, userId, input);
  await notifyEntryChange(trx, actor, 'created', entry);
  return getTimeEntry(trx, actor, entry.id);
}

export async function updateTimeEntry(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  patch: TimeEntryPatch,
): Promise<TimeEntry> {
  const editedEntry = await applyEntryPatch(trx, actor, await lockEntry(trx, actor, id), patch);
  if (editedEntry) await notifyEntryChange(trx, actor, 'edited', editedEntry);
  return getTimeEntry(trx, actor, id);
}

export async function deleteTimeEntry(trx: Knex.Transaction, actor: Actor, id: string): Promise<void> {
  const entry = await lockEntry(trx, actor, id);
  if (entry.deletedAt) return;
  await markEntryDeleted(trx, actor, entry);
  await notifyEntryChange(trx, actor, 'deleted', entry);
}
