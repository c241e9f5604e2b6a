import { clientSchema, type Client } from '@finish-tally/core/schemas/client';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSession } from '../../contexts/SessionContext';
import { useClients, type Option } from '../../hooks/useOptions';
import { SelectField, type SelectFieldProps } from './SelectField';

function toOption({ id, name, email }: Client): Option {
  return { value: id, label: name, description: email };
}

/** Chooses a client, or creates one from a typed name. */
export function ClientField<Values extends FieldValues, Output>(
  props: Omit<SelectFieldProps<Values, Output>, 'options' | 'createOption'>,
): ReactElement {
  const { api } = useSession();
  const clients = useClients().data?.items ?? [];
  return (
    <SelectField
      {...props}
      options={clients.map(toOption)}
      createOption={(name) => api.post('/clients', clientSchema, { name }).then(toOption)}
    />
  );
}
