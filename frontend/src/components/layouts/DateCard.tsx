import type { LocalDate } from '@finish-tally/core/calendar';
import type { ReactElement, ReactNode } from 'react';
import { createThemedStyles } from '../../hooks/useColors';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../basics/AppText';
import { Card } from './Card';
import { Column } from './Stack';

interface DateCardProps {
  date: LocalDate;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** A card for one day, with the date in a column at its left. */
export function DateCard({ date, isHighlighted, children }: DateCardProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Card isHighlighted={isHighlighted} style={styles.card}>
      <Column
        accessible
        role="group"
        aria-label={format.date(date, 'long')}
        gap={0}
        align="center"
        justify="center"
        style={styles.date}
      >
        <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
          {format.date(date, 'weekdayShort')}
        </AppText>
        <AppText variant="figure">{format.date(date, 'day')}</AppText>
      </Column>
      <Column fill gap={0} justify="center">
        {children}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: 0, paddingVertical: 8, paddingHorizontal: 0 },
  date: { width: 64, marginVertical: 6, borderRightWidth: 1, borderColor: colors.divider },
}));
