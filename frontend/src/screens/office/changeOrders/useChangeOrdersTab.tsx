import { formatMoney } from '@finish-tally/core/formatting';
import { changeOrderPageSchema, type ChangeOrderSummary } from '@finish-tally/core/schemas/changeOrder';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../components/basics/Button';
import { ListRow } from '../../../components/lists/ListRow';
import { useListContent } from '../../../components/lists/useListContent';
import { StatusPill } from '../../../components/signing/StatusPill';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import type { ProjectTab, ProjectTabOptions } from '../projects/projectTab';

const TAB_NAME = 'changeOrders';

const getTitle = ({ number, description }: ChangeOrderSummary): string => `#${number} ${description.split('\n')[0]}`;
const getAmountText = ({ amountCents }: ChangeOrderSummary): string => formatMoney(amountCents);

export function useChangeOrdersTab({ project, activeTab }: ProjectTabOptions): ProjectTab {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const query = usePagedQuery(`/projects/${project.id}/change-orders`, changeOrderPageSchema, {
    enabled: activeTab === TAB_NAME,
  });

  const content = useListContent({
    query,
    renderItem: (changeOrder, onPress) => (
      <ListRow
        title={getTitle(changeOrder)}
        pills={<StatusPill status={changeOrder.status} />}
        value={getAmountText(changeOrder)}
        onPress={onPress}
      />
    ),
    columns: [
      { title: t('changeOrders.changeOrder'), flex: 3, isStrong: true, renderCell: getTitle },
      {
        title: t('common.date'),
        renderCell: ({ approvedAt, sentAt, createdAt }) => format.instantDate(approvedAt ?? sentAt ?? createdAt),
      },
      { title: t('common.status'), renderCell: ({ status }) => <StatusPill status={status} /> },
      { title: t('common.amount'), align: 'right', isStrong: true, renderCell: getAmountText },
    ],
    onPressItem: ({ id }) => navigation.navigate('ChangeOrder', { changeOrderId: id }),
    emptyState: {
      icon: 'file-replace-outline',
      title: t('changeOrders.emptyTitle'),
      message: t('changeOrders.emptyMessage'),
    },
  });
  const action: Command = {
    label: t('changeOrders.changeOrder'),
    icon: 'plus',
    onPress: () => navigation.navigate('NewChangeOrder', { projectId: project.id }),
  };
  return { name: TAB_NAME, label: t('changeOrders.tab'), action, content };
}
