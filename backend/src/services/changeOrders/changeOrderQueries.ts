import {
  changeOrderSummarySchema,
  type ChangeOrder,
  type ChangeOrderSummary,
} from '@finish-tally/core/schemas/changeOrder';
import type { Page, PageQuery } from '@finish-tally/core/schemas/page';
import { omit } from 'es-toolkit';
import type { Knex } from 'knex';
import { fetchPage } from '../../database/fetchPage';
import { NotFoundError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { getContractValueCents } from '../projects/getContractValueCents';
import { getProjectRow } from '../projects/projectRows';
import { getRelatedFields, type ChangeOrderDocument } from '../signatures/signableDocuments';

export async function getChangeOrderDocument(
  database: Knex,
  { companyId }: Actor,
  id: string,
): Promise<ChangeOrderDocument> {
  const changeOrder = await database('changeOrders').where({ companyId, id }).first();
  if (!changeOrder) throw new NotFoundError('Change order', id);
  return { ...changeOrder, kind: 'change_order' };
}

export async function getChangeOrder(database: Knex, actor: Actor, id: string): Promise<ChangeOrder> {
  const changeOrder = await getChangeOrderDocument(database, actor, id);
  const project = await getProjectRow(database, actor.companyId, changeOrder.projectId);
  const contractAtApprovalCents = changeOrder.locked ? changeOrder.snapshot?.contractBeforeCents : null;
  return {
    ...omit(changeOrder, ['kind', 'companyId', 'snapshot', 'approvedByUserId']),
    ...(await getRelatedFields(database, changeOrder)),
    contractBeforeCents: contractAtApprovalCents ?? (await getContractValueCents(database, project)),
  };
}

/** Highest number first. */
export async function listChangeOrders(
  database: Knex,
  { companyId }: Actor,
  projectId: string,
  pageQuery: PageQuery,
): Promise<Page<ChangeOrderSummary>> {
  await getProjectRow(database, companyId, projectId);
  const query = database('changeOrders')
    .where({ companyId, projectId })
    .select(changeOrderSummarySchema.keyof().options);
  return fetchPage<ChangeOrderSummary>(query, pageQuery, { table: 'changeOrders', sortKey: 'number' });
}
