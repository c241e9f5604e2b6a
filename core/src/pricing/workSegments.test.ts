import { describe, expect, it } from 'vitest';
import { createRate } from '../../test/pricingFixtures';
import { findEffectiveRate, getPaidInterval } from './workSegments';

describe('getPaidInterval', () => {
  const clockIn = '2027-01-12T13:02:45Z';

  it('drops the seconds from both taps of a closed entry', () => {
    expect(getPaidInterval({ clockIn, clockOut: '2027-01-12T21:30:10Z' }, 0)).toEqual({
      startMs: Date.parse('2027-01-12T13:02Z'),
      endMs: Date.parse('2027-01-12T21:30Z'),
    });
  });

  it('counts an open entry to the second', () => {
    const { startMs, endMs } = getPaidInterval({ clockIn, clockOut: null }, Date.parse('2027-01-12T13:03:02Z'));

    expect(endMs - startMs).toBe(17_000);
  });

  it.each([null, '2027-01-12T12:00Z'])('is empty when the clock was set back and clockOut is %s', (clockOut) => {
    const { startMs, endMs } = getPaidInterval({ clockIn, clockOut }, Date.parse('2027-01-12T12:00Z'));

    expect(endMs - startMs).toBe(0);
  });
});

describe('findEffectiveRate', () => {
  const rates = [createRate(2400, '2027-01-10'), createRate(2600, '2027-06-01'), createRate(2000, '2026-01-01')];

  it.each([
    ['2025-12-31', undefined],
    ['2027-01-09', 2000],
    ['2027-01-10', 2400],
    ['2028-01-01', 2600],
  ])('finds the latest rate that has started on %s', (date, expected) => {
    expect(findEffectiveRate(rates, date)?.hourlyRateCents).toBe(expected);
  });
});
