import { notificationSummarySchema } from '@finish-tally/core/schemas/notification';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../contexts/SessionContext';
import { getQueryOptions } from '../services/api/getQueryOptions';
import { logFailure } from '../services/logFailure';
import { useIsForeground } from './useIsForeground';

export function useUnreadCount(): number {
  const { data: summary } = useQuery({
    ...getQueryOptions(useSession().api, '/notifications/summary', notificationSummarySchema),
    // Each synchronization refetches it, so opening a screen need not.
    staleTime: Infinity,
  });
  return summary?.unreadCount ?? 0;
}

/** Marks the notifications that link to `path` as read while the calling screen is visible. */
export function useMarkNotificationsRead(path: string): void {
  const { notifications } = useSession();
  const unreadCount = useUnreadCount();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;

  useEffect(() => {
    if (isVisible && unreadCount > 0) notifications.markRead({ path }).catch(logFailure);
  }, [isVisible, notifications, path, unreadCount]);
}
