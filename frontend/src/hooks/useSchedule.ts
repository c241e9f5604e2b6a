import { scheduleSchema, type Assignment, type Schedule } from '@finish-tally/core/schemas/assignment';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useSession } from '../contexts/SessionContext';
import { logFailure } from '../services/logFailure';
import { useApiQuery, type QueryState } from './useApiQuery';
import { useIsForeground } from './useIsForeground';

/** The user's own assignments from today. */
export function useSchedule(): QueryState<Schedule> {
  return useApiQuery('/schedule', scheduleSchema);
}

/**
 * Reports the user's own unseen assignments among `shownAssignments`, while the screen is visible.
 * A failed report is repeated after the next fetch, which changes `dataUpdatedAt`.
 */
export function useSeenReport(shownAssignments: Assignment[], dataUpdatedAt: number): void {
  const { api, user } = useSession();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;

  const sendReport = useEffectEvent(() => {
    const assignments = shownAssignments
      .filter(({ userId, seenAt }) => userId === user.id && seenAt === null)
      .map(({ id, revision }) => ({ id, revision }));
    if (assignments.length > 0) api.post('/schedule/seen', z.unknown(), { assignments }).catch(logFailure);
  });
  useEffect(() => {
    if (isVisible) sendReport();
  }, [isVisible, dataUpdatedAt]);
}
