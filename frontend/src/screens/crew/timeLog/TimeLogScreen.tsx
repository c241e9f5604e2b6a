import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layouts/Screen';
import { SyncBadge } from '../../../components/states/SyncBadge';
import { useSession } from '../../../contexts/SessionContext';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useUsers } from '../../../hooks/useOptions';
import { TimeLogList } from './TimeLogList';

export function OwnTimeLogScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('sections.time-log')} isNarrow accessory={<SyncBadge />}>
      <TimeLogList userId={useSession().user.id} />
    </Screen>
  );
}

/** One person's time log, as the office sees it. */
export function UserTimeLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId, date } = useRouteParams<'UserTimeLog'>();
  const user = useUsers().data?.items.find(({ id }) => id === userId);
  return (
    <Screen title={user?.name ?? t('sections.time-log')} isNarrow>
      <TimeLogList key={`${userId} ${date}`} userId={userId} initialDate={date} />
    </Screen>
  );
}
