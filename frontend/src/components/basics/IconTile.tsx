import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_RADIUS } from '../../constants/layout';
import { TONE_COLORS, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'info', isLarge }: IconTileProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: useColors()[background] }]}>
      <Icon name={icon} size={isLarge ? 36 : 24} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: CONTROL_RADIUS },
  large: { width: 72, height: 72, borderRadius: 24 },
});
