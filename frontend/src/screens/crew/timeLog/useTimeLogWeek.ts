import { toEpochMs, type LocalDate } from '@finish-tally/core/calendar';
import type { CompanyWeek } from '@finish-tally/core/pricing/companyWeek';
import { getEntryPrice, sumLaborCosts, type LaborTotals } from '@finish-tally/core/pricing/laborTotals';
import { getPaidInterval } from '@finish-tally/core/pricing/workSegments';
import { timeLogSchema, type TimeLog } from '@finish-tally/core/schemas/timeLog';
import type { PricedEntry } from '../../../components/lists/EntryFlags';
import { useSession } from '../../../contexts/SessionContext';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery, type QueryState } from '../../../hooks/useApiQuery';
import { useLocalClock } from '../../../hooks/useLocalClock';
import { useNowMs } from '../../../hooks/useTime';
import { priceTimeLog } from '../../../hooks/useWeekCosts';

export interface TimeLogDay {
  id: LocalDate;
  entries: PricedEntry[];
}

interface TimeLogWeek {
  totals: LaborTotals;
  /** Newest first. */
  items: TimeLogDay[];
}

/** An entry is listed whole under its clock-in date, while the totals count only the time within the week. */
function summarizeWeek(timeLog: TimeLog, week: CompanyWeek, timeZone: string, nowMs: number): TimeLogWeek {
  const costs = priceTimeLog(timeLog, week, timeZone, nowMs);
  const entries = timeLog.entries.map((entry) => {
    const { startMs, endMs } = getPaidInterval(entry, nowMs);
    return {
      ...entry,
      ...getEntryPrice(costs.filter((cost) => cost.timeEntryId === entry.id)),
      durationMs: endMs - startMs,
    };
  });
  const days = week.days.map(({ date, startMs, endMs }) => ({
    id: date,
    entries: entries.filter(({ clockIn }) => toEpochMs(clockIn) >= startMs && toEpochMs(clockIn) < endMs).reverse(),
  }));
  return { totals: sumLaborCosts(costs), items: days.filter((day) => day.entries.length > 0).reverse() };
}

/** The user's own recent weeks come from the phone, with unsent taps; any other week comes from the server. */
export function useTimeLogWeek(userId: string, week: CompanyWeek): QueryState<TimeLogWeek> {
  const { user, company } = useSession();
  const nowMs = useNowMs(LIVE_REFETCH_INTERVAL_MS);
  const localClock = useLocalClock();
  const isLocal = userId === user.id && localClock.data !== undefined && week.from >= localClock.data.from;
  const serverQuery = useApiQuery(`/users/${userId}/time-log`, timeLogSchema, {
    params: { date: week.from },
    enabled: !isLocal,
  });

  const query = isLocal ? localClock : serverQuery;
  return { ...query, data: query.data && summarizeWeek(query.data, week, company.timeZone, nowMs) };
}
