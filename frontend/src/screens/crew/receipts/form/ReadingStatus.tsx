import { formatMoney } from '@finish-tally/core/formatting';
import type { Receipt } from '@finish-tally/core/schemas/receipt';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../../components/lists/ChoiceChips';
import type { ReceiptForm } from './ReceiptFieldsCard';
import { StatusLine } from './StatusLine';

/** Shows the reading's status and, unless `isReadingVerified`, offers `candidateAmountsCents` as choices. */
export function ReadingStatus({ form, receipt }: { form: ReceiptForm; receipt: Receipt }): ReactElement | null {
  const { t } = useTranslation();
  const amountCents = useWatch({ control: form.control, name: 'amountCents' });

  if (receipt.status === 'reading') return <StatusLine text={t('receiptForm.reading')} />;
  const isConfirmed = receipt.amountCents !== null && !receipt.needsReview;
  if (isConfirmed || !receipt.imageKey) return null;

  const isReadAmount = receipt.needsReview && amountCents === receipt.amountCents;
  if (isReadAmount && receipt.isReadingVerified) {
    const text = t(receipt.projectId ? 'receiptForm.readUnconfirmed' : 'receiptForm.readFromPhoto');
    return <StatusLine icon="check-circle" color="success" text={text} />;
  }

  const options = receipt.candidateAmountsCents.map((value) => ({ value, label: formatMoney(value) }));
  const blankText = t(options.length > 0 ? 'receiptForm.chooseAmount' : 'receiptForm.unreadable');
  return (
    <>
      {isReadAmount && <StatusLine icon="alert-outline" color="warning" text={t('receiptForm.checkAmount')} />}
      {amountCents === null && <StatusLine icon="alert-outline" color="warning" text={blankText} />}
      {options.length > 0 && !receipt.isReadingVerified && (
        <ChoiceChips
          label={t('receiptForm.likelyAmounts')}
          options={options}
          value={amountCents}
          onChange={(value) => form.setValue('amountCents', value, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </>
  );
}
