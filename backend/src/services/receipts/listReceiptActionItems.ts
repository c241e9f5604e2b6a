import type { ActionItem } from '@finish-tally/core/schemas/dashboard';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { queryReceipts } from './receiptQueries';

const COUNTED_VIEWS = ['blank', 'unconfirmed', 'duplicate'] as const;

interface ViewCount {
  view: (typeof COUNTED_VIEWS)[number];
  count: number;
  firstId: string;
}

/** A single receipt opens directly, and several open the filtered feed. */
async function listViewItems(database: Knex, actor: Actor): Promise<ActionItem[]> {
  const countQueries = COUNTED_VIEWS.map((view) =>
    queryReceipts(database, actor, { view }).select(
      database.raw('?::text as view, count(*), min(id::text) as first_id', [view]),
    ),
  );
  const viewCounts = await database
    .queryBuilder<ViewCount, ViewCount[]>()
    .unionAll(countQueries)
    .options({ name: 'countReceiptViews' });
  return viewCounts
    .filter(({ count }) => count > 0)
    .map(({ view, count, firstId }) => ({
      type: `receipt_${view}`,
      path: count === 1 ? `/receipts/${firstId}` : `/receipts?view=${view}`,
      count,
    }));
}

async function listReimbursementItems(database: Knex, actor: Actor): Promise<ActionItem[]> {
  const balances = await queryReceipts(database, actor, { view: 'owed' })
    .join('users', 'users.id', 'receipts.userId')
    .groupBy('users.id')
    .havingRaw('sum(amount_cents) > 0')
    .orderBy('users.name')
    .sum({ amountCents: 'amountCents' })
    .select<{ id: string; name: string; amountCents: number }[]>('users.id', 'users.name')
    .options({ name: 'listReimbursementItems' });
  return balances.map(({ id, name, amountCents }) => ({
    type: 'reimbursement_due',
    path: `/receipts?view=owed&userId=${id}`,
    subject: name,
    amountCents,
  }));
}

export async function listReceiptActionItems(database: Knex, actor: Actor): Promise<ActionItem[]> {
  return [...(await listViewItems(database, actor)), ...(await listReimbursementItems(database, actor))];
}
