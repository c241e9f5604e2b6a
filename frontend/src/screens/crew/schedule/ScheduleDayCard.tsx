import type { LocalDate } from '@finish-tally/core/calendar';
import { formatLocalTime } from '@finish-tally/core/formatting';
import type { Assignment } from '@finish-tally/core/schemas/assignment';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../../components/basics/AppText';
import { Pill } from '../../../components/basics/Pill';
import { DateCard } from '../../../components/layouts/DateCard';
import { Column, Row } from '../../../components/layouts/Stack';

function AssignmentDetails({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  const { projectName, address, startTime, note, isProjectClosed } = assignment;
  return (
    <Column gap={4} style={styles.details}>
      <Row wrap gap={8}>
        <AppText variant="figure" color="primary">
          {formatLocalTime(startTime)}
        </AppText>
        {isProjectClosed && <Pill tone="warning" label={t('schedule.projectClosed')} />}
      </Row>
      <Column gap={0}>
        <AppText variant="strong">{projectName}</AppText>
        {address ? (
          <AppText variant="secondary" selectable>
            {address}
          </AppText>
        ) : null}
      </Column>
      {note ? <AppText selectable>{note}</AppText> : null}
    </Column>
  );
}

interface ScheduleDayCardProps {
  date: LocalDate;
  isToday: boolean;
  assignments: Assignment[];
}

export function ScheduleDayCard({ date, isToday, assignments }: ScheduleDayCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DateCard date={date} isHighlighted={isToday}>
      {assignments.length === 0 && (
        <AppText color="mutedText" style={styles.details}>
          {t('schedule.nothingScheduled')}
        </AppText>
      )}
      {assignments.map((assignment, index) => (
        <Fragment key={assignment.id}>
          {index > 0 && <Divider bold horizontalInset />}
          <AssignmentDetails assignment={assignment} />
        </Fragment>
      ))}
    </DateCard>
  );
}

const styles = StyleSheet.create({ details: { paddingHorizontal: 16, paddingVertical: 8 } });
