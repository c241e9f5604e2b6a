import type { LocalDate } from '@finish-tally/core/calendar';
import { formatLocalTime } from '@finish-tally/core/formatting';
import type { Assignment } from '@finish-tally/core/schemas/assignment';
import type { User } from '@finish-tally/core/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/basics/AppText';
import { Icon } from '../../../components/basics/Icon';
import { Touchable } from '../../../components/basics/Touchable';
import { Column, Row } from '../../../components/layouts/Stack';
import { useSession } from '../../../contexts/SessionContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { createThemedStyles } from '../../../hooks/useColors';
import { useFormat } from '../../../hooks/useFormat';
import { useAssignmentWarning } from './useAssignmentWarning';
import { listDayAssignments, type Board } from './useBoard';

function AssignmentTile({ assignment, board }: { assignment: Assignment; board: Board }): ReactElement {
  const { id: assignmentId, startTime, projectName, note, seenAt } = assignment;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const warning = useAssignmentWarning(assignment, board.assignments);
  const color = warning ? 'warning' : 'onPrimaryContainer';

  return (
    <Touchable
      style={[styles.tile, warning !== null && styles.warningTile]}
      onPress={() => navigation.navigate('EditAssignment', { assignmentId })}
    >
      <AppText variant="label" color={color} numberOfLines={2}>
        {projectName}
      </AppText>
      <AppText variant="caption" color={color}>
        {formatLocalTime(startTime)}
      </AppText>
      {note ? (
        <AppText variant="caption" color={color} numberOfLines={1}>
          {note}
        </AppText>
      ) : null}
      {warning ? (
        <AppText variant="label" color={color}>
          {warning}
        </AppText>
      ) : null}
      <Row gap={4}>
        <Icon name={seenAt ? 'check-all' : 'eye-off-outline'} size={14} color={color} />
        <AppText variant={seenAt ? 'caption' : 'label'} color={color}>
          {t(seenAt ? 'schedule.seen' : 'schedule.notSeen')}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** One user's assignments on one date, above a button that adds another. */
export function WeekGridCell({ board, user, date }: { board: Board; user: User; date: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { isReadOnly } = useSession();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const dateLabel = useFormat().date(date);
  const assignments = listDayAssignments(board, date).filter(({ userId }) => userId === user.id);

  return (
    <Column fill gap={4} role="group" aria-label={`${user.name}, ${dateLabel}`}>
      {assignments.map((assignment) => (
        <AssignmentTile key={assignment.id} assignment={assignment} board={board} />
      ))}
      {!isReadOnly && (
        <Touchable
          aria-label={t('schedule.assignUser', { name: user.name, date: dateLabel })}
          style={styles.addButton}
          onPress={() => navigation.navigate('AssignCrew', { userId: user.id, date })}
        >
          <Icon name="plus" size={16} color="outline" />
        </Touchable>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { gap: 2, padding: 8, borderRadius: 8, backgroundColor: colors.primaryContainer },
  warningTile: { backgroundColor: colors.warningContainer },
  addButton: { flexGrow: 1, minHeight: 24, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
}));
