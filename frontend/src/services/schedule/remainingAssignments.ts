import { getStartOfDayMs, toEpochMs, type LocalDate } from '@finish-tally/core/calendar';
import type { Assignment, Schedule } from '@finish-tally/core/schemas/assignment';
import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';

/** The assignments that still await a clock-in: later ones, and today's whose project has no entry today. */
export function listRemainingAssignments(
  { items, timeZone }: Pick<Schedule, 'items' | 'timeZone'>,
  entries: ClockEntry[],
  today: LocalDate,
): Assignment[] {
  const startOfTodayMs = getStartOfDayMs(today, timeZone);
  const workedProjectIds = entries
    .filter(({ clockIn, deletedAt }) => deletedAt === null && toEpochMs(clockIn) >= startOfTodayMs)
    .map(({ projectId }) => projectId);
  return items
    .filter(({ isProjectClosed }) => !isProjectClosed)
    .filter(({ date, projectId }) => date > today || (date === today && !workedProjectIds.includes(projectId)));
}
