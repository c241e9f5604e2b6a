import type { CorrectionRequest } from '@finish-tally/core/schemas/correctionRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/basics/IconTile';
import { RowCard } from '../../components/layouts/Card';
import { ListRow } from '../../components/lists/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import { CORRECTION_STATUS_ICONS } from './CorrectionStatusPill';

/** Requested hours are not in the totals until the office approves them, so they are listed apart. */
export function PendingCorrectionRequests({ requests }: { requests: CorrectionRequest[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  if (requests.length === 0) return null;
  return (
    <RowCard>
      {requests.map((request) => (
        <ListRow
          key={request.id}
          leading={<IconTile {...CORRECTION_STATUS_ICONS.pending} />}
          title={t(request.isFromOverlap ? 'timeFixes.pendingOverlap' : 'timeFixes.pendingRequest')}
          subtitle={`${request.projectName} · ${format.instantDate(request.clockIn)}\n${format.shiftTimes(request)}`}
          onPress={() => navigation.navigate('CorrectionRequest', { correctionRequestId: request.id })}
        />
      ))}
    </RowCard>
  );
}
