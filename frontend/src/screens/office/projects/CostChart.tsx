import { formatWholeDollars } from '@finish-tally/core/formatting';
import type { CostWeek } from '@finish-tally/core/schemas/project';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { Column, Row } from '../../../components/layouts/Stack';
import { createThemedStyles } from '../../../hooks/useColors';
import { useFormat } from '../../../hooks/useFormat';

const CHART_HEIGHT = 148;

export function getTotalCents(week: CostWeek): number {
  return week.laborCents + week.materialsCents;
}

/** One bar for each week's cost to date, under a line at the contract value. */
export function CostChart({
  weeks,
  contractValueCents,
}: {
  weeks: CostWeek[];
  contractValueCents: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const maxCents = Math.max(1, contractValueCents, ...weeks.flatMap((week) => [week.laborCents, getTotalCents(week)]));
  const toHeight = (cents: number): number => (Math.max(0, cents) / maxCents) * CHART_HEIGHT;
  const dateLabels = weeks.map((week) => format.date(week.weekStartDate, 'monthDay'));
  const description = weeks
    .map((week, index) => `${dateLabels[index]}: ${formatWholeDollars(getTotalCents(week))}`)
    .join(', ');

  return (
    <Column accessible role="img" aria-label={description} gap={4} style={styles.chart}>
      {contractValueCents > 0 && (
        <Row gap={8}>
          <View style={[styles.line, styles.legendLine]} />
          <AppText variant="secondary">{`${t('projects.contract')} ${formatWholeDollars(contractValueCents)}`}</AppText>
        </Row>
      )}
      <Row gap={4} align="flex-end" style={styles.plot}>
        {weeks.map((week) => (
          <View key={week.weekStartDate} style={styles.bar}>
            <View style={[styles.materials, { height: toHeight(week.materialsCents) }]} />
            <View style={[styles.labor, { height: toHeight(week.laborCents) }]} />
          </View>
        ))}
        {contractValueCents > 0 && (
          <View style={[styles.line, styles.contractLine, { bottom: toHeight(contractValueCents) }]} />
        )}
      </Row>
      <Row justify="space-between">
        <AppText variant="caption" color="mutedText">
          {dateLabels[0]}
        </AppText>
        {weeks.length > 1 && (
          <AppText variant="caption" color="mutedText">
            {dateLabels.at(-1)}
          </AppText>
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { padding: 16, paddingTop: 12 },
  plot: { height: CHART_HEIGHT, marginTop: 8 },
  bar: { flex: 1, overflow: 'hidden', borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  labor: { backgroundColor: colors.primary },
  materials: { backgroundColor: colors.materials },
  line: { height: 2, backgroundColor: colors.margin },
  legendLine: { width: 16 },
  contractLine: { position: 'absolute', left: 0, right: 0 },
}));
