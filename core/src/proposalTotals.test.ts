import { expect, it } from 'vitest';
import { calculateLineCents, calculateProposalTotalCents } from './proposalTotals';

it('rounds half a cent of a discount away from zero', () => {
  expect(calculateLineCents({ quantity: 0.5, unitPriceCents: -101 })).toBe(-51);
});

it('rounds each line before summing', () => {
  const line = { quantity: 0.5, unitPriceCents: 101 };

  expect(calculateProposalTotalCents([line, line])).toBe(102);
});
