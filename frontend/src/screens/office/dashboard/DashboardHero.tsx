import { getWeekday } from '@finish-tally/core/calendar';
import { formatDuration, formatInitials, formatMoney } from '@finish-tally/core/formatting';
import type { Dashboard } from '@finish-tally/core/schemas/dashboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { Figure } from '../../../components/basics/Figure';
import { Column, Row } from '../../../components/layouts/Stack';
import { createThemedStyles } from '../../../hooks/useColors';
import { useFormat } from '../../../hooks/useFormat';
import { useLaborCostText } from '../../../hooks/useLaborCostText';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 4;
const WEEKEND_DAYS = [0, 6];

function WeekBars({ dashboard: { weekDays, today } }: { dashboard: Dashboard }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const days = weekDays.filter(
    ({ date, costCents }) => costCents > 0 || date === today || !WEEKEND_DAYS.includes(getWeekday(date)),
  );
  const maxCents = Math.max(1, ...days.map((day) => day.costCents));
  const description = days
    .map(({ date, costCents }) => `${format.date(date, 'weekday')} ${formatMoney(costCents)}`)
    .join(', ');

  return (
    <Row accessible role="img" aria-label={description} gap={4} align="flex-end">
      {days.map(({ date, costCents }) => (
        <Column key={date} gap={0} align="center">
          <View
            style={[
              styles.bar,
              date === today && styles.todayBar,
              { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * costCents) / maxCents) },
            ]}
          />
          <AppText variant="caption" color="onHeader" maxFontSizeMultiplier={1}>
            {formatInitials(format.date(date, 'weekday'))}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

export function DashboardHero({ dashboard }: { dashboard?: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const getCostText = useLaborCostText();
  if (!dashboard) return <Figure isLarge isOnHeader label={t('dashboard.laborCostToday')} value="—" caption=" " />;

  const { laborCostTodayCents, unpricedTodayMs, durationTodayMs, openEntries, crewCount } = dashboard;
  const attendance = t('dashboard.attendance', { openCount: openEntries.length, crewCount });
  return (
    <Row align="flex-end" gap={8}>
      <Column fill>
        <Figure
          isLarge
          isOnHeader
          label={t('dashboard.laborCostToday')}
          value={getCostText({ costCents: laborCostTodayCents, unpricedMs: unpricedTodayMs })}
          caption={`${attendance} · ${formatDuration(durationTodayMs)}`}
        />
      </Column>
      <WeekBars dashboard={dashboard} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { width: 15, borderRadius: 5, backgroundColor: colors.headerOverlay },
  todayBar: { backgroundColor: colors.onHeader },
}));
