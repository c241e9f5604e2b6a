import type { InvoiceAmounts } from '@finish-tally/core/billing/invoiceAmounts';
import { formatMoney, formatNumber } from '@finish-tally/core/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../layouts/Stack';
import { DetailRow } from './DetailRow';

export function InvoiceTotals({ amounts }: { amounts: InvoiceAmounts }): ReactElement {
  const { t } = useTranslation();
  const { subtotalCents, retainagePct, retainageHeldCents } = amounts;
  const retainageLabel = t(retainageHeldCents > 0 ? 'invoices.retainageHeld' : 'invoices.retainageReleased');
  return (
    <Column gap={4}>
      {retainageHeldCents !== 0 && (
        <DetailRow
          label={retainagePct ? `${retainageLabel} (${formatNumber(retainagePct)}%)` : retainageLabel}
          value={formatMoney(-retainageHeldCents)}
        />
      )}
      <DetailRow isTotal label={t('common.total')} value={formatMoney(subtotalCents - retainageHeldCents)} />
    </Column>
  );
}
