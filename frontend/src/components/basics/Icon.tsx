import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = 'mutedText' }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
