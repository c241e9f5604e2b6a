import { formatMoney } from '@finish-tally/core/formatting';
import { receiptPageSchema } from '@finish-tally/core/schemas/receipt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../../../components/basics/Figure';
import { Screen } from '../../../../components/layouts/Screen';
import { ContentList } from '../../../../components/lists/ResponsiveList';
import { SyncBadge } from '../../../../components/states/SyncBadge';
import { useApiQuery, usePagedQuery } from '../../../../hooks/useApiQuery';
import { usePendingItems } from './usePendingItems';
import { useReceiptList } from './useReceiptList';

export function MyReceiptsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePendingItems(usePagedQuery('/receipts', receiptPageSchema));
  const owed = useApiQuery('/receipts', receiptPageSchema, { params: { view: 'owed', limit: 1 } }).data;

  const hero = owed && owed.totalCents > 0 && (
    <Figure
      isLarge
      isOnHeader
      label={t('receipts.owedToYou')}
      value={formatMoney(owed.totalCents)}
      caption={t('receipts.paidYourself', { count: owed.totalCount })}
    />
  );
  const { content, action } = useReceiptList({ query });
  return (
    <Screen title={t('sections.receipts')} hero={hero} accessory={<SyncBadge />} action={action}>
      <ContentList {...content} />
    </Screen>
  );
}
