import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area with press and hover feedback, clipped to its border radius. `onPress` receives no event. */
export function Touchable({ onPress, children, ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple role="button" borderless onPress={() => onPress()} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
