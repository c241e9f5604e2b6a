import { describe, expect, it } from 'vitest';
import {
  createDailyEntries,
  createEntry,
  createRate,
  priceEntries,
  sumPayHours,
  type PricingOptions,
} from '../../test/pricingFixtures';
import { HOUR_MS } from '../calendar';

describe('California', () => {
  const options: PricingOptions = { overtimeRule: 'california' };

  it.each([
    [8, [8, 0, 0]],
    [12, [8, 4, 0]],
    [12.25, [8, 4, 0.25]],
  ])('splits a day of %d hours into %j', (hours, expected) => {
    expect(sumPayHours(priceEntries(createDailyEntries([hours]), options))).toEqual(expected);
  });

  it('adds up the entries of one day', () => {
    const entries = [createEntry(1, '05:00', 7), createEntry(1, '15:00', 6)];

    expect(sumPayHours(priceEntries(entries, options))).toEqual([8, 4, 1]);
  });

  it('restarts the daily count at midnight', () => {
    expect(sumPayHours(priceEntries([createEntry(1, '17:00', 14)], options))).toEqual([14, 0, 0]);
  });

  it('pays overtime for 8 hours of the seventh day, then double time', () => {
    expect(sumPayHours(priceEntries(createDailyEntries([1, 1, 1, 1, 1, 1, 9]), options))).toEqual([6, 8, 1]);
  });

  it('has no seventh day when seven consecutive days span two weeks', () => {
    const entries = [createEntry(-1, '07:00', 4), ...createDailyEntries([4, 4, 4, 4, 4, 4])];

    expect(sumPayHours(priceEntries(entries, options))).toEqual([24, 0, 0]);
  });

  it('does not count a zero-length entry as a worked day', () => {
    const entries = [createEntry(3, '07:00', 0), ...createDailyEntries([5, 5, 5, 0, 5, 5, 5])];

    expect(sumPayHours(priceEntries(entries, options))).toEqual([30, 0, 0]);
  });

  it('never pays double time below the overtime multiplier', () => {
    expect(priceEntries(createDailyEntries([13]), { ...options, otMultiplier: 2.5 })[0]?.doubleTimeCents).toBe(5000);
  });
});

describe('Alaska', () => {
  it('leaves daily overtime out of the weekly count', () => {
    const costs = priceEntries(createDailyEntries([10, 10, 10, 10, 8, 3]), { overtimeRule: 'alaska' });

    expect(costs.map((cost) => cost.overtimeMs / HOUR_MS)).toEqual([2, 2, 2, 2, 0, 3]);
  });
});

describe('Nevada', () => {
  const options: PricingOptions = { overtimeRule: 'nevada', rates: [createRate(1500)] };

  it.each([
    [1799, [8, 2, 0]],
    [1800, [10, 0, 0]],
  ])('splits 10 hours at %i cents into %j', (rateCents, expected) => {
    const costs = priceEntries(createDailyEntries([10]), { ...options, rates: [createRate(rateCents)] });

    expect(sumPayHours(costs)).toEqual(expected);
  });

  // Ascentis, "Nevada's 24 Hour Overtime Rule", https://www.ascentis.com/blog/nevadas-24-hour-overtime-rule/
  it("counts an earlier start toward the previous day's 24 hours", () => {
    const entries = ['08:00', '07:30', '07:00', '08:00', '08:00'].map((time, index) => createEntry(index + 1, time, 8));

    expect(priceEntries(entries, options).map((cost) => cost.overtimeMs / HOUR_MS)).toEqual([0, 0.5, 0.5, 0, 0]);
  });

  it('starts a new workday after exactly 24 hours', () => {
    expect(sumPayHours(priceEntries(createDailyEntries([8, 8]), options))).toEqual([16, 0, 0]);
  });

  it('continues the workday past midnight', () => {
    expect(sumPayHours(priceEntries([createEntry(1, '20:00', 10)], options))).toEqual([8, 2, 0]);
  });

  it('continues a workday that began in the previous week', () => {
    const entries = [createEntry(-1, '10:00', 8), createEntry(0, '07:00', 8)];

    expect(sumPayHours(priceEntries(entries, options))).toEqual([5, 3, 0]);
  });

  it('starts the workday of a night shift before the week at its clock-in, not at midnight', () => {
    const entries = [createEntry(-2, '22:00', 8), createEntry(-1, '22:00', 10)];

    expect(sumPayHours(priceEntries(entries, options))).toEqual([6, 2, 0]);
  });
});

describe('Colorado', () => {
  it.each([
    ['exactly 12 hours', [createEntry(1, '07:00', 12)], [12, 0, 0]],
    ['a split shift of 13 hours in one day', [createEntry(1, '04:00', 7), createEntry(1, '16:00', 6)], [12, 1, 0]],
    ['14 consecutive hours over midnight', [createEntry(1, '18:00', 14)], [12, 2, 0]],
    ['a night with a one-hour meal break', [createEntry(1, '17:00', 6), createEntry(2, '00:00', 7)], [12, 1, 0]],
    ['a night with a break of over an hour', [createEntry(1, '17:00', 6), createEntry(2, '00:01', 7)], [13, 0, 0]],
    ['the last 8 of 14 hours across the week boundary', [createEntry(-1, '18:00', 14)], [6, 2, 0]],
    ['hours past both the daily and the consecutive limit', [createEntry(1, '22:00', 16)], [12, 4, 0]],
  ])('classifies %s', (_description, entries, expected) => {
    expect(sumPayHours(priceEntries(entries, { overtimeRule: 'colorado' }))).toEqual(expected);
  });
});
