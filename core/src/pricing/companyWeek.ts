import { addDays, getEndOfDayMs, getLocalDate, getStartOfDayMs, getWeekRange, listDates } from '../calendar';
import type { DateRange, Instant, LocalDate } from '../calendar';
import type { OvertimeSettings, PricingSettings } from './pricingTypes';

export interface CalendarDay {
  date: LocalDate;
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

/** One company week with its day boundaries resolved, so that pricing needs no time zone look-up. */
export interface CompanyWeek extends DateRange {
  startMs: number;
  endMs: number;
  days: CalendarDay[];
  /** Nevada's workday and Colorado's consecutive hours can begin on the day before the week. */
  previousDay: CalendarDay;
  /** An overnight entry that ends on `previousDay` starts on this day. */
  secondPreviousDay: CalendarDay;
  overtime: OvertimeSettings;
}

function getCalendarDay(date: LocalDate, timeZone: string, startMs = getStartOfDayMs(date, timeZone)): CalendarDay {
  return { date, startMs, endMs: getEndOfDayMs(date, timeZone) };
}

function getOvertimeSettings(weekStartDate: LocalDate, settings: PricingSettings): OvertimeSettings {
  const { overtimeRule, otThresholdHours, otMultiplier } =
    settings.overtimeHistory.find((past) => weekStartDate < past.replacedOn) ?? settings;
  return { overtimeRule, otThresholdHours, otMultiplier };
}

export function getCompanyWeek(date: LocalDate, settings: PricingSettings): CompanyWeek {
  const { timeZone, weekStart } = settings;
  const { from, to } = getWeekRange(date, weekStart);
  const secondPreviousDay = getCalendarDay(addDays(from, -2), timeZone);
  const previousDay = getCalendarDay(addDays(from, -1), timeZone, secondPreviousDay.endMs);

  // Each day starts where the last one ended, which halves the time zone look-ups.
  const days: CalendarDay[] = [];
  let lastDay = previousDay;
  for (const dayDate of listDates({ from, to })) {
    lastDay = getCalendarDay(dayDate, timeZone, lastDay.endMs);
    days.push(lastDay);
  }

  const overtime = getOvertimeSettings(from, settings);
  return { from, to, startMs: previousDay.endMs, endMs: lastDay.endMs, days, previousDay, secondPreviousDay, overtime };
}

/** Lists the company weeks that overlap `range`, oldest first. */
export function listCompanyWeeks(range: DateRange, settings: PricingSettings): CompanyWeek[] {
  const weeks: CompanyWeek[] = [];
  for (let date = getWeekRange(range.from, settings.weekStart).from; date <= range.to; date = addDays(date, 7)) {
    weeks.push(getCompanyWeek(date, settings));
  }
  return weeks;
}

/** Returns the dates whose price can depend on work from `start` to `end`: its own dates and the day after. */
export function getAffectedDates(start: Instant, end: Instant, timeZone: string): DateRange {
  return { from: getLocalDate(start, timeZone), to: addDays(getLocalDate(end, timeZone), 1) };
}
