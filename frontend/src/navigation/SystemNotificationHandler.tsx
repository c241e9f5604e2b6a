import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/AppContext';
import { useSession } from '../contexts/SessionContext';
import { useIsForeground } from '../hooks/useIsForeground';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { logFailure } from '../services/logFailure';

/** Must follow the navigator in the tree: the tap that launched the app is handled as soon as this mounts. */
export function SystemNotificationHandler(): null {
  const { t } = useTranslation();
  const { notifications: systemNotifications } = useServices();
  const { notifications } = useSession();
  const openNotification = useOpenNotification();
  const isForeground = useIsForeground();

  useEffect(
    () => systemNotifications.onOpen((path) => openNotification(path, { path })),
    [systemNotifications, openNotification],
  );

  // A phone prompts after its first sign-in. Later calls only detect a change made in the system settings.
  useEffect(() => {
    if (isForeground) notifications.requestPermission(t('notifications.channelName')).catch(logFailure);
  }, [isForeground, notifications, t]);

  return null;
}
