import { formatMoney } from '@finish-tally/core/formatting';
import { payApplicationSchema, type PayApplication } from '@finish-tally/core/schemas/payApplication';
import { Button } from '@finish-tally/frontend/src/components/basics/Button';
import { Figure } from '@finish-tally/frontend/src/components/basics/Figure';
import { Screen } from '@finish-tally/frontend/src/components/layouts/Screen';
import { ScrollContent } from '@finish-tally/frontend/src/components/layouts/ScrollContent';
import { Section } from '@finish-tally/frontend/src/components/layouts/Section';
import { Row } from '@finish-tally/frontend/src/components/layouts/Stack';
import { LoadingScreen } from '@finish-tally/frontend/src/components/states/LoadingScreen';
import { StaleDataNotice } from '@finish-tally/frontend/src/components/states/StaleDataNotice';
import { useApiQuery, type QueryState } from '@finish-tally/frontend/src/hooks/useApiQuery';
import { useFormat } from '@finish-tally/frontend/src/hooks/useFormat';
import { useIsDesktop } from '@finish-tally/frontend/src/hooks/useIsDesktop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationStatusPill } from './ApplicationStatusPill';
import { ApplicationSummary } from './ApplicationSummary';
import { usePayApplicationParams } from './payApplicationNavigation';
import { ContinuationSheet } from './sheet/ContinuationSheet';
import { useApplicationCommands } from './useApplicationCommands';

function ApplicationDetail({
  application,
  query,
}: {
  application: PayApplication;
  query: QueryState<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isDesktop = useIsDesktop();
  const { action, buttons, menuItems } = useApplicationCommands(application);

  const hero = (
    <Row wrap>
      <Figure
        isLarge
        isOnHeader
        label={t('payApplications.lines.currentPaymentDueCents')}
        value={formatMoney(application.currentPaymentDueCents)}
      />
      <Figure isOnHeader label={t('common.project')} value={application.projectName} />
      <Figure
        isOnHeader
        label={t('payApplications.periodEnd')}
        value={format.date(application.periodEnd, 'withYear')}
      />
      <ApplicationStatusPill status={application.status} />
    </Row>
  );
  return (
    <Screen
      title={t('payApplications.numbered', { number: application.number })}
      hero={hero}
      action={action}
      accessory={isDesktop && buttons.map((button) => <Button key={button.label} variant="outlined" {...button} />)}
      menuItems={isDesktop ? menuItems : [...buttons, ...menuItems]}
    >
      <ScrollContent>
        <StaleDataNotice query={query} />
        <ApplicationSummary figures={application} />
        <Section title={t('payApplications.continuationSheet')}>
          <ContinuationSheet rows={application.rows} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

export function PayApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  const { applicationId } = usePayApplicationParams<'PayApplication'>();
  const query = useApiQuery(`/pay-applications/${applicationId}`, payApplicationSchema);
  return query.data ? (
    <ApplicationDetail application={query.data} query={query} />
  ) : (
    <LoadingScreen title={t('payApplications.application')} query={query} />
  );
}
