import type { TimesheetFilter } from '@finish-tally/core/schemas/timesheet';
import { ProjectFilterChip } from '@finish-tally/frontend/src/components/lists/ProjectFilterChip';
import { WorkerFilterChip } from '@finish-tally/frontend/src/components/lists/WorkerFilterChip';
import type { ReactElement } from 'react';

interface LaborFilterChipsProps {
  filter: TimesheetFilter;
  hasWorkerFilter?: boolean;
  /** Receives the one filter that changed. */
  onChange: (filter: TimesheetFilter) => void;
}

export function LaborFilterChips({ filter, hasWorkerFilter = true, onChange }: LaborFilterChipsProps): ReactElement {
  return (
    <>
      {hasWorkerFilter && <WorkerFilterChip value={filter.userId} onChange={(userId) => onChange({ userId })} />}
      <ProjectFilterChip value={filter.projectId} onChange={(projectId) => onChange({ projectId })} />
    </>
  );
}
