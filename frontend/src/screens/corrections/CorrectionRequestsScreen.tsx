import { formatDuration } from '@finish-tally/core/formatting';
import { correctionRequestPageSchema, type CorrectionRequest } from '@finish-tally/core/schemas/correctionRequest';
import { getShiftDurationMs } from '@finish-tally/core/shiftTimes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/basics/Avatar';
import { Screen } from '../../components/layouts/Screen';
import { ChoiceChips } from '../../components/lists/ChoiceChips';
import { ListRow } from '../../components/lists/ListRow';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { PersonCell } from '../../components/lists/PersonCell';
import { ResponsiveList } from '../../components/lists/ResponsiveList';
import type { TableColumn } from '../../components/lists/Table';
import { useSession } from '../../contexts/SessionContext';
import { usePagedQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { useRequestCorrectionCommand } from '../../hooks/useRequestCorrectionCommand';
import { useShiftText } from '../../hooks/useShiftText';
import { CorrectionStatusPill } from './CorrectionStatusPill';

const STATUS_FILTERS = ['pending', 'all'] as const;
type StatusFilter = (typeof STATUS_FILTERS)[number];

function formatRequestDuration({ clockIn, clockOut }: CorrectionRequest): string {
  return formatDuration(getShiftDurationMs(clockIn, clockOut));
}

function CorrectionRequestRow({
  request,
  onPress,
}: {
  request: CorrectionRequest;
  onPress?: () => void;
}): ReactElement {
  const { isOffice } = useSession();
  const format = useFormat();
  return (
    <ListRow
      leading={isOffice && <Avatar name={request.userName} />}
      title={isOffice ? request.userName : request.projectName}
      subtitle={format.shiftTimes(request)}
      pills={<CorrectionStatusPill status={request.status} />}
      value={formatRequestDuration(request)}
      valueCaption={format.instantDate(request.clockIn)}
      onPress={onPress}
    />
  );
}

function useCorrectionColumns(): TableColumn<CorrectionRequest>[] {
  const { t } = useTranslation();
  const getShiftText = useShiftText();
  return [
    { title: t('common.worker'), flex: 1.8, renderCell: ({ userName }) => <PersonCell name={userName} /> },
    { title: t('common.project'), flex: 1.6, renderCell: ({ projectName }) => projectName },
    { title: t('timeLog.shift'), flex: 2.4, renderCell: getShiftText },
    { title: t('common.hours'), flex: 0.8, align: 'right', renderCell: formatRequestDuration },
    { title: t('common.status'), align: 'right', renderCell: ({ status }) => <CorrectionStatusPill status={status} /> },
  ];
}

export function CorrectionRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOffice } = useSession();
  const navigation = useAppNavigation();
  const requestCommand = useRequestCorrectionCommand();
  const [filter, setFilter] = useState<StatusFilter>(isOffice ? 'pending' : 'all');
  const query = usePagedQuery('/correction-requests', correctionRequestPageSchema, {
    params: { status: filter === 'all' ? undefined : filter },
  });
  const options = STATUS_FILTERS.map((value) => ({ value, label: t(`timeFixes.filters.${value}`) }));

  return (
    <Screen title={t('sections.time-fixes')} action={isOffice ? undefined : requestCommand}>
      <ResponsiveList
        query={query}
        header={
          <ListToolbar>
            <ChoiceChips label={t('common.status')} options={options} value={filter} onChange={setFilter} />
          </ListToolbar>
        }
        renderItem={(request, onPress) => <CorrectionRequestRow request={request} onPress={onPress} />}
        columns={useCorrectionColumns()}
        onPressItem={({ id }) => navigation.navigate('CorrectionRequest', { correctionRequestId: id })}

        emptyState={{
          icon: 'clock-check-outline',
          title: t(filter === 'pending' ? 'timeFixes.nonePendingTitle' : 'timeFixes.emptyTitle'),
          message: t(isOffice ? 'timeFixes.officeEmptyMessage' : 'timeFixes.workerEmptyMessage'),
        }}
      />
    </Screen>
  );
}
