import { describe, expect, it } from 'vitest';
import { calculateMargin } from './jobCost';

const job = { contractValueCents: 1_000_000, laborCostCents: 400_000, materialsCostCents: 150_000, laborBurdenPct: 0 };

describe('calculateMargin', () => {
  it('subtracts labor and materials from the contract value', () => {
    expect(calculateMargin(job)).toEqual({
      laborBurdenCents: 0,
      totalCostCents: 550_000,
      marginCents: 450_000,
      marginPct: 45,
    });
  });

  it('applies the burden to labor only', () => {
    expect(calculateMargin({ ...job, laborBurdenPct: 18.25 })).toMatchObject({
      laborBurdenCents: 73_000,
      marginPct: 37.7,
    });
  });

  it('gives a negative margin when costs exceed the contract value', () => {
    expect(calculateMargin({ ...job, contractValueCents: 500_000 })).toMatchObject({
      marginCents: -50_000,
      marginPct: -10,
    });
  });

  it('has no percentage when the contract value is 0', () => {
    expect(calculateMargin({ ...job, contractValueCents: 0 })).toMatchObject({
      marginCents: -550_000,
      marginPct: null,
    });
  });

  it('keeps a loss negative when the contract value is negative', () => {
    expect(calculateMargin({ ...job, contractValueCents: -50_000 }).marginPct).toBe(-1200);
  });
});
