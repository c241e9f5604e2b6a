import { addDays } from '@finish-tally/core/calendar';
import { dateSchema } from '@finish-tally/core/schemas/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../components/basics/Button';
import { Screen } from '../../../components/layouts/Screen';
import { ResponsiveList } from '../../../components/lists/ResponsiveList';
import { RejectedEntries } from '../../../components/states/RejectedEntries';
import { SyncBadge } from '../../../components/states/SyncBadge';
import { UnpricedNotice } from '../../../components/states/UnpricedNotice';
import { useSession } from '../../../contexts/SessionContext';
import { useAppNavigation, useRouteParams } from '../../../hooks/useAppNavigation';
import { usePendingCorrectionRequests } from '../../../hooks/useCorrectionRequests';
import { useUsers } from '../../../hooks/useOptions';
import { useRequestCorrectionCommand } from '../../../hooks/useRequestCorrectionCommand';
import { useRouteParam } from '../../../hooks/useRouteParam';
import { useToday } from '../../../hooks/useTime';
import { useCompanyWeek } from '../../../hooks/useWeekCosts';
import { PendingCorrectionRequests } from '../../corrections/PendingCorrectionRequests';
import { DayCard } from './DayCard';
import { useTimeLogWeek } from './useTimeLogWeek';
import { WeekSummary } from './WeekSummary';

interface TimeLogScreenProps {
  title: string;
  userId: string;
}

function TimeLogScreen({ title, userId }: TimeLogScreenProps): ReactElement {
  const { t } = useTranslation();
  const { user, isOffice } = useSession();
  const navigation = useAppNavigation();
  const today = useToday();
  const [date = today, setDate] = useRouteParam('date', dateSchema);
  const week = useCompanyWeek(date);
  const query = useTimeLogWeek(userId, week);
  const pendingRequests = usePendingCorrectionRequests(userId);
  const isOwnLog = userId === user.id;

  const requestCommand = useRequestCorrectionCommand();
  const addCommand: Command = {
    label: t('timeLog.addHours'),
    icon: 'plus',
    onPress: () => navigation.navigate('NewTimeEntry', { userId, date }),
  };

  const header = (
    <>
      <WeekSummary
        week={week}
        totals={query.data?.totals}
        onStep={(direction) => setDate(addDays(week.from, 7 * direction))}
      />
      <UnpricedNotice unpricedMs={query.data?.totals.unpricedMs ?? 0} />
      {isOwnLog && <RejectedEntries />}
      <PendingCorrectionRequests requests={pendingRequests} />
    </>
  );
  return (
    <Screen
      title={title}
      isNarrow
      accessory={isOwnLog && <SyncBadge />}
      action={isOffice ? addCommand : requestCommand}
    >
      <ResponsiveList
        query={query}
        header={header}
        hasCards
        renderItem={(day) => <DayCard day={day} isToday={day.id === today} />}
        emptyState={{ icon: 'history', title: t('timeLog.emptyTitle'), message: t('timeLog.emptyMessage') }}
      />
    </Screen>
  );
}

export function OwnTimeLogScreen(): ReactElement {
  const { t } = useTranslation();
  return <TimeLogScreen title={t('sections.time-log')} userId={useSession().user.id} />;
}

/** One person's time log, as the office sees it. */
export function UserTimeLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useRouteParams<'UserTimeLog'>();
  const user = useUsers().data?.items.find(({ id }) => id === userId);
  return <TimeLogScreen title={user?.name ?? t('crew.timeLog')} userId={userId} />;
}
