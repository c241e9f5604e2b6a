import { dashboardSchema } from '@finish-tally/core/schemas/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResponsiveColumns } from '../../../components/layouts/ResponsiveColumns';
import { Screen } from '../../../components/layouts/Screen';
import { QueryContent } from '../../../components/states/QueryContent';
import { UnpricedNotice } from '../../../components/states/UnpricedNotice';
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery } from '../../../hooks/useApiQuery';
import { ActionItemList } from './ActionItemList';
import { DashboardHero } from './DashboardHero';
import { OpenEntryList } from './OpenEntryList';
import { SetupSteps } from './SetupSteps';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery('/dashboard', dashboardSchema, { refetchInterval: LIVE_REFETCH_INTERVAL_MS });

  return (
    <Screen title={t('sections.today')} hero={<DashboardHero dashboard={query.data} />}>
      <QueryContent query={query}>
        {(dashboard) => (
          <>
            <UnpricedNotice unpricedMs={dashboard.unpricedTodayMs} />
            <SetupSteps dashboard={dashboard} />
            <ResponsiveColumns>
              <OpenEntryList entries={dashboard.openEntries} />
              <ActionItemList items={dashboard.actionItems} />
            </ResponsiveColumns>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
