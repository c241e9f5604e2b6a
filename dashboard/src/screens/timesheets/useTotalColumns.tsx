import type { LaborTotals } from '@finish-tally/core/pricing/laborTotals';
import { useLaborCostText } from '@finish-tally/frontend/src/hooks/useLaborCostText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CellText, EmptyCellText, HoursText, type FrozenPosition } from './GridCell';

const HOURS_COLUMN_WIDTH = 96;
const GROSS_COLUMN_WIDTH = 124;

interface TotalColumn {
  title: string;
  frozenPosition: FrozenPosition;
  renderCell: (totals: LaborTotals) => ReactElement;
}

/** The columns at the grid's right edge. Double time has one only when the period has any. */
export function useTotalColumns(periodTotals: LaborTotals): TotalColumn[] {
  const { t } = useTranslation();
  const getCostText = useLaborCostText();
  const hourTypes = (['regular', 'overtime', 'doubleTime'] as const).filter(
    (type) => type !== 'doubleTime' || periodTotals.doubleTimeMs > 0,
  );

  return [
    ...hourTypes.map((type, index): TotalColumn => {
      const right = GROSS_COLUMN_WIDTH + (hourTypes.length - 1 - index) * HOURS_COLUMN_WIDTH;
      const color = type === 'regular' ? 'text' : 'warning';
      return {
        title: t(`common.${type}`),
        frozenPosition: { right, width: HOURS_COLUMN_WIDTH },
        renderCell: (totals) => <HoursText variant="strong" color={color} durationMs={totals[`${type}Ms`]} />,
      };
    }),
    {
      title: t('payStatement.grossPay'),
      frozenPosition: { right: 0, width: GROSS_COLUMN_WIDTH },
      renderCell: (totals) =>
        totals.durationMs === 0 ? <EmptyCellText /> : <CellText variant="strong">{getCostText(totals)}</CellText>,
    },
  ];
}
