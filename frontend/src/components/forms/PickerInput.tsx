import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { FONT_FAMILIES } from '../../constants/fonts';
import { CONTROL_RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useColors';
import { AppText } from '../basics/AppText';
import { Icon, type IconName } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { Touchable } from '../basics/Touchable';

interface InputOutlineProps {
  /** Drawn on the top edge. */
  label?: string;
  hasError?: boolean;
  children: ReactNode;
}

/** The outline of an OutlinedInput, around a control that is not a text input. */
export function InputOutline({ label, hasError, children }: InputOutlineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.outline, hasError && styles.errorOutline]}>
      {children}
      {label ? (
        <AppText
          aria-hidden
          variant="caption"
          color={hasError ? 'error' : 'mutedText'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

interface PickerInputProps {
  label: string;
  /** Empty when nothing is chosen. */
  text: string;
  icon?: IconName;
  hasError?: boolean;
  disabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** A button that looks like a field and opens a picker. */
export function PickerInput({
  label,
  text,
  icon = 'chevron-down',
  hasError,
  disabled,
  onPress,
  onClear,
}: PickerInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <InputOutline label={text && label} hasError={hasError}>
      <Touchable
        aria-label={text ? `${label}: ${text}` : label}
        disabled={disabled}
        onPress={openPicker}
        style={styles.button}
      >
        <AppText color={text && !disabled ? 'text' : 'mutedText'} style={styles.text}>
          {text || label}
        </AppText>
        {!onClear && !disabled && <Icon name={icon} size={22} />}
      </Touchable>
      {onClear && <IconButton icon="close" label={`${t('common.clear')}: ${label}`} onPress={onClear} />}
    </InputOutline>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 6,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  errorOutline: { borderWidth: 2, borderColor: colors.error },
  label: {
    position: 'absolute',
    top: -9,
    left: 10,
    maxWidth: '90%',
    paddingHorizontal: 5,
    fontFamily: FONT_FAMILIES.regular,
    backgroundColor: colors.surface,
  },
  button: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 15,
    paddingRight: 12,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
  },
  text: { flex: 1 },
}));
