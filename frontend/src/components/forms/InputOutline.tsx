import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES } from '../../constants/fonts';
import { CONTROL_RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useColors';
import { AppText } from '../basics/AppText';

interface InputOutlineProps {
  /** Drawn on the top edge. */
  label?: string;
  hasError?: boolean;
  isFocused?: boolean;
  disabled?: boolean;
  children: ReactNode;
}

/** The outline of every field. It belongs on a Card or a Sheet, whose surface color shows behind the label. */
export function InputOutline({ label, hasError, isFocused, disabled, children }: InputOutlineProps): ReactElement {
  const styles = useStyles();
  const labelColor = isFocused ? 'primary' : 'mutedText';
  const stateStyles = [disabled && styles.disabled, isFocused && styles.focused, hasError && styles.invalid];
  return (
    <View style={styles.container}>
      {/* A separate view, so that a change of the border's width moves nothing. */}
      <View style={[StyleSheet.absoluteFill, styles.border, stateStyles]} />
      {children}
      {label ? (
        <AppText
          aria-hidden
          variant="caption"
          color={hasError ? 'error' : labelColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexDirection: 'row', alignItems: 'center', marginTop: 6, padding: 1 },
  border: { borderWidth: 1, borderRadius: CONTROL_RADIUS, borderColor: colors.outline, pointerEvents: 'none' },
  disabled: { borderColor: colors.divider },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.error },
  label: {
    position: 'absolute',
    top: -8,
    left: 11,
    maxWidth: '90%',
    paddingHorizontal: 5,
    fontFamily: FONT_FAMILIES.regular,
    backgroundColor: colors.surface,
  },
}));
