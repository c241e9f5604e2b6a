import type { Receipt, ReceiptFields } from '@finish-tally/core/schemas/receipt';
import type { ReactElement, ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { NumberField } from '../../../../components/forms/NumberField';
import { SelectField } from '../../../../components/forms/SelectField';
import { SwitchField } from '../../../../components/forms/SwitchField';
import { TextField } from '../../../../components/forms/TextField';
import { Card } from '../../../../components/layouts/Card';
import { Column } from '../../../../components/layouts/Stack';
import { useSession } from '../../../../contexts/SessionContext';
import { useProjectOptions } from '../../../../hooks/useOptions';
import { StatusLine } from './StatusLine';

export type ReceiptForm = UseFormReturn<ReceiptFields, unknown, ReceiptFields>;

interface ReceiptFieldsCardProps {
  form: ReceiptForm;
  /** Undefined until the receipt is on the server. */
  receipt?: Receipt;
  /** Sits under the amount. */
  amountStatus: ReactNode;
}

export function ReceiptFieldsCard({ form: { control }, receipt, amountStatus }: ReceiptFieldsCardProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const amountCents = useWatch({ control, name: 'amountCents' });
  const isReturn = amountCents !== null && amountCents < 0;

  const projectOptions = useProjectOptions(receipt);
  const payerLabel =
    receipt && receipt.userId !== user.id
      ? t('receiptForm.paidBy', { name: receipt.userName })
      : t('receiptForm.paidMyself');

  return (
    <Card>
      <Column gap={8}>
        <NumberField
          control={control}
          name="amountCents"
          kind="money"
          label={t('common.amount')}
          isLarge
          canBeNegative
        />
        {amountStatus}
        {isReturn && <StatusLine icon="keyboard-return" text={t('receiptForm.returnHint')} />}
      </Column>
      <TextField control={control} name="vendor" kind="name" label={t('receipts.store')} />
      <SelectField control={control} name="projectId" label={t('common.project')} options={projectOptions} />
      <SwitchField control={control} name="isReimbursable" label={payerLabel} />
      <DateTimeField control={control} name="purchaseDate" mode="date" label={t('common.date')} />
      <TextField control={control} name="note" label={t('common.note')} />
    </Card>
  );
}
