import { formatMoney, formatNumber } from '@finish-tally/core/formatting';
import { parseDecimal, parseMoney } from '@finish-tally/core/numberParsing';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { OutlinedInput, type OutlinedInputProps } from './OutlinedInput';

const NUMBER_KINDS = {
  money: { parseText: parseMoney, formatValue: formatMoney },
  decimal: { parseText: parseDecimal, formatValue: formatNumber },
  percentage: { parseText: parseDecimal, formatValue: formatNumber },
  /** A document number, which has no thousands separator. */
  identifier: { parseText: parseDecimal, formatValue: String },
};

interface NumberFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Pick<OutlinedInputProps, 'isLarge' | 'autoFocus' | 'disabled'> {
  /** A `money` value is in cents. */
  kind: keyof typeof NUMBER_KINDS;
  /** The value of a blank field. */
  blankValue?: 0 | null;
  /** Adds a sign button, since a phone's decimal keypad has no minus key. */
  canBeNegative?: boolean;
}

/** Holds NaN while its text is ambiguous, which the form's schema reports under the field. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  kind,
  blankValue = null,
  canBeNegative,
  ...props
}: NumberFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value: fieldValue, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { parseText, formatValue } = NUMBER_KINDS[kind];
  const value: number | null = fieldValue ?? blankValue;
  // The typed text stays as it is until the field loses focus or something else changes the value.
  const [draft, setDraft] = useState<{ text: string; value: number | null } | null>(null);
  const formattedValue = value === null || value === blankValue || Number.isNaN(value) ? '' : formatValue(value);
  const text = draft && Object.is(draft.value, value) ? draft.text : formattedValue;

  function changeText(typedText: string): void {
    const typedValue = typedText.trim() === '' ? blankValue : (parseText(typedText) ?? NaN);
    setDraft({ text: typedText, value: typedValue });
    onChange(typedValue);
  }

  function finishEditing(): void {
    if (!Number.isNaN(value)) setDraft(null);
    onBlur();
  }

  const signButton = (
    <IconButton
      icon="plus-minus-variant"
      label={t('forms.changeSign')}
      onPress={() => changeText(text.startsWith('-') ? text.slice(1) : `-${text}`)}
    />
  );
  const unit = kind === 'percentage' && <AppText color="mutedText">%</AppText>;
  return (
    <FieldFrame errorMessage={fieldState.error?.message} hint={hint}>
      <OutlinedInput
        {...props}
        ref={ref}
        inputMode="decimal"
        // A lone minus sign is NaN, and selecting it would let the first digit replace it.
        selectTextOnFocus={!Number.isNaN(value)}
        value={text}
        onChangeText={changeText}
        onBlur={finishEditing}
        hasError={fieldState.invalid}
        accessory={canBeNegative ? signButton : unit}
      />
    </FieldFrame>
  );
}
