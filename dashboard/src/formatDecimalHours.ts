import { toDecimalHours } from '@finish-tally/core/payroll/payLines';

const hoursFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });

/** `8.50`, as payroll providers take hours. */
export function formatDecimalHours(durationMs: number): string {
  return hoursFormat.format(toDecimalHours(durationMs));
}
