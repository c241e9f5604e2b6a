import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_RADIUS } from '../../constants/layout';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary', border: 'primary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer', border: 'primaryContainer' },
  outlined: { background: 'surface', foreground: 'primary', border: 'divider' },
  text: { background: 'transparent', foreground: 'primary', border: 'transparent' },
  destructive: { background: 'errorContainer', foreground: 'error', border: 'errorContainer' },
} as const satisfies Record<string, Record<string, ColorName>>;

/** Something that the user can do: a button, a FAB or a menu item. */
export interface Command {
  label: string;
  icon?: IconName;
  onPress: () => void;
  disabled?: boolean;
  isLoading?: boolean;
}

interface ButtonProps extends Command {
  variant?: keyof typeof VARIANT_COLORS;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  disabled,
  isLoading,
  variant = 'primary',
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground, border } = VARIANT_COLORS[variant];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, colorStyle, disabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={foreground} />}
      <AppText variant="strong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
