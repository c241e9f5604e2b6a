import { addDays, type DateRange, type LocalDate } from '@finish-tally/core/calendar';
import type { Assignment } from '@finish-tally/core/schemas/assignment';
import type { User } from '@finish-tally/core/schemas/user';
import type { QueryState } from '../../../hooks/useApiQuery';
import { useSeenReport } from '../../../hooks/useSchedule';
import { useAssignableUsers, useAssignments } from './useAssignments';

export interface Board {
  /** Every active worker, and anyone else who has an assignment in the week. */
  users: User[];
  /** Includes the previous week, whose last scheduled day can be copied. */
  assignments: Assignment[];
}

export function listDayAssignments({ assignments }: Board, date: LocalDate): Assignment[] {
  return assignments.filter((assignment) => assignment.date === date);
}

export function useBoard(week: DateRange): QueryState<Board> {
  const usersQuery = useAssignableUsers();
  const assignmentsQuery = useAssignments({ from: addDays(week.from, -7), to: week.to });
  const assignments = assignmentsQuery.data?.items;
  const weekAssignments = (assignments ?? []).filter(({ date }) => date >= week.from);
  useSeenReport(weekAssignments, assignmentsQuery.dataUpdatedAt);

  const users = usersQuery.data?.filter(
    ({ id, role }) => role === 'worker' || weekAssignments.some(({ userId }) => userId === id),
  );
  return {
    data: users && assignments && { users, assignments },
    error: assignmentsQuery.error ?? usersQuery.error,
    dataUpdatedAt: assignmentsQuery.dataUpdatedAt,
    refetch: () => Promise.all([assignmentsQuery.refetch(), usersQuery.refetch()]),
  };
}
