import { countOverdueDays } from '@finish-tally/core/billing/invoiceAmounts';
import type { InvoiceSummary } from '@finish-tally/core/schemas/invoice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type PillProps } from '../../../components/basics/Pill';
import { useToday } from '../../../hooks/useTime';

type DisplayStatus = InvoiceSummary['status'] | 'issued' | 'partlyPaid' | 'credit';

const STATUS_STYLES: Record<DisplayStatus, Omit<PillProps, 'label'>> = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  sent: { tone: 'info', icon: 'send' },
  issued: { tone: 'info', icon: 'lock' },
  partlyPaid: { tone: 'info', icon: 'circle-half-full' },
  credit: { tone: 'warning', icon: 'cash-refund' },
  paid: { tone: 'success', icon: 'check' },
  void: { tone: 'neutral', icon: 'cancel' },
};

function getDisplayStatus({ type, status, totalCents, paidCents }: InvoiceSummary): DisplayStatus {
  if (status !== 'sent') return status;
  if (totalCents < 0) return 'credit';
  if (paidCents > 0) return 'partlyPaid';
  // Issuing a pay application locks its invoice without delivering it.
  return type === 'pay_application' ? 'issued' : 'sent';
}

/** Belongs in a wrapping Row. */
export function InvoiceStatusPills({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const { t } = useTranslation();
  const overdueDayCount = countOverdueDays(invoice, useToday());
  const status = getDisplayStatus(invoice);
  return (
    <>
      {overdueDayCount > 0 ? (
        <Pill tone="error" icon="cash-clock" label={t('invoices.daysLate', { count: overdueDayCount })} />
      ) : (
        <Pill {...STATUS_STYLES[status]} label={t(`invoices.status.${status}`)} />
      )}
      {invoice.needsReview && <Pill tone="warning" label={t('invoices.needsReview')} />}
    </>
  );
}
