import type { ActionItem } from '@finish-tally/core/schemas/dashboard';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { queryReceipts } from './receiptQueries';

/** A single receipt opens directly, and several open the filtered feed. */
async function listViewItems(
  database: Knex,
  actor: Actor,
  view: 'blank' | 'unconfirmed' | 'duplicate',
): Promise<ActionItem[]> {
  const { count, firstId } = await queryReceipts(database, actor, { view }).first<{ count: number; firstId: string }>(
    database.raw('count(*), min(id::text) as first_id'),
  );
  if (count === 0) return [];
  return [{ type: `receipt_${view}`, path: count === 1 ? `/receipts/${firstId}` : `/receipts?view=${view}`, count }];
}

async function listReimbursementItems(database: Knex, actor: Actor): Promise<ActionItem[]> {
  const balances = await queryReceipts(database, actor, { view: 'owed' })
    .join('users', 'users.id', 'receipts.userId')
    .groupBy('users.id')
    .havingRaw('sum(amount_cents) > 0')
    .orderBy('users.name')
    .sum({ amountCents: 'amountCents' })
    .select<{ id: string; name: string; amountCents: number }[]>('users.id', 'users.name');
  return balances.map(({ id, name, amountCents }) => ({
    type: 'reimbursement_due',
    path: `/receipts?view=owed&userId=${id}`,
    subject: name,
    amountCents,
  }));
}

export async function listReceiptActionItems(database: Knex, actor: Actor): Promise<ActionItem[]> {
  return [
    ...(await listViewItems(database, actor, 'blank')),
    ...(await listViewItems(database, actor, 'unconfirmed')),
    ...(await listViewItems(database, actor, 'duplicate')),
    ...(await listReimbursementItems(database, actor)),
  ];
}
