import { formatMoney } from '@finish-tally/core/formatting';
import { receiptPageSchema, type ReceiptPage } from '@finish-tally/core/schemas/receipt';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../../components/basics/Figure';
import { Screen } from '../../../components/layouts/Screen';
import { FilterChip } from '../../../components/lists/FilterChip';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { ProjectFilterChip } from '../../../components/lists/ProjectFilterChip';
import { ContentList } from '../../../components/lists/ResponsiveList';
import { SyncBadge } from '../../../components/states/SyncBadge';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useUserOptions } from '../../../hooks/useOptions';
import { usePendingItems } from '../../crew/receipts/list/usePendingItems';
import { useReceiptList } from '../../crew/receipts/list/useReceiptList';
import { RepayAllButton } from './RepayAllButton';
import { FILTER_VIEWS, useFeedFilter } from './useFeedFilter';

function FeedTotal({ page }: { page: ReceiptPage | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!page) return <Figure isLarge isOnHeader label={t('common.total')} value="—" />;

  const caption = compact([
    t('receipts.count', { count: page.totalCount }),
    page.blankCount > 0 && t('receipts.blankCount', { count: page.blankCount }),
  ]).join(' · ');
  return <Figure isLarge isOnHeader label={t('common.total')} value={formatMoney(page.totalCents)} caption={caption} />;
}

export function ReceiptFeedScreen(): ReactElement {
  const { t } = useTranslation();
  const userOptions = useUserOptions();
  const [filter, changeFilter] = useFeedFilter();
  const { userId, projectId, view } = filter;
  const savedQuery = usePagedQuery('/receipts', receiptPageSchema, { params: filter });
  const queryWithPending = usePendingItems(savedQuery, projectId);
  const page = savedQuery.data;
  const payee = view === 'owed' && !projectId && userOptions.find(({ value }) => value === userId);

  const header = (
    <ListToolbar>
      <FilterChip
        label={t('common.worker')}
        allLabel={t('common.everyone')}
        options={userOptions}
        value={userId}
        onChange={(value) => changeFilter({ userId: value })}
      />
      <ProjectFilterChip value={projectId} onChange={(value) => changeFilter({ projectId: value })} />
      <FilterChip
        label={t('common.status')}
        allLabel={t('receipts.anyStatus')}
        options={FILTER_VIEWS.map((value) => ({ value, label: t(`receiptFlags.${value}`) }))}
        value={view}
        onChange={(value) => changeFilter({ view: value })}
      />
      {payee && page && page.totalCount > 0 && (
        <RepayAllButton userId={payee.value} userName={payee.label} totalCents={page.totalCents} />
      )}
    </ListToolbar>
  );
  const { content, action } = useReceiptList({
    query: userId || view ? savedQuery : queryWithPending,
    header,
    projectId,
    isFiltered: Boolean(userId ?? projectId ?? view),
  });

  return (
    <Screen title={t('sections.receipts')} hero={<FeedTotal page={page} />} accessory={<SyncBadge />} action={action}>
      <ContentList {...content} />
    </Screen>
  );
}
