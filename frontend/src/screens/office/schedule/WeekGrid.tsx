import { listDates, type DateRange, type LocalDate } from '@finish-tally/core/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { Avatar } from '../../../components/basics/Avatar';
import { IconButton } from '../../../components/basics/IconButton';
import { Card } from '../../../components/layouts/Card';
import { Column, Row } from '../../../components/layouts/Stack';
import { createThemedStyles } from '../../../hooks/useColors';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useTime';
import type { Board } from './useBoard';
import { useCopyDayCommand } from './useCopyDayCommand';
import { WeekGridCell } from './WeekGridCell';

/** The window width at which the drawer, the name column and seven readable date columns fit. */
export const WEEK_GRID_MIN_WIDTH = 1100;

function DateHeading({ board, date }: { board: Board; date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const copyCommand = useCopyDayCommand(board, date);
  const isToday = date === useToday();
  return (
    <View style={[styles.dateColumn, isToday && styles.today]}>
      <Row gap={0} justify="space-between" style={styles.heading}>
        <View>
          <AppText variant="label" color={isToday ? 'onHeader' : 'mutedText'}>
            {isToday ? t('common.today') : format.date(date, 'weekdayShort')}
          </AppText>
          <AppText variant="figure" color={isToday ? 'onHeader' : 'text'}>
            {format.date(date, 'day')}
          </AppText>
        </View>
        {copyCommand && (
          <IconButton
            {...copyCommand}
            icon="content-copy"
            color={isToday ? 'onHeader' : 'primary'}
            label={`${format.date(date)}: ${copyCommand.label}`}
          />
        )}
      </Row>
    </View>
  );
}

/** The desktop's board: one row for each user and one column for each date. The dates stay in view as it scrolls. */
export function WeekGrid({ board, week }: { board: Board; week: DateRange }): ReactElement {
  const styles = useStyles();
  const dates = listDates(week);
  return (
    <Card style={styles.grid}>
      <ScrollView tabIndex={0} stickyHeaderIndices={[0]}>
        <View>
          <Row gap={0} align="stretch" style={styles.row}>
            <View style={styles.nameColumn} />
            {dates.map((date) => (
              <DateHeading key={date} board={board} date={date} />
            ))}
          </Row>
        </View>
        {board.users.map((user) => (
          <Row key={user.id} gap={0} align="stretch" style={styles.row}>
            <Column gap={4} align="center" justify="center" style={styles.nameColumn}>
              <Avatar name={user.name} />
              <AppText variant="label" align="center" style={styles.name}>
                {user.name}
              </AppText>
            </Column>
            {dates.map((date) => (
              <View key={date} style={styles.dateColumn}>
                <WeekGridCell board={board} user={user} date={date} />
              </View>
            ))}
          </Row>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexShrink: 1, padding: 0, overflow: 'hidden' },
  row: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  nameColumn: { width: 104, padding: 8 },
  name: { maxWidth: '100%' },
  dateColumn: { flex: 1, padding: 4, borderLeftWidth: 1, borderColor: colors.divider },
  heading: { minHeight: 52, paddingLeft: 8 },
  today: { backgroundColor: colors.header },
}));
