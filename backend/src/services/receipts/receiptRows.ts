import { randomUUID } from 'node:crypto';
import { getLocalDate } from '@finish-tally/core/calendar';
import type { ReceiptCapture, ReceiptFields } from '@finish-tally/core/schemas/receipt';
import type { Knex } from 'knex';
import { NotFoundError } from '../../errors';
import type { ReceiptChanges, ReceiptRow } from '../../models/receipt';
import type { Actor } from '../auth/Actor';
import { flagDuplicates } from './flagDuplicates';

/** Serializes a company's writes of receipt values, so that two simultaneous duplicates see each other. */
export async function lockCompanyReceipts(trx: Knex, companyId: string): Promise<void> {
  await trx.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [`receipts ${companyId}`]);
}

/** Returns `now` for an instant that is omitted, or that comes from a device clock that runs ahead. */
export function clampDeviceTime(instant: string | undefined, now: Date): string {
  return instant && instant < now.toISOString() ? instant : now.toISOString();
}

/** Whichever of the upload and the save arrives first creates the row. The row may be a deleted one. */
export async function createOrLockReceipt(
  trx: Knex.Transaction,
  { companyId, userId, company, now }: Actor,
  { id = randomUUID(), capturedAt }: ReceiptCapture,
): Promise<ReceiptRow> {
  const createdAt = clampDeviceTime(capturedAt, now);
  const purchaseDate = getLocalDate(createdAt, company.timeZone);
  await trx('receipts').insert({ id, companyId, userId, purchaseDate, createdAt }).onConflict().ignore();

  const row = await trx('receipts').where({ id, companyId, userId }).forNoKeyUpdate().first();
  if (!row) throw new NotFoundError('Receipt', id);
  return row;
}

/** Records that a user chose the given values: the amount needs no review, and the reader leaves the date alone. */
export function toTypedChanges(fields: Partial<ReceiptFields>): ReceiptChanges {
  const changes: ReceiptChanges = { ...fields };
  if (fields.amountCents !== undefined) changes.needsReview = false;
  if (fields.purchaseDate !== undefined) changes.isDateTyped = true;
  return changes;
}

/** The caller holds `lockCompanyReceipts`. Undefined values in `changes` are skipped. */
export async function writeReceipt(trx: Knex.Transaction, row: ReceiptRow, changes: ReceiptChanges): Promise<void> {
  const updatedRows = await trx('receipts').where({ id: row.id }).update(changes).returning('*');
  await flagDuplicates(trx, row.companyId, [row, ...updatedRows]);
}
