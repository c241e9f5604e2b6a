import { DARK_COLORS, LIGHT_COLORS, type BrandColors } from '@finish-tally/core/brand';
// Paper's Babel plugin cannot rewrite MD3LightTheme or MD3DarkTheme, so importing either bundles all of Paper.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { FONT_FAMILIES } from './fonts';

/** Colors that are the same in both themes. */
const FIXED_COLORS = {
  clockIn: LIGHT_COLORS.success,
  clockOut: LIGHT_COLORS.error,
  /** Inactive shapes on the header color. Not for text. */
  headerOverlay: 'rgba(255, 255, 255, 0.35)',
  backdrop: 'rgba(6, 14, 20, 0.55)',
  transparent: 'transparent',
};

export type AppColors = BrandColors & typeof FIXED_COLORS & { outline: string };
export type ColorName = keyof AppColors;

export interface AppTheme extends MD3Theme {
  appColors: AppColors;
}

export const TONE_COLORS = {
  neutral: { background: 'background', foreground: 'mutedText' },
  info: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;
export type Tone = keyof typeof TONE_COLORS;

/** Sets every MD3 color, so that none of Paper's default purple shows. */
function createPaperColors(colors: AppColors, inverseColors: BrandColors): MD3Theme['colors'] {
  const { primary, onPrimary, primaryContainer, onPrimaryContainer, surface, background, text, mutedText } = colors;
  return {
    primary,
    onPrimary,
    primaryContainer,
    onPrimaryContainer,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: onPrimaryContainer,
    tertiary: colors.warning,
    onTertiary: surface,
    tertiaryContainer: colors.warningContainer,
    onTertiaryContainer: colors.warning,
    error: colors.error,
    onError: surface,
    errorContainer: colors.errorContainer,
    onErrorContainer: colors.error,
    background,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: background,
    onSurfaceVariant: mutedText,
    surfaceDisabled: colors.divider,
    onSurfaceDisabled: mutedText,
    outline: colors.outline,
    outlineVariant: colors.divider,
    inverseSurface: inverseColors.surface,
    inverseOnSurface: inverseColors.text,
    inversePrimary: inverseColors.primary,
    shadow: '#000000',
    scrim: '#000000',
    backdrop: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme(colors: BrandColors, inverseColors: BrandColors): AppTheme {
  const appColors = { ...colors, ...FIXED_COLORS, outline: '#778797' };
  return {
    ...DefaultTheme,
    appColors,
    colors: createPaperColors(appColors, inverseColors),
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  };
}

export const LIGHT_THEME = createTheme(LIGHT_COLORS, DARK_COLORS);
export const DARK_THEME: AppTheme = { ...createTheme(DARK_COLORS, LIGHT_COLORS), dark: true };
