import { formatDuration } from '@finish-tally/core/formatting';
import { getShiftDurationMs, resolveShiftTimes, type ShiftTimes } from '@finish-tally/core/shiftTimes';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../contexts/SessionContext';
import { DetailRow } from '../../lists/DetailRow';
import { isEndBeforeStart, localShiftTimesSchema, type ShiftFormControl } from './shiftFormSchema';

/** The duration that the typed times would be paid as. */
export function ShiftDuration({
  control,
  original,
}: {
  control: ShiftFormControl;
  original?: ShiftTimes;
}): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSession().company;
  const typedTimes = localShiftTimesSchema.safeParse(useWatch({ control })).data;

  function describeDuration(): string {
    const times = typedTimes && resolveShiftTimes(typedTimes, timeZone, original);
    if (!times?.clockOut) return '—';
    if (isEndBeforeStart(times)) return t('shiftForm.endsBeforeStart');
    return formatDuration(getShiftDurationMs(times.clockIn, times.clockOut));
  }

  return <DetailRow isTotal label={t('common.hours')} value={describeDuration()} />;
}
