import { resolveLocalTime, toIsoString } from '@finish-tally/core/calendar';

export const TEST_TIME_ZONE = 'America/Chicago';

/** Converts `2027-01-08 07:02`, or `2027-01-08 07:02:30`, in the test companies' zone to an ISO instant. */
export function toInstant(localDateTime: string, timeZone = TEST_TIME_ZONE): string {
  const minuteMs = resolveLocalTime(localDateTime.slice(0, 10), localDateTime.slice(11, 16), timeZone);
  return toIsoString(minuteMs + Number(localDateTime.slice(17)) * 1000);
}

/** Friday evening. The test companies' week runs from Monday 2027-01-04 to Sunday 2027-01-10. */
export const DEFAULT_NOW = '2027-01-08 18:00';
