import { countDaysBetween, getLocalDate, toEpochMs } from '@finish-tally/core/calendar';
import type { ProjectOption } from '@finish-tally/core/schemas/project';
import type { ClockSnapshot } from '@finish-tally/core/schemas/timeLog';
import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../contexts/SessionContext';
import { useToday } from '../../../hooks/useTime';
import type { TappedProject } from '../../../services/clock/clockTaps';

export interface ProjectSuggestion extends TappedProject {
  description: string | null;
}

/** Every active project, the likeliest first: the one worked most recently. */
export function useProjectSuggestions({ projects, entries }: ClockSnapshot): ProjectSuggestion[] {
  const { t } = useTranslation();
  const { timeZone } = useSession().company;
  const today = useToday();
  const lastClockIns = new Map(entries.map((entry) => [entry.projectId, entry.clockIn]));

  function describeProject({ id, address, isBuiltIn }: ProjectOption): string | null {
    if (isBuiltIn) return t('projects.notOnJob');
    const lastClockIn = lastClockIns.get(id);
    const daysAgo = lastClockIn && countDaysBetween(getLocalDate(lastClockIn, timeZone), today);
    if (daysAgo === 0) return t('clock.workedToday');
    return daysAgo === 1 ? t('clock.workedYesterday') : address;
  }

  return sortBy(projects, [({ id }) => -toEpochMs(lastClockIns.get(id) ?? 0)]).map((project) => ({
    projectId: project.id,
    projectName: project.name,
    description: describeProject(project),
  }));
}
