import { formatDuration } from '@finish-tally/core/formatting';
import type { TimeEntry } from '@finish-tally/core/schemas/timeEntry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/basics/Avatar';
import { IconTile } from '../../../components/basics/IconTile';
import { RowCard } from '../../../components/layouts/Card';
import { Section } from '../../../components/layouts/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppNavigation, useOpenPath } from '../../../hooks/useAppNavigation';
import { useLaborCostText } from '../../../hooks/useLaborCostText';

export function OpenEntryList({ entries }: { entries: TimeEntry[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openPath = useOpenPath();
  const getCostText = useLaborCostText();

  return (
    <Section
      title={t('dashboard.onTheClock')}
      action={{ label: t('dashboard.myClock'), onPress: () => openPath('/clock') }}
    >
      <RowCard>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            leading={<Avatar name={entry.userName} />}
            title={entry.userName}
            subtitle={entry.projectName}
            value={getCostText(entry)}
            valueCaption={formatDuration(entry.durationMs)}
            onPress={() => navigation.navigate('UserTimeLog', { userId: entry.userId })}
          />
        ))}
        {entries.length === 0 && (
          <ListRow
            leading={<IconTile icon="clock-outline" tone="neutral" />}
            title={t('dashboard.nobodyTitle')}
            subtitle={t('dashboard.nobodyMessage')}
          />
        )}
      </RowCard>
    </Section>
  );
}
