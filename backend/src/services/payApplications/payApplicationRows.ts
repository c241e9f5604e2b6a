import type { Knex } from 'knex';
import type { PayApplicationRow } from '../../models/payApplication';

export function findLatestIssuedApplication(database: Knex, projectId: string): Promise<PayApplicationRow | undefined> {
  return database('payApplications').where({ projectId, status: 'issued' }).orderBy('number', 'desc').first();
}

export async function hasIssuedApplication(database: Knex, projectId: string): Promise<boolean> {
  return (await findLatestIssuedApplication(database, projectId)) !== undefined;
}

/** A void application keeps its number. */
export async function getNextApplicationNumber(database: Knex, projectId: string): Promise<number> {
  const last = await database('payApplications').where({ projectId }).orderBy('number', 'desc').first('number');
  return last ? last.number + 1 : 1;
}
