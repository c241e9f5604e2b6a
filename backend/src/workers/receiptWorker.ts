import type { ReceiptReading, ReceiptReadingTask } from '../external/ReceiptReader';
import { extractFields } from '../external/receiptReading/fields/extractFields';
import { loadOcrModels } from '../external/receiptReading/ocr/models';
import { readPage } from '../external/receiptReading/ocr/readPage';

// The IPC channel closes however the parent ends, SIGKILL included.
process.once('disconnect', () => process.exit());

const models = await loadOcrModels();

export default async function readReceipt({ image, knownVendors }: ReceiptReadingTask): Promise<ReceiptReading> {
  const { lines, rotationDegrees } = await readPage(models, image);
  return { ...extractFields(lines, knownVendors), rotationDegrees };
}
