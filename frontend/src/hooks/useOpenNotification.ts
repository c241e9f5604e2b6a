import type { NotificationFilter } from '@finish-tally/core/schemas/notification';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../contexts/FeedbackContext';
import { useSession } from '../contexts/SessionContext';
import { logFailure } from '../services/logFailure';
import { useOpenPath } from './useAppNavigation';

/** Returns the function that opens a notification's path and marks the notifications of `filter` as read. */
export function useOpenNotification(): (path: string, filter: NotificationFilter) => void {
  const { t } = useTranslation();
  const { notifications } = useSession();
  const { showSnackbar } = useFeedback();
  const openPath = useOpenPath();

  return useCallback(
    (path, filter) => {
      notifications.markRead(filter).catch(logFailure);
      try {
        openPath(path);
      } catch {
        // The path belongs to a newer version of the app, or to a role that the user no longer has.
        openPath('/notifications');
        showSnackbar(t('notifications.cannotOpen'));
      }
    },
    [notifications, openPath, showSnackbar, t],
  );
}
