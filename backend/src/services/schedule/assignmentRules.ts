import type { Knex } from 'knex';
import { ConflictError, NotFoundError } from '../../errors';
import { getProjectRow } from '../projects/projectRows';

export async function assertUsersAreActive(database: Knex, companyId: string, userIds: string[]): Promise<void> {
  const users = await database('users').where({ companyId }).whereIn('id', userIds).select('id', 'active');
  for (const userId of userIds) {
    const user = users.find(({ id }) => id === userId);
    if (!user) throw new NotFoundError('User', userId);
    if (!user.active) throw new ConflictError('assignee_deactivated', `User ${userId} is deactivated`);
  }
}

export async function assertProjectIsActive(database: Knex, companyId: string, projectId: string): Promise<void> {
  const { status } = await getProjectRow(database, companyId, projectId);
  if (status === 'closed') throw new ConflictError('project_closed', `Project ${projectId} is closed`);
}
