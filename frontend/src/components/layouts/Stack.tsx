import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  /** In steps of 4. */
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 12, align, justify, fill, style, ...props }: StackProps): ReactElement {
  // On the web an inline `gap` would override a `rowGap` in `style`.
  const layout = { rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...props} />;
}

export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
