import { assignmentFieldsSchema, assignmentSchema, type Assignment } from '@finish-tally/core/schemas/assignment';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/basics/Button';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Fieldset } from '../../../components/forms/Fieldset';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SelectField } from '../../../components/forms/SelectField';
import { ResponsiveColumns } from '../../../components/layouts/ResponsiveColumns';
import { ButtonGroup } from '../../../components/layouts/ButtonGroup';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { useSession } from '../../../contexts/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useDiscardForm } from '../../../hooks/useDiscardForm';
import { useFormat } from '../../../hooks/useFormat';
import { useEditForm } from '../../../hooks/useSchemaForm';
import { DoubleBookingNotice } from './DoubleBookingNotice';
import { JobFields } from './JobFields';
import { useAssignableUsers } from './useAssignments';

interface RemoveAssignmentButtonProps {
  assignment: Assignment;
  onRemoved: () => void;
}

function RemoveAssignmentButton({ assignment, onRemoved }: RemoveAssignmentButtonProps): ReactElement {
  const { id, userName, projectName, date } = assignment;
  const { t } = useTranslation();
  const { api, isReadOnly } = useSession();
  const format = useFormat();
  const removal = useAction(() => api.delete(`/assignments/${id}`), {
    confirmation: {
      title: t('schedule.removeTitle'),
      message: t('schedule.removeMessage', { name: userName, project: projectName, date: format.date(date) }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    },
    successMessage: t('schedule.wasRemoved'),
    onSuccess: onRemoved,
  });

  return (
    <ButtonGroup>
      <Button
        variant="destructive"
        icon="calendar-remove-outline"
        label={t('schedule.remove')}
        disabled={isReadOnly}
        isLoading={removal.isPending}
        onPress={removal.run}
      />
    </ButtonGroup>
  );
}

function EditAssignmentForm({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const format = useFormat();
  const userOptions = (useAssignableUsers().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  const form = useEditForm(assignmentFieldsSchema, assignment);
  const discardForm = useDiscardForm(form);
  const { control } = form;
  const [userId, date] = useWatch({ control, name: ['userId', 'date'] });
  const { userName: name, seenAt } = assignment;
  const seenText = seenAt
    ? t('schedule.seenAt', { name, time: format.dateTime(seenAt) })
    : t('schedule.notSeenYet', { name });

  return (
    <FormScreen
      title={t('schedule.edit')}
      form={form}
      summary={<DoubleBookingNotice userIds={[userId]} dates={compact([date])} editedAssignmentId={assignment.id} />}
      submitLabel={t('schedule.saveAndNotify')}
      successMessage={t('schedule.wasSaved')}
      onSubmit={(patch) => api.patch(`/assignments/${assignment.id}`, assignmentSchema, patch)}
    >
      <Fieldset title={t('schedule.whoAndWhen')} description={seenText}>
        <ResponsiveColumns minColumnWidth={220}>
          <SelectField control={control} name="userId" label={t('common.worker')} options={userOptions} />
          <DateTimeField control={control} name="date" mode="date" label={t('common.date')} />
        </ResponsiveColumns>
      </Fieldset>
      <FormProvider {...form}>
        <JobFields assignment={assignment} />
      </FormProvider>
      <RemoveAssignmentButton assignment={assignment} onRemoved={discardForm} />
    </FormScreen>
  );
}

export function EditAssignmentScreen(): ReactElement {
  const { t } = useTranslation();
  const { assignmentId } = useRouteParams<'EditAssignment'>();
  const query = useApiQuery(`/assignments/${assignmentId}`, assignmentSchema);
  if (!query.data) return <LoadingScreen title={t('schedule.edit')} query={query} />;
  return <EditAssignmentForm assignment={query.data} />;
}
