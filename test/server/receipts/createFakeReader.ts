import sharp from 'sharp';
import { waitUntil } from '../../support/setUpTestServer';

export const READING = {
  amountCents: 8437,
  isAmountVerified: true,
  candidateAmountsCents: [8437, 7848],
  amountRegion: { left: 0.1, top: 0.8, width: 0.8, height: 0.05 },
  vendor: 'Midtown Paint Supply',
  purchaseDate: '2027-01-06',
  ocrConfidence: 0.98,
  rotationDegrees: 0,
};

/** A ReceiptReader whose `readReceipt` a test replaces. */
export function createFakeReader() {
  return { readReceipt: async () => READING, close: async () => undefined };
}

export function createBlankImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function waitForReading(user, id: string) {
  return waitUntil(async () => {
    const receipt = await user.get(`/receipts/${id}`);
    if (receipt.status === 'reading') throw new Error(`Receipt ${id} is still being read`);
    return receipt;
  });
}
