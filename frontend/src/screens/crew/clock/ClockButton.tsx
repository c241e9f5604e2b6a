import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import type { Command } from '../../../components/basics/Button';
import { Icon } from '../../../components/basics/Icon';
import { Touchable } from '../../../components/basics/Touchable';
import { useColors } from '../../../hooks/useColors';

export function ClockButton({
  kind,
  label,
  disabled,
  onPress,
}: Command & { kind: 'clockIn' | 'clockOut' }): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[kind] }, disabled && styles.disabled]}
    >
      <Icon name={kind === 'clockIn' ? 'play' : 'stop'} size={32} color="onHeader" />
      <AppText variant="headline" color="onHeader" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 20,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 24 },
});
