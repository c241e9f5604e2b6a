import { MINUTE_MS } from '@finish-tally/core/calendar';
import { timeEntrySchema, type TimeEntry } from '@finish-tally/core/schemas/timeEntry';
import { exceedsShiftLimit } from '@finish-tally/core/timeEntryFlags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../components/basics/Button';
import { Notice } from '../../../components/states/Notice';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTimeValue } from '../../../hooks/useTime';

/** What keeps an entry from being paid, each with the action that resolves it. */
export function OfficeEntryNotices({ entry }: { entry: TimeEntry }): ReactElement {
  const { t } = useTranslation();
  const { api, isReadOnly: disabled } = useSession();
  const navigation = useAppNavigation();
  const isOverdue = useTimeValue((nowMs) => exceedsShiftLimit(entry.clockIn, nowMs), MINUTE_MS);
  const confirmEntry = useAction(() => api.patch(`/time-entries/${entry.id}`, timeEntrySchema, {}), {
    successMessage: t('timeEntry.wasConfirmed'),
  });

  const endCommand: Command = {
    label: t('timeEntry.endShift'),
    disabled,
    onPress: () => navigation.navigate('EditTimeEntry', { timeEntryId: entry.id }),
  };
  const confirmCommand: Command = {
    label: t('timeEntry.confirm'),
    disabled,
    isLoading: confirmEntry.isPending,
    onPress: confirmEntry.run,
  };
  const rateCommand: Command = {
    label: t('payRates.add'),
    disabled,
    onPress: () => navigation.navigate('NewPayRate', { userId: entry.userId }),
  };
  return (
    <>
      {entry.clockOut === null && (
        <Notice
          tone={isOverdue ? 'error' : 'info'}
          message={t(isOverdue ? 'timeEntry.overdue' : 'timeEntry.stillOpen', { name: entry.userName })}
          actions={[endCommand]}
        />
      )}
      {entry.needsReview && <Notice tone="warning" message={t('timeEntry.needsReview')} actions={[confirmCommand]} />}
      {entry.costCents === null && (
        <Notice
          tone="warning"
          icon="cash-remove"
          message={t('timeEntry.noRate', { name: entry.userName })}
          actions={[rateCommand]}
        />
      )}
    </>
  );
}
