import type { Assignment } from '@finish-tally/core/schemas/assignment';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Fieldset } from '../../../components/forms/Fieldset';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { ResponsiveColumns } from '../../../components/layouts/ResponsiveColumns';
import { convertProjectToOption, useAllProjects } from '../../../hooks/useOptions';

/** The fields that both assignment forms have. It needs a FormProvider. */
export function JobFields({ assignment }: { assignment?: Assignment }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<Pick<Assignment, 'projectId' | 'startTime' | 'note'>>();
  const projects = useAllProjects().data?.items ?? [];
  const options = projects
    .filter(({ id, status }) => status === 'active' || id === assignment?.projectId)
    .map(convertProjectToOption);

  return (
    <Fieldset title={t('schedule.job')}>
      <ResponsiveColumns minColumnWidth={220}>
        <SelectField control={control} name="projectId" label={t('common.project')} options={options} />
        <DateTimeField control={control} name="startTime" mode="time" label={t('schedule.startTime')} />
      </ResponsiveColumns>
      <TextField
        control={control}
        name="note"
        kind="multiline"
        label={t('common.note')}
        hint={t('schedule.noteHint')}
      />
    </Fieldset>
  );
}
