import { randomUUID } from 'node:crypto';
import { listCopyableAssignments } from '@finish-tally/core/scheduling';
import type { Assignment, AssignmentBatch, AssignmentInput, DayCopy } from '@finish-tally/core/schemas/assignment';
import { pick, uniq } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { lockCompany } from '../companies/companies';
import { getAssignment, selectAssignments } from './assignmentQueries';
import { assertProjectIsActive, assertUsersAreActive } from './assignmentRules';
import { notifyScheduleChange } from './notifyScheduleChange';

const UNIQUE_COLUMNS = ['userId', 'date', 'startTime', 'projectId'] as const;

/** An input that repeats an assignment can only replace its note. Resolves to the assignments that changed. */
async function upsertAssignments(
  trx: Knex.Transaction,
  actor: Actor,
  inputs: AssignmentInput[],
): Promise<Assignment[]> {
  if (inputs.length === 0) return [];
  const changedRows = await trx('assignments')
    .insert(inputs.map(({ id = randomUUID(), ...fields }) => ({ id, companyId: actor.companyId, ...fields })))
    .onConflict(UNIQUE_COLUMNS)
    .merge({ note: trx.raw('excluded.note'), revision: trx.raw('assignments.revision + 1'), seenAt: null })
    .whereRaw("excluded.note <> coalesce(assignments.note, '')")
    .returning('id');

  const changedIds = changedRows.map(({ id }) => id);
  const added = await selectAssignments(trx, actor).whereIn('assignments.id', changedIds);
  await notifyScheduleChange(trx, actor, { added, removed: [] });
  return added;
}

export async function createAssignment(
  trx: Knex.Transaction,
  actor: Actor,
  { id = randomUUID(), ...fields }: AssignmentInput,
): Promise<Assignment> {
  await lockCompany(trx, actor.companyId);
  const isRetry = await trx('assignments').where({ id }).first('id');
  if (isRetry) return getAssignment(trx, actor, id);

  await assertProjectIsActive(trx, actor.companyId, fields.projectId);
  await assertUsersAreActive(trx, actor.companyId, [fields.userId]);
  const duplicate = await trx('assignments').where(pick(fields, UNIQUE_COLUMNS)).first('id');
  await upsertAssignments(trx, actor, [{ id, ...fields }]);
  return getAssignment(trx, actor, duplicate?.id ?? id);
}

export async function createAssignmentBatch(
  trx: Knex.Transaction,
  actor: Actor,
  { userIds, dates, ...fields }: AssignmentBatch,
): Promise<Assignment[]> {
  await lockCompany(trx, actor.companyId);
  await assertProjectIsActive(trx, actor.companyId, fields.projectId);
  await assertUsersAreActive(trx, actor.companyId, userIds);
  const inputs = uniq(userIds).flatMap((userId) => uniq(dates).map((date) => ({ ...fields, userId, date })));
  return upsertAssignments(trx, actor, inputs);
}

export async function copyDay(trx: Knex.Transaction, actor: Actor, dayCopy: DayCopy): Promise<Assignment[]> {
  await lockCompany(trx, actor.companyId);
  const assignments = await selectAssignments(trx, actor).whereIn('date', [dayCopy.sourceDate, dayCopy.targetDate]);
  const inputs = listCopyableAssignments(assignments, dayCopy).map((assignment) => ({
    ...pick(assignment, ['userId', 'projectId', 'startTime', 'note']),
    date: dayCopy.targetDate,
  }));
  return upsertAssignments(trx, actor, inputs);
}
