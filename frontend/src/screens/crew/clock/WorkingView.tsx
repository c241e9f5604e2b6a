import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import type { ClockSnapshot } from '@finish-tally/core/schemas/timeLog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../../components/basics/ActionTile';
import { Row } from '../../../components/layouts/Stack';
import { useSession } from '../../../contexts/SessionContext';
import { useOpenPath } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { ClockButton } from './ClockButton';
import { ClockLayout } from './ClockLayout';
import { CurrentJobCard } from './CurrentJobCard';
import { LocationNotice } from './LocationNotice';
import { ProjectSheet } from './ProjectSheet';
import { TimerHero } from './TimerHero';
import { useClockTap } from './useClockTap';
import { useProjectSuggestions } from './useProjectSuggestions';
import { WeekCard } from './WeekCard';

export function WorkingView({ snapshot, entry }: { snapshot: ClockSnapshot; entry: ClockEntry }): ReactElement {
  const { t } = useTranslation();
  const { isReadOnly } = useSession();
  const format = useFormat();
  const openPath = useOpenPath();
  const recordTap = useClockTap();
  const suggestions = useProjectSuggestions(snapshot);
  const [isSwitching, setIsSwitching] = useState(false);
  const statusLabel = t('clock.workingSince', { time: format.time(entry.clockIn) });

  const footer = (
    <>
      <Row gap={8} align="stretch">
        <ActionTile
          icon="swap-horizontal"
          label={t('clock.switchJob')}
          disabled={isReadOnly}
          onPress={() => setIsSwitching(true)}
        />
        <ActionTile
          icon="food-apple-outline"
          label={t('clock.lunch')}
          disabled={isReadOnly}
          onPress={() => recordTap((clock) => clock.startLunch())}
        />
        <ActionTile
          icon="camera-outline"
          label={t('clock.receipt')}
          disabled={isReadOnly}
          onPress={() => openPath('/receipts/new')}
        />
      </Row>
      <ClockButton kind="clockOut" label={t('clock.clockOut')} onPress={() => recordTap((clock) => clock.clockOut())} />
    </>
  );
  return (
    <ClockLayout
      hero={
        <TimerHero
          snapshot={snapshot}
          since={entry.clockIn}
          status={{ tone: 'success', icon: 'circle-medium', label: statusLabel }}
        />
      }
      footer={footer}
    >
      <CurrentJobCard entry={entry} address={snapshot.projects.find(({ id }) => id === entry.projectId)?.address} />
      <WeekCard snapshot={snapshot} />
      <LocationNotice />
      {isSwitching && (
        <ProjectSheet
          title={t('clock.switchTo')}
          suggestions={suggestions}
          selectedProjectId={entry.projectId}
          onSelect={(project) => recordTap((clock) => clock.clockIn(project))}
          onClose={() => setIsSwitching(false)}
        />
      )}
    </ClockLayout>
  );
}
