import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../basics/AppText';
import { ResponsiveColumns } from '../../layouts/ResponsiveColumns';
import { DateTimeField } from '../DateTimeField';
import { SwitchField } from '../SwitchField';
import type { ShiftFormControl } from './shiftFormSchema';

interface ShiftTimeFieldsProps {
  control: ShiftFormControl;
  canStayOpen: boolean;
}

/** An end before the start is a typing error unless the user says that the shift ran overnight. */
export function ShiftTimeFields({ control, canStayOpen }: ShiftTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [startTime, endTime, endsNextDay] = useWatch({ control, name: ['startTime', 'endTime', 'endsNextDay'] });
  const canBeOvernight = endsNextDay || (endTime !== null && endTime <= startTime);
  return (
    <>
      <DateTimeField control={control} name="date" mode="date" label={t('common.date')} />
      <ResponsiveColumns minColumnWidth={140}>
        <DateTimeField control={control} name="startTime" mode="time" label={t('shiftForm.start')} />
        <DateTimeField
          control={control}
          name="endTime"
          mode="time"
          label={t('shiftForm.end')}
          isClearable={canStayOpen}
        />
      </ResponsiveColumns>
      {canStayOpen && <AppText variant="secondary">{t('shiftForm.openHint')}</AppText>}
      {canBeOvernight && (
        <SwitchField
          control={control}
          name="endsNextDay"
          label={t('shiftForm.endsNextDay')}
          hint={t('shiftForm.endsNextDayHint')}
        />
      )}
    </>
  );
}
