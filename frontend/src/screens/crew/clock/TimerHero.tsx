import { toEpochMs } from '@finish-tally/core/calendar';
import { formatDuration, formatHoursAndMinutes } from '@finish-tally/core/formatting';
import type { ClockSnapshot } from '@finish-tally/core/schemas/timeLog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/basics/AppText';
import { Figure } from '../../../components/basics/Figure';
import { Pill, type PillProps } from '../../../components/basics/Pill';
import { Column, Row } from '../../../components/layouts/Stack';
import { useLaborCostText } from '../../../hooks/useLaborCostText';
import { SECOND_MS } from '../../../hooks/useTime';
import { useLiveTotals } from './useLiveTotals';

interface TimerHeroProps {
  snapshot: ClockSnapshot;
  /** The instant from which the timer counts. */
  since: string;
  status: PillProps;
}

function LiveFigures({ snapshot, since }: Omit<TimerHeroProps, 'status'>): ReactElement {
  const { t } = useTranslation();
  const getCostText = useLaborCostText();
  const { nowMs, today } = useLiveTotals(snapshot, SECOND_MS);
  const elapsedMs = Math.max(0, nowMs - toEpochMs(since));
  const seconds = String(Math.floor(elapsedMs / SECOND_MS) % 60).padStart(2, '0');

  return (
    <>
      <AppText
        role="timer"
        aria-label={formatDuration(elapsedMs)}
        variant="timer"
        color="onHeader"
        align="center"
        style={styles.timer}
      >
        {formatHoursAndMinutes(elapsedMs)}
        <AppText variant="timer" color="onHeader" style={styles.seconds}>{`:${seconds}`}</AppText>
      </AppText>
      <Row align="flex-start">
        <Column fill>
          <Figure isOnHeader align="center" label={t('common.today')} value={formatDuration(today.durationMs)} />
        </Column>
        <Column fill>
          <Figure isOnHeader align="center" label={t('clock.earnedToday')} value={getCostText(today)} />
        </Column>
      </Row>
    </>
  );
}

export function TimerHero({ snapshot, since, status }: TimerHeroProps): ReactElement {
  return (
    <Column gap={0}>
      <Row justify="center">
        <Pill {...status} />
      </Row>
      <LiveFigures snapshot={snapshot} since={since} />
    </Column>
  );
}

const styles = StyleSheet.create({
  timer: { marginTop: 4, fontVariant: ['tabular-nums'] },
  seconds: { fontSize: 34, opacity: 0.8 },
});
