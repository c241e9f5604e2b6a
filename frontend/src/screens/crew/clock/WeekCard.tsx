import { HOUR_MS, MINUTE_MS } from '@finish-tally/core/calendar';
import { formatDuration } from '@finish-tally/core/formatting';
import type { ClockSnapshot } from '@finish-tally/core/schemas/timeLog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/basics/AppText';
import { SegmentBar } from '../../../components/basics/SegmentBar';
import { Card } from '../../../components/layouts/Card';
import { Column, Row } from '../../../components/layouts/Stack';
import { UnpricedNotice } from '../../../components/states/UnpricedNotice';
import { useLaborCostText } from '../../../hooks/useLaborCostText';
import { SECOND_MS, useToday } from '../../../hooks/useTime';
import { useCompanyWeek } from '../../../hooks/useWeekCosts';
import { useLiveTotals } from './useLiveTotals';

/** The only part of the card that changes within a minute. */
function WeekTotal({ snapshot }: { snapshot: ClockSnapshot }): ReactElement {
  const getCostText = useLaborCostText();
  const { week } = useLiveTotals(snapshot, SECOND_MS);
  return <AppText variant="strong">{`${formatDuration(week.durationMs)} · ${getCostText(week)}`}</AppText>;
}

export function WeekCard({ snapshot }: { snapshot: ClockSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { week } = useLiveTotals(snapshot, MINUTE_MS);
  const remainingMs = useCompanyWeek(useToday()).overtime.otThresholdHours * HOUR_MS - week.regularMs;
  const premiumMs = week.overtimeMs + week.doubleTimeMs;

  return (
    <Card>
      <Column gap={8}>
        <Row wrap gap={4} justify="space-between">
          <AppText variant="strong">{t('common.thisWeek')}</AppText>
          <WeekTotal snapshot={snapshot} />
        </Row>
        <SegmentBar
          segments={[
            { value: week.regularMs, color: 'primary' },
            { value: premiumMs, color: 'materials' },
            { value: remainingMs, color: 'divider' },
          ]}
        />
        <AppText variant="secondary">
          {premiumMs > 0
            ? t('clock.overtimeSoFar', { duration: formatDuration(premiumMs) })
            : t('clock.overtimeStartsIn', { duration: formatDuration(remainingMs) })}
        </AppText>
      </Column>
      <UnpricedNotice unpricedMs={week.unpricedMs} />
    </Card>
  );
}
