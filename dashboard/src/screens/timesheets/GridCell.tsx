import { AppText, type AppTextProps } from '@finish-tally/frontend/src/components/basics/AppText';
import { useColors } from '@finish-tally/frontend/src/hooks/useColors';
import { useIsDesktop } from '@finish-tally/frontend/src/hooks/useIsDesktop';
import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDecimalHours } from '../../formatDecimalHours';

/** The width of a frozen column, and its distance from an edge of the grid. */
export interface FrozenPosition {
  width: number;
  left?: number;
  right?: number;
}

interface GridCellProps {
  /** Makes the cell the header of its row or column. */
  scope?: 'row' | 'col';
  frozenPosition?: FrozenPosition;
  children: ReactNode;
}

/** A narrow window has no room for frozen columns, so there the whole grid scrolls. */
export function GridCell({ scope, frozenPosition, children }: GridCellProps): ReactElement {
  const colors = useColors();
  const isFrozen = useIsDesktop() && frozenPosition !== undefined;
  const Cell = scope ? 'th' : 'td';
  const style: CSSProperties = {
    ...CELL_STYLE,
    ...frozenPosition,
    minWidth: frozenPosition?.width,
    ...(isFrozen && { position: 'sticky', zIndex: 1 }),
    backgroundColor: colors.surface,
    borderTop: scope === 'col' ? undefined : `1px solid ${colors.divider}`,
  };
  return (
    <Cell scope={scope} style={style}>
      {children}
    </Cell>
  );
}

export function CellText(props: AppTextProps): ReactElement {
  return (
    <View style={styles.text}>
      <AppText align="right" numberOfLines={1} {...props} />
    </View>
  );
}

export function EmptyCellText(): ReactElement {
  return <CellText color="mutedText">–</CellText>;
}

export function HoursText({ durationMs, ...props }: AppTextProps & { durationMs: number }): ReactElement {
  if (durationMs === 0) return <EmptyCellText />;
  return <CellText {...props}>{formatDecimalHours(durationMs)}</CellText>;
}

const CELL_STYLE: CSSProperties = { boxSizing: 'border-box', padding: 0, textAlign: 'left' };
const styles = StyleSheet.create({ text: { paddingHorizontal: 10, paddingVertical: 12 } });
