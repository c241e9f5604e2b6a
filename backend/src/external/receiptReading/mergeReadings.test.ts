import { expect, it } from 'vitest';
import type { ReceiptReading } from '../ReceiptReader';
import { mergeReadings } from './mergeReadings';

function createReading(amountCents: number | null, overrides: Partial<ReceiptReading> = {}): ReceiptReading {
  return {
    amountCents,
    isAmountVerified: false,
    candidateAmountsCents: amountCents === null ? [] : [amountCents],
    amountRegion: null,
    vendor: null,
    purchaseDate: null,
    ocrConfidence: amountCents === null ? 0 : 0.7,
    rotationDegrees: 0,
    ...overrides,
  };
}

it('prefers a verified second total', () => {
  expect(mergeReadings(createReading(3437), createReading(8437, { isAmountVerified: true })).amountCents).toBe(8437);
});

it('keeps the first total when the second reading has none', () => {
  expect(mergeReadings(createReading(8437), createReading(null)).amountCents).toBe(8437);
});

it('offers two different unverified totals as candidates only', () => {
  expect(mergeReadings(createReading(3437), createReading(8437))).toMatchObject({
    amountCents: null,
    candidateAmountsCents: [3437, 8437],
  });
});

it('takes a missing vendor from the other reading', () => {
  expect(mergeReadings(createReading(null, { vendor: 'Menards' }), createReading(8437)).vendor).toBe('Menards');
});
