import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { Column } from './Stack';

/** Buttons, the main one first: stacked at full width on a phone, and in a line from the right on a desktop. */
export function ButtonGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column style={useIsDesktop() && styles.line}>
      {Children.map(children, (button) => (
        <View style={styles.button}>{button}</View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  button: { minWidth: 140 },
});
