import { sumBy } from 'es-toolkit/math';
import { HOUR_MS, type DateRange } from '../calendar';
import type { CompanyWeek } from '../pricing/companyWeek';
import { getDoubleTimeMultiplier } from '../pricing/priceWeek';
import type { LaborCost, PayDurations } from '../pricing/pricingTypes';
import type { PayFigures, PayLine } from '../schemas/payStatement';

/** Rounded to two decimals. */
export function toDecimalHours(durationMs: number): number {
  return Math.round((durationMs * 100) / HOUR_MS) / 100;
}

export function getDecimalHours(durations: PayDurations): Pick<PayFigures, 'regHours' | 'otHours' | 'doubleTimeHours'> {
  return {
    regHours: toDecimalHours(durations.regularMs),
    otHours: toDecimalHours(durations.overtimeMs),
    doubleTimeHours: toDecimalHours(durations.doubleTimeMs),
  };
}

function buildWeekLines(costs: LaborCost[], dates: DateRange, otMultiplier: number): PayLine[] {
  const multipliers = { regular: 1, overtime: otMultiplier, doubleTime: getDoubleTimeMultiplier(otMultiplier) };
  const lines: Omit<PayLine, 'from' | 'to' | 'hours'>[] = [];

  for (const rateCents of new Set(costs.map((cost) => cost.hourlyRateCents))) {
    const rateCosts = costs.filter((cost) => cost.hourlyRateCents === rateCents);
    for (const type of ['regular', 'overtime', 'doubleTime'] as const) {
      const durationMs = sumBy(rateCosts, (cost) => cost[`${type}Ms`]);
      if (rateCents === null || durationMs === 0) continue;
      const amountCents = sumBy(rateCosts, (cost) => cost[`${type}Cents`]);
      lines.push({ type, rateCents, multiplier: multipliers[type], durationMs, amountCents });
    }
  }

  const amountCents = sumBy(costs, (cost) => cost.supplementCents);
  if (amountCents > 0) {
    lines.push({ type: 'overtimeSupplement', rateCents: null, multiplier: 1, durationMs: 0, amountCents });
  }
  return lines.map((line) => ({ ...line, ...dates, hours: toDecimalHours(line.durationMs) }));
}

/**
 * Sums one worker's `costs` in `period`, oldest first, without pricing them again. Pricing rounds once in
 * each company week, so each week has its own lines. Time without a rate has no line.
 */
export function buildPayLines(costs: LaborCost[], period: DateRange, weeks: CompanyWeek[]): PayLine[] {
  return weeks.flatMap((week) => {
    const from = week.from > period.from ? week.from : period.from;
    const to = week.to < period.to ? week.to : period.to;
    const weekCosts = costs.filter(({ date }) => date >= from && date <= to);
    return buildWeekLines(weekCosts, { from, to }, week.overtime.otMultiplier);
  });
}
