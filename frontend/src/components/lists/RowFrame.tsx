import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { CARD_RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useColors';

interface RowFrameProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row's share of a card, so that the rows of a virtualized list look like one RowCard. */
export function RowFrame({ isFirst, isLast, children }: RowFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider bold horizontalInset />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
}));
