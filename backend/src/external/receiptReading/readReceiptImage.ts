import type { ReceiptReading } from '../ReceiptReader';
import { extractPurchaseDate } from './fields/extractPurchaseDate';
import { extractTotal } from './fields/total/extractTotal';
import { extractVendor } from './fields/vendor/extractVendor';
import { mergeReadings } from './mergeReadings';
import { groupLines } from './ocr/lineGrouping';
import type { OcrModels } from './ocr/models';
import { readPage, rereadTextArea, type Page } from './ocr/readPage';

function extractFields({ boxes, image, rotationDegrees }: Page, knownVendors: string[]): ReceiptReading {
  const lines = groupLines(boxes, image);
  return {
    ...extractTotal(lines),
    vendor: extractVendor(lines, knownVendors),
    purchaseDate: extractPurchaseDate(lines),
    rotationDegrees,
  };
}

/** Most receipts verify their total in the first pass, so only the difficult ones pay for a second. */
export async function readReceiptImage(
  models: OcrModels,
  jpeg: Uint8Array,
  knownVendors: string[],
): Promise<ReceiptReading> {
  const page = await readPage(models, jpeg);
  const firstReading = extractFields(page, knownVendors);
  if (firstReading.isAmountVerified) return firstReading;

  return mergeReadings(firstReading, extractFields(await rereadTextArea(models, page), knownVendors));
}
