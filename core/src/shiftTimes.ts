import {
  addDays,
  getLocalDate,
  getLocalTime,
  resolveLocalTime,
  toEpochMs,
  toIsoString,
  type Instant,
  type LocalDate,
  type LocalTime,
} from './calendar';
import { getPaidInterval } from './pricing/workSegments';

/** Returns the first instant after `clockIn` whose wall-clock time is `endTime`, so an earlier time means the next day. */
export function resolveEndTime(clockIn: Instant, endTime: LocalTime, timeZone: string): string {
  const startDate = getLocalDate(clockIn, timeZone);
  const endDate = endTime > getLocalTime(clockIn, timeZone) ? startDate : addDays(startDate, 1);
  return toIsoString(resolveLocalTime(endDate, endTime, timeZone));
}

export interface ShiftTimes {
  clockIn: string;
  /** Null while the shift is open. */
  clockOut: string | null;
}

/** A shift as a person types it, on the company's wall clock. */
export interface LocalShiftTimes {
  date: LocalDate;
  startTime: LocalTime;
  endTime: LocalTime | null;
  endsNextDay: boolean;
}

export function toLocalShiftTimes({ clockIn, clockOut }: ShiftTimes, timeZone: string): LocalShiftTimes {
  const date = getLocalDate(clockIn, timeZone);
  return {
    date,
    startTime: getLocalTime(clockIn, timeZone),
    endTime: clockOut === null ? null : getLocalTime(clockOut, timeZone),
    endsNextDay: clockOut !== null && getLocalDate(clockOut, timeZone) > date,
  };
}

/**
 * Converts typed times with the UTC offset of their own date. A time that still reads as in `original` keeps
 * its instant, and so its seconds and its side of a repeated daylight-saving hour.
 */
export function resolveShiftTimes(typed: LocalShiftTimes, timeZone: string, original?: ShiftTimes): ShiftTimes {
  const { date, startTime, endTime, endsNextDay } = typed;
  const endDate = endsNextDay ? addDays(date, 1) : date;
  const clockIn = toIsoString(resolveLocalTime(date, startTime, timeZone));
  const clockOut = endTime === null ? null : toIsoString(resolveLocalTime(endDate, endTime, timeZone));
  if (!original) return { clockIn, clockOut };

  const initial = toLocalShiftTimes(original, timeZone);
  const isStartUnchanged = date === initial.date && startTime === initial.startTime;
  const isEndUnchanged = date === initial.date && endTime === initial.endTime && endsNextDay === initial.endsNextDay;
  return {
    clockIn: isStartUnchanged ? original.clockIn : clockIn,
    clockOut: isEndUnchanged ? original.clockOut : clockOut,
  };
}

/** The paid duration of a closed shift. */
export function getShiftDurationMs(clockIn: string, clockOut: string): number {
  const { startMs, endMs } = getPaidInterval({ clockIn, clockOut }, toEpochMs(clockOut));
  return endMs - startMs;
}
