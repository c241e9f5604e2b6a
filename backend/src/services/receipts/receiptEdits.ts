import type { Receipt, ReceiptPatch } from '@finish-tally/core/schemas/receipt';
import type { Knex } from 'knex';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors';
import type { ReceiptChanges, ReceiptRow } from '../../models/receipt';
import { getVisibilityFilter, type Actor } from '../auth/Actor';
import { enqueueImageDeletion } from './receiptImages';
import { getReceipt } from './receiptQueries';
import { createOrLockReceipt, lockCompanyReceipts, toTypedChanges, writeReceipt } from './receiptRows';

async function lockEditableReceipt(trx: Knex.Transaction, actor: Actor, id: string): Promise<ReceiptRow> {
  await lockCompanyReceipts(trx, actor.companyId);
  const row = await trx('receipts')
    .where({ id, deletedAt: null })
    .where(getVisibilityFilter(actor, 'receipts'))
    .forNoKeyUpdate()
    .first();
  if (!row) throw new NotFoundError('Receipt', id);
  if (row.isLocked && actor.role === 'worker') {
    throw new ConflictError('receipt_locked', `Receipt ${id} was edited or repaid by the office`);
  }
  return row;
}

function assertPatchIsAllowed(actor: Actor, row: ReceiptRow, patch: ReceiptPatch): void {
  if (actor.role === 'worker' && (patch.isRepaid !== undefined || patch.isDuplicateDismissed !== undefined)) {
    throw new ForbiddenError('forbidden', 'Role worker cannot set isRepaid or isDuplicateDismissed');
  }
  const staysRepaid = row.repaidAt !== null && patch.isRepaid !== false;
  const changesAmount = patch.amountCents !== undefined && patch.amountCents !== row.amountCents;
  if (staysRepaid && (changesAmount || patch.isReimbursable === false)) {
    throw new ConflictError('receipt_repaid', `amountCents and isReimbursable of repaid receipt ${row.id} are fixed`);
  }
}

export async function updateReceipt(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  patch: ReceiptPatch,
): Promise<Receipt> {
  const row = await lockEditableReceipt(trx, actor, id);
  assertPatchIsAllowed(actor, row, patch);

  const { isRepaid, isDuplicateDismissed, ...fields } = patch;
  const changes: ReceiptChanges = {
    ...toTypedChanges(fields),
    isDuplicateDismissed,
    isEdited: true,
    isLocked: actor.role !== 'worker',
  };
  if (isRepaid !== undefined) changes.repaidAt = isRepaid ? (row.repaidAt ?? actor.now.toISOString()) : null;
  await writeReceipt(trx, row, changes);
  return getReceipt(trx, actor, id);
}

/** The row stays, so that a retry cannot recreate the receipt. So does the photo of a saved one, which may be billed. */
export async function deleteReceipt(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  capturedAt?: string,
): Promise<void> {
  if (capturedAt) {
    await lockCompanyReceipts(trx, actor.companyId);
    await createOrLockReceipt(trx, actor, { id, capturedAt });
  }
  const row = await lockEditableReceipt(trx, actor, id);
  if (row.repaidAt) throw new ConflictError('receipt_repaid', `Receipt ${id} was repaid at ${row.repaidAt}`);
  await writeReceipt(trx, row, { deletedAt: actor.now.toISOString(), isReading: false });
  if (!row.projectId) await enqueueImageDeletion(trx, row);
}
