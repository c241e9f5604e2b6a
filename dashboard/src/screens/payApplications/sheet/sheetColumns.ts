import { formatNumber } from '@finish-tally/core/formatting';

/** The figure columns, with their letters on the printed sheet. */
export const SHEET_COLUMNS = [
  { field: 'scheduledValueCents', letter: 'C' },
  { field: 'previousWorkCents', letter: 'D' },
  { field: 'currentWorkCents', letter: 'E' },
  { field: 'storedMaterialsCents', letter: 'F' },
  { field: 'completedCents', letter: 'G' },
  { field: 'completedPct', letter: 'G ÷ C' },
  { field: 'balanceCents', letter: 'H' },
  { field: 'retainageCents', letter: 'I' },
] as const;

export type SheetField = (typeof SHEET_COLUMNS)[number]['field'];

export function formatPercentage(percentage: number | null): string {
  return percentage === null ? '—' : `${formatNumber(percentage)}%`;
}
