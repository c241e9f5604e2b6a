import { formatDuration } from '@finish-tally/core/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../../components/basics/Figure';
import { IconTile } from '../../../components/basics/IconTile';
import { RowCard } from '../../../components/layouts/Card';
import { Screen } from '../../../components/layouts/Screen';
import { EntryFlags } from '../../../components/lists/EntryFlags';
import { ListRow } from '../../../components/lists/ListRow';
import { LocationCard } from '../../../components/maps/LocationCard';
import { QueryContent } from '../../../components/states/QueryContent';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { EntryPayCard } from './EntryPayCard';
import { useTimeEntry } from './useTimeEntry';

export function TimeEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useTimeEntry(useRouteParams<'TimeEntry'>().timeEntryId);
  const hero = query.data && (
    <Figure
      isLarge
      isOnHeader
      label={format.instantDate(query.data.clockIn, 'long')}
      value={formatDuration(query.data.durationMs)}
      caption={format.shiftTimes(query.data)}
    />
  );

  return (
    <Screen title={t('timeLog.shift')} isNarrow hero={hero}>
      <QueryContent query={query}>
        {(entry) => (
          <>
            <RowCard>
              <ListRow
                leading={<IconTile icon="format-paint" />}
                title={entry.projectName}
                subtitle={entry.userName}
                pills={<EntryFlags entry={entry} />}
              />
              {entry.note !== null && (
                <ListRow
                  leading={<IconTile icon="note-text-outline" />}
                  title={t('common.note')}
                  subtitle={entry.note}
                />
              )}
            </RowCard>
            {!entry.deletedAt && <EntryPayCard entry={entry} />}
            {entry.source !== 'office' && !entry.isPaidBreak && <LocationCard entry={entry} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
