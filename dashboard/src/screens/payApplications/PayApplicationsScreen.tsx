import { formatMoney } from '@finish-tally/core/formatting';
import { calculatePercentage } from '@finish-tally/core/money';
import { payApplicationPageSchema, type PayApplicationSummary } from '@finish-tally/core/schemas/payApplication';
import { Screen } from '@finish-tally/frontend/src/components/layouts/Screen';
import { ListRow } from '@finish-tally/frontend/src/components/lists/ListRow';
import { ListToolbar } from '@finish-tally/frontend/src/components/lists/ListToolbar';
import { ProjectFilterChip } from '@finish-tally/frontend/src/components/lists/ProjectFilterChip';
import { ResponsiveList } from '@finish-tally/frontend/src/components/lists/ResponsiveList';
import type { TableColumn } from '@finish-tally/frontend/src/components/lists/Table';
import { BillableProjectSheet } from '@finish-tally/frontend/src/components/modals/BillableProjectSheet';
import { usePagedQuery } from '@finish-tally/frontend/src/hooks/useApiQuery';
import { useFormat } from '@finish-tally/frontend/src/hooks/useFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationStatusPill } from './ApplicationStatusPill';
import { usePayApplicationNavigation } from './payApplicationNavigation';
import { formatPercentage } from './sheet/sheetColumns';

function getTitle({ projectName, number }: PayApplicationSummary): string {
  return `${projectName} #${number}`;
}

export function PayApplicationsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = usePayApplicationNavigation();
  const [projectFilter, setProjectFilter] = useState<string>();
  const [isChoosingProject, setIsChoosingProject] = useState(false);
  const query = usePagedQuery('/pay-applications', payApplicationPageSchema, { params: { projectId: projectFilter } });

  const columns: TableColumn<PayApplicationSummary>[] = [
    { title: t('payApplications.application'), flex: 2, isStrong: true, renderCell: getTitle },
    { title: t('payApplications.periodEnd'), renderCell: ({ periodEnd }) => format.date(periodEnd, 'withYear') },
    { title: t('common.status'), renderCell: ({ status }) => <ApplicationStatusPill status={status} /> },
    {
      title: t('payApplications.complete'),
      align: 'right',
      renderCell: (item) => formatPercentage(calculatePercentage(item.completedCents, item.contractValueCents)),
    },
    {
      title: t('payApplications.lines.retainageCents'),
      align: 'right',
      renderCell: (item) => formatMoney(item.retainageCents),
    },
    {
      title: t('common.amount'),
      align: 'right',
      isStrong: true,
      renderCell: (item) => formatMoney(item.currentPaymentDueCents),
    },
  ];

  return (
    <Screen
      title={t('sections.pay-applications')}
      action={{ label: t('payApplications.newApplication'), icon: 'plus', onPress: () => setIsChoosingProject(true) }}
    >
      <ResponsiveList
        query={query}
        header={
          <ListToolbar>
            <ProjectFilterChip value={projectFilter} onChange={setProjectFilter} />
          </ListToolbar>
        }
        columns={columns}
        renderItem={(application, onPress) => (
          <ListRow
            title={getTitle(application)}
            subtitle={format.date(application.periodEnd, 'withYear')}
            pills={<ApplicationStatusPill status={application.status} />}
            value={formatMoney(application.currentPaymentDueCents)}
            onPress={onPress}
          />
        )}
        onPressItem={({ id }) => navigation.navigate('PayApplication', { applicationId: id })}
        isFiltered={projectFilter !== undefined}
        emptyState={{
          icon: 'file-table-outline',
          title: t('payApplications.emptyTitle'),
          message: t('payApplications.emptyMessage'),
        }}
      />
      <BillableProjectSheet
        isOpen={isChoosingProject}
        onSelect={(projectId) => navigation.navigate('NextPayApplication', { projectId })}
        onClose={() => setIsChoosingProject(false)}
      />
    </Screen>
  );
}
