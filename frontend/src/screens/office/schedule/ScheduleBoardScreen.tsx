import { addDays, getWeekday, getWeekRange } from '@finish-tally/core/calendar';
import { dateSchema } from '@finish-tally/core/schemas/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, type Command } from '../../../components/basics/Button';
import { IconButton } from '../../../components/basics/IconButton';
import { Screen } from '../../../components/layouts/Screen';
import { PeriodStepper } from '../../../components/navigation/PeriodStepper';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useIsDesktop } from '../../../hooks/useIsDesktop';
import { useRouteParam } from '../../../hooks/useRouteParam';
import { useToday } from '../../../hooks/useTime';
import { BoardContent } from './BoardContent';
import { DateStrip } from './DateStrip';
import { useBoard } from './useBoard';
import { WEEK_GRID_MIN_WIDTH } from './WeekGrid';

function TodayButton({ onPress }: Pick<Command, 'onPress'>): ReactElement {
  const { t } = useTranslation();
  if (useIsDesktop()) return <Button variant="outlined" label={t('common.today')} onPress={onPress} />;
  return <IconButton icon="calendar-today" color="onHeader" label={t('schedule.backToToday')} onPress={onPress} />;
}

export function ScheduleBoardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const isGrid = useWindowDimensions().width >= WEEK_GRID_MIN_WIDTH;
  const [chosenDate, setChosenDate] = useRouteParam('date', dateSchema);
  const date = chosenDate ?? today;
  // The office plans ahead, so the seven days start today and not with the company week.
  const week = getWeekRange(date, getWeekday(today));
  const query = useBoard(week);

  const dateStrip = (
    <DateStrip
      variant="header"
      week={week}
      selectedDates={[date]}
      markedDates={query.data?.assignments.map((assignment) => assignment.date) ?? []}
      onPressDate={setChosenDate}
      onChangeWeek={setChosenDate}
    />
  );
  const accessory = (
    <>
      {week.from !== today && <TodayButton onPress={() => setChosenDate(undefined)} />}
      {isGrid && (
        <PeriodStepper
          label={format.dateRange(week)}
          onStep={(direction) => setChosenDate(addDays(week.from, 7 * direction))}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('sections.schedule')}
      hero={!isGrid && dateStrip}
      accessory={accessory}
      action={{
        label: t('schedule.assignCrew'),
        icon: 'plus',
        onPress: () => navigation.navigate('AssignCrew', { date }),
      }}
    >
      <BoardContent query={query} week={week} date={date} isGrid={isGrid} />
    </Screen>
  );
}
