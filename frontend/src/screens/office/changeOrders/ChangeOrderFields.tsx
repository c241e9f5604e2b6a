import type { ChangeOrderInput } from '@finish-tally/core/schemas/changeOrder';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Fieldset } from '../../../components/forms/Fieldset';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { useProject } from '../../../hooks/useProject';
import { ContractChangeCard } from './ContractChangeCard';

interface ChangeOrderFieldsProps {
  control: Control<ChangeOrderInput, unknown>;
  projectId: string;
}

export function ChangeOrderFields({ control, projectId }: ChangeOrderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const project = useProject(projectId).data;
  const amountCents = useWatch({ control, name: 'amountCents' });
  return (
    <>
      <Fieldset title={project?.name ?? t('common.project')} description={project?.clientName ?? undefined}>
        <TextField control={control} name="description" kind="multiline" label={t('changeOrders.description')} />
        <NumberField
          control={control}
          name="amountCents"
          kind="money"
          isLarge
          canBeNegative
          label={t('common.amount')}
          hint={t('changeOrders.amountHint')}
        />
      </Fieldset>
      {project && <ContractChangeCard contractBeforeCents={project.contractValueCents} amountCents={amountCents} />}
    </>
  );
}
