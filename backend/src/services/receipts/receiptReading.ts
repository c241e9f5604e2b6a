import { countDaysBetween, type LocalDate } from '@finish-tally/core/calendar';
import { capitalize, compact, uniq } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Dependencies } from '../../dependencies';
import type { ReceiptReading } from '../../external/ReceiptReader';
import type { ReceiptChanges, ReceiptRow } from '../../models/receipt';
import { enqueueImageDeletion, renderReceiptImages, storeReceiptImages } from './receiptImages';
import { lockCompanyReceipts, writeReceipt } from './receiptRows';

const VENDOR_HISTORY_ROW_COUNT = 500;
/** A date that is older than this, or after the day of capture, is taken for a misread. */
const MAX_RECEIPT_AGE_DAYS = 180;

/** A failure of the reader itself, as opposed to one of the database or the media storage. */
export class ReaderError extends Error {}

/** Unconfirmed receipts are left out, so that one misread vendor does not spread. */
async function listKnownVendors(database: Knex, companyId: string): Promise<string[]> {
  const vendors = await database('receipts')
    .where({ companyId, deletedAt: null, needsReview: false })
    .whereNotNull('projectId')
    .whereNotNull('amountCents')
    .orderBy('sequenceNumber', 'desc')
    .limit(VENDOR_HISTORY_ROW_COUNT)
    .pluck('vendor');
  return uniq(compact(vendors));
}

/** Most receipts print the vendor in capitals. Words of one or two letters are taken for initials. */
function formatVendor(vendor: string | null): string | null {
  if (!vendor || vendor !== vendor.toUpperCase()) return vendor;
  return vendor.replace(/\p{L}[\p{L}']{2,}/gu, (word) => capitalize(word));
}

function choosePurchaseDate(row: ReceiptRow, printedDate: LocalDate | null): LocalDate {
  if (row.isDateTyped || !printedDate) return row.purchaseDate;
  const ageDays = countDaysBetween(printedDate, row.purchaseDate);
  return ageDays >= 0 && ageDays <= MAX_RECEIPT_AGE_DAYS ? printedDate : row.purchaseDate;
}

/** A reading fills only the values that no user has typed. */
function toReadingChanges(row: ReceiptRow, reading: ReceiptReading): ReceiptChanges {
  return {
    isReading: false,
    amountCents: row.amountCents ?? reading.amountCents,
    needsReview: row.amountCents === null && reading.amountCents !== null,
    vendor: row.vendor ?? formatVendor(reading.vendor),
    purchaseDate: choosePurchaseDate(row, reading.purchaseDate),
    ocrConfidence: reading.ocrConfidence,
    isReadingVerified: reading.isAmountVerified,
    candidateAmountsCents: JSON.stringify(reading.candidateAmountsCents),
    amountRegion: reading.amountRegion,
  };
}

/** No lock or connection is held during the read, so the row is fetched again afterwards. */
export async function readStoredReceipt(dependencies: Dependencies, id: string): Promise<void> {
  const { database, mediaStorage, receiptReader } = dependencies;
  const upload = await database('receipts').where({ id, isReading: true }).first('companyId', 'imageKey');
  if (!upload?.imageKey) return;

  const image = await mediaStorage.readFile(upload.companyId, upload.imageKey);
  const knownVendors = await listKnownVendors(database, upload.companyId);
  const reading = await receiptReader.readReceipt(image, knownVendors).catch((cause: unknown) => {
    throw new ReaderError(`The reader failed on receipt ${id}`, { cause });
  });
  const rotatedImages =
    reading.rotationDegrees === 0 ? null : await renderReceiptImages(image, reading.rotationDegrees);

  await database.transaction(async (trx) => {
    await lockCompanyReceipts(trx, upload.companyId);
    const row = await trx('receipts').where({ id, isReading: true }).forNoKeyUpdate().first();
    if (!row) return;

    const imageColumns = rotatedImages && (await storeReceiptImages(mediaStorage, row, rotatedImages));
    await writeReceipt(trx, row, { ...toReadingChanges(row, reading), ...imageColumns });
    if (imageColumns) await enqueueImageDeletion(trx, row);
  });
}

/** Leaves the amount for a user to type. */
export async function abortReading(database: Knex, id: string): Promise<void> {
  await database('receipts').where({ id, isReading: true }).update({ isReading: false });
}
