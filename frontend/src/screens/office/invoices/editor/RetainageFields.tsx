import { formatMoney } from '@finish-tally/core/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../../components/forms/NumberField';
import { Card } from '../../../../components/layouts/Card';
import { DetailRow } from '../../../../components/lists/DetailRow';
import type { InvoiceFormState } from './invoiceFormSchema';

export function RetainageFields({ form, heldCents }: { form: InvoiceFormState; heldCents: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <NumberField
        control={form.control}
        name="amountCents"
        kind="money"
        label={t('invoiceForm.releaseAmount')}
        blankValue={0}
        isLarge
      />
      <DetailRow label={t('invoices.retainageHeld')} value={formatMoney(heldCents)} />
    </Card>
  );
}
