import { formatMoney } from '@finish-tally/core/formatting';
import { calculateProposalTotalCents } from '@finish-tally/core/proposalTotals';
import type { ProposalFields, ProposalLine } from '@finish-tally/core/schemas/proposal';
import { useEffect, type ReactElement } from 'react';
import { useFormState, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/basics/AppText';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { DetailRow } from '../../../components/lists/DetailRow';

export type ProposalControl = Control<ProposalFields, unknown>;

/** Returns a dash while a quantity is blank or a field's text is not a number. */
function formatTotal(lines: ProposalLine[]): string {
  const isComplete = lines.every((line) => Number.isFinite(line.quantity) && Number.isFinite(line.unitPriceCents));
  return isComplete ? formatMoney(calculateProposalTotalCents(lines)) : '—';
}

export function LineAmount({ control, index }: { control: ProposalControl; index: number }): ReactElement {
  const lines = useWatch({ control, name: 'lines' });
  return <AppText variant="strong">{formatTotal(lines.slice(index, index + 1))}</AppText>;
}

export function ProposalTotal({ form }: { form: UseFormReturn<ProposalFields, unknown> }): ReactElement {
  const { t } = useTranslation();
  const { control, trigger } = form;
  const totalText = formatTotal(useWatch({ control, name: 'lines' }));
  const { errors, isSubmitted } = useFormState({ control });

  // react-hook-form revalidates only the edited field, and the rules for the total belong to the whole array.
  useEffect(() => {
    if (isSubmitted) void trigger('lines');
  }, [totalText, isSubmitted, trigger]);

  return (
    <FieldFrame errorMessage={errors.lines?.message ?? errors.lines?.root?.message}>
      <DetailRow isTotal label={t('common.total')} value={totalText} />
    </FieldFrame>
  );
}
