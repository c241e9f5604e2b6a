import { sumLaborCosts, type LaborTotals } from '@finish-tally/core/pricing/laborTotals';
import type { TimeLog } from '@finish-tally/core/schemas/timeLog';
import { useNowMs, useToday } from '../../../hooks/useTime';
import { useWeekCosts } from '../../../hooks/useWeekCosts';

/** Today's and this week's totals from local data. The calling component renders again every `stepMs`. */
export function useLiveTotals(
  timeLog: TimeLog,
  stepMs: number,
): { nowMs: number; today: LaborTotals; week: LaborTotals } {
  const nowMs = useNowMs(stepMs);
  const date = useToday();
  const costs = useWeekCosts(timeLog, date, nowMs);
  return { nowMs, today: sumLaborCosts(costs.filter((cost) => cost.date === date)), week: sumLaborCosts(costs) };
}
