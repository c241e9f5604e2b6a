import { LIGHT_COLORS } from '@finish-tally/core/brand';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const WIDTH = 168;
/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

/** Dark on light in both themes, since some cameras cannot read an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = useMemo(() => encode(text, { border: QUIET_ZONE }), [text]);
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={WIDTH} height={WIDTH} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={3} fill={LIGHT_COLORS.surface} />
        <Path d={squares.join('')} fill={LIGHT_COLORS.text} />
      </Svg>
    </View>
  );
}
