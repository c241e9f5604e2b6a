import type { Receipt, ReceiptDetails, ReceiptInput } from '@finish-tally/core/schemas/receipt';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { getReceiptIncludingDeleted } from './receiptQueries';
import { clampDeviceTime, createOrLockReceipt, lockCompanyReceipts, toTypedChanges, writeReceipt } from './receiptRows';

/** The blanks of a repeated save must not erase what was read since the first one. */
function omitBlanks(details: ReceiptDetails): ReceiptDetails {
  return { ...details, amountCents: details.amountCents ?? undefined, vendor: details.vendor ?? undefined };
}

/** Files the receipt to a project. It changes nothing once the receipt has been edited, repaid or deleted. */
export async function saveReceipt(trx: Knex.Transaction, actor: Actor, input: ReceiptInput): Promise<Receipt> {
  const { id, capturedAt, savedAt: deviceSavedAt, hasPhoto, ...details } = input;
  const savedAt = clampDeviceTime(deviceSavedAt, actor.now);
  await lockCompanyReceipts(trx, actor.companyId);
  const row = await createOrLockReceipt(trx, actor, { id, capturedAt });

  const isSuperseded = row.savedAt !== null && row.savedAt > savedAt;
  if (!isSuperseded && !row.isEdited && !row.isLocked && !row.deletedAt) {
    const changes = toTypedChanges(row.projectId ? omitBlanks(details) : details);
    await writeReceipt(trx, row, { ...changes, savedAt, isPhotoExpected: hasPhoto });
  }
  return getReceiptIncludingDeleted(trx, actor, row.id);
}
