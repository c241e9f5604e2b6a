import { sumBy } from 'es-toolkit';
import type { Knex } from 'knex';
import type { ProjectRow } from '../../models/project';

export async function getContractValueCents(database: Knex, { id, contractBaseCents }: ProjectRow): Promise<number> {
  const changeOrders = await database('changeOrders')
    .where({ projectId: id, status: 'approved' })
    .select('amountCents');
  return contractBaseCents + sumBy(changeOrders, ({ amountCents }) => amountCents);
}
