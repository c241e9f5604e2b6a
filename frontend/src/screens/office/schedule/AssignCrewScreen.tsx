import { assignmentBatchSchema, assignmentPageSchema } from '@finish-tally/core/schemas/assignment';
import { dateSchema } from '@finish-tally/core/schemas/fields';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useSession } from '../../../contexts/SessionContext';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useTime';
import { DatesField, UsersField } from './BatchFields';
import { DoubleBookingNotice } from './DoubleBookingNotice';
import { JobFields } from './JobFields';

const DEFAULT_START_TIME = '07:00';

export function AssignCrewScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const params = useRouteParams<'AssignCrew'>();
  const today = useToday();
  const form = useSchemaForm(assignmentBatchSchema, {
    userIds: compact([params?.userId]),
    dates: [dateSchema.catch(today).parse(params?.date)],
    startTime: DEFAULT_START_TIME,
  });
  const [userIds, dates] = useWatch({ control: form.control, name: ['userIds', 'dates'] });

  return (
    <FormScreen
      title={t('schedule.assignCrew')}
      form={form}
      summary={<DoubleBookingNotice userIds={userIds} dates={dates} />}
      submitLabel={t('schedule.saveAndNotify')}
      successMessage={t('schedule.wasSaved')}
      onSubmit={(batch) => api.post('/assignments/batch', assignmentPageSchema, batch)}
    >
      <UsersField control={form.control} />
      <DatesField control={form.control} />
      <FormProvider {...form}>
        <JobFields />
      </FormProvider>
    </FormScreen>
  );
}
