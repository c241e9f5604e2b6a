import { describe, expect, it } from 'vitest';
import { applyPercentage, calculatePercentage, divideAndRound, MAX_AMOUNT_CENTS, multiplyByQuantity } from './money';

describe('divideAndRound', () => {
  it.each([
    [25n, 3],
    [-25n, -3],
    [24n, 2],
    [-24n, -2],
    [-4n, 0],
  ])('rounds %s tenths half away from zero to %i', (dividend, expected) => {
    expect(divideAndRound(dividend, 10n)).toBe(expected);
  });
});

describe('applyPercentage', () => {
  it('rounds an exact half cent up, where floating point falls below it', () => {
    expect(applyPercentage(3000, 1.15)).toBe(35);
  });

  it('stays exact at the largest amount', () => {
    expect(applyPercentage(MAX_AMOUNT_CENTS, 99.99)).toBe(9_998_999_999);
  });
});

describe('multiplyByQuantity', () => {
  it.each([
    [50, 1.15, 58],
    [-50, 1.15, -58],
    [185, 2400, 444_000],
  ])('prices %i cents × %d at %i cents', (unitPriceCents, quantity, expected) => {
    expect(multiplyByQuantity(unitPriceCents, quantity)).toBe(expected);
  });
});

describe('calculatePercentage', () => {
  it.each([
    [2, 3, 66.67],
    [-1, 3, -33.33],
    [-50, -200, 25],
    [50, -200, -25],
    [50, 0, null],
  ])('expresses %i of %i as %s', (partCents, wholeCents, expected) => {
    expect(calculatePercentage(partCents, wholeCents)).toBe(expected);
  });
});
