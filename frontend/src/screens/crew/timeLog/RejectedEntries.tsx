import { correctionRequestSchema } from '@finish-tally/core/schemas/correctionRequest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../components/states/Notice';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormat } from '../../../hooks/useFormat';
import type { QueuedEntry } from '../../../services/clock/localEntries';
import type { RejectedOperation } from '../../../services/LocalQueue';

function RejectedEntry({ rejection }: { rejection: RejectedOperation<QueuedEntry> }): ReactElement {
  const { t } = useTranslation();
  const { api, clock } = useSession();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const { id: entryId, projectId, projectName, clockIn, clockOut, note } = rejection.payload;

  const sendToOffice = useAction(
    async () => {
      const timeEntryId = clock.getEntries().find(({ id }) => id === entryId)?.id;
      await api.post('/correction-requests', correctionRequestSchema, {
        id: rejection.id,
        timeEntryId,
        projectId,
        clockIn,
        clockOut,
        reason: note,
      });
      await clock.queue.dismissRejection(rejection.id);
    },
    { successMessage: t('timeLog.sentToOffice') },
  );
  const dismiss = useAction(() => clock.queue.dismissRejection(rejection.id), {
    confirmation: {
      title: t('timeLog.dismissTitle'),
      message: t('timeLog.dismissMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
  });

  const sendAction = { label: t('timeLog.sendToOffice'), onPress: sendToOffice.run, isLoading: sendToOffice.isPending };
  const dismissAction = { label: t('timeLog.dismiss'), onPress: dismiss.run };
  return (
    <Notice
      tone="error"
      title={t('states.notAccepted')}
      message={`${projectName} · ${format.instantDate(clockIn)} · ${format.shiftTimes(rejection.payload)}\n${getErrorMessage(rejection.error)}`}
      actions={clockOut ? [sendAction, dismissAction] : [dismissAction]}
    />
  );
}

/** Hours that the server refused. They stay on the phone until the worker sends or dismisses them. */
export function RejectedEntries(): ReactElement[] {
  const rejections = useStore(useSession().clock.queue.store, (state) => state.rejections);
  return rejections.map((rejection) => <RejectedEntry key={rejection.id} rejection={rejection} />);
}
