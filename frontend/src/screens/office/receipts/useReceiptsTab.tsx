import { receiptPageSchema } from '@finish-tally/core/schemas/receipt';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { usePendingItems } from '../../crew/receipts/list/usePendingItems';
import { useReceiptList } from '../../crew/receipts/list/useReceiptList';
import type { ProjectTab, ProjectTabOptions } from '../projects/projectTab';

const TAB_NAME = 'receipts';

export function useReceiptsTab({ project, activeTab }: ProjectTabOptions): ProjectTab {
  const { t } = useTranslation();
  const projectId = project.id;
  const savedQuery = usePagedQuery('/receipts', receiptPageSchema, {
    params: { projectId },
    enabled: activeTab === TAB_NAME,
  });
  const query = usePendingItems(savedQuery, projectId);
  return { name: TAB_NAME, label: t('sections.receipts'), ...useReceiptList({ query, projectId }) };
}
