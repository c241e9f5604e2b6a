import { correctionRequestSchema } from '@finish-tally/core/schemas/correctionRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLocalClock } from '../../hooks/useLocalClock';
import { useShiftText } from '../../hooks/useShiftText';
import { isRejection } from '../../services/api/ApiError';
import type { QueuedEntry } from '../../services/clock/localEntries';
import type { RejectedOperation } from '../../services/LocalQueue';
import { Notice } from './Notice';

function RejectedEntry({ rejection }: { rejection: RejectedOperation<QueuedEntry> }): ReactElement {
  const { t } = useTranslation();
  const { api, clock } = useSession();
  const navigation = useAppNavigation();
  const getShiftText = useShiftText();
  const getErrorMessage = useErrorMessage();
  const { id: entryId, projectId, projectName, clockIn, clockOut, note } = rejection.payload;
  // Undefined when the server never stored the entry, which makes the request a missed shift.
  const timeEntryId = useLocalClock().data?.entries.find(({ id }) => id === entryId)?.id;

  function openRequestForm(): void {
    navigation.navigate('NewCorrectionRequest', { rejectionId: rejection.id, timeEntryId });
  }

  async function sendRequest(): Promise<void> {
    const input = { id: rejection.id, timeEntryId, projectId, clockIn, clockOut, reason: note };
    try {
      await api.post('/correction-requests', correctionRequestSchema, input);
    } catch (error) {
      // Times from a wrong device clock are rejected again, so the worker has to correct them.
      if (isRejection(error)) openRequestForm();
      throw error;
    }
    await clock.queue.dismissRejection(rejection.id);
  }

  const sendToOffice = useAction(sendRequest, { successMessage: t('timeLog.sentToOffice') });
  const dismiss = useAction(() => clock.queue.dismissRejection(rejection.id), {
    confirmation: {
      title: t('timeLog.dismissTitle'),
      message: t('timeLog.dismissMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
  });

  const sendAction = { label: t('timeLog.sendToOffice'), onPress: sendToOffice.run, isLoading: sendToOffice.isPending };
  const completeAction = { label: t('timeFixes.addEndTime'), onPress: openRequestForm };
  const dismissAction = { label: t('timeLog.dismiss'), onPress: dismiss.run };
  return (
    <Notice
      tone="error"
      title={t('states.notAccepted')}
      message={`${projectName} · ${getShiftText(rejection.payload)}\n${getErrorMessage(rejection.error)}`}
      actions={[clockOut ? sendAction : completeAction, dismissAction]}
    />
  );
}

/** Hours that the server refused. They stay on the phone until the worker sends or dismisses them. */
export function RejectedEntries(): ReactElement[] {
  const rejections = useStore(useSession().clock.queue.store, (state) => state.rejections);
  return rejections.map((rejection) => <RejectedEntry key={rejection.id} rejection={rejection} />);
}
