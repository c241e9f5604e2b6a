import { addDays, listDates, type DateRange, type LocalDate } from '@finish-tally/core/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { Touchable } from '../../../components/basics/Touchable';
import { Column, Row } from '../../../components/layouts/Stack';
import { PeriodStepper } from '../../../components/navigation/PeriodStepper';
import { CARD_RADIUS } from '../../../constants/layout';
import { useColors } from '../../../hooks/useColors';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useTime';

const VARIANTS = {
  header: { role: 'radio', text: 'onHeader', selectedText: 'header', accent: 'onHeader' },
  field: { role: 'checkbox', text: 'text', selectedText: 'onPrimary', accent: 'primary' },
} as const;

interface DateStripProps {
  /** `header` selects one date on the header color, and `field` several in a form. */
  variant: keyof typeof VARIANTS;
  week: DateRange;
  selectedDates: LocalDate[];
  /** These dates get a dot. */
  markedDates?: LocalDate[];
  onPressDate: (date: LocalDate) => void;
  /** Receives the first date of the previous or next week. */
  onChangeWeek: (date: LocalDate) => void;
}

export function DateStrip(props: DateStripProps): ReactElement {
  const { variant, week, selectedDates, markedDates, onPressDate, onChangeWeek } = props;
  const { role, text, selectedText, accent } = VARIANTS[variant];
  const colors = useColors();
  const format = useFormat();
  const today = useToday();
  const weekLabel = format.dateRange(week);

  function renderDate(date: LocalDate): ReactElement {
    const isSelected = selectedDates.includes(date);
    const color = isSelected ? selectedText : text;
    const colorStyle = {
      backgroundColor: colors[isSelected ? accent : 'transparent'],
      borderColor: colors[date === today ? accent : 'transparent'],
    };
    return (
      <Touchable
        key={date}
        role={role}
        aria-label={format.date(date, 'long')}
        aria-checked={isSelected}
        onPress={() => onPressDate(date)}
        style={[styles.date, colorStyle]}
      >
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
          {format.date(date, 'weekdayShort')}
        </AppText>
        <AppText variant="figure" color={color} maxFontSizeMultiplier={1.3}>
          {format.date(date, 'day')}
        </AppText>
        {markedDates && <View style={[styles.dot, markedDates.includes(date) && { backgroundColor: colors[color] }]} />}
      </Touchable>
    );
  }

  return (
    <Column gap={0} style={styles[variant]}>
      <PeriodStepper
        label={weekLabel}
        color={text}
        onStep={(direction) => onChangeWeek(addDays(week.from, 7 * direction))}
      />
      <Row role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={weekLabel} gap={2}>
        {listDates(week).map(renderDate)}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need the width of the parent's padding too.
  header: { marginHorizontal: -8, marginTop: -8, marginBottom: -4 },
  field: { marginHorizontal: -8, marginTop: -8 },
  date: { flex: 1, alignItems: 'center', paddingVertical: 6, borderWidth: 1, borderRadius: CARD_RADIUS },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
