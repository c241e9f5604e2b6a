import { toEpochMs } from '@finish-tally/core/calendar';
import { MAX_PAID_BREAK_MS } from '@finish-tally/core/clockLimits';
import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import type { ClockSnapshot } from '@finish-tally/core/schemas/timeLog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/basics/Button';
import { Section } from '../../../components/layouts/Section';
import { Notice } from '../../../components/states/Notice';
import { useSession } from '../../../contexts/SessionContext';
import { useTimeValue } from '../../../hooks/useTime';
import { useFormat } from '../../../hooks/useFormat';
import { logFailure } from '../../../services/logFailure';
import { ClockButton } from './ClockButton';
import { ClockLayout } from './ClockLayout';
import { ProjectPicker } from './ProjectPicker';
import { TimerHero } from './TimerHero';
import { useClockTap } from './useClockTap';
import { useProjectSuggestions } from './useProjectSuggestions';

interface AtLunchViewProps {
  snapshot: ClockSnapshot;
  entry: ClockEntry;
  lunchStart: string;
}

export function AtLunchView({ snapshot, entry, lunchStart }: AtLunchViewProps): ReactElement {
  const { t } = useTranslation();
  const { clock, isReadOnly } = useSession();
  const format = useFormat();
  const recordTap = useClockTap();
  const suggestions = useProjectSuggestions(snapshot);
  const [chosenProjectId, setChosenProjectId] = useState(entry.projectId);
  const selected = suggestions.find(({ projectId }) => projectId === chosenProjectId) ?? suggestions[0];
  const isStillPaid = useTimeValue((nowMs) => nowMs - toEpochMs(lunchStart) <= MAX_PAID_BREAK_MS);
  const statusLabel = t('clock.atLunchSince', { time: format.time(lunchStart) });

  const footer = (
    <>
      <Button
        variant="tonal"
        label={t('clock.doneForToday')}
        onPress={() => clock.cache.dismissLunch(entry.id).catch(logFailure)}
      />
      <ClockButton
        kind="clockIn"
        label={t('clock.backToWork')}
        disabled={isReadOnly}
        onPress={() => selected && recordTap(() => clock.clockIn(selected))}
      />
    </>
  );
  return (
    <ClockLayout
      hero={
        <TimerHero
          snapshot={snapshot}
          since={lunchStart}
          status={{ tone: 'warning', icon: 'food-apple-outline', label: statusLabel }}
        />
      }
      footer={footer}
    >
      <Notice tone="info" message={t(isStillPaid ? 'clock.shortBreakIsPaid' : 'clock.lunchIsUnpaid')} />
      <Section title={t('clock.afterLunch')}>
        <ProjectPicker suggestions={suggestions} selected={selected} onSelect={setChosenProjectId} />
      </Section>
    </ClockLayout>
  );
}
