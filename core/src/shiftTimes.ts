import {
  addDays,
  getLocalDate,
  getLocalTime,
  resolveLocalTime,
  toIsoString,
  type Instant,
  type LocalTime,
} from './calendar';

/** Returns the first instant after `clockIn` whose wall-clock time is `endTime`, so an earlier time means the next day. */
export function resolveEndTime(clockIn: Instant, endTime: LocalTime, timeZone: string): string {
  const startDate = getLocalDate(clockIn, timeZone);
  const endDate = endTime > getLocalTime(clockIn, timeZone) ? startDate : addDays(startDate, 1);
  return toIsoString(resolveLocalTime(endDate, endTime, timeZone));
}
