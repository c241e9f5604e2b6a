import { getLocalTime, MINUTE_MS, type LocalTime } from '@finish-tally/core/calendar';
import { formatDuration } from '@finish-tally/core/formatting';
import type { ClockSnapshot } from '@finish-tally/core/schemas/timeLog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/basics/AppText';
import { Figure } from '../../../components/basics/Figure';
import { Column, Row } from '../../../components/layouts/Stack';
import { useSession } from '../../../contexts/SessionContext';
import { useFormat } from '../../../hooks/useFormat';
import { useLaborCostText } from '../../../hooks/useLaborCostText';
import { useLiveTotals } from './useLiveTotals';

function getDayPeriod(time: LocalTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function GreetingHero({ snapshot }: { snapshot: ClockSnapshot }): ReactElement {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const format = useFormat();
  const getCostText = useLaborCostText();
  const { nowMs, today, week } = useLiveTotals(snapshot, MINUTE_MS);
  const [name] = user.name.split(' ');

  return (
    <Column>
      <Column gap={0}>
        <AppText variant="secondary" color="onHeader">
          {format.instantDate(nowMs, 'long')}
        </AppText>
        <AppText variant="headline" color="onHeader">
          {t(`clock.greetings.${getDayPeriod(getLocalTime(nowMs, company.timeZone))}`, { name })}
        </AppText>
      </Column>
      <Row wrap gap={8} align="flex-start">
        <Figure isOnHeader label={t('common.today')} value={formatDuration(today.durationMs)} />
        <Figure isOnHeader label={t('common.thisWeek')} value={formatDuration(week.durationMs)} />
        <Figure isOnHeader label={t('clock.weekPay')} value={getCostText(week)} />
      </Row>
    </Column>
  );
}
