import { randomUUID } from 'node:crypto';
import type { ChangeOrder, ChangeOrderInput, ChangeOrderPatch } from '@finish-tally/core/schemas/changeOrder';
import type { SendInput } from '@finish-tally/core/schemas/signature';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { generateToken } from '../auth/tokens';
import { lockProject } from '../projects/projectRows';
import { assertCanHaveContract, assertNoContractConflict } from '../signatures/contractRules';
import { assertUnlocked, deleteDraft, sendDocument, withdrawDocument } from '../signatures/documentLifecycle';
import { getOfficeView } from '../signatures/documentViews';
import type { ChangeOrderDocument } from '../signatures/signableDocuments';
import { hashSnapshot, publishRevision } from '../signatures/snapshots';
import { getChangeOrder, getChangeOrderDocument } from './changeOrderQueries';

/** Every write to a change order holds its project's lock. */
async function lockChangeOrder(trx: Knex.Transaction, actor: Actor, id: string): Promise<ChangeOrderDocument> {
  const { projectId } = await getChangeOrderDocument(trx, actor, id);
  await lockProject(trx, actor.companyId, projectId);
  return getChangeOrderDocument(trx, actor, id);
}

export async function createChangeOrder(
  trx: Knex.Transaction,
  actor: Actor,
  projectId: string,
  input: ChangeOrderInput,
): Promise<ChangeOrder> {
  const { companyId } = actor;
  const { id = randomUUID() } = input;
  assertCanHaveContract(await lockProject(trx, companyId, projectId));

  // Only a draft can be deleted, so the number of a sent change order is never reused.
  const lastChangeOrder = await trx('changeOrders').where({ projectId }).orderBy('number', 'desc').first('number');
  await trx('changeOrders')
    .insert({
      ...input,
      id,
      companyId,
      projectId,
      number: (lastChangeOrder?.number ?? 0) + 1,
      previewToken: generateToken(),
      createdAt: actor.now.toISOString(),
    })
    .onConflict('id')
    .ignore();
  return getChangeOrder(trx, actor, id);
}

export async function updateChangeOrder(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  patch: ChangeOrderPatch,
): Promise<ChangeOrder> {
  const changeOrder = await lockChangeOrder(trx, actor, id);
  assertUnlocked(changeOrder);

  const { description = changeOrder.description, amountCents = changeOrder.amountCents } = patch;
  await trx('changeOrders').where({ id }).update({ description, amountCents });
  await publishRevision(trx, { ...changeOrder, description, amountCents }, actor.now);
  return getChangeOrder(trx, actor, id);
}

/** Records an approval that the client gave outside the client page. Repeating it changes nothing. */
export async function approveChangeOrder(trx: Knex.Transaction, actor: Actor, id: string): Promise<ChangeOrder> {
  const changeOrder = await lockChangeOrder(trx, actor, id);
  if (changeOrder.locked) return getChangeOrder(trx, actor, id);
  await assertNoContractConflict(trx, changeOrder);

  const { snapshot } = await getOfficeView(trx, changeOrder, actor.now);
  await trx('changeOrders')
    .where({ id })
    .update({
      snapshot,
      documentHash: hashSnapshot(snapshot),
      publicToken: changeOrder.publicToken ?? generateToken(),
      approvedAt: actor.now.toISOString(),
      approvedByUserId: actor.userId,
      approvedByName: actor.name,
    });
  return getChangeOrder(trx, actor, id);
}

export async function sendChangeOrder(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  input: SendInput,
): Promise<ChangeOrder> {
  await sendDocument(trx, await lockChangeOrder(trx, actor, id), input, actor.now);
  return getChangeOrder(trx, actor, id);
}

export async function withdrawChangeOrder(trx: Knex.Transaction, actor: Actor, id: string): Promise<ChangeOrder> {
  await withdrawDocument(trx, await lockChangeOrder(trx, actor, id), actor.now);
  return getChangeOrder(trx, actor, id);
}

export async function deleteChangeOrder(trx: Knex.Transaction, actor: Actor, id: string): Promise<void> {
  await deleteDraft(trx, await lockChangeOrder(trx, actor, id));
}
