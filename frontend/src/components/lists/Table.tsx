import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText, type TextVariant } from '../basics/AppText';
import { Touchable } from '../basics/Touchable';

export interface TableColumn<Item> {
  title: string;
  /** The column's share of the width. Defaults to 1. */
  flex?: number;
  /** Figures align right. */
  align?: 'left' | 'right';
  isStrong?: boolean;
  renderCell: (item: Item) => ReactNode;
}

interface TableCellProps extends Pick<TableColumn<never>, 'flex' | 'align'> {
  variant: TextVariant;
  children: ReactNode;
}

function TableCell({ flex = 1, align, variant, children }: TableCellProps): ReactElement {
  return (
    <View style={{ flex, alignItems: align === 'right' ? 'flex-end' : 'flex-start' }}>
      {typeof children === 'string' ? (
        <AppText variant={variant} color={variant === 'label' ? 'mutedText' : 'text'} align={align} style={styles.text}>
          {children}
        </AppText>
      ) : (
        children
      )}
    </View>
  );
}

export function TableHeader<Item>({ columns }: { columns: TableColumn<Item>[] }): ReactElement {
  return (
    <>
      <View style={[styles.row, styles.header]}>
        {columns.map(({ title, flex, align }) => (
          <TableCell key={title} flex={flex} align={align} variant="label">
            {title}
          </TableCell>
        ))}
      </View>
      <Divider bold horizontalInset />
    </>
  );
}

interface TableRowProps<Item> {
  columns: TableColumn<Item>[];
  item: Item;
  onPress?: () => void;
}

export function TableRow<Item>({ columns, item, onPress }: TableRowProps<Item>): ReactElement {
  const cells = columns.map(({ title, flex, align, isStrong, renderCell }) => (
    <TableCell key={title} flex={flex} align={align} variant={isStrong ? 'strong' : 'body'}>
      {renderCell(item)}
    </TableCell>
  ));
  if (!onPress) return <View style={styles.row}>{cells}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {cells}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 20,
    paddingVertical: 10,
  },
  header: { minHeight: 44 },
  text: { maxWidth: '100%' },
});
