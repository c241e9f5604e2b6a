import { projectSchema } from '@finish-tally/core/schemas/project';
import type { ProposalFields } from '@finish-tally/core/schemas/proposal';
import { useEffect, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClientField } from '../../../components/forms/ClientField';
import { SelectField } from '../../../components/forms/SelectField';
import { Card } from '../../../components/layouts/Card';
import { ResponsiveColumns } from '../../../components/layouts/ResponsiveColumns';
import { useSession } from '../../../contexts/SessionContext';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { convertProjectToOption, useAllProjects } from '../../../hooks/useOptions';
import { ContractNotice } from './ContractNotice';

interface ProposalPartyFieldsProps {
  form: UseFormReturn<ProposalFields, unknown>;
  /** A sent proposal stays on its project. */
  isSent: boolean;
}

export function ProposalPartyFields({ form, isSent }: ProposalPartyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { control, getValues, setValue } = form;
  const projectId = useWatch({ control, name: 'projectId' });
  const projects = useAllProjects().data?.items ?? [];
  const project = useApiQuery(`/projects/${projectId}`, projectSchema, { enabled: projectId !== '' }).data;
  const projectClientId = project?.clientId;

  // The project's client fills a blank field, and is removed again when the project changes.
  useEffect(() => {
    if (!projectClientId || getValues('clientId')) return;
    setValue('clientId', projectClientId);
    return () => {
      if (getValues('clientId') === projectClientId) setValue('clientId', null);
    };
  }, [projectClientId, getValues, setValue]);

  return (
    <Card>
      <ResponsiveColumns minColumnWidth={240}>
        <ClientField control={control} name="clientId" label={t('common.client')} isClearable />
        <SelectField
          control={control}
          name="projectId"
          label={t('common.project')}
          hint={projectId === '' ? t('proposals.projectHint') : undefined}
          disabled={isSent}
          options={projects.filter(({ isBuiltIn }) => !isBuiltIn).map(convertProjectToOption)}
          createOption={(name) =>
            api.post('/projects', projectSchema, { name, clientId: getValues('clientId') }).then(convertProjectToOption)
          }
        />
      </ResponsiveColumns>
      {projectId !== '' && !isSent && <ContractNotice projectId={projectId} />}
    </Card>
  );
}
