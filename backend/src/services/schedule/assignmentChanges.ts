import type { Assignment, AssignmentPatch, SeenAssignments } from '@finish-tally/core/schemas/assignment';
import { isEqual } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { lockCompany } from '../companies/companies';
import { getAssignment } from './assignmentQueries';
import { assertProjectIsActive, assertUsersAreActive } from './assignmentRules';
import { notifyScheduleChange } from './notifyScheduleChange';

export async function updateAssignment(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  patch: AssignmentPatch,
): Promise<Assignment> {
  await lockCompany(trx, actor.companyId);
  const previous = await getAssignment(trx, actor, id);
  const patched = { ...previous, ...patch };
  if (isEqual(patched, previous)) return previous;

  if (patched.projectId !== previous.projectId) await assertProjectIsActive(trx, actor.companyId, patched.projectId);
  await assertUsersAreActive(trx, actor.companyId, [patched.userId]);
  await trx('assignments')
    .where({ id })
    .update({ ...patch, revision: previous.revision + 1, seenAt: null });

  const updated = await getAssignment(trx, actor, id);
  await notifyScheduleChange(trx, actor, { added: [updated], removed: [previous] });
  return updated;
}

export async function deleteAssignment(trx: Knex.Transaction, actor: Actor, id: string): Promise<void> {
  await lockCompany(trx, actor.companyId);
  const assignment = await getAssignment(trx, actor, id);
  await trx('assignments').where({ id }).delete();
  await notifyScheduleChange(trx, actor, { added: [], removed: [assignment] });
}

/** Skips rows that are already seen: each update is announced, and a phone calls this after it refetches. */
export async function markAssignmentsSeen(
  database: Knex,
  actor: Actor,
  { assignments }: SeenAssignments,
): Promise<void> {
  const seenRevisions = assignments.map(({ id, revision }) => [id, revision]);
  await database('assignments')
    .where({ companyId: actor.companyId, userId: actor.userId, seenAt: null })
    .whereIn(['id', 'revision'], seenRevisions)
    .update({ seenAt: actor.now.toISOString() });
}
