import { getLocalDate, getStartOfDayMs, toEpochMs, type LocalDate } from '@finish-tally/core/calendar';
import { formatDuration } from '@finish-tally/core/formatting';
import { correctionRequestPageSchema } from '@finish-tally/core/schemas/correctionRequest';
import { timeEntryPageSchema } from '@finish-tally/core/schemas/timeEntry';
import { AppText } from '@finish-tally/frontend/src/components/basics/AppText';
import { Button } from '@finish-tally/frontend/src/components/basics/Button';
import { IconTile } from '@finish-tally/frontend/src/components/basics/IconTile';
import { RowCard } from '@finish-tally/frontend/src/components/layouts/Card';
import { EntryFlags } from '@finish-tally/frontend/src/components/lists/EntryFlags';
import { ListRow } from '@finish-tally/frontend/src/components/lists/ListRow';
import { Sheet } from '@finish-tally/frontend/src/components/modals/Sheet';
import { QueryPlaceholder } from '@finish-tally/frontend/src/components/states/QueryContent';
import { useSession } from '@finish-tally/frontend/src/contexts/SessionContext';
import { useApiQuery } from '@finish-tally/frontend/src/hooks/useApiQuery';
import { useOpenPath } from '@finish-tally/frontend/src/hooks/useAppNavigation';
import { useFormat } from '@finish-tally/frontend/src/hooks/useFormat';
import { useLaborCostText } from '@finish-tally/frontend/src/hooks/useLaborCostText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildPath } from '../../routes/buildPath';

export interface WorkerDay {
  userId: string;
  userName: string;
  date: LocalDate;
}

interface DaySheetProps extends WorkerDay {
  projectId?: string;
  onClose: () => void;
}

/** The entries and pending requests behind one cell of the timesheet. */
export function DaySheet({ userId, userName, date, projectId, onClose }: DaySheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openPath = useOpenPath();
  const getCostText = useLaborCostText();
  const { company, isReadOnly } = useSession();
  // Without `from`, the page also holds an entry that began on an earlier date and ran into this one.
  const entryQuery = useApiQuery('/time-entries', timeEntryPageSchema, { params: { userId, projectId, to: date } });
  const requestQuery = useApiQuery('/correction-requests', correctionRequestPageSchema, {
    params: { userId, status: 'pending' },
  });

  const dayStartMs = getStartOfDayMs(date, company.timeZone);
  const entries = entryQuery.data?.items
    .filter(({ clockOut }) => !clockOut || toEpochMs(clockOut) > dayStartMs)
    .reverse();
  const requests = requestQuery.data?.items.filter(({ clockIn }) => getLocalDate(clockIn, company.timeZone) === date);

  function openScreen(path: string): void {
    onClose();
    openPath(path);
  }

  return (
    <Sheet title={`${userName} · ${format.date(date)}`} onClose={onClose}>
      {requests?.map((request) => (
        <RowCard key={request.id}>
          <ListRow
            leading={<IconTile icon="clock-alert-outline" tone="warning" />}
            title={t('timesheets.pendingRequest')}
            subtitle={format.shiftTimes(request)}
            onPress={() => openScreen(`/time-fixes/${request.id}`)}
          />
        </RowCard>
      ))}
      {!entries && <QueryPlaceholder query={entryQuery} />}
      {entries?.length === 0 && <AppText color="mutedText">{t('timesheets.noShifts')}</AppText>}
      {entries?.map((entry) => (
        <RowCard key={entry.id}>
          <ListRow
            leading={<IconTile icon="pencil-outline" />}
            title={format.shiftTimes(entry)}
            subtitle={entry.projectName}
            pills={<EntryFlags entry={entry} />}
            value={formatDuration(entry.durationMs)}
            valueCaption={getCostText(entry)}
            onPress={() => openScreen(`/time-entries/${entry.id}${isReadOnly ? '' : '/edit'}`)}
          />
        </RowCard>
      ))}
      <Button
        variant="tonal"
        icon="plus"
        label={t('timeLog.addHours')}
        disabled={isReadOnly}
        onPress={() => openScreen(buildPath('/time-entries/new', { userId, projectId, date }))}
      />
    </Sheet>
  );
}
