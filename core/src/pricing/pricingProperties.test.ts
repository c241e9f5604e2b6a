import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createDailyRates,
  DEFAULT_SETTINGS,
  priceEntries,
  WEEK_START_DATE,
  type PricingOptions,
} from '../../test/pricingFixtures';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, toIsoString } from '../calendar';
import { getCompanyWeek } from './companyWeek';
import { sumLaborCosts } from './laborTotals';
import { OVERTIME_RULES, type PricingEntry } from './pricingTypes';

const week = getCompanyWeek(WEEK_START_DATE, DEFAULT_SETTINGS);
const EARLIEST_MS = week.startMs - 3 * DAY_MS;

const shifts = fc.record({ gapMinutes: fc.nat(900), workedMinutes: fc.nat(960) });
const sequentialEntries = fc.array(shifts, { minLength: 8, maxLength: 24, size: 'max' }).map((generatedShifts) => {
  let endMs = EARLIEST_MS;
  return generatedShifts.map(({ gapMinutes, workedMinutes }, index) => {
    const startMs = endMs + gapMinutes * MINUTE_MS;
    endMs = startMs + workedMinutes * MINUTE_MS;
    return { id: String(index), clockIn: toIsoString(startMs), clockOut: toIsoString(endMs) };
  });
});

// A coarse grid makes overlapping, identical, zero-length, reversed and future entries common.
const taps = fc.nat(28).map((step) => toIsoString(EARLIEST_MS + step * 10 * HOUR_MS));
const unsyncedEntries = fc
  .array(fc.record({ clockIn: taps, clockOut: fc.option(taps) }), { minLength: 2 })
  .map((entries) => entries.map((entry, index) => ({ ...entry, id: String(index) })));

const pricingOptions = fc.record({
  overtimeRule: fc.constantFrom(...OVERTIME_RULES),
  rates: fc.array(fc.integer({ min: 725, max: 3000 }), { minLength: 1, maxLength: 4 }).map(createDailyRates),
  nowMs: fc.integer({ min: week.startMs, max: week.endMs }),
});

function assertProperty<Entry extends PricingEntry>(
  entries: fc.Arbitrary<Entry[]>,
  assertCase: (entries: Entry[], options: PricingOptions) => void,
): void {
  fc.assert(fc.property(entries, pricingOptions, assertCase), { seed: 1, numRuns: 200 });
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

describe('priceWeek', () => {
  it.each([
    ['regularMs', 'regularCents', 1],
    ['overtimeMs', 'overtimeCents', 1.5],
    ['doubleTimeMs', 'doubleTimeCents', 2],
  ] as const)(
    'makes the costs of %s add up to the rounded total at each rate',
    (durationField, amountField, multiplier) => {
      assertProperty(sequentialEntries, (entries, options) => {
        const costs = priceEntries(entries, options);

        for (const { hourlyRateCents } of options.rates ?? []) {
          const bucket = costs.filter((cost) => cost.hourlyRateCents === hourlyRateCents);
          const exactCents = (sumLaborCosts(bucket)[durationField] * hourlyRateCents * multiplier) / HOUR_MS;
          expect(sumValues(bucket.map((cost) => cost[amountField]))).toBe(Math.round(exactCents));
        }
      });
    },
  );

  it('counts every worked minute exactly once across weeks and kinds of pay', () => {
    assertProperty(sequentialEntries, (entries, options) => {
      const dates = [-7, 0, 7, 14, 21].map((dayCount) => addDays(WEEK_START_DATE, dayCount));
      const costs = dates.flatMap((date) => priceEntries(entries, { ...options, date }));

      const workedMs = sumValues(entries.map((entry) => Date.parse(entry.clockOut) - Date.parse(entry.clockIn)));
      expect(sumLaborCosts(costs).durationMs).toBe(workedMs);
    });
  });

  it('never pays more than the weekly threshold as regular time', () => {
    assertProperty(sequentialEntries, (entries, options) => {
      expect(sumLaborCosts(priceEntries(entries, options)).regularMs).toBeLessThanOrEqual(40 * HOUR_MS);
    });
  });

  it('depends only on entries that overlap the week or its previous day', () => {
    assertProperty(sequentialEntries, (entries, options) => {
      const overlappingEntries = entries.filter(
        (entry) => Date.parse(entry.clockOut) > week.previousDay.startMs && Date.parse(entry.clockIn) < week.endMs,
      );

      expect(priceEntries(overlappingEntries, options)).toEqual(priceEntries(entries, options));
    });
  });

  it('ignores the order of entries and rates', () => {
    assertProperty(unsyncedEntries, (entries, options) => {
      const rates = [...(options.rates ?? [])].reverse();

      expect(priceEntries([...entries].reverse(), { ...options, rates })).toEqual(priceEntries(entries, options));
    });
  });

  it('returns non-negative integers for overlapping, zero-length, reversed and future entries', () => {
    assertProperty(unsyncedEntries, (entries, options) => {
      const values = priceEntries(entries, options).flatMap((cost) => Object.values(cost));
      const numbers = values.filter((value) => typeof value === 'number');

      expect(numbers.filter((value) => !Number.isSafeInteger(value) || value < 0)).toEqual([]);
    });
  });
});
