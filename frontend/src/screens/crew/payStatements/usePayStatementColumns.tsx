import { formatDuration, formatMoney } from '@finish-tally/core/formatting';
import { getStatementPeriod } from '@finish-tally/core/payroll/payPeriods';
import type { PayDurations } from '@finish-tally/core/pricing/pricingTypes';
import type { PayStatementSummary } from '@finish-tally/core/schemas/payStatement';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/basics/Pill';
import { PersonCell } from '../../../components/lists/PersonCell';
import type { TableColumn } from '../../../components/lists/Table';
import { useSession } from '../../../contexts/SessionContext';
import { useFormat } from '../../../hooks/useFormat';

/** Double time counts as overtime here. */
export function useDurationColumns(): TableColumn<PayDurations>[] {
  const { t } = useTranslation();
  return [
    { title: t('common.regular'), align: 'right', renderCell: ({ regularMs }) => formatDuration(regularMs) },
    {
      title: t('common.overtime'),
      align: 'right',
      renderCell: ({ overtimeMs, doubleTimeMs }) =>
        overtimeMs + doubleTimeMs > 0 ? formatDuration(overtimeMs + doubleTimeMs) : '–',
    },
  ];
}

export function usePayStatementColumns(): TableColumn<PayStatementSummary>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOffice } = useSession();
  const columns: TableColumn<PayStatementSummary>[] = [
    {
      title: t('period.label'),
      flex: 2.2,
      renderCell: (statement) => format.dateRange(getStatementPeriod(statement), 'withYear'),
    },
    {
      title: t('common.status'),
      renderCell: ({ voidedAt }) =>
        voidedAt ? (
          <Pill tone="error" label={t('payStatement.voided')} />
        ) : (
          <Pill tone="success" label={t('payStatement.issued')} />
        ),
    },
    ...useDurationColumns(),
    {
      title: t('payStatement.grossPay'),
      align: 'right',
      isStrong: true,
      renderCell: ({ totalCents }) => formatMoney(totalCents),
    },
  ];
  if (!isOffice) return columns;
  return [
    { title: t('common.worker'), flex: 1.8, renderCell: ({ userName }) => <PersonCell name={userName} /> },
    ...columns,
  ];
}
