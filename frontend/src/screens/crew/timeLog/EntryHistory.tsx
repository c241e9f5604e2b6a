import {
  timeEntryChangePageSchema,
  type ClockEntry,
  type TimeEntryChange,
  type TimeEntrySnapshot,
} from '@finish-tally/core/schemas/timeEntry';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, type IconTileProps } from '../../../components/basics/IconTile';
import { RowCard } from '../../../components/layouts/Card';
import { Section } from '../../../components/layouts/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { ErrorNotice } from '../../../components/states/ErrorNotice';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useFormat } from '../../../hooks/useFormat';
import { useShiftText } from '../../../hooks/useShiftText';
import { isWaitingToSync } from '../../../services/clock/localEntries';

const ACTION_ICONS: Record<TimeEntryChange['action'], IconTileProps> = {
  created: { icon: 'plus' },
  edited: { icon: 'pencil-outline' },
  confirmed: { icon: 'check', tone: 'success' },
  deleted: { icon: 'trash-can-outline', tone: 'error' },
};

function ChangeRow({
  change: { action, changedByName, changedAt, before, after },
}: {
  change: TimeEntryChange;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const getShiftText = useShiftText();

  /** The parts of `snapshot` that differ from `other`. */
  function describeDifference(snapshot: TimeEntrySnapshot, other: TimeEntrySnapshot): string {
    const hasOtherTimes = snapshot.clockIn !== other.clockIn || snapshot.clockOut !== other.clockOut;
    return compact([
      snapshot.projectName !== other.projectName && snapshot.projectName,
      hasOtherTimes && getShiftText(snapshot),
      snapshot.note !== other.note && (snapshot.note ?? t('timeEntry.noNote')),
    ]).join(' · ');
  }

  function listDetails(): string[] {
    if (action === 'edited' && before && after) {
      return [
        t('timeEntry.before', { text: describeDifference(before, after) }),
        t('timeEntry.after', { text: describeDifference(after, before) }),
      ];
    }
    const snapshot = after ?? before;
    return snapshot ? [snapshot.projectName, getShiftText(snapshot)] : [];
  }

  return (
    <ListRow
      leading={<IconTile {...ACTION_ICONS[action]} />}
      title={t(`timeEntry.changes.${action}`, { name: changedByName })}
      subtitle={[format.dateTime(changedAt), ...listDetails()].join('\n')}
    />
  );
}

/** What the office did to an entry, newest first. */
export function EntryHistory({ entry }: { entry: ClockEntry }): ReactElement | null {
  const { t } = useTranslation();
  const query = useApiQuery(`/time-entries/${entry.id}/changes`, timeEntryChangePageSchema, {
    enabled: !isWaitingToSync(entry),
  });
  const changes = query.data?.items;
  if (!changes) return entry.isEdited ? <ErrorNotice error={query.error} /> : null;
  if (changes.length === 0) return null;
  return (
    <Section title={t('timeEntry.history')}>
      <RowCard>
        {changes.map((change) => (
          <ChangeRow key={change.id} change={change} />
        ))}
      </RowCard>
    </Section>
  );
}
