import { scheduleOfValuesSchema } from '@finish-tally/core/schemas/scheduleOfValues';
import { LoadingScreen } from '@finish-tally/frontend/src/components/states/LoadingScreen';
import { useApiQuery } from '@finish-tally/frontend/src/hooks/useApiQuery';
import { useProject } from '@finish-tally/frontend/src/hooks/useProject';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayApplicationParams } from './payApplicationNavigation';
import { ScheduleOfValuesForm } from './ScheduleOfValuesForm';

export function ScheduleOfValuesEditor({
  projectId,
  onSaved,
}: {
  projectId: string;
  onSaved?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const projectQuery = useProject(projectId);
  const scheduleQuery = useApiQuery(`/projects/${projectId}/schedule-of-values`, scheduleOfValuesSchema);
  if (!projectQuery.data) return <LoadingScreen title={t('scheduleOfValues.title')} query={projectQuery} />;
  if (!scheduleQuery.data) return <LoadingScreen title={t('scheduleOfValues.title')} query={scheduleQuery} />;
  return <ScheduleOfValuesForm project={projectQuery.data} schedule={scheduleQuery.data} onSaved={onSaved} />;
}

export function ScheduleOfValuesScreen(): ReactElement {
  return <ScheduleOfValuesEditor projectId={usePayApplicationParams<'ScheduleOfValues'>().projectId} />;
}
