import { formatMoney } from '@finish-tally/core/formatting';
import { INVOICE_FILTERS, invoicePageSchema } from '@finish-tally/core/schemas/invoice';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Figure } from '../../../components/basics/Figure';
import { Screen } from '../../../components/layouts/Screen';
import { ResponsiveList } from '../../../components/lists/ResponsiveList';
import { BillableProjectSheet } from '../../../components/modals/BillableProjectSheet';
import { Tabs } from '../../../components/navigation/Tabs';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRouteParam } from '../../../hooks/useRouteParam';
import { useInvoiceListLayout } from './useInvoiceListLayout';

const FILTERS = ['all', ...INVOICE_FILTERS] as const;
const filterSchema = z.enum(FILTERS);

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const layout = useInvoiceListLayout('company');
  const [filter = 'all', setFilter] = useRouteParam('status', filterSchema);
  const status = filter === 'all' ? undefined : filter;
  const [isChoosingProject, setIsChoosingProject] = useState(false);
  const query = usePagedQuery('/invoices', invoicePageSchema, { params: { status } });

  const filterOptions = FILTERS.map((value) => ({ value, label: t(`invoices.filter.${value}`) }));
  const hero = query.data && (
    <Figure
      isLarge
      isOnHeader
      label={t('invoices.outstanding')}
      value={formatMoney(query.data.outstandingCents)}
      caption={
        query.data.overdueCents > 0
          ? t('invoices.amountOverdue', { amount: formatMoney(query.data.overdueCents) })
          : t('invoices.nothingOverdue')
      }
    />
  );

  return (
    <Screen
      title={t('sections.invoices')}
      hero={hero}
      action={{ label: t('invoices.newInvoice'), icon: 'plus', onPress: () => setIsChoosingProject(true) }}
    >
      <ResponsiveList
        {...layout}
        query={query}
        header={<Tabs label={t('common.status')} options={filterOptions} value={filter} onChange={setFilter} />}
        isFiltered={status !== undefined}
        emptyState={{
          icon: 'file-document-outline',
          title: t('invoices.emptyTitle'),
          message: t('invoices.emptyMessage'),
        }}
      />
      <BillableProjectSheet
        isOpen={isChoosingProject}
        onSelect={(projectId) => navigation.navigate('NewInvoice', { projectId })}
        onClose={() => setIsChoosingProject(false)}
      />
    </Screen>
  );
}
