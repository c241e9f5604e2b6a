import type { Reimbursement } from '@finish-tally/core/schemas/receipt';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { getUserRow } from '../users/userQueries';
import { queryReceipts, sumReceipts } from './receiptQueries';
import { lockCompanyReceipts } from './receiptRows';

/** Marks everything that the company owes one user as repaid. */
export async function repayReceipts(trx: Knex.Transaction, actor: Actor, input: Reimbursement): Promise<Reimbursement> {
  const { userId } = input;
  await getUserRow(trx, actor.companyId, userId);

  await lockCompanyReceipts(trx, actor.companyId);
  const { totalCents } = await sumReceipts(trx, actor, { view: 'owed', userId });
  if (totalCents !== input.totalCents) {
    const message = `totalCents (${input.totalCents}) differs from the amount owed (${totalCents})`;
    throw new ConflictError('reimbursement_changed', message, { totalCents });
  }
  await queryReceipts(trx, actor, { view: 'owed', userId }).update({ repaidAt: actor.now, isLocked: true });
  return input;
}
