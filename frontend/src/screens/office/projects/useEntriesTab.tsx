import { formatDuration } from '@finish-tally/core/formatting';
import { timeEntryPageSchema } from '@finish-tally/core/schemas/timeEntry';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layouts/Stack';
import { EntryFlags } from '../../../components/lists/EntryFlags';
import { ListRow } from '../../../components/lists/ListRow';
import { useListContent } from '../../../components/lists/useListContent';
import { LIVE_REFETCH_INTERVAL_MS, usePagedQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useLaborCostText } from '../../../hooks/useLaborCostText';
import type { ProjectTab, ProjectTabOptions } from './projectTab';

const TAB_NAME = 'entries';

export function useEntriesTab({ project, activeTab }: ProjectTabOptions): ProjectTab {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const getCostText = useLaborCostText();
  const query = usePagedQuery('/time-entries', timeEntryPageSchema, {
    params: { projectId: project.id },
    enabled: activeTab === TAB_NAME,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });

  const content = useListContent({
    query,
    renderItem: (entry, onPress) => (
      <ListRow
        title={entry.userName}
        subtitle={format.shiftTimes(entry)}
        pills={<EntryFlags entry={entry} />}
        value={getCostText(entry)}
        valueCaption={formatDuration(entry.durationMs)}
        onPress={onPress}
      />
    ),
    getGroupTitle: (entry) => format.instantDate(entry.clockIn, 'long'),
    columns: [
      { title: t('common.worker'), flex: 1.4, isStrong: true, renderCell: (entry) => entry.userName },
      { title: t('common.date'), renderCell: (entry) => format.instantDate(entry.clockIn) },
      { title: t('timeLog.shift'), flex: 1.6, renderCell: format.shiftTimes },
      {
        title: t('common.flags'),
        flex: 1.6,
        renderCell: (entry) => (
          <Row wrap gap={4}>
            <EntryFlags entry={entry} />
          </Row>
        ),
      },
      { title: t('common.hours'), align: 'right', renderCell: (entry) => formatDuration(entry.durationMs) },
      { title: t('common.cost'), align: 'right', isStrong: true, renderCell: getCostText },
    ],
    onPressItem: ({ id }) => navigation.navigate('TimeEntry', { timeEntryId: id }),
    emptyState: { icon: 'clock-outline', title: t('projects.noEntriesTitle'), message: t('projects.noEntriesMessage') },
  });
  const action = {
    label: t('timeLog.addHours'),
    icon: 'plus',
    onPress: () => navigation.navigate('NewTimeEntry', { projectId: project.id }),
  } as const;
  return { name: TAB_NAME, label: t('projects.entries'), action, content };
}
