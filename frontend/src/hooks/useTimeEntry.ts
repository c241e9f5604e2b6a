import { getLocalDate } from '@finish-tally/core/calendar';
import { listCompanyWeeks } from '@finish-tally/core/pricing/companyWeek';
import { getEntryPrice } from '@finish-tally/core/pricing/laborTotals';
import { timeEntrySchema, type TimeEntry } from '@finish-tally/core/schemas/timeEntry';
import { useSession } from '../contexts/SessionContext';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery, type QueryState } from './useApiQuery';
import { useLocalClock } from './useLocalClock';
import { useNowMs } from './useTime';
import { priceTimeLog } from './useWeekCosts';

/** An entry that the phone holds is priced there, since the server may not have it yet. */
export function useTimeEntry(timeEntryId: string): QueryState<TimeEntry> {
  const { user, company } = useSession();
  const nowMs = useNowMs(LIVE_REFETCH_INTERVAL_MS);
  const localClock = useLocalClock();
  const timeLog = localClock.data;
  const entry = timeLog?.entries.find(({ id }) => id === timeEntryId);
  const serverQuery = useApiQuery(`/time-entries/${timeEntryId}`, timeEntrySchema, {
    enabled: !entry,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  if (!timeLog || !entry) return serverQuery;

  const { timeZone } = company;
  const dates = { from: getLocalDate(entry.clockIn, timeZone), to: getLocalDate(entry.clockOut ?? nowMs, timeZone) };
  const costs = listCompanyWeeks(dates, company).flatMap((week) => priceTimeLog(timeLog, week, timeZone, nowMs));
  const price = getEntryPrice(costs.filter((cost) => cost.timeEntryId === timeEntryId));
  return { ...localClock, data: { ...entry, ...price, userName: user.name } };
}
