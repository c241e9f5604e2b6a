import { formatMoney } from '@finish-tally/core/formatting';
import { centsSchema } from '@finish-tally/core/schemas/fields';
import { invoiceSchema, type Invoice } from '@finish-tally/core/schemas/invoice';
import { invoicePaymentInputSchema } from '@finish-tally/core/schemas/invoiceInput';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { Fieldset } from '../../../../components/forms/Fieldset';
import { FormScreen } from '../../../../components/forms/FormScreen';
import { NumberField } from '../../../../components/forms/NumberField';
import { TextField } from '../../../../components/forms/TextField';
import { LoadingScreen } from '../../../../components/states/LoadingScreen';
import { useSession } from '../../../../contexts/SessionContext';
import { useRouteParams } from '../../../../hooks/useAppNavigation';
import { useNewId } from '../../../../hooks/useNewId';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useTime';
import { useInvoice } from '../useBillingQueries';

/** A refund is typed as a positive amount, and takes the sign of its credit when it is saved. */
const paymentFormSchema = invoicePaymentInputSchema.extend({ amountCents: centsSchema.positive() });

function PaymentForm({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useSchemaForm(paymentFormSchema, { id: useNewId(), date: useToday() });
  const { control } = form;
  const kind = invoice.totalCents < 0 ? 'refund' : 'payment';

  return (
    <FormScreen
      title={t(`invoices.${kind}.record`)}
      form={form}
      successMessage={t(`invoices.${kind}.wasRecorded`)}
      onSubmit={(input) =>
        api.post(`/invoices/${invoice.id}/payments`, invoiceSchema, {
          ...input,
          amountCents: input.amountCents * Math.sign(invoice.totalCents),
        })
      }
    >
      <Fieldset title={t('invoices.numbered', { number: invoice.number })} description={invoice.projectName}>
        <NumberField
          control={control}
          name="amountCents"
          kind="money"
          label={t('common.amount')}
          hint={t('invoices.amountLeft', { amount: formatMoney(Math.abs(invoice.balanceCents)) })}
          isLarge
          autoFocus
        />
        <DateTimeField control={control} name="date" mode="date" label={t('common.date')} />
        <TextField control={control} name="note" label={t('common.note')} hint={t('invoices.paymentNoteHint')} />
      </Fieldset>
    </FormScreen>
  );
}

export function NewPaymentScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInvoice(useRouteParams<'NewInvoicePayment'>().invoiceId);
  return query.data ? (
    <PaymentForm invoice={query.data} />
  ) : (
    <LoadingScreen title={t('invoices.payment.record')} query={query} />
  );
}
