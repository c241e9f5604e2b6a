import type { LocalDate } from '@finish-tally/core/calendar';
import { formatLocalTime } from '@finish-tally/core/formatting';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/states/Notice';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useTime';
import { useAssignments } from './useAssignments';

interface DoubleBookingNoticeProps {
  userIds: string[];
  /** In ascending order. */
  dates: LocalDate[];
  editedAssignmentId?: string;
}

/** Warns when a chosen user already has a job on a chosen date. Two jobs in a day can be intended, so it blocks nothing. */
export function DoubleBookingNotice({
  userIds,
  dates,
  editedAssignmentId,
}: DoubleBookingNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const assignments = useAssignments({ from: dates[0] ?? today, to: dates.at(-1) ?? today }).data?.items ?? [];
  const [firstConflict, ...otherConflicts] = assignments.filter(
    ({ id, userId, date }) => id !== editedAssignmentId && userIds.includes(userId) && dates.includes(date),
  );
  if (!firstConflict) return null;

  const sentences = [
    t('schedule.alreadyBooked', {
      name: firstConflict.userName,
      project: firstConflict.projectName,
      date: format.date(firstConflict.date),
      time: formatLocalTime(firstConflict.startTime),
    }),
    otherConflicts.length > 0 && t('schedule.otherBookings', { count: otherConflicts.length }),
  ];
  return <Notice tone="warning" message={compact(sentences).join(' ')} />;
}
