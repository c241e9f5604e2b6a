import { randomUUID } from 'node:crypto';
import type { Project, ProjectInput, ProjectPatch } from '@finish-tally/core/schemas/project';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { getProject } from './projectQueries';
import { lockProject } from './projectRows';

export async function createProject(database: Knex, actor: Actor, input: ProjectInput): Promise<Project> {
  const { id = randomUUID() } = input;
  await database('projects')
    .insert({ ...input, id, companyId: actor.companyId, createdAt: actor.now.toISOString() })
    .onConflict()
    .ignore();
  return getProject(database, actor, id);
}

export async function updateProject(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  patch: ProjectPatch,
): Promise<Project> {
  const project = await lockProject(trx, actor.companyId, id);
  const { status = project.status, contractBaseCents = project.contractBaseCents, ...fields } = patch;
  if (project.isContractLocked && contractBaseCents !== project.contractBaseCents) {
    throw new ConflictError(
      'contract_locked',
      `contractBaseCents of project ${id} is fixed by a signed proposal or a pay application`,
    );
  }

  const closedAt = status === 'closed' ? (project.closedAt ?? actor.now.toISOString()) : null;
  await trx('projects')
    .where({ id })
    .update({ ...fields, contractBaseCents, closedAt });
  return getProject(trx, actor, id);
}
