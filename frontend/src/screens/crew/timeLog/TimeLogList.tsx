import { addDays, type LocalDate } from '@finish-tally/core/calendar';
import { dateSchema } from '@finish-tally/core/schemas/fields';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResponsiveList } from '../../../components/lists/ResponsiveList';
import { UnpricedNotice } from '../../../components/states/UnpricedNotice';
import { useSession } from '../../../contexts/SessionContext';
import { useToday } from '../../../hooks/useTime';
import { useCompanyWeek } from '../../../hooks/useWeekCosts';
import { DayCard } from './DayCard';
import { RejectedEntries } from './RejectedEntries';
import { useTimeLogWeek } from './useTimeLogWeek';
import { WeekSummary } from './WeekSummary';

export function TimeLogList({ userId, initialDate }: { userId: string; initialDate?: string }): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<LocalDate | undefined>(dateSchema.safeParse(initialDate).data);
  const week = useCompanyWeek(chosenDate ?? today);
  const query = useTimeLogWeek(userId, week);

  const header = (
    <>
      <WeekSummary
        week={week}
        totals={query.data?.totals}
        onStep={(direction) => setChosenDate(addDays(week.from, 7 * direction))}
      />
      <UnpricedNotice unpricedMs={query.data?.totals.unpricedMs ?? 0} />
      {userId === user.id && <RejectedEntries />}
    </>
  );
  return (
    <ResponsiveList
      query={query}
      header={header}
      hasCards
      renderItem={(day) => <DayCard day={day} isToday={day.id === today} />}
      emptyState={{ icon: 'history', title: t('timeLog.emptyTitle'), message: t('timeLog.emptyMessage') }}
    />
  );
}
