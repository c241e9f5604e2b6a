import { nextPayApplicationSchema, payApplicationSchema } from '@finish-tally/core/schemas/payApplication';
import { LoadingScreen } from '@finish-tally/frontend/src/components/states/LoadingScreen';
import { useApiQuery } from '@finish-tally/frontend/src/hooks/useApiQuery';
import { useProject } from '@finish-tally/frontend/src/hooks/useProject';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContractRequiredScreen } from './ContractRequiredScreen';
import { PayApplicationForm } from './PayApplicationForm';
import { usePayApplicationParams } from './payApplicationNavigation';
import { ScheduleOfValuesEditor } from './ScheduleOfValuesScreen';

/** Asks for the schedule of values first, where the project has none that matches its contract. */
export function PayApplicationFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { projectId, voidedId } = usePayApplicationParams<'NextPayApplication'>();
  const projectQuery = useProject(projectId);
  const nextQuery = useApiQuery(`/projects/${projectId}/next-pay-application`, nextPayApplicationSchema);
  const voidedQuery = useApiQuery(`/pay-applications/${voidedId}`, payApplicationSchema, {
    enabled: Boolean(voidedId),
  });
  const title = t('payApplications.application');

  if (!projectQuery.data) return <LoadingScreen title={title} query={projectQuery} />;
  if (projectQuery.data.contractValueCents === 0) return <ContractRequiredScreen project={projectQuery.data} />;
  if (!nextQuery.data) return <LoadingScreen title={title} query={nextQuery} />;
  if (voidedId && !voidedQuery.data) return <LoadingScreen title={title} query={voidedQuery} />;
  if (!nextQuery.data.isScheduleComplete) {
    return <ScheduleOfValuesEditor projectId={projectId} onSaved={() => void nextQuery.refetch()} />;
  }
  return (
    <PayApplicationForm
      project={projectQuery.data}
      next={nextQuery.data}
      source={voidedQuery.data ?? nextQuery.data.draft}
    />
  );
}
