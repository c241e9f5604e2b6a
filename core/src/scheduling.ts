import { HOUR_MS, type LocalDate } from './calendar';
import type { Assignment, DayCopy } from './schemas/assignment';

/** Two jobs in one day are normal; two that start within this time of each other are a double booking. */
const DOUBLE_BOOKING_INTERVAL_MS = HOUR_MS;

function getWallClockMs({ date, startTime }: Assignment): number {
  return Date.parse(`${date}T${startTime}:00Z`);
}

export function isDoubleBooked(assignment: Assignment, assignments: Assignment[]): boolean {
  return assignments.some(
    (other) =>
      other.id !== assignment.id &&
      other.userId === assignment.userId &&
      Math.abs(getWallClockMs(other) - getWallClockMs(assignment)) <= DOUBLE_BOOKING_INTERVAL_MS,
  );
}

/** Omits closed projects and users who have a job on `targetDate`, so a copy never double-books and is safe to retry. */
export function listCopyableAssignments(assignments: Assignment[], { sourceDate, targetDate }: DayCopy): Assignment[] {
  const scheduledUserIds = new Set(assignments.filter(({ date }) => date === targetDate).map(({ userId }) => userId));
  return assignments.filter(
    ({ date, userId, isProjectClosed }) => date === sourceDate && !isProjectClosed && !scheduledUserIds.has(userId),
  );
}

/** Returns the latest scheduled date before `targetDate`, unless copying it would add nothing. */
export function findCopySourceDate(assignments: Assignment[], targetDate: LocalDate): LocalDate | null {
  const earlierDates = assignments.map(({ date }) => date).filter((date) => date < targetDate);
  const sourceDate = earlierDates.sort().at(-1);
  if (!sourceDate) return null;
  return listCopyableAssignments(assignments, { sourceDate, targetDate }).length > 0 ? sourceDate : null;
}
