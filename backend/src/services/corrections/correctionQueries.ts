import {
  correctionRequestSchema,
  type CorrectionRequest,
  type CorrectionRequestListQuery,
} from '@finish-tally/core/schemas/correctionRequest';
import type { Page } from '@finish-tally/core/schemas/page';
import type { Knex } from 'knex';
import { fetchPage } from '../../database/fetchPage';
import { NotFoundError } from '../../errors';
import { getVisibilityFilter, type Actor } from '../auth/Actor';

const STORED_COLUMNS = correctionRequestSchema
  .omit({ userName: true, projectName: true, decidedByName: true })
  .keyof()
  .options.map((field) => `correctionRequests.${field}`);

function selectRequests(database: Knex, actor: Actor): Knex.QueryBuilder {
  return database('correctionRequests')
    .join('users', 'users.id', 'correctionRequests.userId')
    .join('projects', 'projects.id', 'correctionRequests.projectId')
    .leftJoin('users as deciders', 'deciders.id', 'correctionRequests.decidedBy')
    .where(getVisibilityFilter(actor, 'correctionRequests'))
    .select(
      ...STORED_COLUMNS,
      'users.name as userName',
      'projects.name as projectName',
      'deciders.name as decidedByName',
    );
}

export async function getCorrectionRequest(database: Knex, actor: Actor, id: string): Promise<CorrectionRequest> {
  const request = await selectRequests(database, actor)
    .where('correctionRequests.id', id)
    .first<CorrectionRequest | undefined>();
  if (!request) throw new NotFoundError('Correction request', id);
  return request;
}

/** Newest first. */
export function listCorrectionRequests(
  database: Knex,
  actor: Actor,
  filter: CorrectionRequestListQuery,
): Promise<Page<CorrectionRequest>> {
  const query = selectRequests(database, actor);
  if (filter.status) query.where('correctionRequests.status', filter.status);
  if (filter.userId) query.where('correctionRequests.userId', filter.userId);
  return fetchPage<CorrectionRequest>(query, filter, { table: 'correctionRequests', sortKey: 'createdAt' });
}
