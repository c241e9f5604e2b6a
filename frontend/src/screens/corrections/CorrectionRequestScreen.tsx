import { getLocalDate } from '@finish-tally/core/calendar';
import { formatDuration } from '@finish-tally/core/formatting';
import type { CorrectionRequest } from '@finish-tally/core/schemas/correctionRequest';
import { getShiftDurationMs } from '@finish-tally/core/shiftTimes';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/basics/Avatar';
import { Button } from '../../components/basics/Button';
import { Figure } from '../../components/basics/Figure';
import { IconTile } from '../../components/basics/IconTile';
import { RowCard } from '../../components/layouts/Card';
import { Screen } from '../../components/layouts/Screen';
import { ScrollContent } from '../../components/layouts/ScrollContent';
import { Row } from '../../components/layouts/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { LoadingScreen } from '../../components/states/LoadingScreen';
import { Notice } from '../../components/states/Notice';
import { StaleDataNotice } from '../../components/states/StaleDataNotice';
import { useSession } from '../../contexts/SessionContext';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useCorrectionRequest } from '../../hooks/useCorrectionRequests';
import { useFormat } from '../../hooks/useFormat';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useMarkNotificationsRead } from '../../hooks/useUnreadNotifications';
import { CORRECTION_STATUS_ICONS, CorrectionStatusPill } from './CorrectionStatusPill';
import { DecisionButtons } from './DecisionButtons';
import { ShiftComparison } from './ShiftComparison';

function RequestHero({
  request: { original, clockIn, clockOut, status },
}: {
  request: CorrectionRequest;
}): ReactElement {
  const format = useFormat();
  const originalMs = original?.clockOut ? getShiftDurationMs(original.clockIn, original.clockOut) : 0;
  const differenceMs = getShiftDurationMs(clockIn, clockOut) - originalMs;
  return (
    <Row wrap gap={4}>
      <Figure
        isLarge
        isOnHeader
        label={format.instantDate(clockIn, 'long')}
        value={`${differenceMs < 0 ? '' : '+'}${formatDuration(differenceMs)}`}
      />
      <CorrectionStatusPill status={status} />
    </Row>
  );
}

function RequestMessages({ request }: { request: CorrectionRequest }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, decidedAt } = request;
  return (
    <RowCard>
      <ListRow
        leading={<Avatar name={request.userName} />}
        title={request.userName}
        subtitle={compact([request.reason, format.dateTime(request.createdAt)]).join('\n')}
      />
      {status !== 'pending' && decidedAt !== null && (
        <ListRow
          leading={<IconTile {...CORRECTION_STATUS_ICONS[status]} />}
          title={t(`timeFixes.decidedBy.${status}`, { name: request.decidedByName })}
          subtitle={compact([request.decisionNote, format.dateTime(decidedAt)]).join('\n')}
        />
      )}
    </RowCard>
  );
}

export function CorrectionRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const { isOffice, company } = useSession();
  const navigation = useAppNavigation();
  const isDesktop = useIsDesktop();
  const { correctionRequestId } = useRouteParams<'CorrectionRequest'>();
  const query = useCorrectionRequest(correctionRequestId);
  useMarkNotificationsRead(`/time-fixes/${correctionRequestId}`);
  const request = query.data;
  if (!request) return <LoadingScreen title={t('timeFixes.title')} query={query} />;

  const { id, userId, timeEntryId } = request;
  const isPending = request.status === 'pending';
  const decisionButtons = isOffice && isPending && <DecisionButtons correctionRequestId={id} />;
  const date = getLocalDate(request.clockIn, company.timeZone);
  return (
    <Screen
      title={t('timeFixes.title')}
      isNarrow
      hero={<RequestHero request={request} />}
      footer={!isDesktop && decisionButtons}
    >
      <ScrollContent>
        <StaleDataNotice query={query} />
        {request.isFromOverlap && isPending && <Notice tone="warning" message={t('timeFixes.fromOverlap')} />}
        <RequestMessages request={request} />
        <ShiftComparison request={request} />
        {isDesktop && decisionButtons}
        <Row wrap gap={0} justify="center">
          {timeEntryId !== null && (
            <Button
              variant="text"
              label={t('timeFixes.openShift')}
              onPress={() => navigation.navigate('TimeEntry', { timeEntryId })}
            />
          )}
          {isOffice && (
            <Button
              variant="text"
              label={t('timeFixes.openWeek')}
              onPress={() => navigation.navigate('UserTimeLog', { userId, date })}
            />
          )}
        </Row>
      </ScrollContent>
    </Screen>
  );
}
