import { correctionRequestSchema, type CorrectionRequest } from '@finish-tally/core/schemas/correctionRequest';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TypedShift } from '../../components/forms/shift/shiftFormSchema';
import { ShiftFormScreen, type EditableShift } from '../../components/forms/shift/ShiftFormScreen';
import { LoadingScreen } from '../../components/states/LoadingScreen';
import { useSession } from '../../contexts/SessionContext';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useNewId } from '../../hooks/useNewId';
import { useTimeEntry } from '../../hooks/useTimeEntry';

interface RequestFormProps {
  /** The request's id, which makes a retry safe. */
  id: string;
  timeEntryId?: string;
  shift?: EditableShift;
  reason?: string | null;
  onSent?: () => Promise<void>;
}

function RequestForm({ id, timeEntryId, shift, reason, onSent }: RequestFormProps): ReactElement {
  const { t } = useTranslation();
  const { api, clock, user } = useSession();

  async function sendRequest({ projectId, clockIn, clockOut, note }: TypedShift): Promise<CorrectionRequest> {
    // The entry to correct can still be waiting in the queue.
    await clock.queue.flush();
    const input = { id, timeEntryId, projectId, clockIn, clockOut, reason: note };
    const request = await api.post('/correction-requests', correctionRequestSchema, input);
    await onSent?.();
    return request;
  }

  return (
    <ShiftFormScreen
      title={t(shift ? 'timeFixes.ask' : 'timeFixes.missedShift')}
      shift={shift}
      initialValues={{ userId: user.id, note: reason }}
      noteLabel={t('timeFixes.whatHappened')}
      hint={t('timeFixes.requestHint')}
      submitLabel={t('timeLog.sendToOffice')}
      successMessage={t('timeLog.sentToOffice')}
      isAllowedWhenLapsed
      onSubmit={sendRequest}
    />
  );
}

function EntryRequestForm({ id, timeEntryId }: { id: string; timeEntryId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useTimeEntry(timeEntryId);
  if (!query.data) return <LoadingScreen title={t('timeFixes.ask')} query={query} />;
  return <RequestForm id={id} timeEntryId={timeEntryId} shift={query.data} />;
}

/** Starts from hours that the server rejected, from an entry, or blank for a missed shift. */
export function NewCorrectionRequestScreen(): ReactElement {
  const { timeEntryId, rejectionId } = useRouteParams<'NewCorrectionRequest'>() ?? {};
  const { queue } = useSession().clock;
  const id = useNewId();
  // Read once, since sending removes the rejection while the form is still mounted.
  const [rejection] = useState(() =>
    queue.store.getState().rejections.find((operation) => operation.id === rejectionId),
  );

  if (!rejection) return timeEntryId ? <EntryRequestForm id={id} timeEntryId={timeEntryId} /> : <RequestForm id={id} />;
  const { payload } = rejection;
  return (
    <RequestForm
      id={rejection.id}
      timeEntryId={timeEntryId}
      shift={{ ...payload, clockOut: payload.clockOut ?? null }}
      reason={payload.note}
      onSent={() => queue.dismissRejection(rejection.id)}
    />
  );
}
