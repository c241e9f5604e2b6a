import type { DateRange } from '@finish-tally/core/calendar';
import { assignmentPageSchema, type Assignment } from '@finish-tally/core/schemas/assignment';
import type { Page } from '@finish-tally/core/schemas/page';
import type { User } from '@finish-tally/core/schemas/user';
import { sortBy } from 'es-toolkit/array';
import { useApiQuery, type QueryState } from '../../../hooks/useApiQuery';
import { useUsers } from '../../../hooks/useOptions';

export function useAssignments({ from, to }: DateRange): QueryState<Page<Assignment>> {
  return useApiQuery('/assignments', assignmentPageSchema, { params: { from, to } });
}

/** The active users, workers first. The owner and office users can be scheduled too. */
export function useAssignableUsers(): QueryState<User[]> {
  const query = useUsers();
  const activeUsers = query.data?.items.filter(({ active }) => active);
  return { ...query, data: activeUsers && sortBy(activeUsers, [({ role }) => Number(role !== 'worker')]) };
}
