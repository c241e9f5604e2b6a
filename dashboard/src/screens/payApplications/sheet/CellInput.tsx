import { formatMoney } from '@finish-tally/core/formatting';
import { parseDecimal, parseMoney } from '@finish-tally/core/numberParsing';
import { AppText } from '@finish-tally/frontend/src/components/basics/AppText';
import { FONT_FAMILIES } from '@finish-tally/frontend/src/constants/fonts';
import { createThemedStyles } from '@finish-tally/frontend/src/hooks/useColors';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import { formatPercentage } from './sheetColumns';

const CELL_KINDS = {
  money: { parseText: parseMoney, formatValue: formatMoney, errorKey: 'validation.money' },
  percentage: { parseText: parseDecimal, formatValue: formatPercentage, errorKey: 'validation.number' },
} as const;

const ROW_OFFSETS_BY_KEY: Record<string, number> = { Enter: 1, ArrowDown: 1, ArrowUp: -1 };

export interface CellValueProps {
  kind: keyof typeof CELL_KINDS;
  value: number;
  /** Receives null for blank text, and NaN for text that is not a number. */
  onChange: (value: number | null) => void;
}

interface CellInputProps extends CellValueProps {
  ref: Ref<TextInput>;
  label: string;
  isOutOfRange: boolean;
  onMoveFocus: (rowOffset: number) => void;
}

export function CellInput({
  ref,
  label,
  kind,
  value,
  isOutOfRange,
  onChange,
  onMoveFocus,
}: CellInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { parseText, formatValue, errorKey } = CELL_KINDS[kind];
  const [typedText, setTypedText] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const isMalformed = Number.isNaN(value);
  const hasTextError = isMalformed && !isTyping && typedText !== '';

  function changeText(text: string): void {
    setTypedText(text);
    setIsTyping(true);
    onChange(text.trim() === '' ? null : (parseText(text) ?? NaN));
  }

  function finishTyping(): void {
    setIsTyping(false);
    if (!isMalformed) setTypedText('');
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const rowOffset = ROW_OFFSETS_BY_KEY[event.nativeEvent.key];
    if (!rowOffset) return;
    event.preventDefault();
    onMoveFocus(rowOffset);
  }

  return (
    <>
      <TextInput
        ref={ref}
        aria-label={label}
        inputMode="decimal"
        value={isTyping || isMalformed ? typedText : formatValue(value)}
        onChangeText={changeText}
        // selectTextOnFocus selects after a timeout, which would swallow the first keystroke of a fast typist.
        onFocus={({ target }) => target instanceof HTMLInputElement && target.select()}
        onBlur={finishTyping}
        onKeyPress={handleKeyPress}
        style={[styles.input, (hasTextError || isOutOfRange) && styles.invalid]}
      />
      {hasTextError && (
        <AppText role="alert" variant="caption" color="error" align="right">
          {t(errorKey)}
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    width: '100%',
    minHeight: 40,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.outline,
    outlineColor: colors.primary,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 14,
    textAlign: 'right',
  },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorContainer },
}));
