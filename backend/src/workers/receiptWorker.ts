import type { ReceiptReading, ReceiptReadingTask } from '../external/ReceiptReader';
import { loadOcrModels } from '../external/receiptReading/ocr/models';
import { readReceiptImage } from '../external/receiptReading/readReceiptImage';

// The IPC channel closes however the parent ends, SIGKILL included.
process.once('disconnect', () => process.exit());

const models = await loadOcrModels();

export default function readReceipt({ image, knownVendors }: ReceiptReadingTask): Promise<ReceiptReading> {
  return readReceiptImage(models, image, knownVendors);
}
