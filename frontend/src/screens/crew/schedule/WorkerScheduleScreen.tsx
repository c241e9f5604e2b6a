import { addDays, getWeekRange, type LocalDate } from '@finish-tally/core/calendar';
import type { Assignment } from '@finish-tally/core/schemas/assignment';
import { uniq } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layouts/Screen';
import { Section } from '../../../components/layouts/Section';
import { Column } from '../../../components/layouts/Stack';
import { ResponsiveList } from '../../../components/lists/ResponsiveList';
import { EmptyState, type EmptyStateProps } from '../../../components/states/EmptyState';
import { useSession } from '../../../contexts/SessionContext';
import { useFormat } from '../../../hooks/useFormat';
import { useSchedule, useSeenReport } from '../../../hooks/useSchedule';
import { useToday } from '../../../hooks/useTime';
import { useMarkNotificationsRead } from '../../../hooks/useUnreadNotifications';
import { ScheduleDayCard } from './ScheduleDayCard';

interface ScheduleDay {
  id: LocalDate;
  /** Null when the day continues the previous day's section. */
  heading: string | null;
  assignments: Assignment[];
}

/** Today and tomorrow, with or without assignments, then each later day that has one, grouped by week. */
function useScheduleDays(assignments: Assignment[], today: LocalDate): ScheduleDay[] {
  const { t } = useTranslation();
  const { weekStart } = useSession().company;
  const format = useFormat();
  const tomorrow = addDays(today, 1);

  function getHeading(date: LocalDate): string {
    if (date === today) return t('common.today');
    if (date === tomorrow) return t('schedule.tomorrow');
    const week = getWeekRange(date, weekStart);
    return week.from <= today ? t('schedule.laterThisWeek') : format.dateRange(week);
  }

  const dates = uniq([today, tomorrow, ...assignments.map(({ date }) => date)]);
  const headings = dates.map(getHeading);
  return dates.map((date, index) => ({
    id: date,
    heading: headings[index] === headings[index - 1] ? null : getHeading(date),
    assignments: assignments.filter((assignment) => assignment.date === date),
  }));
}

export function WorkerScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useSchedule();
  // A cached schedule can start before today.
  const assignments = (query.data?.items ?? []).filter(({ date }) => date >= today);
  const days = useScheduleDays(assignments, today);
  useSeenReport(assignments, query.dataUpdatedAt);
  useMarkNotificationsRead('/schedule');

  const emptyState: EmptyStateProps = {
    icon: 'calendar-blank-outline',
    title: t('schedule.workerEmptyTitle'),
    message: t('schedule.workerEmptyMessage'),
  };
  return (
    <Screen title={t('sections.schedule')} isNarrow>
      <ResponsiveList
        query={{ ...query, data: query.data && { items: days } }}
        hasCards
        renderItem={(day) => (
          <Column gap={8}>
            {day.heading ? <Section title={day.heading} /> : null}
            <ScheduleDayCard date={day.id} isToday={day.id === today} assignments={day.assignments} />
            {assignments.length === 0 && day === days.at(-1) && <EmptyState {...emptyState} />}
          </Column>
        )}
        emptyState={emptyState}
      />
    </Screen>
  );
}
