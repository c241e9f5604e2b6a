import { invoicePageSchema } from '@finish-tally/core/schemas/invoice';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../components/basics/Button';
import { useListContent } from '../../../components/lists/useListContent';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ProjectTab, ProjectTabOptions } from '../projects/projectTab';
import { PayApplicationNotice } from './PayApplicationNotice';
import { useProjectBilling } from './useBillingQueries';
import { useInvoiceListLayout } from './useInvoiceListLayout';

const TAB_NAME = 'invoices';

export function useInvoicesTab({ project: { id: projectId }, activeTab }: ProjectTabOptions): ProjectTab {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isBilledByApplications = useProjectBilling(projectId).data?.isBilledByApplications;

  const content = useListContent({
    ...useInvoiceListLayout('project'),
    query: usePagedQuery('/invoices', invoicePageSchema, { params: { projectId }, enabled: activeTab === TAB_NAME }),
    header: isBilledByApplications && <PayApplicationNotice projectId={projectId} />,
    emptyState: { icon: 'file-document-outline', title: t('invoices.emptyTitle'), message: t('invoices.emptyMessage') },
  });
  const newInvoice: Command = {
    label: t('invoices.newInvoice'),
    icon: 'plus',
    onPress: () => navigation.navigate('NewInvoice', { projectId }),
  };
  return {
    name: TAB_NAME,
    label: t('sections.invoices'),
    action: isBilledByApplications ? undefined : newInvoice,
    content,
  };
}
