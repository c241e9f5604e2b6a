import { calculatePayApplication } from '@finish-tally/core/billing/payApplicationFigures';
import type { LocalDate } from '@finish-tally/core/calendar';
import {
  payApplicationInputSchema,
  rowProgressSchema,
  type NextPayApplication,
  type PayApplication,
  type PayApplicationBasis,
  type PayApplicationFigures,
} from '@finish-tally/core/schemas/payApplication';
import { keyBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { z } from 'zod';

/** Progress is keyed by row id, since a change order can add a row while the form is open. */
export const applicationFormSchema = payApplicationInputSchema
  .omit({ id: true, rows: true })
  .required()
  .extend({ progress: z.record(z.string(), rowProgressSchema.required()) });

export type ApplicationFormValues = z.infer<typeof applicationFormSchema>;
export type TypedProgress = ApplicationFormValues['progress'][string];

export function toProgress(row: TypedProgress): TypedProgress {
  return pick(row, ['rowId', 'currentWorkCents', 'storedMaterialsCents']);
}

export function getInitialValues(
  next: NextPayApplication,
  source: PayApplication | null,
  today: LocalDate,
): ApplicationFormValues {
  const rates = pick(source ?? next, ['workRetainagePct', 'storedRetainagePct']);
  const { rows } = calculatePayApplication(next, source?.rows ?? [], rates);
  const defaultPeriodEnd = next.previousPeriodEnd && next.previousPeriodEnd > today ? next.previousPeriodEnd : today;
  return {
    ...rates,
    periodEnd: source?.periodEnd ?? defaultPeriodEnd,
    progress: keyBy(rows.map(toProgress), (row) => row.rowId),
  };
}

/** A field holds NaN while its text is not a number. */
export function replaceNaNWithZero(value: number): number {
  return Number.isNaN(value) ? 0 : value;
}

export function calculateLiveFigures(basis: PayApplicationBasis, values: ApplicationFormValues): PayApplicationFigures {
  const progress = Object.values(values.progress).map(({ rowId, currentWorkCents, storedMaterialsCents }) => ({
    rowId,
    currentWorkCents: replaceNaNWithZero(currentWorkCents),
    storedMaterialsCents: replaceNaNWithZero(storedMaterialsCents),
  }));
  return calculatePayApplication(basis, progress, {
    workRetainagePct: replaceNaNWithZero(values.workRetainagePct),
    storedRetainagePct: replaceNaNWithZero(values.storedRetainagePct),
  });
}
