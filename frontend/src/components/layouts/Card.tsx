import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { CARD_RADIUS } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useColors';
import { Touchable } from '../basics/Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isHighlighted, style }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

interface RowCardProps extends Pick<CardProps, 'children' | 'isHighlighted'> {
  /** Padded content after the rows, such as a total. */
  footer?: ReactNode;
}

/** A card of a few ListRows, with a divider between each two. A list that can grow is a ResponsiveList. */
export function RowCard({ children, isHighlighted, footer }: RowCardProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray([children, footer && <View style={styles.footer}>{footer}</View>]);
  return (
    <Card isHighlighted={isHighlighted} style={styles.rowCard}>
      {rows.filter(isValidElement).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold horizontalInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A card in the header color, for the figures that a screen leads with. */
export function SummaryCard({ children, style }: Pick<CardProps, 'children' | 'style'>): ReactElement {
  return <Card style={[useStyles().summary, style]}>{children}</Card>;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 12,
    padding: 16,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  highlighted: { borderWidth: 2, borderColor: colors.primary },
  rowCard: { gap: 0, padding: 0, overflow: 'hidden' },
  footer: { padding: 16 },
  summary: { borderColor: colors.header, backgroundColor: colors.header },
}));
