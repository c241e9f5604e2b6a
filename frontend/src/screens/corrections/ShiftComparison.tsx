import { formatDuration } from '@finish-tally/core/formatting';
import type { CorrectionRequest } from '@finish-tally/core/schemas/correctionRequest';
import type { TimeEntrySnapshot } from '@finish-tally/core/schemas/timeEntry';
import { getShiftDurationMs } from '@finish-tally/core/shiftTimes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/layouts/Card';
import { Section } from '../../components/layouts/Section';
import { ListRow } from '../../components/lists/ListRow';
import { useFormat } from '../../hooks/useFormat';

interface SnapshotCardProps {
  title: string;
  snapshot: Omit<TimeEntrySnapshot, 'note'> | null;
  isHighlighted?: boolean;
}

function SnapshotCard({ title, snapshot, isHighlighted }: SnapshotCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={title}>
      <RowCard isHighlighted={isHighlighted}>
        {snapshot ? (
          <ListRow
            title={snapshot.projectName}
            subtitle={`${format.instantDate(snapshot.clockIn)}\n${format.shiftTimes(snapshot)}`}
            value={snapshot.clockOut ? formatDuration(getShiftDurationMs(snapshot.clockIn, snapshot.clockOut)) : '—'}
          />
        ) : (
          <ListRow title={t('timeFixes.noShift')} subtitle={t('timeFixes.noShiftMessage')} />
        )}
      </RowCard>
    </Section>
  );
}

export function ShiftComparison({ request }: { request: CorrectionRequest }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SnapshotCard title={t('timeFixes.before')} snapshot={request.original} />
      {request.requested && <SnapshotCard title={t('timeFixes.askedFor')} snapshot={request.requested} />}
      <SnapshotCard
        title={t(request.status === 'approved' ? 'timeFixes.approvedAs' : 'timeFixes.askedFor')}
        snapshot={request}
        isHighlighted={request.status !== 'declined'}
      />
    </>
  );
}
