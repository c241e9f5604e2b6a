import type { ViewStyle } from 'react-native';
import type { AppColors } from '../../constants/theme';

/** The shadow has the background's color, so content fades out as it scrolls under the footer. */
export function createFooterStyle({ background }: AppColors): ViewStyle {
  return { gap: 8, paddingTop: 4, backgroundColor: background, boxShadow: `0 -8px 8px ${background}` };
}
