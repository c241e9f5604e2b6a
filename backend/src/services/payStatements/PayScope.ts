import { addDays, getStartOfDayMs, toIsoString, type DateRange } from '@finish-tally/core/calendar';

/** The instants that bound a period. `end` is exclusive. */
export interface PeriodBounds {
  start: string;
  end: string;
}

/** The workers and the period that a pay run covers. */
export interface PayScope extends DateRange, PeriodBounds {
  companyId: string;
  timeZone: string;
  weekStart: number;
  userIds: string[];
}

export function getPeriodBounds({ from, to }: DateRange, timeZone: string): PeriodBounds {
  return {
    start: toIsoString(getStartOfDayMs(from, timeZone)),
    end: toIsoString(getStartOfDayMs(addDays(to, 1), timeZone)),
  };
}
