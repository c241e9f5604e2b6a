import type { ProjectOption } from '@finish-tally/core/schemas/project';
import type { Knex } from 'knex';
import { NotFoundError } from '../../errors';
import type { ProjectRow } from '../../models/project';

export async function getProjectRow(database: Knex, companyId: string, id: string): Promise<ProjectRow> {
  const project = await database('projects').where({ companyId, id }).first();
  if (!project) throw new NotFoundError('Project', id);
  return project;
}

/** Serializes the writes that change a project's contract or what is billed against it. */
export async function lockProject(trx: Knex.Transaction, companyId: string, id: string): Promise<ProjectRow> {
  const project = await trx('projects').where({ companyId, id }).forNoKeyUpdate().first();
  if (!project) throw new NotFoundError('Project', id);
  return project;
}

/** By name, with closed projects last. */
export function listProjectOptions(
  database: Knex,
  companyId: string,
  filter: Partial<Pick<ProjectRow, 'status'>> = {},
): Promise<ProjectOption[]> {
  return database('projects')
    .where({ ...filter, companyId })
    .orderByRaw('status, is_built_in, lower(name)')
    .select('id', 'name', 'address', 'status', 'isBuiltIn')
    .options({ name: filter.status ? 'listProjectOptionsByStatus' : 'listProjectOptions' });
}
