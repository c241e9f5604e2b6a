import type { DateRange, LocalDate } from '@finish-tally/core/calendar';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layouts/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import { StaleDataNotice } from '../../../components/states/StaleDataNotice';
import { ScreenLayoutContext } from '../../../contexts/ScreenLayoutContext';
import type { QueryState } from '../../../hooks/useApiQuery';
import { useOpenPath } from '../../../hooks/useAppNavigation';
import { DayBoard } from './DayBoard';
import type { Board } from './useBoard';
import { WeekGrid } from './WeekGrid';

function NoCrewState(): ReactElement {
  const { t } = useTranslation();
  const openPath = useOpenPath();
  return (
    <EmptyState
      icon="account-group-outline"
      title={t('schedule.noCrewTitle')}
      message={t('schedule.noCrewMessage')}
      action={{ label: t('schedule.inviteCrew'), onPress: () => openPath('/crew/invite') }}
    />
  );
}

interface BoardContentProps {
  query: QueryState<Board>;
  week: DateRange;
  date: LocalDate;
  isGrid: boolean;
}

export function BoardContent({ query, week, date, isGrid }: BoardContentProps): ReactElement {
  const layout = use(ScreenLayoutContext);
  // The grid scrolls by itself.
  if (isGrid && query.data && query.data.users.length > 0) {
    return (
      <Column fill style={layout}>
        <StaleDataNotice query={query} />
        <WeekGrid board={query.data} week={week} />
      </Column>
    );
  }
  return (
    <QueryContent query={query}>
      {(board) => (board.users.length === 0 ? <NoCrewState /> : <DayBoard board={board} date={date} />)}
    </QueryContent>
  );
}
