import {
  SUMMARY_LINES,
  sumColumn,
  type AmountColumn,
  type SummaryField,
} from '@finish-tally/core/billing/payApplicationFigures';
import { formatNumber } from '@finish-tally/core/formatting';
import { calculatePercentage } from '@finish-tally/core/money';
import type { ContinuationRow, PayApplication } from '@finish-tally/core/schemas/payApplication';
import { partition } from 'es-toolkit';
import type { DataCell, DataTable } from '../dataTable';

export const AIA_DISCLAIMER =
  'This is an AIA-style pay application. It is not an AIA document, and the American Institute of Architects has not endorsed it.';

interface SummaryLine {
  lineNumber: string;
  label: string;
  amountCents: number;
}

export function listSummaryLines(application: PayApplication): SummaryLine[] {
  const labels: Record<SummaryField, string> = {
    contractBaseCents: 'Original contract',
    changeOrdersCents: 'Approved change orders, net',
    contractValueCents: 'Current contract (1 + 2)',
    completedCents: 'Work done and materials stored (column G)',
    workRetainageCents: `Retainage on work, ${formatNumber(application.workRetainagePct)}%`,
    storedRetainageCents: `Retainage on stored materials, ${formatNumber(application.storedRetainagePct)}%`,
    retainageCents: 'Retainage held (5a + 5b)',
    earnedLessRetainageCents: 'Earned after retainage (4 - 5)',
    previousCertificatesCents: 'Requested before',
    currentPaymentDueCents: 'Payment due now (6 - 7)',
    balanceToFinishCents: 'Left to finish, with retainage (3 - 6)',
  };
  return SUMMARY_LINES.map(({ lineNumber, field }) => ({
    lineNumber,
    label: labels[field],
    amountCents: application[field],
  }));
}

export function buildChangeOrderTable({ rows }: PayApplication): DataTable {
  function buildRow(label: string, changeOrders: ContinuationRow[]): DataCell[] {
    const [additions, deductions] = partition(changeOrders, (row) => row.scheduledValueCents > 0);
    return [label, ...[additions, deductions, changeOrders].map((group) => sumColumn(group, 'scheduledValueCents'))];
  }

  const changeOrderRows = rows.filter((row) => row.changeOrderNumber !== null);
  const [newRows, earlierRows] = partition(changeOrderRows, (row) => row.isNew);
  return {
    columns: [
      { header: 'Change orders', type: 'text' },
      { header: 'Added', type: 'money' },
      { header: 'Deducted', type: 'money' },
      { header: 'Net', type: 'money' },
    ],
    rows: [buildRow('On earlier applications', earlierRows), buildRow('New on this application', newRows)],
    totals: buildRow('Total', changeOrderRows),
  };
}

/** Columns C to I, for one row or for the total of several. */
function buildAmountCells(rows: ContinuationRow[]): DataCell[] {
  const sum = (column: AmountColumn): number => sumColumn(rows, column);
  return [
    sum('scheduledValueCents'),
    sum('previousWorkCents'),
    sum('currentWorkCents'),
    sum('storedMaterialsCents'),
    sum('completedCents'),
    calculatePercentage(sum('completedCents'), sum('scheduledValueCents')),
    sum('balanceCents'),
    sum('retainageCents'),
  ];
}

export function buildContinuationTable({ rows }: PayApplication): DataTable {
  return {
    columns: [
      { header: 'A\nItem', type: 'text' },
      { header: 'B\nWork', type: 'text' },
      { header: 'C\nScheduled value', type: 'money' },
      { header: 'D\nEarlier work', type: 'money' },
      { header: 'E\nThis period', type: 'money' },
      { header: 'F\nStored now', type: 'money' },
      { header: 'G\nTo date (D+E+F)', type: 'money' },
      { header: '%\n(G ÷ C)', type: 'percentage' },
      { header: 'H\nLeft (C - G)', type: 'money' },
      { header: 'I\nRetainage', type: 'money' },
    ],
    rows: rows.map((row, index) => [
      row.changeOrderNumber === null ? String(index + 1) : `CO ${row.changeOrderNumber}`,
      row.description,
      ...buildAmountCells([row]),
    ]),
    totals: [null, 'Total', ...buildAmountCells(rows)],
  };
}
