/** The largest amount that any money field accepts: $99,999,999.99. */
export const MAX_AMOUNT_CENTS = 9_999_999_999;

/** Divides exactly and rounds once, half away from zero. `divisor` must be positive. */
export function divideAndRound(dividend: bigint, divisor: bigint): number {
  const magnitude = dividend < 0n ? -dividend : dividend;
  const roundedMagnitude = (magnitude * 2n + divisor) / (divisor * 2n);
  return Number(dividend < 0n ? -roundedMagnitude : roundedMagnitude);
}

/** Converts a number with at most two decimals to an exact count of hundredths. */
export function toHundredths(value: number): bigint {
  return BigInt(Math.round(value * 100));
}

/** `percentage` is 0 to 100 with at most two decimals. */
export function applyPercentage(amountCents: number, percentage: number): number {
  return divideAndRound(BigInt(amountCents) * toHundredths(percentage), 10_000n);
}

/** `quantity` has at most two decimals. */
export function multiplyByQuantity(unitPriceCents: number, quantity: number): number {
  return divideAndRound(BigInt(unitPriceCents) * toHundredths(quantity), 100n);
}

/** Returns `partCents / wholeCents` as a percentage with two decimals, or null when `wholeCents` is 0. */
export function calculatePercentage(partCents: number, wholeCents: number): number | null {
  if (wholeCents === 0) return null;
  const signedPart = BigInt(partCents) * BigInt(Math.sign(wholeCents));
  return divideAndRound(signedPart * 10_000n, BigInt(Math.abs(wholeCents))) / 100;
}
