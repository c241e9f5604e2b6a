import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getStartOfDayMs,
  getWeekRange,
  HOUR_MS,
  isValidTimeZone,
  listDates,
  resolveLocalTime,
  truncateToMinute,
} from './calendar';

const US_TIMES_AT_JULY_NOON_UTC = {
  'America/St_Thomas': '08:00',
  'America/Puerto_Rico': '08:00',
  'America/New_York': '08:00',
  'America/Indiana/Indianapolis': '08:00',
  'America/Indianapolis': '08:00',
  'America/Kentucky/Louisville': '08:00',
  'America/Chicago': '07:00',
  'America/North_Dakota/Beulah': '07:00',
  'America/Denver': '06:00',
  'America/Phoenix': '05:00',
  'America/Los_Angeles': '05:00',
  'US/Pacific': '05:00',
  'America/Nome': '04:00',
  'America/Adak': '03:00',
  'Pacific/Honolulu': '02:00',
  'Pacific/Pago_Pago': '01:00',
  'Pacific/Saipan': '22:00',
};
const US_TIME_ZONES = Object.keys(US_TIMES_AT_JULY_NOON_UTC);

describe('getLocalDate and getLocalTime', () => {
  it.each(Object.entries(US_TIMES_AT_JULY_NOON_UTC))('reads 12:00 UTC in July in %s as %s', (timeZone, expected) => {
    expect(getLocalTime('2027-07-01T12:00Z', timeZone)).toBe(expected);
  });

  it('changes the date at local midnight', () => {
    expect(getLocalDate('2027-02-16T07:59:59.999Z', 'America/Los_Angeles')).toBe('2027-02-15');
    expect(getLocalDate('2027-02-16T08:00:00.000Z', 'America/Los_Angeles')).toBe('2027-02-16');
  });

  it('skips an hour at the instant that daylight saving starts', () => {
    expect(getLocalTime('2027-03-14T07:59:59Z', 'America/Chicago')).toBe('01:59');
    expect(getLocalTime('2027-03-14T08:00:00Z', 'America/Chicago')).toBe('03:00');
  });
});

describe('resolveLocalTime', () => {
  it('uses the UTC offset of the given date', () => {
    expect(resolveLocalTime('2027-03-12', '07:00', 'America/Denver')).toBe(Date.parse('2027-03-12T14:00Z'));
    expect(resolveLocalTime('2027-03-12', '16:00', 'America/Denver')).toBe(Date.parse('2027-03-12T23:00Z'));
    expect(resolveLocalTime('2027-03-16', '07:00', 'America/Denver')).toBe(Date.parse('2027-03-16T13:00Z'));
  });

  it('moves a skipped time forward by the gap', () => {
    expect(resolveLocalTime('2027-03-14', '02:30', 'America/New_York')).toBe(Date.parse('2027-03-14T03:30-04:00'));
  });

  it('resolves a repeated time to its first occurrence', () => {
    expect(resolveLocalTime('2026-11-01', '01:30', 'America/New_York')).toBe(Date.parse('2026-11-01T01:30-04:00'));
  });

  it('starts a day at 01:00 when daylight saving skips midnight', () => {
    expect(getStartOfDayMs('2026-09-06', 'America/Santiago')).toBe(Date.parse('2026-09-06T01:00-03:00'));
  });

  it.each([
    ['the start of daylight saving', '2027-03-13', '2027-03-16', [0]],
    ['the end of daylight saving', '2026-10-31', '2026-11-03', [0, HOUR_MS]],
    ['twenty years', '2020-01-01', '2040-01-01', [0, HOUR_MS]],
  ])('round-trips wall-clock times across %s', (_description, from, to, allowedDifferencesMs) => {
    const instants = fc.date({ min: new Date(from), max: new Date(to), noInvalidDate: true }).map(truncateToMinute);
    const property = fc.property(instants, fc.constantFrom(...US_TIME_ZONES), (epochMs, timeZone) => {
      const time = getLocalTime(epochMs, timeZone);
      const resolvedMs = resolveLocalTime(getLocalDate(epochMs, timeZone), time, timeZone);

      expect(getLocalTime(resolvedMs, timeZone)).toBe(time);
      expect(allowedDifferencesMs).toContain(epochMs - resolvedMs);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('date arithmetic', () => {
  it.each([
    ['2027-03-01', 0, '2027-03-01'],
    ['2027-03-01', 30, '2027-03-31'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it('counts whole days across a daylight-saving change', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  it('lists both ends of a range', () => {
    expect(listDates({ from: '2026-12-31', to: '2027-01-02' })).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
  });

  it.each([
    [0, '2027-01-03', '2027-01-09'],
    [1, '2026-12-28', '2027-01-03'],
    [6, '2027-01-02', '2027-01-08'],
  ])('puts Sunday 2027-01-03 with weekStart %i in %s to %s', (weekStart, from, to) => {
    expect(getWeekRange('2027-01-03', weekStart)).toEqual({ from, to });
  });
});

describe('isValidTimeZone', () => {
  it.each([...US_TIME_ZONES, 'UTC', 'America/Port-au-Prince'])('accepts %s', (timeZone) => {
    expect(isValidTimeZone(timeZone)).toBe(true);
  });

  it.each(['', 'Chicago', 'America/Atlantis', 'America/CHICAGO', 'constructor', '__proto__'])(
    'refuses "%s"',
    (timeZone) => {
      expect(isValidTimeZone(timeZone)).toBe(false);
    },
  );

  it.each(['-06:00', 'EST', 'Etc/GMT+6'])('refuses the fixed offset %s', (timeZone) => {
    expect(isValidTimeZone(timeZone)).toBe(false);
  });
});
