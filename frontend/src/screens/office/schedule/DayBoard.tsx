import type { LocalDate } from '@finish-tally/core/calendar';
import { formatLocalTime } from '@finish-tally/core/formatting';
import type { Assignment } from '@finish-tally/core/schemas/assignment';
import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { Avatar } from '../../../components/basics/Avatar';
import { Pill } from '../../../components/basics/Pill';
import { Card, RowCard } from '../../../components/layouts/Card';
import { Section } from '../../../components/layouts/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { useSession } from '../../../contexts/SessionContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useAssignmentWarning } from './useAssignmentWarning';
import { listDayAssignments, type Board } from './useBoard';
import { useCopyDayCommand } from './useCopyDayCommand';

function AssignmentRow({ assignment, board }: { assignment: Assignment; board: Board }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const warning = useAssignmentWarning(assignment, board.assignments);
  const details = (assignment.note ?? warning) && (
    <>
      {assignment.note ? (
        <AppText variant="secondary" numberOfLines={1} style={styles.note}>
          {assignment.note}
        </AppText>
      ) : null}
      {warning ? <Pill tone="warning" icon="alert-outline" label={warning} /> : null}
    </>
  );
  return (
    <ListRow
      leading={<Avatar name={assignment.userName} />}
      title={assignment.userName}
      subtitle={assignment.projectName}
      pills={details}
      value={formatLocalTime(assignment.startTime)}
      valueCaption={t(assignment.seenAt ? 'schedule.seen' : 'schedule.notSeen')}
      onPress={() => navigation.navigate('EditAssignment', { assignmentId: assignment.id })}
    />
  );
}

/** The phone's board: who works where on one date, and who is free. */
export function DayBoard({ board, date }: { board: Board; date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { isReadOnly } = useSession();
  const navigation = useAppNavigation();
  const format = useFormat();
  const copyCommand = useCopyDayCommand(board, date);
  const assignments = listDayAssignments(board, date);
  const unscheduledUsers = board.users.filter(({ id }) => !assignments.some(({ userId }) => userId === id));

  return (
    <>
      <Section title={upperFirst(format.date(date, 'long'))} action={copyCommand}>
        {assignments.length === 0 ? (
          <Card>
            <AppText color="mutedText">{t('schedule.emptyDay')}</AppText>
          </Card>
        ) : (
          <RowCard>
            {assignments.map((assignment) => (
              <AssignmentRow key={assignment.id} assignment={assignment} board={board} />
            ))}
          </RowCard>
        )}
      </Section>
      {unscheduledUsers.length > 0 && (
        <Section title={t('schedule.notScheduled')}>
          <RowCard>
            {unscheduledUsers.map(({ id: userId, name }) => (
              <ListRow
                key={userId}
                leading={<Avatar name={name} />}
                title={name}
                aria-label={t('schedule.assignUser', { name, date: format.date(date) })}
                trailing={!isReadOnly && <Pill tone="info" icon="plus" label={t('schedule.assign')} />}
                onPress={isReadOnly ? undefined : () => navigation.navigate('AssignCrew', { userId, date })}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { width: '100%', marginTop: -4 } });
