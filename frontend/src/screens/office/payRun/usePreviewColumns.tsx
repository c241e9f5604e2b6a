import { formatMoney } from '@finish-tally/core/formatting';
import type { PayStatementPreview } from '@finish-tally/core/schemas/payStatement';
import { useTranslation } from 'react-i18next';
import { PersonCell } from '../../../components/lists/PersonCell';
import type { TableColumn } from '../../../components/lists/Table';
import { useDurationColumns } from '../../crew/payStatements/usePayStatementColumns';
import { formatPreviewTotal, hasKnownAdjustment } from './previewStatus';

export function usePreviewColumns(): TableColumn<PayStatementPreview>[] {
  const { t } = useTranslation();
  return [
    { title: t('common.worker'), flex: 2, renderCell: ({ userName }) => <PersonCell name={userName} /> },
    { title: t('payStatement.days'), flex: 0.6, align: 'right', renderCell: ({ days }) => String(days) },
    ...useDurationColumns(),
    {
      title: t('payStatement.adjustment'),
      align: 'right',
      renderCell: (preview) => (hasKnownAdjustment(preview) ? formatMoney(preview.adjustmentCents) : '–'),
    },
    {
      title: t('payStatement.grossPay'),
      align: 'right',
      isStrong: true,
      renderCell: (preview) => formatPreviewTotal(preview, t),
    },
  ];
}
