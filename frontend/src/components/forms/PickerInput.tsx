import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { CONTROL_RADIUS } from '../../constants/layout';
import { AppText } from '../basics/AppText';
import { Icon, type IconName } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { Touchable } from '../basics/Touchable';
import { InputOutline } from './InputOutline';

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

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <InputOutline label={text && label} hasError={hasError} disabled={disabled}>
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

const styles = StyleSheet.create({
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
});
