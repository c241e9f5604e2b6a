import { formatMoney } from '@finish-tally/core/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/states/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useProject } from '../../../hooks/useProject';
import { useProjectBilling } from '../invoices/useBillingQueries';

interface ContractNoticeProps {
  projectId: string;
  /** The saved proposal whose content the change order starts from. */
  proposalId?: string;
}

/** Says what a proposal can do to the project's contract. Renders nothing for a project without one. */
export function ContractNotice(params: ContractNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contractBaseCents = useProject(params.projectId).data?.contractBaseCents;
  const isBilledByApplications = useProjectBilling(params.projectId).data?.isBilledByApplications;
  if (!contractBaseCents) return null;

  const messageKey = isBilledByApplications ? 'errors.contract_has_pay_application' : 'proposals.replacesContract';
  return (
    <Notice
      tone="warning"
      message={t(messageKey, { amount: formatMoney(contractBaseCents) })}
      actions={[
        { label: t('proposals.changeOrderInstead'), onPress: () => navigation.navigate('NewChangeOrder', params) },
      ]}
    />
  );
}
