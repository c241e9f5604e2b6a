import { clientInputSchema, clientSchema, type ClientInput } from '@finish-tally/core/schemas/client';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layouts/Card';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { useSession } from '../../../contexts/SessionContext';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useRouteParams } from '../../../hooks/useAppNavigation';
import { useNewId } from '../../../hooks/useNewId';
import { useEditForm, useSchemaForm } from '../../../hooks/useSchemaForm';

function ClientFields({ control }: { control: Control<ClientInput, unknown> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <TextField control={control} name="name" kind="name" label={t('common.name')} />
      <TextField control={control} name="email" kind="email" label={t('common.email')} />
      <TextField control={control} name="phone" kind="phone" label={t('common.phone')} />
      <TextField
        control={control}
        name="address"
        kind="name"
        label={t('common.address')}
        hint={t('clients.optionalHint')}
      />
    </Card>
  );
}

export function NewClientScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useSchemaForm(clientInputSchema, { id: useNewId(), name: '', email: '', phone: '', address: '' });
  return (
    <FormScreen
      title={t('clients.new')}
      form={form}
      successMessage={t('clients.wasCreated')}
      onSubmit={(input) => api.post('/clients', clientSchema, input)}
    >
      <ClientFields control={form.control} />
    </FormScreen>
  );
}

function EditClientForm({ client }: { client: ClientInput }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useEditForm(clientInputSchema, client);
  return (
    <FormScreen
      title={t('clients.edit')}
      form={form}
      successMessage={t('common.saved')}
      onSubmit={(patch) => api.patch(`/clients/${client.id}`, clientSchema, patch)}
    >
      <ClientFields control={form.control} />
    </FormScreen>
  );
}

export function EditClientScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(`/clients/${useRouteParams<'EditClient'>().clientId}`, clientSchema);
  if (!query.data) return <LoadingScreen title={t('clients.edit')} query={query} />;
  return <EditClientForm client={query.data} />;
}
