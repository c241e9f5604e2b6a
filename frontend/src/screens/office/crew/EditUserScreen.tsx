import { userPatchSchema, userSchema, type User } from '@finish-tally/core/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fieldset } from '../../../components/forms/Fieldset';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layouts/Card';
import { ResponsiveColumns } from '../../../components/layouts/ResponsiveColumns';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { useSession } from '../../../contexts/SessionContext';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useEditForm } from '../../../hooks/useSchemaForm';
import { RoleField } from './RoleField';
import { useUser } from './useUser';

function EditUserForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { id, role, name, email, hasPassword, payrollFirstName, payrollLastName, payrollId } = user;
  // Office users who made themselves workers could not undo it.
  const canChangeRole = role !== 'owner' && id !== session.user.id;
  const form = useEditForm(userPatchSchema, {
    name,
    payrollFirstName,
    payrollLastName,
    payrollId,
    role: canChangeRole ? role : undefined,
    email: hasPassword ? undefined : email,
  });
  const { control } = form;

  return (
    <FormScreen
      title={t('crew.edit')}
      form={form}
      successMessage={t('common.saved')}
      onSubmit={(patch) => session.api.patch(`/users/${id}`, userSchema, patch)}
    >
      <Card>
        <TextField control={control} name="name" kind="name" label={t('common.name')} />
        {!hasPassword && (
          <TextField control={control} name="email" kind="email" label={t('common.email')} hint={t('crew.emailHint')} />
        )}
      </Card>
      {canChangeRole && <RoleField control={control} name="role" label={t('crew.role')} />}
      <Fieldset title={t('crew.payrollTitle')} description={t('crew.payrollHint')}>
        <ResponsiveColumns minColumnWidth={200}>
          <TextField control={control} name="payrollFirstName" kind="name" label={t('crew.payrollFirstName')} />
          <TextField control={control} name="payrollLastName" kind="name" label={t('crew.payrollLastName')} />
        </ResponsiveColumns>
        <TextField control={control} name="payrollId" kind="code" label={t('crew.payrollId')} />
      </Fieldset>
    </FormScreen>
  );
}

export function EditUserScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useUser(useRouteParams<'EditUser'>().userId);
  return query.data ? <EditUserForm user={query.data} /> : <LoadingScreen title={t('crew.edit')} query={query} />;
}
