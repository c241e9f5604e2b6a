import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILIES } from '../../constants/fonts';
import { FormSubmitContext } from '../../contexts/FormSubmitContext';
import { createThemedStyles, useColors } from '../../hooks/useColors';
import { Column } from '../layouts/Stack';
import { InputOutline } from './InputOutline';

export interface OutlinedInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hasError?: boolean;
  disabled?: boolean;
  /** For the one amount that a form is about. */
  isLarge?: boolean;
  /** An IconButton or a unit, inside the right edge. */
  accessory?: ReactNode;
}

/** The label stands in for the value until the input has focus or text, and then moves to the outline. */
export function OutlinedInput(props: OutlinedInputProps): ReactElement {
  const { label, hasError, disabled, isLarge, accessory, placeholder, onFocus, onBlur, ...inputProps } = props;
  const styles = useStyles();
  const colors = useColors();
  const submitForm = use(FormSubmitContext);
  const [isFocused, setIsFocused] = useState(false);
  const isLabelOnOutline = isFocused || Boolean(props.value);

  return (
    <InputOutline label={isLabelOnOutline ? label : ''} hasError={hasError} isFocused={isFocused} disabled={disabled}>
      <TextInput
        aria-label={label}
        editable={!disabled}
        placeholder={isLabelOnOutline ? placeholder : label}
        placeholderTextColor={colors.mutedText}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={isLarge ? 1.3 : 2}
        onSubmitEditing={submitForm}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isLarge && isLabelOnOutline && styles.large,
          props.multiline && styles.multiline,
          disabled && styles.disabled,
          accessory ? styles.withAccessory : null,
        ]}
        {...inputProps}
      />
      {accessory ? (
        <Column align="center" style={styles.accessory}>
          {accessory}
        </Column>
      ) : null}
    </InputOutline>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 15,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    // InputOutline replaces the browser's focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 26 },
  multiline: { minHeight: 94, paddingVertical: 14, textAlignVertical: 'top' },
  disabled: { color: colors.mutedText },
  withAccessory: { paddingRight: 0 },
  accessory: { minWidth: 40 },
}));
