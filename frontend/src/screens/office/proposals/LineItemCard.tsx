import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/basics/IconButton';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layouts/Card';
import { Row } from '../../../components/layouts/Stack';
import { LineAmount, type ProposalControl } from './lineAmounts';

interface LineItemCardProps {
  control: ProposalControl;
  index: number;
  lineCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function LineItemCard({ control, index, lineCount, onMove, onRemove }: LineItemCardProps): ReactElement {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <Card style={styles.card}>
      <TextField
        control={control}
        name={`lines.${index}.description`}
        kind="multiline"
        label={t('proposals.description')}
      />
      <Row wrap gap={8} align="flex-start" style={styles.figures}>
        <View style={styles.quantity}>
          <NumberField
            control={control}
            name={`lines.${index}.quantity`}
            kind="decimal"
            label={t('proposals.quantity')}
          />
        </View>
        <View style={styles.unitPrice}>
          <NumberField
            control={control}
            name={`lines.${index}.unitPriceCents`}
            kind="money"
            blankValue={0}
            canBeNegative
            label={t('proposals.unitPrice')}
          />
        </View>
        <Row gap={0} style={styles.actions}>
          <View style={styles.amount}>
            <LineAmount control={control} index={index} />
          </View>
          <IconButton
            icon="arrow-up"
            label={t('proposals.moveUp', { number })}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('proposals.moveDown', { number })}
            disabled={number === lineCount}
            onPress={() => onMove(index + 1)}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('proposals.removeLine', { number })}
            disabled={lineCount === 1}
            onPress={onRemove}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 12, paddingBottom: 4 },
  figures: { rowGap: 0 },
  quantity: { flexGrow: 1, flexBasis: 96 },
  unitPrice: { flexGrow: 4, flexBasis: 148 },
  actions: { flexGrow: 1, flexBasis: 252, marginVertical: 8 },
  amount: { flex: 1, paddingLeft: 4 },
});
