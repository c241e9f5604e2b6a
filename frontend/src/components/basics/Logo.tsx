import type { ReactElement } from 'react';
import { Image } from 'react-native';
import iconImage from '../../../assets/icon.png';

export function Logo({ size }: { size: number }): ReactElement {
  return <Image aria-hidden source={iconImage} style={{ width: size, height: size, borderRadius: size / 4 }} />;
}
