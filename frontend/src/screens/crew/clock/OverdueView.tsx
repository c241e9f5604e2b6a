import { timeSchema } from '@finish-tally/core/schemas/fields';
import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import { resolveEndTime } from '@finish-tally/core/shiftTimes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../../components/basics/AppText';
import { Button } from '../../../components/basics/Button';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Fieldset } from '../../../components/forms/Fieldset';
import { useServices } from '../../../contexts/AppContext';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { ClockLayout } from './ClockLayout';
import { useClockTap } from './useClockTap';

const endTimeFormSchema = z.object({ endTime: timeSchema });

/** Asks when a shift that has been open for more than 16 hours really ended. */
export function OverdueView({ entry }: { entry: ClockEntry }): ReactElement {
  const { t } = useTranslation();
  const { getNowMs } = useServices();
  const { clock, company } = useSession();
  const format = useFormat();
  const recordTap = useClockTap();
  const form = useSchemaForm(endTimeFormSchema, {});
  const closeEntry = useAction((clockOut: string) => clock.closeOverdueEntry(clockOut), {
    successMessage: t('clock.overdueSaved'),
  });

  const submitForm = form.handleSubmit(({ endTime }) => {
    const clockOut = resolveEndTime(entry.clockIn, endTime, company.timeZone);
    if (Date.parse(clockOut) > getNowMs()) form.setError('endTime', { message: t('errors.time_in_future') });
    else closeEntry.run(clockOut);
  });

  const hero = (
    <>
      <AppText variant="headline" color="onHeader">
        {t('clock.overdueTitle')}
      </AppText>
      <AppText color="onHeader">
        {t('clock.overdueMessage', { project: entry.projectName, time: format.dateTime(entry.clockIn) })}
      </AppText>
    </>
  );
  return (
    <ClockLayout hero={hero}>
      <Fieldset title={t('clock.overdueQuestion')} description={t('clock.overdueHint')}>
        <DateTimeField control={form.control} name="endTime" mode="time" label={t('clock.stoppedAt')} />
        <Button label={t('clock.endShift')} isLoading={closeEntry.isPending} onPress={submitForm} />
      </Fieldset>
      <Button variant="text" label={t('clock.workedUntilNow')} onPress={() => recordTap(() => clock.clockOut())} />
    </ClockLayout>
  );
}
