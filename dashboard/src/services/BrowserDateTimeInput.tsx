import { InputOutline } from '@finish-tally/frontend/src/components/forms/InputOutline';
import { FONT_FAMILIES } from '@finish-tally/frontend/src/constants/fonts';
import type { DateTimeInputProps } from '@finish-tally/frontend/src/services/deviceInterfaces';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useTheme } from 'react-native-paper';

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 50,
  padding: '0 8px 0 15px',
  border: 0,
  outline: 0,
  background: 'none',
  font: `16px ${FONT_FAMILIES.regular}`,
};

/** The browser's own date or time input, which takes both typing and picking. */
export function BrowserDateTimeInput({ mode, label, value, onChange, hasError }: DateTimeInputProps): ReactElement {
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputOutline label={label} hasError={hasError} isFocused={isFocused}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={hasError}
        max={mode === 'date' ? '2099-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...INPUT_STYLE, color: colors.onSurface, colorScheme: dark ? 'dark' : 'light' }}
      />
    </InputOutline>
  );
}
