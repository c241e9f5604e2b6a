import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

interface SegmentBarProps {
  /** Widths are proportional to `value`; a segment at or below zero is left out. */
  segments: { value: number; color: ColorName }[];
  height?: number;
}

/** Decorative: the figures that it shows must also appear as text. */
export function SegmentBar({ segments, height = 8 }: SegmentBarProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { height, borderRadius: height / 2 }]}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View key={color} style={{ flexGrow: value, backgroundColor: colors[color] }} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch', flexDirection: 'row', gap: 2, overflow: 'hidden' } });
