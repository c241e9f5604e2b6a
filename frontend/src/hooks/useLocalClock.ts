import type { ClockSnapshot } from '@finish-tally/core/schemas/timeLog';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/AppContext';
import { useSession } from '../contexts/SessionContext';
import { getClockStatus, mergeEntries, type ClockStatus } from '../services/clock/localEntries';
import type { QueryState } from './useApiQuery';
import { useTimeValue } from './useTime';

/** The user's recent entries, rates and projects, from the phone alone, with unsent taps applied. */
export function useLocalClock(): QueryState<ClockSnapshot> {
  const { clock, user, synchronize } = useSession();
  const snapshot = useStore(clock.cache.store, (state) => state.snapshot);
  const operations = useStore(clock.queue.store, (state) => state.operations);
  const error = useStore(clock.cache.errorStore, (state) => (snapshot ? null : state.error));

  const data = useMemo(
    () => (snapshot ? { ...snapshot, entries: mergeEntries(user.id, snapshot.entries, operations) } : undefined),
    [user.id, snapshot, operations],
  );
  return { data, error, dataUpdatedAt: 0, refetch: synchronize };
}

export function useClockStatus(): ClockStatus {
  const { getNowMs } = useServices();
  const entries = useLocalClock().data?.entries ?? [];
  const dismissedLunchEntryId = useStore(useSession().clock.cache.store, (state) => state.dismissedLunchEntryId);
  const getStatus = (nowMs: number): ClockStatus => getClockStatus(entries, dismissedLunchEntryId, nowMs);

  // Renders again when time alone changes the status, as at the sixteenth hour.
  useTimeValue((nowMs) => getStatus(nowMs).kind);
  return getStatus(getNowMs());
}
