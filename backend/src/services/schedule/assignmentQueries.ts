import type { DateRange } from '@finish-tally/core/calendar';
import type { Assignment, Schedule } from '@finish-tally/core/schemas/assignment';
import { MAX_PAGE_SIZE } from '@finish-tally/core/schemas/page';
import type { Knex } from 'knex';
import { toSinglePage } from '../../database/fetchPage';
import { NotFoundError } from '../../errors';
import { getToday, getVisibilityFilter, type Actor } from '../auth/Actor';

/** In order of start. A deactivated user's assignments are kept but not shown. */
export function selectAssignments(database: Knex, actor: Actor): Knex.QueryBuilder<object, Assignment[]> {
  return database<object>('assignments')
    .join<object, object>('users', 'users.id', 'assignments.userId')
    .join<object, object>('projects', 'projects.id', 'assignments.projectId')
    .where(getVisibilityFilter(actor, 'assignments'))
    .where('users.active', true)
    .orderByRaw('date, start_time, lower(projects.name), lower(users.name), assignments.id')
    .select('assignments.id', 'userId', 'projectId', 'date', 'startTime', 'note', 'revision', 'seenAt')
    .select('users.name as userName', 'projects.name as projectName', 'projects.address')
    .select<Assignment[]>(database.raw('projects.closed_at is not null as is_project_closed'));
}

export async function getAssignment(database: Knex, actor: Actor, id: string): Promise<Assignment> {
  const [assignment] = await selectAssignments(database, actor).where('assignments.id', id);
  if (!assignment) throw new NotFoundError('Assignment', id);
  return assignment;
}

export function listAssignments(database: Knex, actor: Actor, { from, to }: DateRange): Promise<Assignment[]> {
  return selectAssignments(database, actor).whereBetween('date', [from, to]);
}

export async function getSchedule(database: Knex, actor: Actor): Promise<Schedule> {
  const assignments = await selectAssignments(database, actor)
    .where('userId', actor.userId)
    .where('date', '>=', getToday(actor))
    .limit(MAX_PAGE_SIZE)
    .options({ name: `getSchedule:${actor.role}` });
  return { ...toSinglePage(assignments), timeZone: actor.company.timeZone, language: actor.language };
}
