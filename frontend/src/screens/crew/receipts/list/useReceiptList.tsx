import { formatMoney } from '@finish-tally/core/formatting';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/basics/AppText';
import type { Command } from '../../../../components/basics/Button';
import { Column, Row } from '../../../../components/layouts/Stack';
import { ListRow } from '../../../../components/lists/ListRow';
import type { TableColumn } from '../../../../components/lists/Table';
import { useListContent, type ListContent, type ListOptions } from '../../../../components/lists/useListContent';
import { useSession } from '../../../../contexts/SessionContext';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useTime';
import { ReceiptFlags } from './ReceiptFlags';
import type { ReceiptItem } from './receiptItem';
import { ReceiptThumbnail } from './ReceiptThumbnail';

interface ReceiptListOptions extends Pick<ListOptions<ReceiptItem>, 'query' | 'header' | 'isFiltered'> {
  /** The one project that the list shows. A new receipt is filed to it. */
  projectId?: string;
}

function formatAmount({ amountCents }: ReceiptItem): string {
  return amountCents === null ? '—' : formatMoney(amountCents);
}

/** The rows and the "Add receipt" action that the worker's list, the office's feed and the project's tab share. */
export function useReceiptList({ projectId, ...options }: ReceiptListOptions): {
  content: ListContent;
  action: Command;
} {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { isOffice } = useSession();
  const currentYear = useToday().slice(0, 4);

  const getTitle = ({ vendor }: ReceiptItem): string => vendor ?? t('receipts.receipt');
  const formatPurchaseDate = ({ purchaseDate }: ReceiptItem): string =>
    format.date(purchaseDate, purchaseDate.startsWith(currentYear) ? 'monthDay' : 'withYear');

  const columns = compact<TableColumn<ReceiptItem> | false>([
    {
      title: t('receipts.store'),
      flex: 2.4,
      renderCell: (item) => (
        <Row style={styles.storeCell}>
          <ReceiptThumbnail item={item} />
          <Column fill>
            <AppText variant="strong">{getTitle(item)}</AppText>
          </Column>
        </Row>
      ),
    },
    { title: t('common.date'), renderCell: formatPurchaseDate },
    isOffice && { title: t('common.worker'), flex: 1.2, renderCell: (item) => item.userName },
    !projectId && { title: t('common.project'), flex: 1.8, renderCell: (item) => item.projectName },
    {
      title: t('common.status'),
      flex: 1.5,
      renderCell: (item) => (
        <Row wrap gap={4}>
          <ReceiptFlags item={item} />
        </Row>
      ),
    },
    { title: t('common.amount'), flex: 1.1, align: 'right', isStrong: true, renderCell: formatAmount },
  ]);

  const content = useListContent({
    ...options,
    columns,
    renderItem: (item, onPress) => (
      <ListRow
        leading={<ReceiptThumbnail item={item} />}
        title={getTitle(item)}
        subtitle={compact([isOffice && item.userName, !projectId && item.projectName]).join(' · ')}
        pills={<ReceiptFlags item={item} />}
        value={formatAmount(item)}
        valueCaption={formatPurchaseDate(item)}
        onPress={onPress}
      />
    ),
    onPressItem: ({ id, pendingState }) =>
      navigation.navigate(pendingState ? 'FinishReceipt' : 'Receipt', { receiptId: id }),
    emptyState: { icon: 'receipt-text-outline', title: t('receipts.emptyTitle'), message: t('receipts.emptyMessage') },
  });
  const openCapture = (): void => navigation.navigate('NewReceipt', projectId ? { projectId } : undefined);
  return { content, action: { label: t('receipts.add'), icon: 'camera-plus-outline', onPress: openCapture } };
}

const styles = StyleSheet.create({ storeCell: { alignSelf: 'stretch' } });
