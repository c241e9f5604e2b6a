import { formatMoney } from '@finish-tally/core/formatting';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/states/Notice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useProject } from '../../../hooks/useProject';

interface ContractNoticeProps {
  projectId: string;
  /** The saved proposal whose content the change order starts from. */
  proposalId?: string;
}

/** Warns that a signature would replace the project's contract. Renders nothing for a project without one. */
export function ContractNotice(params: ContractNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contractBaseCents = useProject(params.projectId).data?.contractBaseCents;
  if (!contractBaseCents) return null;

  return (
    <Notice
      tone="warning"
      message={t('proposals.replacesContract', { amount: formatMoney(contractBaseCents) })}
      actions={[
        { label: t('proposals.changeOrderInstead'), onPress: () => navigation.navigate('NewChangeOrder', params) },
      ]}
    />
  );
}
