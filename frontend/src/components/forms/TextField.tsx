import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { IconButton } from '../basics/IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { OutlinedInput } from './OutlinedInput';

/** The keyboard and autofill for each kind of text. */
const INPUT_KINDS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: { autoCapitalize: 'sentences', multiline: true },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  currentPassword: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'current-password' },
  newPassword: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Pick<TextInputProps, 'autoFocus' | 'placeholder' | 'onSubmitEditing'> {
  kind?: keyof typeof INPUT_KINDS;
  disabled?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  kind = 'text',
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'currentPassword' || kind === 'newPassword';

  return (
    <FieldFrame errorMessage={fieldState.error?.message} hint={hint}>
      <OutlinedInput
        {...INPUT_KINDS[kind]}
        {...props}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        secureTextEntry={isPassword && !isRevealed}
        accessory={
          isPassword && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'forms.hidePassword' : 'forms.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
    </FieldFrame>
  );
}
