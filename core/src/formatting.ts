import { getLocalDate, getLocalTime, MINUTE_MS } from './calendar';
import type { DateRange, Instant, LocalDate, LocalTime } from './calendar';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

// US crews read amounts and clock times the same way in both languages.
const moneyFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });
const rateFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 4 });
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

/** `$1,250.00`, `-$63.25` */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? '-' : ''}$${moneyFormat.format(Math.abs(cents) / 100)}`;
}

/** `$30.00`, or `$10.875`: a premium rate is never rounded before it is multiplied, so it prints as it is. */
export function formatHourlyRate(hourlyRateCents: number, multiplier: number): string {
  return `$${rateFormat.format((hourlyRateCents * multiplier) / 100)}`;
}

/** `$1,250`: rounded to the dollar, for summaries. */
export function formatWholeDollars(cents: number): string {
  const dollars = Math.round(Math.abs(cents) / 100);
  return `${cents < 0 && dollars > 0 ? '-' : ''}$${numberFormat.format(dollars)}`;
}

/** `2,400`, `7.5` */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

function splitDuration(durationMs: number): { hours: string; minutes: string } {
  const minuteCount = Math.floor(Math.abs(durationMs) / MINUTE_MS);
  return {
    hours: `${durationMs < 0 && minuteCount > 0 ? '-' : ''}${Math.floor(minuteCount / 60)}`,
    minutes: String(minuteCount % 60).padStart(2, '0'),
  };
}

/** `8h 30m` */
export function formatDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  return `${hours}h ${minutes}m`;
}

/** `8:30`: exact, for printing beside a rate and an amount. */
export function formatHoursAndMinutes(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  return `${hours}:${minutes}`;
}

/** `7:02 AM` */
export function formatLocalTime(time: LocalTime): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(instant: Instant, timeZone: string): string {
  return formatLocalTime(getLocalTime(instant, timeZone));
}

/** `7:00 AM – 3:30 PM` */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  return `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

const DATE_STYLES = {
  short: { weekday: 'short', month: 'short', day: 'numeric' }, // Fri, Jan 8
  long: { weekday: 'long', month: 'long', day: 'numeric' }, // Friday, January 8
  monthDay: { month: 'short', day: 'numeric' }, // Jan 8
  withYear: { month: 'short', day: 'numeric', year: 'numeric' }, // Jan 8, 2027
  document: { month: 'long', day: 'numeric', year: 'numeric' }, // January 8, 2027
  weekday: { weekday: 'long' }, // Friday
  weekdayShort: { weekday: 'short' }, // Fri
  day: { day: 'numeric' }, // 8
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl.DateTimeFormat costs far more than formatting with one.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(language: Language, style: DateStyle): Intl.DateTimeFormat {
  const key = `${language}:${style}`;
  const dateFormat =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(language, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, dateFormat);
  return dateFormat;
}

export function formatDate(date: LocalDate, language: Language, style: DateStyle = 'short'): string {
  return getDateFormat(language, style).format(new Date(date));
}

/** `Jan 4 – 10`, or `Jan 4 – 10, 2027` with the `withYear` style. */
export function formatDateRange({ from, to }: DateRange, language: Language, style: DateStyle = 'monthDay'): string {
  // Across a year boundary, native Intl adds the years and the FormatJS polyfill does not.
  const needsYears = style === 'monthDay' && from.slice(0, 4) !== to.slice(0, 4);
  const dateFormat = getDateFormat(language, needsYears ? 'withYear' : style);
  // CLDR separates the ends with thin spaces, which embedded PDF fonts may lack.
  return dateFormat.formatRange(new Date(from), new Date(to)).replace(/\s/g, ' ');
}

/** `Fri, Jan 8, 7:02 AM` */
export function formatDateTime(instant: Instant, timeZone: string, language: Language, style?: DateStyle): string {
  return `${formatDate(getLocalDate(instant, timeZone), language, style)}, ${formatTime(instant, timeZone)}`;
}

/** `LO` for Luis Ortega. */
export function formatInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
