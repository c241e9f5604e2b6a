import { countDaysBetween, getLocalDate, toEpochMs } from '@finish-tally/core/calendar';
import { formatLocalTime } from '@finish-tally/core/formatting';
import type { ProjectOption } from '@finish-tally/core/schemas/project';
import type { ClockSnapshot } from '@finish-tally/core/schemas/timeLog';
import { sortBy, uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../contexts/SessionContext';
import { useSchedule } from '../../../hooks/useSchedule';
import { useToday } from '../../../hooks/useTime';
import type { TappedProject } from '../../../services/clock/clockTaps';
import { listRemainingAssignments } from '../../../services/schedule/remainingAssignments';

export interface ProjectSuggestion extends TappedProject {
  description: string | null;
  /** Set when the project is on today's schedule and has not been worked today. */
  assignment?: { startLabel: string; note: string | null };
}

/** Every active project, the likeliest first: today's remaining assignments, then the most recently worked. */
export function useProjectSuggestions({ projects, entries }: ClockSnapshot): ProjectSuggestion[] {
  const { t } = useTranslation();
  const { timeZone } = useSession().company;
  const today = useToday();
  const assignments = (useSchedule().data?.items ?? []).filter(({ date }) => date === today);
  const remainingAssignments = listRemainingAssignments({ items: assignments, timeZone }, entries, today);
  const lastClockIns = new Map(entries.map((entry) => [entry.projectId, entry.clockIn]));

  function describeProject({ id, address, isBuiltIn }: ProjectOption): string | null {
    if (isBuiltIn) return t('projects.notOnJob');
    const lastClockIn = lastClockIns.get(id);
    const daysAgo = lastClockIn && countDaysBetween(getLocalDate(lastClockIn, timeZone), today);
    if (daysAgo === 0) return t('clock.workedToday');
    return daysAgo === 1 ? t('clock.workedYesterday') : address;
  }

  function toSuggestion(project: ProjectOption): ProjectSuggestion {
    const suggestion = { projectId: project.id, projectName: project.name, description: describeProject(project) };
    const assignment = remainingAssignments.find(({ projectId }) => projectId === project.id);
    if (!assignment) return suggestion;
    const startLabel = t('schedule.todayAt', { time: formatLocalTime(assignment.startTime) });
    return { ...suggestion, description: project.address, assignment: { startLabel, note: assignment.note } };
  }

  const scheduledProjects = remainingAssignments.flatMap(({ projectId }) =>
    projects.filter(({ id }) => id === projectId),
  );
  const recentProjects = sortBy(projects, [({ id }) => -toEpochMs(lastClockIns.get(id) ?? 0)]);
  return uniq([...scheduledProjects, ...recentProjects]).map(toSuggestion);
}
