import type { TimeEntry } from '@finish-tally/core/schemas/timeEntry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/basics/Button';
import { ButtonGroup } from '../../../components/layouts/ButtonGroup';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';

export function DeleteEntryButton({ entry }: { entry: TimeEntry }): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const deletion = useAction(() => api.delete(`/time-entries/${entry.id}`), {
    confirmation: {
      title: t('timeEntry.removeTitle'),
      message: t('timeEntry.removeMessage', { name: entry.userName }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('timeEntry.wasRemoved'),
  });
  return (
    <ButtonGroup>
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('timeEntry.remove')}
        disabled={isReadOnly}
        isLoading={deletion.isPending}
        onPress={deletion.run}
      />
    </ButtonGroup>
  );
}
