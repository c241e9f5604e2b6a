import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { AppText } from './AppText';

export interface FigureProps {
  label: string;
  value: string;
  caption?: string;
  /** The one figure that a screen leads with. */
  isLarge?: boolean;
  /** Inside a Screen's `hero` or a SummaryCard. */
  isOnHeader?: boolean;
  align?: 'left' | 'center';
  valueColor?: ColorName;
}

/** A labelled value. Several share a line inside `<Row wrap>`. */
export const Figure = memo(function Figure({
  label,
  value,
  caption,
  isLarge,
  isOnHeader,
  align,
  valueColor,
}: FigureProps): ReactElement {
  const color = isOnHeader ? 'onHeader' : undefined;
  // A header does not scroll, so its text must leave room for the content.
  const maxFontScale = isOnHeader ? 1.3 : 2;
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, caption].filter(Boolean).join('. ')}
      style={styles.figure}
    >
      <AppText variant="secondary" color={color} align={align} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </AppText>
      <AppText variant={isLarge ? 'display' : 'figure'} color={color ?? valueColor} align={align}>
        {value}
      </AppText>
      {caption ? (
        <AppText variant="secondary" color={color} align={align} maxFontSizeMultiplier={maxFontScale}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({ figure: { flexGrow: 1, maxWidth: '100%' } });
