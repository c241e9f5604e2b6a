import type { TimesheetFilter } from '@finish-tally/core/schemas/timesheet';
import { FilterChip } from '@finish-tally/frontend/src/components/lists/FilterChip';
import { WorkerFilterChip } from '@finish-tally/frontend/src/components/lists/WorkerFilterChip';
import { useProjectOptions } from '@finish-tally/frontend/src/hooks/useOptions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface LaborFilterChipsProps {
  filter: TimesheetFilter;
  hasWorkerFilter?: boolean;
  /** Receives the one filter that changed. */
  onChange: (filter: TimesheetFilter) => void;
}

export function LaborFilterChips({ filter, hasWorkerFilter = true, onChange }: LaborFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const projectOptions = useProjectOptions();
  return (
    <>
      {hasWorkerFilter && <WorkerFilterChip value={filter.userId} onChange={(userId) => onChange({ userId })} />}
      <FilterChip
        label={t('common.project')}
        allLabel={t('common.allProjects')}
        options={projectOptions}
        value={filter.projectId}
        onChange={(projectId) => onChange({ projectId })}
      />
    </>
  );
}
