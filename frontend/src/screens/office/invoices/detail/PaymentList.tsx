import { formatMoney } from '@finish-tally/core/formatting';
import type { InvoicePayment } from '@finish-tally/core/schemas/invoice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/basics/IconButton';
import { RowCard } from '../../../../components/layouts/Card';
import { Section } from '../../../../components/layouts/Section';
import { ListRow } from '../../../../components/lists/ListRow';
import { useSession } from '../../../../contexts/SessionContext';
import { useAction } from '../../../../hooks/useAction';
import { useFormat } from '../../../../hooks/useFormat';

function PaymentRow({ payment }: { payment: InvoicePayment }): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const format = useFormat();
  const amount = formatMoney(payment.amountCents);
  const removePayment = useAction(() => api.delete(`/invoice-payments/${payment.id}`), {
    confirmation: {
      title: t('invoices.removePaymentTitle'),
      message: t('invoices.removePaymentMessage', { amount }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('invoices.paymentWasRemoved'),
  });
  return (
    <ListRow
      title={format.date(payment.date, 'withYear')}
      subtitle={payment.note}
      value={amount}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={t('invoices.removePayment', { amount })}
          disabled={isReadOnly || removePayment.isPending}
          onPress={removePayment.run}
        />
      }
    />
  );
}

export function PaymentList({ payments }: { payments: InvoicePayment[] }): ReactElement | null {
  const { t } = useTranslation();
  if (payments.length === 0) return null;
  return (
    <Section title={t('invoices.payments')}>
      <RowCard>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowCard>
    </Section>
  );
}
