import { addDays, HOUR_MS, resolveLocalTime, toIsoString, type LocalDate, type LocalTime } from '../src/calendar';
import { getCompanyWeek } from '../src/pricing/companyWeek';
import { sumLaborCosts } from '../src/pricing/laborTotals';
import { priceWeek } from '../src/pricing/priceWeek';
import type { LaborCost, PricingEntry, PricingRate, PricingSettings } from '../src/pricing/pricingTypes';

/** A Sunday. Every `dayIndex` counts from this date. */
export const WEEK_START_DATE = '2027-01-10';
export const NEXT_WEEK_START_DATE = '2027-01-17';

export const DEFAULT_SETTINGS: PricingSettings = {
  timeZone: 'America/Chicago',
  weekStart: 0,
  overtimeRule: 'federal',
  otThresholdHours: 40,
  otMultiplier: 1.5,
  overtimeHistory: [],
};

export function createEntry(dayIndex: number, startTime: LocalTime, hours: number): PricingEntry {
  const date = addDays(WEEK_START_DATE, dayIndex);
  const startMs = resolveLocalTime(date, startTime, DEFAULT_SETTINGS.timeZone);
  const endMs = startMs + Math.round(hours * HOUR_MS);
  return { id: `${date} ${startTime}`, clockIn: toIsoString(startMs), clockOut: toIsoString(endMs) };
}

/** Creates one entry from 07:00 for each day of `dailyHours` that is not 0. */
export function createDailyEntries(dailyHours: number[]): PricingEntry[] {
  return dailyHours.flatMap((hours, dayIndex) => (hours > 0 ? [createEntry(dayIndex, '07:00', hours)] : []));
}

export function createRate(hourlyRateCents: number, effectiveFrom: LocalDate = '2020-01-01'): PricingRate {
  return { hourlyRateCents, effectiveFrom };
}

/** Creates one rate for each day from `WEEK_START_DATE`. The last stays in effect. */
export function createDailyRates(dailyRatesCents: number[]): PricingRate[] {
  return dailyRatesCents.map((rateCents, dayIndex) => createRate(rateCents, addDays(WEEK_START_DATE, dayIndex)));
}

export interface PricingOptions extends Partial<PricingSettings> {
  date?: LocalDate;
  rates?: PricingRate[];
  nowMs?: number;
}

/** Prices the week of `options.date`, at $20 an hour unless `options.rates` is given. */
export function priceEntries(entries: PricingEntry[], options: PricingOptions = {}): LaborCost[] {
  const { date = WEEK_START_DATE, rates = [createRate(2000)], nowMs = 0, ...overrides } = options;
  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  return priceWeek({ entries, rates, timeZone: settings.timeZone, nowMs }, getCompanyWeek(date, settings));
}

export type PayHours = [regular: number, overtime: number, doubleTime: number];

export function sumPayHours(costs: LaborCost[]): PayHours {
  const { regularMs, overtimeMs, doubleTimeMs } = sumLaborCosts(costs);
  return [regularMs / HOUR_MS, overtimeMs / HOUR_MS, doubleTimeMs / HOUR_MS];
}

export function listCostCents(costs: LaborCost[]): (number | null)[] {
  return costs.map((cost) => cost.costCents);
}
