import { changeOrderInputSchema, changeOrderSchema, type ChangeOrder } from '@finish-tally/core/schemas/changeOrder';
import type { Proposal } from '@finish-tally/core/schemas/proposal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/forms/FormScreen';
import { LockedScreen } from '../../../components/signing/LockedScreen';
import { isAwaitingSignature } from '../../../components/signing/SignableDocument';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { Notice } from '../../../components/states/Notice';
import { useSession } from '../../../contexts/SessionContext';
import { useAppNavigation, useRouteParams } from '../../../hooks/useAppNavigation';
import { useNewId } from '../../../hooks/useNewId';
import { useProposal } from '../../../hooks/useProposal';
import { useEditForm, useSchemaForm } from '../../../hooks/useSchemaForm';
import { ChangeOrderFields } from './ChangeOrderFields';
import { useChangeOrder } from './useChangeOrder';

function NewChangeOrderForm({ projectId, proposal }: { projectId: string; proposal?: Proposal }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const navigation = useAppNavigation();
  const form = useSchemaForm(changeOrderInputSchema, {
    id: useNewId(),
    description: proposal?.lines.map((line) => line.description).join('\n') ?? '',
    amountCents: proposal?.totalCents,
  });
  return (
    <FormScreen
      title={t('changeOrders.new')}
      form={form}
      submitLabel={t('signing.saveDraft')}
      onSubmit={(input) => api.post(`/projects/${projectId}/change-orders`, changeOrderSchema, input)}
      onSaved={({ id }) => navigation.replace('ChangeOrder', { changeOrderId: id })}
    >
      <ChangeOrderFields control={form.control} projectId={projectId} />
    </FormScreen>
  );
}

/** With `proposalId`, the form starts from that proposal's lines and total. */
export function NewChangeOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { projectId, proposalId } = useRouteParams<'NewChangeOrder'>();
  const query = useProposal(proposalId);
  if (proposalId && !query.data) return <LoadingScreen title={t('changeOrders.new')} query={query} />;
  return <NewChangeOrderForm projectId={projectId} proposal={query.data} />;
}

function EditChangeOrderForm({ changeOrder }: { changeOrder: ChangeOrder }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { id, projectId, description, amountCents } = changeOrder;
  const form = useEditForm(changeOrderInputSchema, { description, amountCents });
  return (
    <FormScreen
      title={t('changeOrders.edit')}
      form={form}
      successMessage={t('common.saved')}
      onSubmit={(patch) => api.patch(`/change-orders/${id}`, changeOrderSchema, patch)}
    >
      {isAwaitingSignature(changeOrder) && <Notice tone="info" message={t('signing.revisionNotice')} />}
      <ChangeOrderFields control={form.control} projectId={projectId} />
    </FormScreen>
  );
}

export function EditChangeOrderScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useChangeOrder(useRouteParams<'EditChangeOrder'>().changeOrderId);
  if (!query.data) return <LoadingScreen title={t('changeOrders.edit')} query={query} />;
  if (query.data.locked) return <LockedScreen title={t('changeOrders.edit')} projectId={query.data.projectId} />;
  return <EditChangeOrderForm changeOrder={query.data} />;
}
