import { isRowInRange, sumColumn } from '@finish-tally/core/billing/payApplicationFigures';
import { formatMoney } from '@finish-tally/core/formatting';
import { calculatePercentage } from '@finish-tally/core/money';
import type { ContinuationRow } from '@finish-tally/core/schemas/payApplication';
import { AppText } from '@finish-tally/frontend/src/components/basics/AppText';
import { Card } from '@finish-tally/frontend/src/components/layouts/Card';
import { FONT_FAMILIES } from '@finish-tally/frontend/src/constants/fonts';
import { createThemedStyles } from '@finish-tally/frontend/src/hooks/useColors';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { formatPercentage, SHEET_COLUMNS, type SheetField } from './sheetColumns';

const CHARACTER_WIDTH = 7.8;
const MIN_AMOUNT_WIDTH = 96;
/** The description, the percentage and the gaps. */
const MIN_WIDTH_WITHOUT_AMOUNTS = 276;
/** Equals an input's padding and border, so that text and typed figures line up. */
const CELL_PADDING = 9;

/** Formats the cell of one row, or the total of several. */
function formatCell(rows: ContinuationRow[], field: SheetField): string {
  if (field !== 'completedPct') return formatMoney(sumColumn(rows, field));
  return formatPercentage(
    calculatePercentage(sumColumn(rows, 'completedCents'), sumColumn(rows, 'scheduledValueCents')),
  );
}

/** Leaves each amount column room for the longest scheduled value. A narrower window scrolls sideways. */
function getMinTableWidth(rows: ContinuationRow[]): number {
  const amountWidth = Math.max(
    MIN_AMOUNT_WIDTH,
    formatCell(rows, 'scheduledValueCents').length * CHARACTER_WIDTH + 2 * CELL_PADDING,
  );
  return MIN_WIDTH_WITHOUT_AMOUNTS + (SHEET_COLUMNS.length - 1) * amountWidth;
}

interface SheetRowProps {
  heading: ReactNode;
  isHeader?: boolean;
  renderCell: (column: (typeof SHEET_COLUMNS)[number]) => ReactNode;
}

function SheetRow({ heading, isHeader, renderCell }: SheetRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, !isHeader && styles.divided]}>
      <View role={isHeader ? 'columnheader' : 'rowheader'} style={styles.heading}>
        {heading}
      </View>
      {SHEET_COLUMNS.map((column) => (
        <View
          key={column.field}
          role={isHeader ? 'columnheader' : 'cell'}
          style={[styles.cell, column.field === 'completedPct' && styles.percentageCell]}
        >
          {renderCell(column)}
        </View>
      ))}
    </View>
  );
}

interface ContinuationSheetProps {
  rows: ContinuationRow[];
  /** Returns the input that replaces a cell's text, or null. */
  renderInput?: (row: ContinuationRow, rowIndex: number, field: SheetField) => ReactElement | null;
}

export function ContinuationSheet({ rows, renderInput }: ContinuationSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderRowHeading(row: ContinuationRow): ReactElement {
    const { changeOrderNumber: number, description } = row;
    return (
      <>
        <AppText style={styles.strongText}>
          {number === null ? description : t('payApplications.changeOrderRow', { number, description })}
        </AppText>
        {!isRowInRange(row) && (
          <AppText role="alert" variant="caption" color="error">
            {t('payApplications.rowOutOfRange', { amount: formatMoney(row.scheduledValueCents) })}
          </AppText>
        )}
      </>
    );
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={[styles.scrollContent, { minWidth: getMinTableWidth(rows) }]}
      >
        <View role="table" aria-label={t('payApplications.continuationSheet')} style={styles.table}>
          <SheetRow
            isHeader
            heading={
              <AppText variant="label" color="mutedText">
                {t('payApplications.columns.description')}
              </AppText>
            }
            renderCell={({ field, letter }) => (
              <AppText
                variant="label"
                color="mutedText"
                align="right"
                style={styles.headerText}
              >{`${letter}\n${t(`payApplications.columns.${field}`)}`}</AppText>
            )}
          />
          {rows.map((row, rowIndex) => (
            <SheetRow
              key={row.rowId}
              heading={renderRowHeading(row)}
              renderCell={({ field }) =>
                renderInput?.(row, rowIndex, field) ?? <AppText style={styles.text}>{formatCell([row], field)}</AppText>
              }
            />
          ))}
          <SheetRow
            heading={<AppText style={styles.strongText}>{t('common.total')}</AppText>}
            renderCell={({ field }) => <AppText style={styles.strongText}>{formatCell(rows, field)}</AppText>}
          />
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: 4 },
  scrollContent: { width: '100%' },
  table: { flex: 1 },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 4, paddingVertical: 4 },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  heading: { flexGrow: 0.2, flexBasis: 148 },
  cell: { flex: 1, alignItems: 'flex-end' },
  percentageCell: { flexGrow: 0, flexBasis: 76 },
  text: { paddingRight: CELL_PADDING, fontSize: 14, lineHeight: 20 },
  headerText: { paddingRight: CELL_PADDING },
  strongText: { paddingRight: CELL_PADDING, fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 20 },
}));
