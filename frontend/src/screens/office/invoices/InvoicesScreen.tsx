import { formatMoney } from '@finish-tally/core/formatting';
import { INVOICE_FILTERS, invoicePageSchema, type InvoiceListQuery } from '@finish-tally/core/schemas/invoice';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../../components/basics/Figure';
import { Screen } from '../../../components/layouts/Screen';
import { ChoiceChips } from '../../../components/lists/ChoiceChips';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { ResponsiveList } from '../../../components/lists/ResponsiveList';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { BillableProjectSheet } from './BillableProjectSheet';
import { useInvoiceListLayout } from './useInvoiceListLayout';

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const layout = useInvoiceListLayout('company');
  const [status, setStatus] = useState<InvoiceListQuery['status']>();
  const [isChoosingProject, setIsChoosingProject] = useState(false);
  const query = usePagedQuery('/invoices', invoicePageSchema, { params: { status } });

  const statusOptions = [undefined, ...INVOICE_FILTERS].map((value) => ({
    value,
    label: t(`invoices.filter.${value ?? 'all'}`),
  }));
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
        header={
          <ListToolbar>
            <ChoiceChips label={t('common.status')} options={statusOptions} value={status} onChange={setStatus} />
          </ListToolbar>
        }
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
