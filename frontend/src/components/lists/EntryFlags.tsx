import { formatDuration } from '@finish-tally/core/formatting';
import type { EntryPrice } from '@finish-tally/core/pricing/laborTotals';
import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import { exceedsShiftLimit, isMissingLocation } from '@finish-tally/core/timeEntryFlags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/AppContext';
import { isWaitingToSync } from '../../services/clock/localEntries';
import { Pill } from '../basics/Pill';

export type PricedEntry = ClockEntry & EntryPrice;

/** The pills for what is unusual about an entry. They belong in a wrapping Row. */
export function EntryFlags({ entry }: { entry: PricedEntry }): ReactElement {
  const { t } = useTranslation();
  const { getNowMs } = useServices();
  if (entry.deletedAt) return <Pill tone="error" label={t('flags.removed')} />;

  return (
    <>
      {entry.clockOut === null &&
        (exceedsShiftLimit(entry.clockIn, getNowMs()) ? (
          <Pill tone="error" label={t('flags.overdue')} />
        ) : (
          <Pill tone="success" label={t('flags.open')} />
        ))}
      {entry.overtimeMs > 0 && (
        <Pill tone="warning" label={t('flags.overtime', { duration: formatDuration(entry.overtimeMs) })} />
      )}
      {entry.doubleTimeMs > 0 && (
        <Pill tone="warning" label={t('flags.doubleTime', { duration: formatDuration(entry.doubleTimeMs) })} />
      )}
      {entry.needsReview && <Pill tone="warning" label={t('flags.needsReview')} />}
      {isMissingLocation(entry) && <Pill tone="warning" label={t('flags.noLocation')} />}
      {entry.isPaidBreak && <Pill tone="info" label={t('flags.paidBreak')} />}
      {entry.isEdited && <Pill tone="info" label={t('flags.edited')} />}
      {isWaitingToSync(entry) && <Pill tone="warning" icon="cloud-upload-outline" label={t('flags.waiting')} />}
    </>
  );
}
