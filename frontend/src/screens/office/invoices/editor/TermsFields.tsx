import { addDays, countDaysBetween } from '@finish-tally/core/calendar';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { Fieldset } from '../../../../components/forms/Fieldset';
import { SelectField } from '../../../../components/forms/SelectField';
import { TextField } from '../../../../components/forms/TextField';
import { ResponsiveColumns } from '../../../../components/layouts/ResponsiveColumns';
import { ChoiceChips } from '../../../../components/lists/ChoiceChips';
import { LANGUAGE_OPTIONS } from '../../../../constants/languages';
import type { InvoiceFormState } from './invoiceFormSchema';

const TERM_DAY_COUNTS = [0, 15, 30];

export function TermsFields({ form: { control, setValue } }: { form: InvoiceFormState }): ReactElement {
  const { t } = useTranslation();
  const [issueDate, dueDate] = useWatch({ control, name: ['issueDate', 'dueDate'] });
  const termOptions = TERM_DAY_COUNTS.map((value) => ({
    value,
    label: value === 0 ? t('invoiceForm.onReceipt') : t('invoiceForm.termDays', { dayCount: value }),
  }));

  return (
    <Fieldset title={t('invoiceForm.terms')}>
      <ResponsiveColumns minColumnWidth={150}>
        <DateTimeField control={control} name="issueDate" mode="date" label={t('invoiceForm.issueDate')} />
        <DateTimeField control={control} name="dueDate" mode="date" label={t('invoices.dueDate')} />
      </ResponsiveColumns>
      {Boolean(issueDate) && (
        <ChoiceChips
          label={t('invoiceForm.terms')}
          options={termOptions}
          value={countDaysBetween(issueDate, dueDate)}
          onChange={(dayCount) =>
            setValue('dueDate', addDays(issueDate, dayCount), { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <TextField control={control} name="note" kind="multiline" label={t('invoiceForm.note')} />
      <TextField control={control} name="paymentInstructions" kind="multiline" label={t('invoices.howToPay')} />
      <SelectField control={control} name="language" label={t('invoiceForm.language')} options={LANGUAGE_OPTIONS} />
    </Fieldset>
  );
}
