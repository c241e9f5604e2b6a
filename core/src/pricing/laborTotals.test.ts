import { describe, expect, it } from 'vitest';
import { createDailyEntries, createEntry, createRate, priceEntries } from '../../test/pricingFixtures';
import { HOUR_MS } from '../calendar';
import { getEntryPrice, sumLaborCosts } from './laborTotals';

describe('sumLaborCosts', () => {
  it('reports the time that the cost omits for lack of a rate', () => {
    const costs = priceEntries(createDailyEntries([8, 6]), { rates: [createRate(2000, '2027-01-11')] });

    expect(sumLaborCosts(costs)).toMatchObject({
      durationMs: 14 * HOUR_MS,
      unpricedMs: 8 * HOUR_MS,
      costCents: 12_000,
    });
  });
});

describe('getEntryPrice', () => {
  const overnightEntry = createEntry(2, '20:00', 8);

  it('combines both days of an overnight entry', () => {
    expect(getEntryPrice(priceEntries([overnightEntry]))).toMatchObject({ durationMs: 8 * HOUR_MS, costCents: 16_000 });
  });

  it('has a null cost without a rate', () => {
    expect(getEntryPrice(priceEntries([overnightEntry], { rates: [] })).costCents).toBeNull();
  });
});
