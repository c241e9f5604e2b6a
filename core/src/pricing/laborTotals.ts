import { sumBy } from 'es-toolkit/math';
import type { LaborCost, PayDurations } from './pricingTypes';

export interface LaborTotals extends PayDurations {
  durationMs: number;
  /** Time without a pay rate. It is part of `durationMs`, and missing from `costCents`. */
  unpricedMs: number;
  costCents: number;
}

export type SummableCost = PayDurations & Pick<LaborCost, 'costCents'>;

export function sumLaborCosts(costs: readonly SummableCost[]): LaborTotals {
  const totals = { regularMs: 0, overtimeMs: 0, doubleTimeMs: 0, durationMs: 0, unpricedMs: 0, costCents: 0 };
  for (const cost of costs) {
    const durationMs = cost.regularMs + cost.overtimeMs + cost.doubleTimeMs;
    totals.regularMs += cost.regularMs;
    totals.overtimeMs += cost.overtimeMs;
    totals.doubleTimeMs += cost.doubleTimeMs;
    totals.durationMs += durationMs;
    if (cost.costCents === null) totals.unpricedMs += durationMs;
    else totals.costCents += cost.costCents;
  }
  return totals;
}

export interface EntryPrice extends PayDurations {
  durationMs: number;
  hourlyRateCents: number | null;
  supplementCents: number;
  /** Null when the worker has no rate on the entry's date. */
  costCents: number | null;
}

/** Combines the costs of one entry, which has several when it crosses midnight. */
export function getEntryPrice(
  entryCosts: readonly (SummableCost & Pick<LaborCost, 'hourlyRateCents' | 'supplementCents'>)[],
): EntryPrice {
  const { unpricedMs, costCents, ...durations } = sumLaborCosts(entryCosts);
  const hourlyRateCents = entryCosts[0]?.hourlyRateCents ?? null;
  const supplementCents = sumBy(entryCosts, (cost) => cost.supplementCents);
  return { ...durations, hourlyRateCents, supplementCents, costCents: hourlyRateCents === null ? null : costCents };
}
