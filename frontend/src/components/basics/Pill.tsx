import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

/** A status or flag. It takes its content's width inside a Row. */
export function Pill({ label, tone = 'neutral', icon, isLarge }: PillProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.pill, isLarge && styles.large, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText
        variant={isLarge ? 'figure' : 'label'}
        color={foreground}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 24,
  },
  large: { paddingHorizontal: 14, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
