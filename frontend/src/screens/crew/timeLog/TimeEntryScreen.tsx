import { formatDuration } from '@finish-tally/core/formatting';
import type { TimeEntry } from '@finish-tally/core/schemas/timeEntry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../components/basics/Button';
import { Figure } from '../../../components/basics/Figure';
import { IconTile } from '../../../components/basics/IconTile';
import { RowCard } from '../../../components/layouts/Card';
import { Screen } from '../../../components/layouts/Screen';
import { ScrollContent } from '../../../components/layouts/ScrollContent';
import { EntryFlags } from '../../../components/lists/EntryFlags';
import { ListRow } from '../../../components/lists/ListRow';
import { LocationCard } from '../../../components/maps/LocationCard';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { StaleDataNotice } from '../../../components/states/StaleDataNotice';
import { useSession } from '../../../contexts/SessionContext';
import type { QueryState } from '../../../hooks/useApiQuery';
import { useAppNavigation, useRouteParams } from '../../../hooks/useAppNavigation';
import { usePendingCorrectionRequests } from '../../../hooks/useCorrectionRequests';
import { useFormat } from '../../../hooks/useFormat';
import { useRequestCorrectionCommand } from '../../../hooks/useRequestCorrectionCommand';
import { useTimeEntry } from '../../../hooks/useTimeEntry';
import { PendingCorrectionRequests } from '../../corrections/PendingCorrectionRequests';
import { DeleteEntryButton } from '../../office/timeEntries/DeleteEntryButton';
import { OfficeEntryNotices } from '../../office/timeEntries/OfficeEntryNotices';
import { EntryHistory } from './EntryHistory';
import { EntryPayCard } from './EntryPayCard';

function TimeEntryDetails({ entry, query }: { entry: TimeEntry; query: QueryState<TimeEntry> }): ReactElement {
  const { t } = useTranslation();
  const { isOffice } = useSession();
  const navigation = useAppNavigation();
  const format = useFormat();
  const pendingRequests = usePendingCorrectionRequests(entry.userId).filter(
    // A request that the server made from an overlapping clock-out has its entry's id.
    ({ id, timeEntryId }) => (timeEntryId ?? id) === entry.id,
  );
  const requestCommand = useRequestCorrectionCommand(entry.id);
  const isEditable = isOffice && !entry.deletedAt;

  function getMainAction(): Command | undefined {
    if (!isOffice) return pendingRequests.length === 0 ? requestCommand : undefined;
    if (!isEditable) return undefined;
    return {
      label: t('timeEntry.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditTimeEntry', { timeEntryId: entry.id }),
    };
  }

  const hero = (
    <Figure
      isLarge
      isOnHeader
      label={format.instantDate(entry.clockIn, 'long')}
      value={entry.deletedAt ? t('flags.removed') : formatDuration(entry.durationMs)}
      caption={format.shiftTimes(entry)}
    />
  );
  return (
    <Screen title={t('timeLog.shift')} isNarrow hero={hero} action={getMainAction()}>
      <ScrollContent>
        <StaleDataNotice query={query} />
        {isEditable && <OfficeEntryNotices entry={entry} />}
        <PendingCorrectionRequests requests={pendingRequests} />
        <RowCard>
          <ListRow
            leading={<IconTile icon="format-paint" />}
            title={entry.projectName}
            subtitle={entry.userName}
            pills={<EntryFlags entry={entry} />}
          />
          {entry.note !== null && (
            <ListRow leading={<IconTile icon="note-text-outline" />} title={t('common.note')} subtitle={entry.note} />
          )}
        </RowCard>
        {!entry.deletedAt && <EntryPayCard entry={entry} />}
        <EntryHistory entry={entry} />
        {entry.source !== 'office' && !entry.isPaidBreak && <LocationCard entry={entry} />}
        {isEditable && <DeleteEntryButton entry={entry} />}
      </ScrollContent>
    </Screen>
  );
}

export function TimeEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useTimeEntry(useRouteParams<'TimeEntry'>().timeEntryId);
  if (!query.data) return <LoadingScreen title={t('timeLog.shift')} query={query} />;
  return <TimeEntryDetails entry={query.data} query={query} />;
}
