import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONT_FAMILIES } from '../../constants/fonts';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

export type TextVariant = keyof typeof variantStyles;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to the muted color for the `secondary` variant. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Text that is already large grows less with the system's text size, so that figures stay on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1,
  display: 1.1,
  headline: 1.3,
  figure: 1.4,
  title: 1.4,
};

export function AppText({ variant = 'body', color, align, style, ...props }: AppTextProps): ReactElement {
  const colors = useColors();
  const textColor = colors[color ?? (variant === 'secondary' ? 'mutedText' : 'text')];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[variantStyles[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create({
  timer: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 64, lineHeight: 76 },
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 38, lineHeight: 48 },
  headline: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 26, lineHeight: 34 },
  figure: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 20, lineHeight: 28 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
});
