import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import { toLocalShiftTimes, type ShiftTimes } from '@finish-tally/core/shiftTimes';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../contexts/SessionContext';
import { useProjectOptions, type Option } from '../../../hooks/useOptions';
import { useEditForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useTime';
import { Card } from '../../layouts/Card';
import { Notice } from '../../states/Notice';
import { FormScreen } from '../FormScreen';
import { SelectField } from '../SelectField';
import { TextField } from '../TextField';
import { ShiftDuration } from './ShiftDuration';
import { createShiftFormSchema, type ShiftFormValues, type TypedShift } from './shiftFormSchema';
import { ShiftTimeFields } from './ShiftTimeFields';

export type EditableShift = ShiftTimes & Pick<ClockEntry, 'projectId' | 'projectName'>;

interface ShiftFormScreenProps<Result> {
  title: string;
  /** The shift that the form starts from. Without one, its times are blank. */
  shift?: EditableShift;
  initialValues: Partial<Pick<ShiftFormValues, 'userId' | 'projectId' | 'date' | 'note'>>;
  /** Adds the choice of whose shift it is. */
  userOptions?: Option[];
  /** Allows a blank end time. */
  canStayOpen?: boolean;
  noteLabel: string;
  /** Says what saving does. */
  hint: string;
  submitLabel?: string;
  successMessage: string;
  isAllowedWhenLapsed?: boolean;
  onSubmit: (shift: TypedShift) => Promise<Result>;
}

/** The form behind every typed shift: the office's entries, a worker's request and an adjusted approval. */
export function ShiftFormScreen<Result>(props: ShiftFormScreenProps<Result>): ReactElement {
  const { shift, initialValues, userOptions, canStayOpen = false, noteLabel, hint, ...formScreen } = props;
  const { t } = useTranslation();
  const { timeZone } = useSession().company;
  const today = useToday();

  const { userId = '', projectId = shift?.projectId ?? '', date = today, note = null } = initialValues;
  const times = shift ? toLocalShiftTimes(shift, timeZone) : { date, startTime: '', endTime: null, endsNextDay: false };
  const form = useEditForm(createShiftFormSchema(timeZone, canStayOpen, shift), { userId, projectId, note, ...times });
  const { control } = form;

  // react-hook-form revalidates only the field that changed, and the error of endTime depends on these too.
  const [startTime, endsNextDay] = useWatch({ control, name: ['startTime', 'endsNextDay'] });
  useEffect(() => {
    if (form.getFieldState('endTime').invalid) void form.trigger('endTime');
  }, [form, startTime, endsNextDay]);

  const projectOptions = useProjectOptions(shift);

  return (
    <FormScreen form={form} summary={<ShiftDuration control={control} original={shift} />} {...formScreen}>
      <Card>
        {userOptions && (
          <SelectField control={control} name="userId" label={t('common.worker')} options={userOptions} />
        )}
        <SelectField control={control} name="projectId" label={t('common.project')} options={projectOptions} />
        <ShiftTimeFields control={control} canStayOpen={canStayOpen} />
        <TextField control={control} name="note" kind="multiline" label={noteLabel} />
      </Card>
      <Notice tone="info" message={hint} />
    </FormScreen>
  );
}
