import { getLastWeek } from '@finish-tally/core/payroll/payPeriods';
import { payRunPreviewSchema, type PayStatementPreview } from '@finish-tally/core/schemas/payStatement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '../../../components/forms/PeriodPicker';
import { Screen } from '../../../components/layouts/Screen';
import { ScrollContent } from '../../../components/layouts/ScrollContent';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { WorkerFilterChip } from '../../../components/lists/WorkerFilterChip';
import { PayBreakdown } from '../../../components/payroll/PayBreakdown';
import { PayProblemLinks } from '../../../components/payroll/PayProblemLinks';
import { Notice } from '../../../components/states/Notice';
import { QueryPlaceholder } from '../../../components/states/QueryContent';
import { StaleDataNotice } from '../../../components/states/StaleDataNotice';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useIsDesktop } from '../../../hooks/useIsDesktop';
import { usePeriodParams } from '../../../hooks/usePeriodParams';
import { useToday } from '../../../hooks/useTime';
import { IssueControls } from './IssueControls';
import { PayRunList } from './PayRunList';
import { getPreviewStatus, isRateNeeded } from './previewStatus';

/** Previews and issues the statements of one period, for the whole crew or for one worker. */
export function PayRunScreen(): ReactElement {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const today = useToday();
  const { period, filter, setParams } = usePeriodParams(getLastWeek);
  const query = useApiQuery('/pay-runs/preview', payRunPreviewSchema, {
    params: { periodStart: period.from, periodEnd: period.to, userId: filter.userId },
  });
  const isSingleWorker = filter.userId !== undefined;
  const readyPreviews = query.data?.items.filter((preview) => getPreviewStatus(preview) === 'ready') ?? [];
  const canIssue = readyPreviews.length > 0;

  function renderPreviews(previews: PayStatementPreview[]): ReactElement {
    const [preview] = previews;
    if (!isSingleWorker || !preview || preview.issuedStatement) return <PayRunList previews={previews} />;
    return (
      <>
        <PayProblemLinks blockers={preview.blockers} warnings={preview.warnings} />
        <PayBreakdown figures={preview} isRateNeeded={isRateNeeded(preview)} />
      </>
    );
  }

  const controls = canIssue && (
    <IssueControls period={period} readyPreviews={readyPreviews} isSingleWorker={isSingleWorker} />
  );
  return (
    <Screen title={t('payRun.title')} accessory={isDesktop && controls} footer={!isDesktop && controls}>
      <ScrollContent>
        <ListToolbar>
          <PeriodPicker period={period} onChange={setParams} />
          <WorkerFilterChip value={filter.userId} onChange={(userId) => setParams({ userId })} />
        </ListToolbar>
        <StaleDataNotice query={query} />
        {canIssue && period.to >= today && <Notice tone="info" message={t('payRun.notEnded')} />}
        {query.data ? renderPreviews(query.data.items) : <QueryPlaceholder query={query} />}
      </ScrollContent>
    </Screen>
  );
}
