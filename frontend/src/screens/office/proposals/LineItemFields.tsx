import { MAX_PROPOSAL_LINE_COUNT, type ProposalFields, type ProposalLine } from '@finish-tally/core/schemas/proposal';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/basics/Button';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { Section } from '../../../components/layouts/Section';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { LineItemCard } from './LineItemCard';

export const BLANK_LINE: ProposalLine = { description: '', quantity: 1, unitPriceCents: 0 };

export function LineItemFields({ form }: { form: UseFormReturn<ProposalFields, unknown> }): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name: 'lines' });

  async function removeLine(index: number): Promise<void> {
    const confirmation = {
      title: t('proposals.removeTitle', { number: index + 1 }),
      message: t('proposals.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    const isBlank = form.getValues(`lines.${index}.description`).trim() === '';
    if (isBlank || (await requestConfirmation(confirmation))) remove(index);
  }

  return (
    <Section title={t('proposals.lines')}>
      {fields.map(({ id }, index) => (
        <LineItemCard
          key={id}
          control={form.control}
          index={index}
          lineCount={fields.length}
          onMove={(targetIndex) => move(index, targetIndex)}
          onRemove={() => void removeLine(index)}
        />
      ))}
      <FieldFrame hint={t('proposals.discountHint')}>
        <Button
          variant="tonal"
          icon="plus"
          label={t('proposals.addLine')}
          disabled={fields.length >= MAX_PROPOSAL_LINE_COUNT}
          onPress={() => append(BLANK_LINE)}
        />
      </FieldFrame>
    </Section>
  );
}
