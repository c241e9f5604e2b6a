import { sumBy } from 'es-toolkit/math';
import { applyPercentage, calculatePercentage } from '../money';
import type {
  BasisRow,
  ContinuationRow,
  PayApplicationBasis,
  PayApplicationFigures,
  RetainageRates,
  RowProgress,
} from '../schemas/payApplication';
import { isBetweenZeroAnd, type InvoiceAmounts } from './invoiceAmounts';

export type AmountColumn = Extract<keyof ContinuationRow, `${string}Cents`>;

export function sumColumn(rows: ContinuationRow[], column: AmountColumn): number {
  return sumBy(rows, (row) => row[column]);
}

function calculateRow(row: BasisRow, progress: Partial<RowProgress>, rates: RetainageRates): ContinuationRow {
  const { currentWorkCents = 0, storedMaterialsCents = row.previousStoredCents } = progress;
  const workCents = row.previousWorkCents + currentWorkCents;
  const completedCents = workCents + storedMaterialsCents;
  const workRetainageCents = applyPercentage(workCents, rates.workRetainagePct);
  const storedRetainageCents = applyPercentage(storedMaterialsCents, rates.storedRetainagePct);
  return {
    ...row,
    currentWorkCents,
    storedMaterialsCents,
    completedCents,
    completedPct: calculatePercentage(completedCents, row.scheduledValueCents),
    balanceCents: row.scheduledValueCents - completedCents,
    workRetainageCents,
    storedRetainageCents,
    retainageCents: workRetainageCents + storedRetainageCents,
  };
}

/** The rates apply to all work to date, so lowering one releases retainage that earlier applications held. */
export function calculatePayApplication(
  basis: PayApplicationBasis,
  progress: RowProgress[],
  rates: RetainageRates,
): PayApplicationFigures {
  const progressByRowId = new Map(progress.map((row) => [row.rowId, row]));
  const rows = basis.rows.map((row) => calculateRow(row, progressByRowId.get(row.rowId) ?? {}, rates));
  const changeOrderRows = rows.filter((row) => row.changeOrderNumber !== null);

  const changeOrdersCents = sumColumn(changeOrderRows, 'scheduledValueCents');
  const contractValueCents = sumColumn(rows, 'scheduledValueCents');
  const completedCents = sumColumn(rows, 'completedCents');
  const retainageCents = sumColumn(rows, 'retainageCents');
  const earnedLessRetainageCents = completedCents - retainageCents;
  return {
    rows,
    contractBaseCents: contractValueCents - changeOrdersCents,
    changeOrdersCents,
    contractValueCents,
    completedCents,
    workRetainageCents: sumColumn(rows, 'workRetainageCents'),
    storedRetainageCents: sumColumn(rows, 'storedRetainageCents'),
    retainageCents,
    earnedLessRetainageCents,
    previousCertificatesCents: basis.previousCertificatesCents,
    currentPaymentDueCents: earnedLessRetainageCents - basis.previousCertificatesCents,
    balanceToFinishCents: contractValueCents - earnedLessRetainageCents,
  };
}

/** Work to date, stored materials and their total must each lie between zero and the scheduled value. */
export function isRowInRange({ scheduledValueCents, completedCents, storedMaterialsCents }: ContinuationRow): boolean {
  const amounts = [completedCents - storedMaterialsCents, storedMaterialsCents, completedCents];
  return amounts.every((cents) => isBetweenZeroAnd(scheduledValueCents, cents));
}

/** Returns the column E that brings column G to `completedPct` of the scheduled value. */
export function calculateWorkForPercentage(row: ContinuationRow, completedPct: number): number {
  return applyPercentage(row.scheduledValueCents, completedPct) - row.previousWorkCents - row.storedMaterialsCents;
}

/** The subtotal is line 4 less what was billed before, and the total is line 8. */
export function calculateApplicationInvoice(figures: PayApplicationFigures): InvoiceAmounts {
  const { rows, completedCents, currentPaymentDueCents } = figures;
  const subtotalCents = completedCents - sumColumn(rows, 'previousWorkCents') - sumColumn(rows, 'previousStoredCents');
  return { subtotalCents, retainagePct: null, retainageHeldCents: subtotalCents - currentPaymentDueCents };
}

/** The summary's lines in print order. Lines 5a and 5b are the parts of line 5. */
export const SUMMARY_LINES = [
  { lineNumber: '1', field: 'contractBaseCents' },
  { lineNumber: '2', field: 'changeOrdersCents' },
  { lineNumber: '3', field: 'contractValueCents' },
  { lineNumber: '4', field: 'completedCents' },
  { lineNumber: '5a', field: 'workRetainageCents' },
  { lineNumber: '5b', field: 'storedRetainageCents' },
  { lineNumber: '5', field: 'retainageCents' },
  { lineNumber: '6', field: 'earnedLessRetainageCents' },
  { lineNumber: '7', field: 'previousCertificatesCents' },
  { lineNumber: '8', field: 'currentPaymentDueCents' },
  { lineNumber: '9', field: 'balanceToFinishCents' },
] as const;
export type SummaryField = (typeof SUMMARY_LINES)[number]['field'];
