import {
  proposalFieldsSchema,
  proposalSchema,
  type Proposal,
  type ProposalFields,
} from '@finish-tally/core/schemas/proposal';
import { pick } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layouts/Card';
import { LockedScreen } from '../../../components/signing/LockedScreen';
import { isAwaitingSignature, isLocked } from '../../../components/signing/SignableDocument';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { Notice } from '../../../components/states/Notice';
import { useSession } from '../../../contexts/SessionContext';
import { useAppNavigation, useRouteParams } from '../../../hooks/useAppNavigation';
import { useNewId } from '../../../hooks/useNewId';
import { useProposal } from '../../../hooks/useProposal';
import { useEditForm, useSchemaForm } from '../../../hooks/useSchemaForm';
import { ProposalTotal } from './lineAmounts';
import { BLANK_LINE, LineItemFields } from './LineItemFields';
import { ProposalPartyFields } from './ProposalPartyFields';

const BLANK_FIELDS: ProposalFields = {
  projectId: '',
  clientId: null,
  lines: [BLANK_LINE],
  notes: null,
  validUntil: null,
};

function pickFields(proposal: Proposal): ProposalFields {
  return pick(proposal, proposalFieldsSchema.keyof().options);
}

function EditorFields({
  form,
  isSent,
}: {
  form: UseFormReturn<ProposalFields, unknown>;
  isSent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <ProposalPartyFields form={form} isSent={isSent} />
      <LineItemFields form={form} />
      <Card>
        <TextField
          control={control}
          name="notes"
          kind="multiline"
          label={t('proposals.notes')}
          hint={t('proposals.notesHint')}
        />
        <DateTimeField control={control} name="validUntil" mode="date" isClearable label={t('proposals.validUntil')} />
      </Card>
    </>
  );
}

function NewProposalForm({ defaultValues }: { defaultValues: ProposalFields }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = useAppNavigation();
  const id = useNewId();
  const form = useSchemaForm(proposalFieldsSchema, defaultValues);
  return (
    <FormScreen
      title={t('proposals.new')}
      form={form}
      summary={<ProposalTotal form={form} />}
      submitLabel={t('signing.saveDraft')}
      onSubmit={({ projectId, ...input }) =>
        api.post(`/projects/${projectId}/proposals`, proposalSchema, { ...input, id })
      }
      onSaved={() => navigation.replace('Proposal', { proposalId: id })}
    >
      <EditorFields form={form} isSent={false} />
    </FormScreen>
  );
}

/** With `sourceId`, the form starts as a duplicate of that proposal. */
export function NewProposalScreen(): ReactElement {
  const { t } = useTranslation();
  const sourceId = useRouteParams<'NewProposal'>()?.sourceId;
  const query = useProposal(sourceId);
  if (sourceId && !query.data) return <LoadingScreen title={t('proposals.new')} query={query} />;
  return (
    <NewProposalForm defaultValues={query.data ? { ...pickFields(query.data), validUntil: null } : BLANK_FIELDS} />
  );
}

function EditProposalForm({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useEditForm(proposalFieldsSchema, pickFields(proposal));
  return (
    <FormScreen
      title={t('proposals.edit')}
      form={form}
      summary={<ProposalTotal form={form} />}
      successMessage={t('common.saved')}
      onSubmit={(patch) => api.patch(`/proposals/${proposal.id}`, proposalSchema, patch)}
    >
      {isAwaitingSignature(proposal) && <Notice tone="info" message={t('signing.revisionNotice')} />}
      <EditorFields form={form} isSent={proposal.sentAt !== null} />
    </FormScreen>
  );
}

export function EditProposalScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProposal(useRouteParams<'EditProposal'>().proposalId);
  if (!query.data) return <LoadingScreen title={t('proposals.edit')} query={query} />;
  if (isLocked(query.data)) return <LockedScreen title={t('proposals.edit')} projectId={query.data.projectId} />;
  return <EditProposalForm proposal={query.data} />;
}
