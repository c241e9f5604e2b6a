import { dateSchema } from '@finish-tally/core/schemas/fields';
import { timeEntrySchema } from '@finish-tally/core/schemas/timeEntry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShiftFormScreen } from '../../../components/forms/shift/ShiftFormScreen';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { useSession } from '../../../contexts/SessionContext';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useNewId } from '../../../hooks/useNewId';
import { useUserOptions } from '../../../hooks/useOptions';

export function NewTimeEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const params = useRouteParams<'NewTimeEntry'>();
  const id = useNewId();
  return (
    <ShiftFormScreen
      title={t('timeLog.addHours')}
      initialValues={{
        userId: params?.userId,
        projectId: params?.projectId,
        date: dateSchema.safeParse(params?.date).data,
      }}
      userOptions={useUserOptions()}
      noteLabel={t('common.note')}
      hint={t('timeEntry.addHint')}
      successMessage={t('timeEntry.wasAdded')}
      onSubmit={({ userId, ...input }) => api.post(`/users/${userId}/time-entries`, timeEntrySchema, { id, ...input })}
    />
  );
}

export function EditTimeEntryScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const path = `/time-entries/${useRouteParams<'EditTimeEntry'>().timeEntryId}`;
  const query = useApiQuery(path, timeEntrySchema);
  const entry = query.data;
  if (!entry) return <LoadingScreen title={t('timeEntry.edit')} query={query} />;

  return (
    <ShiftFormScreen
      title={t('timeEntry.edit')}
      shift={entry}
      initialValues={entry}
      canStayOpen={entry.clockOut === null}
      noteLabel={t('common.note')}
      hint={t('timeEntry.editHint', { name: entry.userName })}
      successMessage={t('common.saved')}
      onSubmit={({ projectId, clockIn, clockOut, note }) =>
        api.patch(path, timeEntrySchema, { projectId, clockIn, clockOut: clockOut ?? undefined, note })
      }
    />
  );
}
