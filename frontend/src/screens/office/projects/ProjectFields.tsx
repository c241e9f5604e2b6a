import type { Project, ProjectInput } from '@finish-tally/core/schemas/project';
import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/basics/Button';
import { ClientField } from '../../../components/forms/ClientField';
import { Fieldset } from '../../../components/forms/Fieldset';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layouts/Card';

interface ProjectFieldsProps {
  control: Control<ProjectInput, unknown, ProjectInput>;
  /** The stored project, when editing. */
  project?: Project;
}

function AdvancedFields({ control }: ProjectFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Fieldset title={t('projectForm.budgetAndBilling')}>
        <NumberField control={control} name="budgetHours" kind="decimal" label={t('projectForm.budgetHours')} />
        <NumberField
          control={control}
          name="retainagePct"
          kind="percentage"
          blankValue={0}
          label={t('projectForm.retainage')}
          hint={t('projectForm.retainageHint')}
        />
        <NumberField
          control={control}
          name="markupPct"
          kind="percentage"
          blankValue={0}
          label={t('projectForm.markup')}
          hint={t('projectForm.markupHint')}
        />
      </Fieldset>
      <Fieldset title={t('projectForm.openingBalances')} description={t('projectForm.openingBalancesHint')}>
        <NumberField
          control={control}
          name="openingLaborCents"
          kind="money"
          blankValue={0}
          label={t('projectForm.openingLabor')}
        />
        <NumberField
          control={control}
          name="openingBilledCents"
          kind="money"
          blankValue={0}
          label={t('projectForm.openingBilled')}
        />
        <NumberField
          control={control}
          name="openingRetainageCents"
          kind="money"
          blankValue={0}
          label={t('projectForm.openingRetainage')}
        />
      </Fieldset>
    </>
  );
}

export function ProjectFields({ control, project }: ProjectFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(project !== undefined);
  const nameCard = (
    <Card>
      <TextField
        control={control}
        name="name"
        label={t('projectForm.name')}
        hint={project ? undefined : t('projectForm.nameHint')}
        autoFocus={!project}
      />
    </Card>
  );
  if (project?.isBuiltIn) return nameCard;

  return (
    <>
      {nameCard}
      <Fieldset title={t('projectForm.details')}>
        <ClientField control={control} name="clientId" label={t('common.client')} isClearable />
        <TextField control={control} name="address" kind="name" label={t('common.address')} />
        <NumberField
          control={control}
          name="contractBaseCents"
          kind="money"
          blankValue={0}
          label={t('projectForm.contract')}
          disabled={project?.isContractLocked}
          hint={t(project?.isContractLocked ? 'errors.contract_locked' : 'projectForm.contractHint')}
        />
      </Fieldset>
      {isExpanded ? (
        <AdvancedFields control={control} />
      ) : (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('projectForm.moreOptions')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
