import { describe, expect, it } from 'vitest';
import {
  createDailyEntries,
  createDailyRates,
  NEXT_WEEK_START_DATE,
  priceEntries,
  sumPayHours,
  WEEK_START_DATE,
  type PayHours,
} from '../../test/pricingFixtures';
import { sumLaborCosts } from './laborTotals';
import { OVERTIME_RULES, type LaborCost, type OvertimeRule } from './pricingTypes';

type Example = [dailyHours: number[], dailyRatesCents: number[], expectedHours: PayHours, expectedGrossCents: number];

// Where a source gives only weekly hours, their split into days is ours. Where it gives no rate, the rate is $20.
// "Hours only" marks a source that prints no gross pay, which is then derived from its hours.
const EXAMPLES: Record<OvertimeRule, Example[]> = {
  federal: [
    // US Department of Labor, 29 CFR 778.110(a)
    [[8, 8, 8, 8, 8, 6], [1200], [40, 6, 0], 58_800],
    // Pearson, "Overtime Calculator", example 1
    [[9, 9, 9, 9, 9], [2000], [40, 5, 0], 95_000],
    // BC Bookkeeping Tutorials, "Calculating Payroll". It rounds the overtime rate first and prints $311.76.
    [[8, 8, 8, 8, 10], [725], [40, 2, 0], 31_175],
    // ifightforyourrights.com, "Overtime is a Weekly Determination". Hours only.
    [[10, 10, 10, 10, 10, 0, 0, 6, 6, 6, 6, 6], [2000], [70, 10, 0], 170_000],
    // Proformative, an answer on overtime across several jobs in a week
    [[10, 10, 10, 10, 10], [2000, 2000, 1500, 1500, 1000], [40, 10, 0], 88_000],
    // Payroll 24-7, "Multiple Rates of Pay". It rounds the average rate first: a premium of $12.35, not $12.34.
    [[8, 8, 8, 9, 10], [800, 800, 900, 875, 750], [40, 3, 0], 36_609],
  ],
  california: [
    // Justice for Workers, "Does My Schedule Qualify for Overtime", examples 1 to 3. Hours only.
    [[10, 8, 8, 8, 8], [2000], [40, 2, 0], 86_000],
    [[7, 7, 7, 7, 7, 7], [2000], [40, 2, 0], 86_000],
    [[4, 4, 4, 4, 4, 4, 4], [2000], [24, 4, 0], 60_000],
    // Free Smart Calculator, "California Overtime Calculator"
    [[10, 10, 10, 10, 10], [2500], [40, 10, 0], 137_500],
    [[14], [2500], [8, 4, 2], 45_000],
    // github.com/Roezin7/nodo_clockinf, californiaOvertime.test.ts, vector 15. Hours only.
    [[10, 10, 10, 10, 10, 10, 10], [2000], [40, 28, 2], 172_000],
    // Push Operations, "How to calculate a blended rate": a regular rate of $12.50 and $150.00 of overtime
    [[8, 8, 8, 8, 8, 8], [1300, 1300, 1300, 1200], [40, 8, 0], 65_000],
  ],
  alaska: [
    // HourLedger, hourledger-mcp (commit fa28f47), engine.test.ts, cases A2 and A4. Hours only.
    [[0, 10, 10, 10, 10], [2000], [32, 8, 0], 88_000],
    [[0, 13], [2000], [8, 5, 0], 31_000],
  ],
  nevada: [
    // HourLedger, cases N1 and N2. Hours only.
    [[0, 10, 10, 10, 10], [1500], [32, 8, 0], 66_000],
    [[0, 10, 10, 10, 10], [2000], [40, 0, 0], 80_000],
  ],
  colorado: [
    // StaffScapes, "Colorado Overtime Regulations". Hours only.
    [[9, 9, 9, 9, 9, 0, 0, 7, 7, 7, 7, 7], [2000], [75, 5, 0], 165_000],
    // HourLedger, case CO1. Hours only.
    [[0, 13], [2000], [12, 1, 0], 27_000],
  ],
};

function priceTwoWeeks(overtimeRule: OvertimeRule, dailyHours: number[], dailyRatesCents: number[]): LaborCost[] {
  const entries = createDailyEntries(dailyHours);
  const rates = createDailyRates(dailyRatesCents);
  return [WEEK_START_DATE, NEXT_WEEK_START_DATE].flatMap((date) =>
    priceEntries(entries, { date, rates, overtimeRule }),
  );
}

describe.each(OVERTIME_RULES)('published %s examples', (overtimeRule) => {
  it.each(EXAMPLES[overtimeRule])('prices %j hours at %j cents', (hours, ratesCents, expectedHours, expectedCents) => {
    const costs = priceTwoWeeks(overtimeRule, hours, ratesCents);

    expect(sumPayHours(costs)).toEqual(expectedHours);
    expect(sumLaborCosts(costs).costCents).toBe(expectedCents);
  });
});

describe('published weighted-average examples that end at the higher rate', () => {
  it.each([
    // Kelly Services, "Overtime Calculation Example". It rounds the average rate first and prints $580.55.
    [[9, 8, 8, 10, 10], 58_056, 58_750],
    // Spectrum Research, "Weighted Average Regular Pay Rate for Overtime". It rounds likewise and prints $585.68.
    [[8, 8, 8, 8, 8, 5], 58_583, 59_250],
  ])('pays %j hours more than the weighted-average minimum of %i cents', (hours, minimumCents, expectedCents) => {
    const costs = priceTwoWeeks('federal', hours, [1000, 1000, 1000, 1500]);
    const { costCents } = sumLaborCosts(costs);

    expect(sumPayHours(costs)).toEqual([40, 5, 0]);
    expect(costCents).toBeGreaterThan(minimumCents);
    expect(costCents).toBe(expectedCents);
  });
});
