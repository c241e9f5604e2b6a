import { formatDuration } from '@finish-tally/core/formatting';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { Pill } from '../../../components/basics/Pill';
import { Touchable } from '../../../components/basics/Touchable';
import { DateCard } from '../../../components/layouts/DateCard';
import { Row } from '../../../components/layouts/Stack';
import { EntryFlags } from '../../../components/lists/EntryFlags';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import type { TimeLogDay } from './useTimeLogWeek';

export function DayCard({ day, isToday }: { day: TimeLogDay; isToday: boolean }): ReactElement {
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <DateCard date={day.id} isHighlighted={isToday}>
      {day.entries.map((entry) => (
        <Touchable
          key={entry.id}
          onPress={() => navigation.navigate('TimeEntry', { timeEntryId: entry.id })}
          style={styles.entry}
        >
          <Row align="flex-start" gap={8}>
            <AppText variant="strong" style={styles.projectName}>
              {entry.projectName}
            </AppText>
            {!entry.deletedAt && <AppText variant="strong">{formatDuration(entry.durationMs)}</AppText>}
          </Row>
          <Row wrap gap={4}>
            <Pill label={format.shiftTimes(entry)} />
            <EntryFlags entry={entry} />
          </Row>
        </Touchable>
      ))}
    </DateCard>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 4, paddingVertical: 6, paddingLeft: 12, paddingRight: 14 },
  projectName: { flex: 1 },
});
