import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { useClockStatus, useLocalClock } from '../../../hooks/useLocalClock';
import { AtLunchView } from './AtLunchView';
import { ClockedOutView } from './ClockedOutView';
import { OverdueView } from './OverdueView';
import { WorkingView } from './WorkingView';

export function ClockScreen(): ReactElement {
  const { t } = useTranslation();
  const localClock = useLocalClock();
  const status = useClockStatus();
  const snapshot = localClock.data;
  if (!snapshot) return <LoadingScreen title={t('sections.clock')} query={localClock} />;

  switch (status.kind) {
    case 'clockedOut':
      return <ClockedOutView snapshot={snapshot} />;
    case 'working':
      return <WorkingView snapshot={snapshot} entry={status.entry} />;
    case 'atLunch':
      return <AtLunchView snapshot={snapshot} entry={status.entry} lunchStart={status.lunchStart} />;
    case 'overdue':
      return <OverdueView entry={status.entry} />;
  }
}
