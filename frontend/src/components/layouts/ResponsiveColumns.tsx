import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { Row } from './Stack';

interface ResponsiveColumnsProps {
  /** The default gives panels that sit side by side only on a desktop; about 140 suits a pair of fields or buttons. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Gives each child an equal column, and stacks them where they would be narrower than `minColumnWidth`. */
export function ResponsiveColumns({ minColumnWidth = 360, children }: ResponsiveColumnsProps): ReactElement {
  return (
    <Row wrap gap={useIsDesktop() ? 16 : 12} align="flex-start">
      {Children.map(
        children,
        (child) => child && <View style={[styles.column, { flexBasis: minColumnWidth }]}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' } });
