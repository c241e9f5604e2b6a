import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../components/basics/Button';
import { DocumentScreen } from '../../../components/signing/DocumentScreen';
import { isLocked } from '../../../components/signing/SignableDocument';
import { LoadingScreen } from '../../../components/states/LoadingScreen';
import { Notice } from '../../../components/states/Notice';
import { useSession } from '../../../contexts/SessionContext';
import { useAppNavigation, useRouteParams } from '../../../hooks/useAppNavigation';
import { useProposal } from '../../../hooks/useProposal';
import { ContractNotice } from './ContractNotice';
import { ProposalContent } from './ProposalContent';

export function ProposalScreen(): ReactElement {
  const { t } = useTranslation();
  const { isReadOnly } = useSession();
  const navigation = useAppNavigation();
  const { proposalId } = useRouteParams<'Proposal'>();
  const query = useProposal(proposalId);
  const proposal = query.data;
  if (!proposal) return <LoadingScreen title={t('proposals.proposal')} query={query} />;

  const duplicateItem: Command = {
    label: t('proposals.duplicate'),
    icon: 'content-copy',
    disabled: isReadOnly,
    onPress: () => navigation.navigate('NewProposal', { sourceId: proposalId }),
  };
  const notice = proposal.hasPayApplication ? (
    <Notice tone="warning" message={t('errors.contract_has_pay_application')} />
  ) : (
    <ContractNotice projectId={proposal.projectId} proposalId={proposalId} />
  );
  return (
    <DocumentScreen
      document={{ ...proposal, kind: 'proposal', path: `/proposals/${proposalId}` }}
      query={query}
      onEdit={() => navigation.navigate('EditProposal', { proposalId })}
      extraMenuItems={[duplicateItem]}
      notice={!isLocked(proposal) && notice}
    >
      <ProposalContent proposal={proposal} />
    </DocumentScreen>
  );
}
