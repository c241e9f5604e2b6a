import { notificationPageSchema } from '@finish-tally/core/schemas/notification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layouts/Screen';
import { Section } from '../../components/layouts/Section';
import { ResponsiveList } from '../../components/lists/ResponsiveList';
import { NotificationPermissionNotice } from '../../components/states/NotificationPermissionNotice';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useBadgeCounts } from '../../hooks/useBadgeCounts';
import { useFormat } from '../../hooks/useFormat';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { notifications, isOffice } = useSession();
  const query = usePagedQuery('/notifications', notificationPageSchema);
  const { notifications: unreadCount = 0 } = useBadgeCounts();
  const openNotification = useOpenNotification();
  const markAllRead = useAction(() => notifications.markRead({}));

  const header = (
    <>
      <NotificationPermissionNotice />
      {unreadCount > 0 && (
        <Section
          title={t('notifications.unreadCount', { count: unreadCount })}
          action={{ label: t('notifications.markAllRead'), isLoading: markAllRead.isPending, onPress: markAllRead.run }}
        />
      )}
    </>
  );
  return (
    <Screen title={t('sections.notifications')} isNarrow>
      <ResponsiveList
        query={query}
        header={header}
        renderItem={(notification, onPress) => <NotificationRow notification={notification} onPress={onPress} />}
        getGroupTitle={({ createdAt }) => format.instantDate(createdAt, 'long')}
        onPressItem={({ id, path }) => openNotification(path, { ids: [id] })}
        emptyState={{
          icon: 'bell-outline',
          title: t('notifications.emptyTitle'),
          message: t(isOffice ? 'notifications.emptyOfficeMessage' : 'notifications.emptyWorkerMessage'),
        }}
      />
    </Screen>
  );
}
