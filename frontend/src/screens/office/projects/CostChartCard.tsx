import { formatWholeDollars } from '@finish-tally/core/formatting';
import { costWeekPageSchema, type Project } from '@finish-tally/core/schemas/project';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/basics/Icon';
import { RowCard } from '../../../components/layouts/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery } from '../../../hooks/useApiQuery';
import { useFormat } from '../../../hooks/useFormat';
import { useIsDesktop } from '../../../hooks/useIsDesktop';
import { CostChart, getTotalCents } from './CostChart';

/** Starts collapsed on a phone, where the project's tabs need the room. */
export function CostChartCard({ project }: { project: Project }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [isExpanded, setIsExpanded] = useState(useIsDesktop());
  const query = useApiQuery(`/projects/${project.id}/cost-weeks`, costWeekPageSchema, {
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
  const weeks = query.data?.items ?? [];
  const [lastWeek, previousWeek] = [weeks.at(-1), weeks.at(-2)];
  if (!lastWeek) return null;

  const amount = formatWholeDollars(getTotalCents(lastWeek) - (previousWeek ? getTotalCents(previousWeek) : 0));
  return (
    <RowCard>
      <ListRow
        title={t('projects.costByWeek')}
        subtitle={t(previousWeek ? 'projects.weekCost' : 'projects.firstWeekCost', {
          amount,
          date: format.date(lastWeek.weekStartDate, 'monthDay'),
        })}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <CostChart weeks={weeks} contractValueCents={project.contractValueCents} />}
    </RowCard>
  );
}
