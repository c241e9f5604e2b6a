import { addDays, getLocalDate, getStartOfDayMs, getWeekRange, listDates } from '../calendar';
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
  overtime: OvertimeSettings;
}

function getCalendarDay(date: LocalDate, timeZone: string): CalendarDay {
  return { date, startMs: getStartOfDayMs(date, timeZone), endMs: getStartOfDayMs(addDays(date, 1), timeZone) };
}

function getOvertimeSettings(weekStartDate: LocalDate, settings: PricingSettings): OvertimeSettings {
  const { overtimeRule, otThresholdHours, otMultiplier } =
    settings.overtimeHistory.find((past) => weekStartDate < past.replacedOn) ?? settings;
  return { overtimeRule, otThresholdHours, otMultiplier };
}

export function getCompanyWeek(date: LocalDate, settings: PricingSettings): CompanyWeek {
  const range = getWeekRange(date, settings.weekStart);
  const previousDay = getCalendarDay(addDays(range.from, -1), settings.timeZone);
  return {
    ...range,
    startMs: previousDay.endMs,
    endMs: getStartOfDayMs(addDays(range.to, 1), settings.timeZone),
    days: listDates(range).map((day) => getCalendarDay(day, settings.timeZone)),
    previousDay,
    overtime: getOvertimeSettings(range.from, settings),
  };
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
