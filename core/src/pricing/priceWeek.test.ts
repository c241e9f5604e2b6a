import { describe, expect, it } from 'vitest';
import {
  createDailyEntries,
  createEntry,
  createRate,
  listCostCents,
  NEXT_WEEK_START_DATE,
  priceEntries,
  sumPayHours,
} from '../../test/pricingFixtures';
import { HOUR_MS } from '../calendar';
import { sumLaborCosts } from './laborTotals';

describe('weekly overtime', () => {
  it('prices a 4-hour entry after 38 hours at $20 at $100', () => {
    const costs = priceEntries(createDailyEntries([10, 10, 10, 8, 4]));

    expect(costs[4]).toMatchObject({ regularCents: 4000, overtimeCents: 6000, costCents: 10_000 });
  });

  it('pays $860 for 42 hours at $20', () => {
    const costs = priceEntries(createDailyEntries([8, 8, 8, 9, 9]));

    expect(sumPayHours(costs)).toEqual([40, 2, 0]);
    expect(sumLaborCosts(costs).costCents).toBe(86_000);
  });

  it("uses the company's threshold and multiplier", () => {
    const costs = priceEntries(createDailyEntries([10, 10, 10, 10]), { otThresholdHours: 37.5, otMultiplier: 1.75 });

    expect(costs[3]).toMatchObject({ regularCents: 15_000, overtimeCents: 8750 });
  });

  it('prices a past week with the settings that were in force', () => {
    const costs = priceEntries(createDailyEntries([10, 10, 10, 10]), {
      overtimeHistory: [{ overtimeRule: 'federal', otThresholdHours: 35, otMultiplier: 2, replacedOn: '2027-01-17' }],
    });

    expect(costs[3]).toMatchObject({ regularCents: 10_000, overtimeCents: 20_000 });
  });
});

describe('rates', () => {
  const raiseOnJanuary10 = { weekStart: 1, rates: [createRate(2000), createRate(2400, '2027-01-10')] };

  it('prices each entry at the rate of its date', () => {
    const costs = priceEntries([createEntry(-1, '07:00', 8), createEntry(0, '07:00', 8)], raiseOnJanuary10);

    expect(listCostCents(costs)).toEqual([16_000, 19_200]);
  });

  it('keeps the clock-in rate for an entry that runs into the day of a raise', () => {
    expect(listCostCents(priceEntries([createEntry(-1, '20:00', 8)], raiseOnJanuary10))).toEqual([8000, 8000]);
  });

  it('keeps the clock-in rate for an entry that began days before the week', () => {
    const rates = [createRate(2000), createRate(2400, '2027-01-07')];

    expect(listCostCents(priceEntries([createEntry(-4, '23:00', 74)], { rates }))).toEqual([2000]);
  });

  it('leaves hours without a rate unpriced, but counts them toward overtime', () => {
    const costs = priceEntries(createDailyEntries([10, 10, 10, 10, 2]), { rates: [createRate(2000, '2027-01-14')] });

    expect(listCostCents(costs)).toEqual([null, null, null, null, 6000]);
  });
});

describe('weighted-average supplement', () => {
  const entries = createDailyEntries([10, 10, 10, 10, 5, 5]);

  it('is added to the last overtime entry after a rate cut', () => {
    const costs = priceEntries(entries, { rates: [createRate(3000), createRate(2000, '2027-01-14')] });

    // The average rate is $28, so the premium on 10 hours is $140 instead of $100.
    expect(costs.map((cost) => cost.supplementCents)).toEqual([0, 0, 0, 0, 0, 4000]);
    expect(costs[5]?.costCents).toBe(19_000);
  });

  it('is 0 after a raise', () => {
    const costs = priceEntries(entries, { rates: [createRate(2000), createRate(3000, '2027-01-14')] });

    expect(costs[5]).toMatchObject({ supplementCents: 0, costCents: 22_500 });
  });
});

describe('rounding', () => {
  it('prices 0:50 at $100 at $83.33', () => {
    expect(listCostCents(priceEntries(createDailyEntries([50 / 60]), { rates: [createRate(10_000)] }))).toEqual([8333]);
  });

  it('carries fractions of a cent to later entries', () => {
    const costs = priceEntries(createDailyEntries([50 / 60, 50 / 60, 50 / 60]), { rates: [createRate(10_000)] });

    expect(listCostCents(costs)).toEqual([8333, 8334, 8333]);
  });

  it('prices an open entry to the second', () => {
    const entry = { id: 'open', clockIn: '2027-01-12T15:00:30Z', clockOut: null };

    expect(listCostCents(priceEntries([entry], { nowMs: Date.parse('2027-01-12T17:00:39Z') }))).toEqual([4005]);
  });

  it('gives a zero-length entry at midnight one cost of 0', () => {
    expect(priceEntries([createEntry(0, '00:00', 0)])).toMatchObject([{ date: '2027-01-10', costCents: 0 }]);
  });
});

describe('day and week boundaries', () => {
  const rates = [createRate(3000)];

  it.each([
    ['2027-03-13T22:00-05:00', '2027-03-14T06:00-04:00', 7, 21_000],
    ['2026-10-31T22:00-04:00', '2026-11-01T06:00-05:00', 9, 27_000],
  ])('pays the daylight-saving night %s to %s as %i hours', (clockIn, clockOut, hours, costCents) => {
    const options = { date: clockIn.slice(0, 10), timeZone: 'America/New_York', weekStart: 1, rates };

    const costs = priceEntries([{ id: 'night', clockIn, clockOut }], options);

    expect(sumLaborCosts(costs)).toMatchObject({ durationMs: hours * HOUR_MS, costCents });
  });

  it('splits an overnight entry at local midnight', () => {
    expect(priceEntries([createEntry(2, '20:00', 8)])).toMatchObject([
      { date: '2027-01-12', regularMs: 4 * HOUR_MS },
      { date: '2027-01-13', regularMs: 4 * HOUR_MS },
    ]);
  });

  it('gives the next day no part of an entry that ends at midnight', () => {
    expect(priceEntries([createEntry(2, '20:00', 4)])).toMatchObject([{ date: '2027-01-12' }]);
  });

  it('counts each part of an entry toward its own week', () => {
    const entries = [...createDailyEntries([0, 8, 8, 8, 8, 8]), createEntry(6, '22:00', 4)];

    expect(sumLaborCosts(priceEntries(entries, { rates })).costCents).toBe(129_000);
    expect(listCostCents(priceEntries(entries, { rates, date: NEXT_WEEK_START_DATE }))).toEqual([6000]);
  });

  it.each([
    [1, '2026-12-28', 16],
    [0, '2026-12-27', 8],
    [0, '2027-01-03', 8],
  ])('totals ISO week 53 by weekStart %i: the week of %s has %i hours', (weekStart, date, hours) => {
    const december31AndJanuary3 = [createEntry(-10, '07:00', 8), createEntry(-7, '07:00', 8)];

    expect(sumPayHours(priceEntries(december31AndJanuary3, { weekStart, date }))).toEqual([hours, 0, 0]);
  });

  it('loses no time at a job switch within a minute', () => {
    const costs = priceEntries([
      { id: 'first', clockIn: '2027-01-12T07:00:00-06:00', clockOut: '2027-01-12T11:15:40-06:00' },
      { id: 'second', clockIn: '2027-01-12T17:15:40Z', clockOut: '2027-01-12T21:30:00Z' },
    ]);

    expect(costs.map((cost) => cost.regularMs / HOUR_MS)).toEqual([4.25, 4.25]);
  });
});
