import { describe, expect, it } from 'vitest';
import { HOUR_MS } from './calendar';
import {
  getShiftDurationMs,
  resolveEndTime,
  resolveShiftTimes,
  toLocalShiftTimes,
  type LocalShiftTimes,
  type ShiftTimes,
} from './shiftTimes';

const CHICAGO = 'America/Chicago';

function editShift(original: ShiftTimes, changes: Partial<LocalShiftTimes>, timeZone = CHICAGO) {
  return resolveShiftTimes({ ...toLocalShiftTimes(original, timeZone), ...changes }, timeZone, original);
}

describe('resolveShiftTimes', () => {
  it('edits a shift from before a daylight-saving change with the offset of its own date', () => {
    const original = { clockIn: '2027-03-12T14:00:00.000Z', clockOut: '2027-03-12T22:00:00.000Z' };

    expect(editShift(original, { endTime: '16:00' }, 'America/Denver')).toEqual({
      clockIn: '2027-03-12T14:00:00.000Z',
      clockOut: '2027-03-12T23:00:00.000Z',
    });
  });

  it('keeps the wall-clock times of a shift that moves across a daylight-saving change', () => {
    const original = { clockIn: '2027-03-12T14:00:00.000Z', clockOut: '2027-03-12T22:00:00.000Z' };

    expect(editShift(original, { date: '2027-03-15' }, 'America/Denver')).toEqual({
      clockIn: '2027-03-15T13:00:00.000Z',
      clockOut: '2027-03-15T21:00:00.000Z',
    });
  });

  it.each([
    ['2027-01-12', 8],
    ['2027-03-13', 7],
    ['2026-10-31', 9],
  ])('counts 22:00 on %s to 06:00 the next day as %i hours', (date, expectedHours) => {
    const typed = { date, startTime: '22:00', endTime: '06:00', endsNextDay: true };

    const { clockIn, clockOut } = resolveShiftTimes(typed, 'America/New_York');

    expect(getShiftDurationMs(clockIn, clockOut)).toBe(expectedHours * HOUR_MS);
  });

  it('leaves an earlier end on the same date unless endsNextDay is set', () => {
    const typed = { date: '2027-01-12', startTime: '08:00', endTime: '07:00', endsNextDay: false };

    expect(resolveShiftTimes(typed, CHICAGO).clockOut).toBe('2027-01-12T13:00:00.000Z');
  });

  it('keeps the seconds of the start when only the end changes', () => {
    const original = { clockIn: '2027-01-12T13:02:41.250Z', clockOut: '2027-01-12T21:30:15.000Z' };

    expect(editShift(original, { endTime: '16:00' })).toEqual({
      clockIn: '2027-01-12T13:02:41.250Z',
      clockOut: '2027-01-12T22:00:00.000Z',
    });
  });

  it('keeps an unchanged end in the second occurrence of a repeated hour', () => {
    const original = { clockIn: '2026-11-01T01:00:00.000Z', clockOut: '2026-11-01T07:30:00.000Z' };

    expect(editShift(original, { startTime: '21:00' }).clockOut).toBe('2026-11-01T07:30:00.000Z');
  });

  it('keeps an unchanged end that is several days after the start', () => {
    const original = { clockIn: '2027-01-08T13:00:00.000Z', clockOut: '2027-01-11T12:55:00.000Z' };

    expect(editShift(original, {})).toEqual(original);
  });

  it('leaves an open shift open when its start changes', () => {
    const original = { clockIn: '2027-01-12T13:20:00.000Z', clockOut: null };

    expect(editShift(original, { startTime: '07:00' })).toEqual({
      clockIn: '2027-01-12T13:00:00.000Z',
      clockOut: null,
    });
  });
});

describe('resolveEndTime', () => {
  it.each([
    ['23:00', '2027-01-13T05:00:00.000Z'],
    ['04:00', '2027-01-13T10:00:00.000Z'],
  ])('resolves %s after a 20:00 start to %s', (endTime, expectedInstant) => {
    expect(resolveEndTime('2027-01-13T02:00:00.000Z', endTime, CHICAGO)).toBe(expectedInstant);
  });
});

it('drops the seconds of both taps from a duration', () => {
  expect(getShiftDurationMs('2027-01-12T13:00:59.000Z', '2027-01-12T13:02:00.000Z')).toBe(120_000);
});
