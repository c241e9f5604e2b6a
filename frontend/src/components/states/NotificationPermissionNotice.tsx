import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/AppContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useSession } from '../../contexts/SessionContext';
import { logFailure } from '../../services/logFailure';
import { Notice } from './Notice';

export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { notifications } = useSession();
  const { showSnackbar } = useFeedback();
  const { isGranted } = useStore(notifications.permissionStore);
  if (isGranted !== false) return null;

  async function enableNotifications(): Promise<void> {
    await notifications.requestPermission(t('notifications.channelName'));
    if (notifications.permissionStore.getState().isGranted) return;
    if (openSettings) await openSettings();
    else showSnackbar(t('notifications.blockedByBrowser'));
  }

  return (
    <Notice
      tone="info"
      icon="bell-off-outline"
      title={t('notifications.disabledTitle')}
      message={t('notifications.disabledMessage')}
      actions={[{ label: t('notifications.enable'), onPress: () => void enableNotifications().catch(logFailure) }]}
    />
  );
}
