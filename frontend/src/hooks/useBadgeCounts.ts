import { dashboardSchema } from '@finish-tally/core/schemas/dashboard';
import { useQuery } from '@tanstack/react-query';
import type { SectionName } from '../constants/sections';
import { useSession } from '../contexts/SessionContext';
import { getQueryOptions } from '../services/api/getQueryOptions';
import { useUnreadCount } from './useUnreadNotifications';

/** The drawer is not a screen and has no focus state, so it calls useQuery instead of useApiQuery. */
export function useBadgeCounts(): Partial<Record<SectionName, number>> {
  const { api, isOffice } = useSession();
  const { data: dashboard } = useQuery({ ...getQueryOptions(api, '/dashboard', dashboardSchema), enabled: isOffice });
  const unreadCount = useUnreadCount();
  const actionItems = dashboard?.actionItems ?? [];
  return {
    notifications: unreadCount,
    today: actionItems.length,
    'time-fixes': actionItems.filter(({ type }) => type === 'correction_request').length,
  };
}
