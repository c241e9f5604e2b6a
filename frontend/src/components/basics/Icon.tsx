import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import glyphs from '../../../assets/icons.json';
import { FONT_ASSETS } from '../../constants/fonts';
import type { ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

/** For a new icon, write its Material Design Icons name in the source and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, 'AppIcons', FONT_ASSETS.AppIcons);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = 'mutedText' }: IconProps): ReactElement {
  return <Glyph name={name} size={size} color={useColors()[color]} aria-hidden />;
}
