import type { DateRange, PeriodBounds } from '@finish-tally/core/calendar';

/** The workers and the period that a pay run covers. */
export interface PayScope extends DateRange, PeriodBounds {
  companyId: string;
  timeZone: string;
  weekStart: number;
  userIds: string[];
}
