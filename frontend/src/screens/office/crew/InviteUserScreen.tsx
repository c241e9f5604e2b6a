import { userInputSchema, userSchema } from '@finish-tally/core/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layouts/Card';
import { useSession } from '../../../contexts/SessionContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNewId } from '../../../hooks/useNewId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { RoleField } from './RoleField';

export function InviteUserScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = useAppNavigation();
  const form = useSchemaForm(userInputSchema, {
    id: useNewId(),
    role: 'worker',
    name: '',
    email: '',
    hourlyRateCents: null,
  });
  const { control } = form;
  return (
    <FormScreen
      title={t('crew.invite')}
      form={form}
      submitLabel={t('crew.createInvite')}
      onSubmit={(input) => api.post('/users', userSchema, input)}
      onSaved={({ id }) => navigation.replace('User', { userId: id })}
    >
      <RoleField control={control} name="role" label={t('crew.role')} />
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('common.name')}
          onSubmitEditing={() => form.setFocus('email')}
        />
        <TextField control={control} name="email" kind="email" label={t('common.email')} hint={t('crew.emailHint')} />
        <NumberField
          control={control}
          name="hourlyRateCents"
          kind="money"
          label={t('crew.optionalRate')}
          hint={t('crew.optionalRateHint')}
        />
      </Card>
    </FormScreen>
  );
}
