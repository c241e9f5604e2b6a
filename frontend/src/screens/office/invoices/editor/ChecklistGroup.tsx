import { formatMoney } from '@finish-tally/core/formatting';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/basics/AppText';
import { Button } from '../../../../components/basics/Button';
import { RowCard } from '../../../../components/layouts/Card';
import { OptionRow } from '../../../../components/lists/OptionRow';
import type { WorkSelection } from './useWorkSelection';

/** A list inside a form cannot be virtualized, so its rows are revealed in batches. */
const BATCH_SIZE = 30;

export interface ChecklistItem {
  id: string;
  label: string;
  description: string;
  value: string;
}

interface ChecklistGroupProps {
  title: string;
  items: ChecklistItem[];
  /** The price of the selected items. Null while one of them has no bill rate. */
  amountCents: number | null;
  work: WorkSelection;
}

export function ChecklistGroup({
  title,
  items,
  amountCents,
  work: { selectedIds, setSelected },
}: ChecklistGroupProps): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(0);
  const itemIds = items.map(({ id }) => id);
  const selectedCount = itemIds.filter((id) => selectedIds.has(id)).length;

  return (
    <RowCard>
      <OptionRow
        role="checkbox"
        label={title}
        description={t('invoiceForm.selectedCount', { selectedCount, itemCount: items.length })}
        isSelected={selectedCount > 0}
        trailing={
          <AppText variant="strong">{amountCents === null ? t('common.rateNeeded') : formatMoney(amountCents)}</AppText>
        }
        onPress={() => setSelected(itemIds, selectedCount === 0)}
      />
      {items.slice(0, visibleCount).map(({ id, label, description, value }) => (
        <View key={id} style={styles.item}>
          <OptionRow
            role="checkbox"
            label={label}
            description={description}
            isSelected={selectedIds.has(id)}
            trailing={<AppText color="mutedText">{value}</AppText>}
            onPress={() => setSelected([id], !selectedIds.has(id))}
          />
        </View>
      ))}
      {visibleCount < items.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t(visibleCount === 0 ? 'invoiceForm.chooseItems' : 'invoiceForm.showMore')}
          onPress={() => setVisibleCount(visibleCount + BATCH_SIZE)}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  item: { paddingLeft: 24 },
});
