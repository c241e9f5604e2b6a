import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME, type AppColors, type AppTheme } from '../constants/theme';

export function useColors(): AppColors {
  return useTheme<AppTheme>().appColors;
}

/** `StyleSheet.create` for styles that use theme colors. Returns the hook that picks the current theme's sheet. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: AppColors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_THEME.appColors));
  const darkStyles = StyleSheet.create(getStyles(DARK_THEME.appColors));
  return function useThemedStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
