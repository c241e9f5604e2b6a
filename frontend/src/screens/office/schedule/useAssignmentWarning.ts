import { isDoubleBooked } from '@finish-tally/core/scheduling';
import type { Assignment } from '@finish-tally/core/schemas/assignment';
import { useTranslation } from 'react-i18next';

/** Returns the warning for a double booking or a closed project, and otherwise null. */
export function useAssignmentWarning(assignment: Assignment, assignments: Assignment[]): string | null {
  const { t } = useTranslation();
  if (isDoubleBooked(assignment, assignments)) return t('schedule.doubleBooked');
  return assignment.isProjectClosed ? t('schedule.projectClosed') : null;
}
