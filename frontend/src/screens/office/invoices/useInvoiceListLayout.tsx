import { formatMoney } from '@finish-tally/core/formatting';
import type { InvoiceSummary } from '@finish-tally/core/schemas/invoice';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layouts/Stack';
import { ListRow } from '../../../components/lists/ListRow';
import type { ListOptions } from '../../../components/lists/useListContent';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { InvoiceStatusPills } from './InvoiceStatusPills';

type ListLayout = Pick<ListOptions<InvoiceSummary>, 'renderItem' | 'columns' | 'onPressItem'>;

/** An invoice is named after its project in the company's list, and after its type in a project's. */
export function useInvoiceListLayout(scope: 'company' | 'project'): ListLayout {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();

  const getTitle = ({ number, projectName, type }: InvoiceSummary): string =>
    `#${number} ${scope === 'company' ? projectName : t(`invoices.type.${type}`)}`;
  const getBalanceCaption = ({ status, paidCents, balanceCents }: InvoiceSummary): string | undefined =>
    status === 'sent' && paidCents !== 0 ? t('invoices.amountLeft', { amount: formatMoney(balanceCents) }) : undefined;

  return {
    renderItem: (invoice, onPress) => (
      <ListRow
        title={getTitle(invoice)}
        subtitle={
          invoice.status === 'sent'
            ? t('invoices.dueOn', { date: format.date(invoice.dueDate) })
            : format.date(invoice.issueDate, 'withYear')
        }
        pills={<InvoiceStatusPills invoice={invoice} />}
        value={formatMoney(invoice.totalCents)}
        valueCaption={getBalanceCaption(invoice)}
        onPress={onPress}
      />
    ),
    columns: [
      { title: t('invoices.invoice'), flex: 2, isStrong: true, renderCell: getTitle },
      { title: t('common.date'), renderCell: ({ issueDate }) => format.date(issueDate, 'withYear') },
      { title: t('invoices.dueDate'), renderCell: ({ dueDate }) => format.date(dueDate, 'withYear') },
      {
        title: t('common.status'),
        flex: 1.3,
        renderCell: (invoice) => (
          <Row wrap gap={4}>
            <InvoiceStatusPills invoice={invoice} />
          </Row>
        ),
      },
      { title: t('common.total'), align: 'right', renderCell: ({ totalCents }) => formatMoney(totalCents) },
      {
        title: t('invoices.balanceDue'),
        align: 'right',
        isStrong: true,
        renderCell: ({ status, balanceCents }) => (status === 'sent' ? formatMoney(balanceCents) : '—'),
      },
    ],
    onPressItem: ({ id }) => navigation.navigate('Invoice', { invoiceId: id }),
  };
}
