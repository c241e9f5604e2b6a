import { invoiceSchema, type Invoice } from '@finish-tally/core/schemas/invoice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/basics/Button';
import { ResponsiveColumns } from '../../../../components/layouts/ResponsiveColumns';
import { useSession } from '../../../../contexts/SessionContext';
import { useAction } from '../../../../hooks/useAction';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';

export function PaymentButtons({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const navigation = useAppNavigation();
  const kind = invoice.totalCents < 0 ? 'refund' : 'payment';
  const markPaid = useAction(() => api.post(`/invoices/${invoice.id}/payments`, invoiceSchema), {
    successMessage: t(`invoices.${kind}.wasRecorded`),
  });

  return (
    <ResponsiveColumns minColumnWidth={150}>
      <Button
        icon="check"
        label={t(`invoices.${kind}.settle`)}
        disabled={isReadOnly}
        isLoading={markPaid.isPending}
        onPress={markPaid.run}
      />
      <Button
        variant="outlined"
        label={t(`invoices.${kind}.record`)}
        disabled={isReadOnly}
        onPress={() => navigation.navigate('NewInvoicePayment', { invoiceId: invoice.id })}
      />
    </ResponsiveColumns>
  );
}
