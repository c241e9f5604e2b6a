import { describe, expect, it } from 'vitest';
import { calculateDrawCents } from './draws';

describe('calculateDrawCents', () => {
  it('takes a percentage of the contract value, not of what remains', () => {
    const basis = { contractValueCents: 1_150_000, remainingCents: 650_000, percentageDrawCount: 1 };
    expect(calculateDrawCents({ contractPct: 50 }, basis)).toBe(575_000);
  });

  it('adds the cent that earlier percentages rounded away', () => {
    const basis = { contractValueCents: 10_001, remainingCents: 3335, percentageDrawCount: 2 };
    expect(calculateDrawCents({ contractPct: 33.34 }, basis)).toBe(3335);
  });

  it('drops the cent that an earlier percentage rounded up', () => {
    const basis = { contractValueCents: 10_001, remainingCents: 5000, percentageDrawCount: 1 };
    expect(calculateDrawCents({ contractPct: 50 }, basis)).toBe(5000);
  });

  it('leaves a typed amount as it is', () => {
    const basis = { contractValueCents: 10_001, remainingCents: 5000, percentageDrawCount: 1 };
    expect(calculateDrawCents({ amountCents: 5001 }, basis)).toBe(5001);
  });
});
