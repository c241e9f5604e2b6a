import { addDays, countDaysBetween, getWeekRange, type DateRange, type LocalDate } from '../calendar';

export const PAY_PERIOD_TYPES = ['week', 'twoWeeks', 'halfMonth', 'month'] as const;
export const PERIOD_TYPES = [...PAY_PERIOD_TYPES, 'year'] as const;
export type PeriodType = (typeof PERIOD_TYPES)[number];

export function getStatementPeriod(statement: { periodStart: LocalDate; periodEnd: LocalDate }): DateRange {
  return { from: statement.periodStart, to: statement.periodEnd };
}

function setDayOfMonth(date: LocalDate, day: string): LocalDate {
  return `${date.slice(0, 8)}${day}`;
}

function getMonthRange(date: LocalDate): DateRange {
  const from = setDayOfMonth(date, '01');
  const nextMonthStart = setDayOfMonth(addDays(from, 31), '01');
  return { from, to: addDays(nextMonthStart, -1) };
}

/** Returns the period that contains `date`. Two weeks end with the company week of `date`. */
export function getPeriod(type: PeriodType, date: LocalDate, weekStart: number): DateRange {
  const week = getWeekRange(date, weekStart);
  const month = getMonthRange(date);
  const midMonth = setDayOfMonth(date, '15');
  switch (type) {
    case 'week':
      return week;
    case 'twoWeeks':
      return { from: addDays(week.from, -7), to: week.to };
    case 'halfMonth':
      return date <= midMonth ? { from: month.from, to: midMonth } : { from: addDays(midMonth, 1), to: month.to };
    case 'month':
      return month;
    case 'year':
      return { from: `${date.slice(0, 4)}-01-01`, to: `${date.slice(0, 4)}-12-31` };
  }
}

export function getLastWeek(today: LocalDate, weekStart: number): DateRange {
  return getWeekRange(addDays(today, -7), weekStart);
}

/** Returns undefined for dates that match no type. */
export function findPeriodType(range: DateRange, weekStart: number): PeriodType | undefined {
  return PERIOD_TYPES.find((type) => {
    const { from, to } = getPeriod(type, range.to, weekStart);
    return from === range.from && to === range.to;
  });
}

/** Returns the adjacent period of the same type or, for other dates, of the same length. */
export function getAdjacentPeriod(range: DateRange, direction: -1 | 1, weekStart: number): DateRange {
  const type = findPeriodType(range, weekStart);
  if (type && type !== 'twoWeeks') {
    return getPeriod(type, addDays(direction === 1 ? range.to : range.from, direction), weekStart);
  }
  const offsetDays = (countDaysBetween(range.from, range.to) + 1) * direction;
  return { from: addDays(range.from, offsetDays), to: addDays(range.to, offsetDays) };
}
