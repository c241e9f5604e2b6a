export interface BrandColors {
  primary: string;
  onPrimary: string;
  /** Background of the app bar, the drawer and summary headers. */
  header: string;
  onHeader: string;
  primaryContainer: string;
  onPrimaryContainer: string;
  background: string;
  surface: string;
  divider: string;
  text: string;
  mutedText: string;
  success: string;
  successContainer: string;
  warning: string;
  warningContainer: string;
  error: string;
  errorContainer: string;
  /** Chart series for material cost. Labor uses `primary`. */
  materials: string;
  /** Chart series for profit margin. */
  margin: string;
}

export const LIGHT_COLORS: BrandColors = {
  primary: '#0072B1',
  onPrimary: '#FFFFFF',
  header: '#0072B1',
  onHeader: '#FFFFFF',
  primaryContainer: '#D6E9F8',
  onPrimaryContainer: '#00304D',
  background: '#F3F6F9',
  surface: '#FFFFFF',
  divider: '#DDE4EB',
  text: '#12212E',
  mutedText: '#526272',
  success: '#14753F',
  successContainer: '#DCF3E4',
  warning: '#8A5200',
  warningContainer: '#FFEFD0',
  error: '#B3261E',
  errorContainer: '#FCE4E1',
  materials: '#E69A12',
  margin: '#3BAA6B',
};

export const DARK_COLORS: BrandColors = {
  primary: '#7CC7F5',
  onPrimary: '#00304D',
  header: '#0B3A57',
  onHeader: '#FFFFFF',
  primaryContainer: '#12466A',
  onPrimaryContainer: '#D6E9F8',
  background: '#0D151C',
  surface: '#17222C',
  divider: '#293845',
  text: '#E6EDF3',
  mutedText: '#9DAEBD',
  success: '#6FD79A',
  successContainer: '#12351F',
  warning: '#F5C26B',
  warningContainer: '#3D2B08',
  error: '#FFB4AB',
  errorContainer: '#4A1512',
  materials: LIGHT_COLORS.materials,
  margin: LIGHT_COLORS.margin,
};
